from datetime import timedelta
from uuid import UUID, uuid5

from lampstand.errors import ApiError, ForbiddenError
from lampstand.notifications.models import NotificationType
from lampstand.people.eligibility import get_active_person
from lampstand.people.models import Right
from lampstand.shifts.models import ShiftSignup, ShiftSlot
from lampstand.shifts.notifications import has_started, notify_assignee
from lampstand.sync.write import RequestWrite

WITHDRAWAL_LEAD_TIME = timedelta(hours=2)


def check_can_act_for(write: RequestWrite, person_id: UUID) -> None:
    if person_id != write.person.id and not write.has_right(Right.SHIFTS):
        raise ForbiddenError(f"Another person's signup requires the right {Right.SHIFTS}.")


def add_signup(write: RequestWrite, *, slot_id: UUID, person_id: UUID) -> None:
    """The congregation's row lock, which every write holds, keeps the count valid until the commit."""
    check_can_act_for(write, person_id)
    slot = write.get_row(ShiftSlot, slot_id)
    get_active_person(write, person_id)
    signups = write.list_rows_by(ShiftSignup, "slot_id", [slot_id])
    if any(signup.person_id == person_id for signup in signups):
        return
    if has_started(write, slot) and not write.has_right(Right.SHIFTS):
        raise ApiError(409, "shift_started", f"Slot {slot_id} has already started.")
    if len(signups) >= slot.capacity:
        raise ApiError(409, "shift_full", f"Slot {slot_id} has reached its capacity of {slot.capacity}.")
    write.save_row(
        ShiftSignup(
            id=uuid5(slot_id, str(person_id)),
            congregation_id=write.congregation.id,
            date=slot.date,
            slot_id=slot_id,
            person_id=person_id,
            created_at=write.now,
        )
    )
    notify_assignee(write, slot, person_id, NotificationType.ASSIGNMENT_ADDED)


def remove_signup(write: RequestWrite, *, slot_id: UUID, person_id: UUID) -> None:
    check_can_act_for(write, person_id)
    slot = write.get_row(ShiftSlot, slot_id)
    closes_at = slot.get_start(write.congregation.time_zone) - WITHDRAWAL_LEAD_TIME
    for signup in write.list_rows(
        ShiftSignup, ShiftSignup.slot_id == slot_id, ShiftSignup.person_id == person_id
    ):
        if write.now >= closes_at and not write.has_right(Right.SHIFTS):
            raise ApiError(
                409, "withdrawal_closed", f"Withdrawals from slot {slot_id} closed at {closes_at}."
            )
        write.delete_row(signup)
        notify_assignee(write, slot, person_id, NotificationType.ASSIGNMENT_REMOVED)
