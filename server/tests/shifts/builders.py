from datetime import UTC, date, datetime
from uuid import uuid4

from lampstand.shifts.models import ShiftKind, ShiftSignup, ShiftSlot

# The Saturday after the frozen Monday. 10:00 in Berlin is 09:00 UTC.
SLOT_DATE = date(2027, 1, 16)


def add_slot(congregation, **values):
    defaults = {
        "date": SLOT_DATE,
        "kind": ShiftKind.PUBLIC_WITNESSING,
        "location": "Market Square",
        "start_time": "10:00",
        "end_time": "12:00",
        "capacity": 2,
    }
    return congregation.add_row(ShiftSlot, **(defaults | values))


def add_signup(congregation, slot, person=None):
    person_id = (person or congregation.add_person()).id
    return congregation.add_row(
        ShiftSignup, date=slot.date, slot_id=slot.id, person_id=person_id, created_at=datetime.now(UTC)
    )


def build_slot_input(**values):
    return {
        "date": SLOT_DATE,
        "location": "Market Square",
        "startTime": "10:00",
        "endTime": "12:00",
        "capacity": 2,
        "conductorId": None,
    } | values


def build_new_slot(**values):
    return build_slot_input(id=uuid4(), kind="public_witnessing", repeatsWeekly=False) | values


def list_slots(congregation):
    return sorted(congregation.list_rows(ShiftSlot), key=lambda slot: slot.date)


def create_series(elder, **values):
    elder.post("/shifts", build_new_slot(repeatsWeekly=True, **values)).raise_for_status()
    return list_slots(elder.congregation)
