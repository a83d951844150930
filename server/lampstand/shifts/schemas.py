import datetime
from uuid import UUID

from lampstand.schemas import ResponseModel, declare_collection
from lampstand.shifts.models import ShiftKind


class ShiftSlotRecord(ResponseModel):
    id: UUID
    date: datetime.date
    kind: ShiftKind
    location: str
    start_time: str
    end_time: str
    capacity: int
    conductor_id: UUID | None
    repeat_rule_id: UUID | None


class ShiftSignupRecord(ResponseModel):
    id: UUID
    date: datetime.date
    slot_id: UUID
    person_id: UUID
    created_at: datetime.datetime


class ShiftCollections(ResponseModel):
    shift_slots: list[ShiftSlotRecord] = declare_collection()
    shift_signups: list[ShiftSignupRecord] = declare_collection()
