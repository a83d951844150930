from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from lampstand.tables import SyncedRow, build_enum_type


class NotificationType(StrEnum):
    """The comments name each type's parameters. `targetType` is "part", "duty" or "shift"."""

    # targetType, targetId, date
    ASSIGNMENT_ADDED = "assignment_added"
    ASSIGNMENT_CHANGED = "assignment_changed"
    ASSIGNMENT_REMOVED = "assignment_removed"
    # targetType, targetId, date, personId
    ASSIGNMENT_DECLINED = "assignment_declined"
    # count (of the recipient's assignments), date (of the first)
    ASSIGNMENTS_PUBLISHED = "assignments_published"
    # meetingId, date
    MEETING_CHANGED = "meeting_changed"
    MEETING_CANCELLED = "meeting_cancelled"
    # slotId, date
    SHIFT_CHANGED = "shift_changed"
    SHIFT_CANCELLED = "shift_cancelled"
    # month
    REPORT_REMINDER = "report_reminder"
    # noticeId
    NOTICE_POSTED = "notice_posted"
    # territoryId
    TERRITORY_ASSIGNED = "territory_assigned"
    # personId, count (of released assignments)
    PERSON_DEACTIVATED = "person_deactivated"
    # personId
    MFA_LOCKED = "mfa_locked"


class PersonalRow(SyncedRow):
    """A row that only the person with `person_id` syncs."""

    person_id: UUID = Field(foreign_key="people.id", ondelete="CASCADE", index=True)

    def get_partition_key(self) -> str:
        return f"notifications:{self.person_id}"


class Notification(PersonalRow, table=True):
    __tablename__ = "notifications"

    type: NotificationType = Field(sa_type=build_enum_type(NotificationType))
    # Ids, dates and counts, never names.
    parameters: dict[str, str | int] = Field(sa_type=JSONB)
    created_at: datetime
    read_at: datetime | None = None
