import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from lampstand.clock import format_month
from lampstand.tables import SyncedRow, build_enum_type, declare_reference


class MeetingKind(StrEnum):
    MIDWEEK = "midweek"
    WEEKEND = "weekend"


class MeetingType(StrEnum):
    REGULAR = "regular"
    CIRCUIT_VISIT = "circuit_visit"
    ASSEMBLY = "assembly"
    CONVENTION = "convention"
    CANCELLED = "cancelled"


class MeetingStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


class PartType(StrEnum):
    SONG = "song"
    SONG_AND_PRAYER = "song_and_prayer"
    # Its assignee is the midweek meeting's chairman.
    OPENING_COMMENTS = "opening_comments"
    # Takes no time, and has assignees in the auxiliary classrooms only.
    COUNSELOR = "counselor"
    TREASURES_TALK = "treasures_talk"
    SPIRITUAL_GEMS = "spiritual_gems"
    BIBLE_READING = "bible_reading"
    STARTING_CONVERSATION = "starting_conversation"
    FOLLOWING_UP = "following_up"
    MAKING_DISCIPLES = "making_disciples"
    EXPLAINING_BELIEFS = "explaining_beliefs"
    EXPLAINING_BELIEFS_TALK = "explaining_beliefs_talk"
    STUDENT_TALK = "student_talk"
    MINISTRY_DISCUSSION = "ministry_discussion"
    LIVING_PART = "living_part"
    LOCAL_NEEDS = "local_needs"
    BIBLE_STUDY = "bible_study"
    CONCLUDING_COMMENTS = "concluding_comments"
    CIRCUIT_TALK = "circuit_talk"
    # Song and prayer; its assignee is the weekend meeting's chairman.
    WEEKEND_OPENING = "weekend_opening"
    PUBLIC_TALK = "public_talk"
    WATCHTOWER_STUDY = "watchtower_study"
    # A local speaker's talk in another congregation; not part of the agenda.
    OUTGOING_TALK = "outgoing_talk"


class WeekRow(SyncedRow):
    """A row of the week that starts on the Monday `week_start`."""

    week_start: datetime.date = Field(index=True)

    def get_partition_key(self) -> str:
        return f"meetings:{format_month(self.week_start)}"


class MergeableRow(WeekRow):
    """A row on which edits to different fields do not conflict; see `merging.py`."""

    # `{"version", "device_id"}` of the last edit, by field name or position key.
    field_edits: dict[str, dict[str, Any]] = Field(default={}, sa_type=JSONB)


class Meeting(MergeableRow, table=True):
    __tablename__ = "meetings"
    __table_args__ = (
        UniqueConstraint("congregation_id", "week_start", "kind"),
        CheckConstraint("date - week_start BETWEEN 0 AND 6", name="date"),
        CheckConstraint("classroom_count BETWEEN 0 AND 2", name="classroom_count"),
    )

    kind: MeetingKind = Field(sa_type=build_enum_type(MeetingKind))
    date: datetime.date
    time: str
    type: MeetingType = Field(default=MeetingType.REGULAR, sa_type=build_enum_type(MeetingType))
    status: MeetingStatus = Field(default=MeetingStatus.DRAFT, sa_type=build_enum_type(MeetingStatus))
    no_meeting_reason: str = ""
    bible_reading: str = ""
    classroom_count: int = 0
    part_order: list[UUID] = Field(default=[], sa_type=ARRAY(Uuid))

    @property
    def is_held(self) -> bool:
        return self.type in (MeetingType.REGULAR, MeetingType.CIRCUIT_VISIT)


class Part(MergeableRow, table=True):
    __tablename__ = "parts"
    __table_args__ = (CheckConstraint("minutes BETWEEN 0 AND 120", name="minutes"),)

    meeting_id: UUID = declare_reference("meetings")
    type: PartType = Field(sa_type=build_enum_type(PartType))
    title: str = ""
    minutes: int
    song_number: int | None = None
    outline_number: int | None = None
    # The main hall's people. The assistant of a study is its reader.
    assignee_id: UUID | None = declare_reference("people", nullable=True)
    assistant_id: UUID | None = declare_reference("people", nullable=True)
    # `{"assignee_id", "assistant_id"}` for each auxiliary classroom, in order.
    classrooms: list[dict[str, str | None]] = Field(default=[], sa_type=JSONB)
    speaker_external: str = ""
    # A visiting speaker's congregation, or the host of an outgoing talk.
    external_congregation: str = ""

    def list_person_ids(self, classroom_count: int) -> list[UUID]:
        """Return everyone who has this part in the main hall or the first `classroom_count` classrooms."""
        classroom_ids = [
            value for classroom in self.classrooms[:classroom_count] for value in classroom.values()
        ]
        return [UUID(str(value)) for value in [self.assignee_id, self.assistant_id, *classroom_ids] if value]
