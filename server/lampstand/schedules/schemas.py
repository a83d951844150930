import datetime
from uuid import UUID

from lampstand.schedules.models import MeetingKind, MeetingStatus, MeetingType, PartType
from lampstand.schemas import ResponseModel, declare_collection


class MeetingRecord(ResponseModel):
    id: UUID
    week_start: datetime.date
    kind: MeetingKind
    date: datetime.date
    time: str
    type: MeetingType
    status: MeetingStatus
    no_meeting_reason: str
    bible_reading: str
    classroom_count: int
    part_order: list[UUID]


class RoomRecord(ResponseModel):
    assignee_id: UUID | None
    assistant_id: UUID | None


class PartRecord(ResponseModel):
    id: UUID
    week_start: datetime.date
    meeting_id: UUID
    type: PartType
    title: str
    minutes: int
    song_number: int | None
    outline_number: int | None
    assignee_id: UUID | None
    assistant_id: UUID | None
    classrooms: list[RoomRecord]
    speaker_external: str
    external_congregation: str


class ScheduleCollections(ResponseModel):
    meetings: list[MeetingRecord] = declare_collection()
    parts: list[PartRecord] = declare_collection()


class TalkRecord(ResponseModel):
    """A public or outgoing talk, with the date of its meeting."""

    date: datetime.date
    part: PartRecord


class TalkPage(ResponseModel):
    talks: list[TalkRecord]
    has_more: bool
