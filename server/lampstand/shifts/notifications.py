from collections.abc import Iterable, Sequence
from uuid import UUID

from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import notify_people
from lampstand.shifts.models import ShiftSignup, ShiftSlot
from lampstand.sync.write import Write


def has_started(write: Write, slot: ShiftSlot) -> bool:
    return slot.get_start(write.congregation.time_zone) <= write.now


def notify_assignee(
    write: Write, slot: ShiftSlot, person_id: UUID | None, notification_type: NotificationType
) -> None:
    """Tell `person_id` that they were added to or removed from an upcoming `slot`."""
    if person_id and not has_started(write, slot):
        parameters = {"targetType": "shift", "targetId": str(slot.id), "date": str(slot.date)}
        notify_people(write, [person_id], notification_type, parameters)


def notify_participants(
    write: Write,
    slots: Iterable[ShiftSlot],
    signups: Sequence[ShiftSignup],
    notification_type: NotificationType,
) -> None:
    """Notify about each upcoming slot's signups. A conductor of several `slots` is told of the first only."""
    notified_conductor_ids: set[UUID] = set()
    for slot in slots:
        if has_started(write, slot):
            continue
        person_ids = {signup.person_id for signup in signups if signup.slot_id == slot.id}
        if slot.conductor_id and slot.conductor_id not in notified_conductor_ids:
            notified_conductor_ids.add(slot.conductor_id)
            person_ids.add(slot.conductor_id)
        notify_people(write, person_ids, notification_type, {"slotId": slot.id, "date": slot.date})
