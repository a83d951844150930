import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from lampstand.duties.models import DutyType
from lampstand.schedules.inputs import WeekStart
from lampstand.schedules.models import MeetingKind
from lampstand.schemas import LocalTime, NearDate, RequestModel, ResponseModel, declare_collection

MAX_BATCH_SIZE = 2000


class DutyAssignee(RequestModel):
    person_id: UUID | None
    group_id: UUID | None

    @model_validator(mode="after")
    def check_single_assignee(self) -> Self:
        if self.person_id and self.group_id:
            raise ValueError("at most one of personId and groupId may be set")
        return self


class DutyTiming(RequestModel):
    meeting_kinds: list[MeetingKind] = Field(max_length=len(MeetingKind))
    date: NearDate | None
    time: LocalTime | None


class NewDuty(DutyTiming, DutyAssignee):
    id: UUID
    week_start: WeekStart
    type: DutyType


class NewDuties(RequestModel):
    duties: list[NewDuty] = Field(max_length=MAX_BATCH_SIZE)


class DutyAssignment(DutyAssignee):
    duty_id: UUID


class DutyAssignments(RequestModel):
    assignments: list[DutyAssignment] = Field(max_length=MAX_BATCH_SIZE)


class DutyRecord(ResponseModel):
    id: UUID
    week_start: datetime.date
    type: DutyType
    meeting_kinds: list[MeetingKind]
    date: datetime.date | None
    time: str | None
    person_id: UUID | None
    group_id: UUID | None


class DutyCollections(ResponseModel):
    duties: list[DutyRecord] = declare_collection()
