"""Keeps declines and reminders in step with assignments. `commit_write` calls it for every write."""

from sqlalchemy import ColumnElement
from sqlmodel import col, func, or_

from lampstand.assignments.models import Decline, TargetType
from lampstand.assignments.upcoming import PartitionKeys, list_upcoming_assignments, match_partitions
from lampstand.notifications.models import Reminder
from lampstand.notifications.reminders import update_reminders
from lampstand.sync.write import Write

# Partitions that hold targets: a change affects the assignments in that partition only.
TARGET_PREFIXES = {"meetings", "shifts"}
# Time zone, group membership, deactivation, lead time and declines can affect any partition.
GLOBAL_PREFIXES = {"congregation", "people", "notification-settings", "declines"}


def get_affected_partition_keys(write: Write) -> PartitionKeys:
    prefixes = {key: key.partition(":")[0] for key in write.changed_partition_keys}
    if GLOBAL_PREFIXES.intersection(prefixes.values()):
        return None
    return [key for key, prefix in prefixes.items() if prefix in TARGET_PREFIXES]


def match_targets(model: type[Decline | Reminder], keys: PartitionKeys) -> ColumnElement[bool]:
    """Match the rows whose target is in one of `keys`. A part or duty is in the partition of its Monday."""
    is_shift = col(model.target_type) == TargetType.SHIFT
    return or_(
        is_shift & match_partitions("shifts", model.date, keys),
        ~is_shift & match_partitions("meetings", func.date_trunc("week", model.date), keys),
    )


def reconcile_assignments(write: Write) -> None:
    keys = get_affected_partition_keys(write)
    if keys == []:
        return
    assignments = list_upcoming_assignments(write, keys)
    for decline in write.list_rows(Decline, match_targets(Decline, keys)):
        # A declined assignment is removed from `assignments`, so that it gets no reminder.
        if assignments.pop(decline.id, None) is None:
            write.delete_row(decline)
    update_reminders(
        write,
        assignments=[assignment for assignment in assignments.values() if not assignment.is_draft],
        reminders=write.list_rows(Reminder, match_targets(Reminder, keys)),
    )
