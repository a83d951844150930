import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from lampstand.tables import SyncedRow, build_enum_type, declare_reference


class TargetType(StrEnum):
    """The kind of row that an assignment refers to: a part, a duty or a shift slot."""

    PART = "part"
    DUTY = "duty"
    SHIFT = "shift"


class Decline(SyncedRow, table=True):
    """A person's "Can't do it". Its id is the assignment's, and it is deleted when that ends."""

    __tablename__ = "declines"

    person_id: UUID = declare_reference("people")
    target_type: TargetType = Field(sa_type=build_enum_type(TargetType))
    target_id: UUID
    date: datetime.date
    reason: str = ""
    # True once an elder has acknowledged a decline that needs no replacement, as in a group's cleaning.
    is_acknowledged: bool = False
    created_at: datetime.datetime

    def get_partition_key(self) -> str:
        return "declines"
