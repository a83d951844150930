import datetime
from uuid import UUID

from lampstand.duties.models import DutyType
from lampstand.schedules.models import MeetingKind
from lampstand.schemas import ResponseModel, declare_collection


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
