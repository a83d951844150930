"""Keeps declines and reminders in step with assignments. `commit_write` calls it for every write."""

from sqlmodel import col

from lampstand.assignments.models import Decline
from lampstand.assignments.upcoming import PartitionKeys, list_upcoming_assignments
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


def reconcile_assignments(write: Write) -> None:
    keys = get_affected_partition_keys(write)
    if keys == []:
        return
    assignments = list_upcoming_assignments(write, keys)
    for decline in write.list_rows(Decline):
        # A declined assignment is removed from `assignments`, so that it gets no reminder.
        assignment = assignments.pop(decline.id, None)
        if assignment is None and (keys is None or decline.target_partition_key in keys):
            write.delete_row(decline)
    update_reminders(
        write,
        assignments=[assignment for assignment in assignments.values() if not assignment.is_draft],
        reminders=write.list_rows(Reminder, keys is None or col(Reminder.target_partition_key).in_(keys)),
    )
