import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY
from sqlmodel import Field

from lampstand.schedules.models import MeetingKind, WeekRow
from lampstand.tables import build_enum_type, declare_reference


class DutyType(StrEnum):
    ATTENDANT = "attendant"
    SOUND = "sound"
    MICROPHONE = "microphone"
    PLATFORM = "platform"
    VIDEO = "video"
    CLEANING = "cleaning"


class Duty(WeekRow, table=True):
    """One person's or group's duty in a week. It is open while it has neither."""

    __tablename__ = "duties"

    type: DutyType = Field(sa_type=build_enum_type(DutyType))
    # The meetings at which it is done. Empty for cleaning, which has its own `date` and `time`.
    meeting_kinds: list[MeetingKind] = Field(default=[], sa_type=ARRAY(build_enum_type(MeetingKind)))
    date: datetime.date | None = None
    time: str | None = None
    person_id: UUID | None = declare_reference("people", nullable=True)
    group_id: UUID | None = declare_reference("groups", nullable=True)
