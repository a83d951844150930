from uuid import UUID

from sqlmodel import col

from lampstand.shifts.models import ShiftRepeatRule, ShiftSignup, ShiftSlot
from lampstand.shifts.notifications import has_started
from lampstand.sync.write import Write


def release_person(write: Write, person_id: UUID) -> int:
    """Remove `person_id` from every slot that has not started, and return the number of those slots."""
    signups = write.list_rows(
        ShiftSignup, ShiftSignup.person_id == person_id, ShiftSignup.date >= write.today
    )
    is_involved = (col(ShiftSlot.conductor_id) == person_id) | col(ShiftSlot.id).in_(
        [signup.slot_id for signup in signups]
    )
    slots = {
        slot.id: slot
        for slot in write.list_rows(ShiftSlot, is_involved, ShiftSlot.date >= write.today)
        if not has_started(write, slot)
    }
    for signup in signups:
        if signup.slot_id in slots:
            write.delete_row(signup)
    conducted_slots = [slot for slot in slots.values() if slot.conductor_id == person_id]
    for row in [
        *conducted_slots,
        *write.list_rows(ShiftRepeatRule, ShiftRepeatRule.conductor_id == person_id),
    ]:
        write.save_row(row, {"conductor_id": None})
    return len(slots)
