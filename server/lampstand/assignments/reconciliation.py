"""Keeps declines and reminders in step with assignments. `commit_write` calls it for every write."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, or_

from lampstand.assignments.models import Decline, TargetType
from lampstand.assignments.upcoming import (
    PartitionKeys,
    PersonIds,
    list_upcoming_assignments,
    match_partitions,
    match_people,
)
from lampstand.notifications.models import NotificationSettings, Reminder
from lampstand.notifications.reminders import update_reminders
from lampstand.people.models import Person
from lampstand.sync.write import Write

# A change to one of these partitions affects the assignments in it.
TARGET_PREFIXES = {"meetings", "shifts"}
# Group membership, deactivation and lead time affect the people whose rows changed.
PERSON_PREFIXES = {"people", "notification-settings"}
# The time zone affects everyone, and a deleted decline leaves no row that names its person.
GLOBAL_PREFIXES = {"congregation", "declines"}


@dataclass(frozen=True)
class Scope:
    """The assignments that a write can have affected."""

    partition_keys: PartitionKeys = None
    person_ids: PersonIds = None


def list_changed_person_ids(write: Write) -> set[UUID]:
    version = write.congregation.version + 1
    people = write.list_rows(Person, Person.changed_version == version)
    settings = write.list_rows(NotificationSettings, NotificationSettings.changed_version == version)
    return {row.id for row in [*people, *settings]}


def find_scope(write: Write) -> Scope | None:
    prefixes = {key: key.partition(":")[0] for key in write.changed_partition_keys}
    target_keys = [key for key, prefix in prefixes.items() if prefix in TARGET_PREFIXES]
    has_changed_people = not PERSON_PREFIXES.isdisjoint(prefixes.values())
    if not GLOBAL_PREFIXES.isdisjoint(prefixes.values()) or (target_keys and has_changed_people):
        return Scope()
    if has_changed_people:
        return Scope(person_ids=list_changed_person_ids(write))
    return Scope(partition_keys=target_keys) if target_keys else None


def match_scope(model: type[Decline | Reminder], scope: Scope) -> ColumnElement[bool]:
    """A shift is in the partition of its date, and a part or duty in that of its Monday."""
    is_shift = col(model.target_type) == TargetType.SHIFT
    return match_people(model.person_id, scope.person_ids) & or_(
        is_shift & match_partitions("shifts", model.date, scope.partition_keys),
        ~is_shift & match_partitions("meetings", func.date_trunc("week", model.date), scope.partition_keys),
    )


def reconcile_assignments(write: Write) -> None:
    scope = find_scope(write)
    if scope is None:
        return
    assignments = list_upcoming_assignments(write, scope.partition_keys, scope.person_ids)
    for decline in write.list_rows(Decline, match_scope(Decline, scope)):
        # A declined assignment is removed from `assignments`, so that it gets no reminder.
        if assignments.pop(decline.id, None) is None:
            write.delete_row(decline)
    update_reminders(
        write,
        assignments=[assignment for assignment in assignments.values() if not assignment.is_draft],
        reminders=write.list_rows(Reminder, match_scope(Reminder, scope)),
    )
