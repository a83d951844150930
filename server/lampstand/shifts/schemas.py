import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from lampstand.people.models import MAX_PERSON_COUNT
from lampstand.schemas import LocalTime, Name, NearDate, RequestModel, ResponseModel, declare_collection
from lampstand.shifts.models import ShiftKind


class ShiftSlotInput(RequestModel):
    date: NearDate
    location: Name
    start_time: LocalTime
    end_time: LocalTime
    capacity: int = Field(ge=1, le=MAX_PERSON_COUNT)
    conductor_id: UUID | None

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if self.end_time <= self.start_time:
            raise ValueError("endTime must be after startTime")
        return self


class NewShiftSlot(ShiftSlotInput):
    # The id of the slot, or of the repeat rule if `repeats_weekly` is set.
    id: UUID
    kind: ShiftKind
    repeats_weekly: bool


class NewShiftSignup(RequestModel):
    person_id: UUID


class SlotTemplateRecord(ResponseModel):
    id: UUID
    kind: ShiftKind
    location: str
    start_time: str
    end_time: str
    capacity: int
    conductor_id: UUID | None


class ShiftRepeatRuleRecord(SlotTemplateRecord):
    first_date: datetime.date
    occurrence_count: int


class ShiftSlotRecord(SlotTemplateRecord):
    date: datetime.date
    repeat_rule_id: UUID | None


class ShiftSignupRecord(ResponseModel):
    id: UUID
    date: datetime.date
    slot_id: UUID
    person_id: UUID
    created_at: datetime.datetime


class ShiftCollections(ResponseModel):
    shift_repeat_rules: list[ShiftRepeatRuleRecord] = declare_collection()
    shift_slots: list[ShiftSlotRecord] = declare_collection()
    shift_signups: list[ShiftSignupRecord] = declare_collection()
