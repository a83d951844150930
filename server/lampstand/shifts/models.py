import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from lampstand.clock import format_month
from lampstand.tables import SyncedRow, build_enum_type, declare_reference


class ShiftKind(StrEnum):
    PUBLIC_WITNESSING = "public_witnessing"
    FIELD_SERVICE_MEETING = "field_service_meeting"


class ShiftRow(SyncedRow):
    # The slot's day in the congregation's time zone.
    date: datetime.date = Field(index=True)

    def get_partition_key(self) -> str:
        return f"shifts:{format_month(self.date)}"


class ShiftSlot(ShiftRow, table=True):
    __tablename__ = "shift_slots"

    kind: ShiftKind = Field(sa_type=build_enum_type(ShiftKind))
    location: str
    # Wall-clock times, so that a weekly slot keeps its local time across clock changes.
    start_time: str
    end_time: str
    capacity: int
    conductor_id: UUID | None = declare_reference("people.id", nullable=True)
    repeat_rule_id: UUID | None = None


class ShiftSignup(ShiftRow, table=True):
    __tablename__ = "shift_signups"
    __table_args__ = (UniqueConstraint("slot_id", "person_id"),)

    slot_id: UUID = declare_reference("shift_slots.id")
    person_id: UUID = declare_reference("people.id")
    created_at: datetime.datetime
