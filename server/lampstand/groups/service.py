from uuid import UUID

from lampstand.duties.models import Duty
from lampstand.errors import ApiError
from lampstand.groups.membership import move_people
from lampstand.groups.schemas import GroupInput, NewGroup
from lampstand.people.eligibility import get_active_person
from lampstand.people.models import Group, Person
from lampstand.sync.write import RequestWrite

MAX_GROUP_COUNT = 100


def check_group_limit(group_count: int) -> None:
    if group_count > MAX_GROUP_COUNT:
        message = f"A congregation holds at most {MAX_GROUP_COUNT} groups."
        raise ApiError(422, "too_many_groups", message, {"limit": MAX_GROUP_COUNT})


def apply_group_input(write: RequestWrite, group: Group, values: GroupInput) -> None:
    other_groups = write.list_rows(Group, Group.id != group.id)
    check_group_limit(len(other_groups) + 1)
    if any(other.name.casefold() == values.name.casefold() for other in other_groups):
        raise ApiError(422, "group_name_taken", "Another group has this name.")
    office_ids = filter(None, (values.overseer_id, values.assistant_id))
    move_people(write, [get_active_person(write, person_id) for person_id in office_ids], group_id=group.id)
    write.save_row(group, values.model_dump())


def create_group(write: RequestWrite, *, values: NewGroup) -> None:
    group = Group(id=values.id, congregation_id=write.congregation.id, name=values.name)
    write.create_row(group)
    apply_group_input(write, group, values)


def update_group(write: RequestWrite, *, group_id: UUID, values: GroupInput) -> None:
    group = write.get_row(Group, group_id)
    write.check_conflict(group)
    apply_group_input(write, group, values)


def delete_group(write: RequestWrite, *, group_id: UUID) -> None:
    group = write.get_row(Group, group_id)
    write.check_conflict(group)
    # The foreign keys would clear these references too, but phones would not sync the change.
    members = write.list_rows(Person, Person.group_id == group_id)
    for row in (*members, *write.list_rows(Duty, Duty.group_id == group_id)):
        write.save_row(row, {"group_id": None})
    write.delete_row(group)
