"""Keeps the invariant that a group's overseer and assistant are active members of it."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, select

from lampstand.auth.context import CongregationContext
from lampstand.people.models import Group, Person
from lampstand.sync.write import Write

OFFICE_FIELDS = ("overseer_id", "assistant_id")


def check_group(context: CongregationContext, group_id: UUID | None) -> None:
    if group_id is not None:
        context.get_row(Group, group_id)


def list_member_ids(context: CongregationContext, group_ids: set[UUID]) -> dict[UUID | None, list[UUID]]:
    """Return the active members of `group_ids` by group id."""
    member_ids = defaultdict(list)
    if group_ids:
        query = select(Person.id, Person.group_id).where(
            Person.congregation_id == context.congregation.id,
            col(Person.group_id).in_(group_ids),
            col(Person.active),
        )
        for person_id, group_id in context.database.exec(query):
            member_ids[group_id].append(person_id)
    return member_ids


def vacate_group_offices(write: Write, person_ids: set[UUID]) -> None:
    """Remove `person_ids` as overseer or assistant of any group."""
    for group in write.list_rows(Group):
        if changes := {field: None for field in OFFICE_FIELDS if getattr(group, field) in person_ids}:
            write.save_row(group, changes)


def move_people(write: Write, people: Iterable[Person], *, group_id: UUID | None) -> None:
    check_group(write, group_id)
    moved_people = [person for person in people if person.group_id != group_id]
    if moved_people:
        vacate_group_offices(write, {person.id for person in moved_people})
    for person in moved_people:
        write.save_row(person, {"group_id": group_id})
