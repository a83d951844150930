import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from lampstand.clock import convert_to_utc, format_month
from lampstand.people.models import MAX_PERSON_COUNT
from lampstand.tables import SyncedRow, build_enum_type, declare_reference


class ShiftKind(StrEnum):
    PUBLIC_WITNESSING = "public_witnessing"
    FIELD_SERVICE_MEETING = "field_service_meeting"


def build_slot_constraints() -> tuple[CheckConstraint, ...]:
    return (
        CheckConstraint(f"capacity BETWEEN 1 AND {MAX_PERSON_COUNT}", name="capacity"),
        CheckConstraint("start_time < end_time", name="times"),
    )


class SlotTemplate(SyncedRow):
    """The columns that a repeat rule copies to each of its slots."""

    kind: ShiftKind = Field(sa_type=build_enum_type(ShiftKind))
    location: str
    # Wall-clock times, so that a weekly slot keeps its local time across clock changes.
    start_time: str
    end_time: str
    capacity: int


class ShiftRepeatRule(SlotTemplate, table=True):
    """Generates a slot each week. Occurrence `index` has the id `uuid5(id, str(index))`."""

    __tablename__ = "shift_repeat_rules"
    __table_args__ = build_slot_constraints()

    conductor_id: UUID | None = declare_reference("people", nullable=True)
    first_date: datetime.date
    # Occurrences below this index are never generated again, so a cancelled one stays cancelled.
    occurrence_count: int

    def get_partition_key(self) -> str:
        return "shift-repeat-rules"


class ShiftRow(SyncedRow):
    # The slot's day in the congregation's time zone.
    date: datetime.date = Field(index=True)

    def get_partition_key(self) -> str:
        return f"shifts:{format_month(self.date)}"


class ShiftSlot(ShiftRow, SlotTemplate, table=True):
    __tablename__ = "shift_slots"
    __table_args__ = build_slot_constraints()

    conductor_id: UUID | None = declare_reference("people", nullable=True)
    # Not a foreign key: the remaining slots of an ended series still belong together.
    repeat_rule_id: UUID | None = None

    def get_start(self, time_zone: str) -> datetime.datetime:
        return convert_to_utc(self.date, self.start_time, time_zone)


class ShiftSignup(ShiftRow, table=True):
    __tablename__ = "shift_signups"
    __table_args__ = (UniqueConstraint("congregation_id", "slot_id", "person_id"),)

    slot_id: UUID = declare_reference("shift_slots")
    person_id: UUID = declare_reference("people")
    created_at: datetime.datetime
