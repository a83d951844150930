import datetime
from enum import StrEnum
from uuid import UUID, uuid5

from sqlalchemy import ARRAY, CheckConstraint, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from lampstand.assignments.models import TargetType
from lampstand.tables import CongregationRow, SyncedRow, build_enum_type, declare_reference

DEFAULT_REMINDER_HOURS = 24
MAX_REMINDER_HOURS = 168
PERSONAL_KEY_PREFIX = "notifications:"
# No phone holds this partition. When it changes, each person syncs their personal one.
BROADCAST_PARTITION_KEY = "broadcasts"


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


class NotificationCategory(StrEnum):
    """A group of notifications and reminders that a person can mute."""

    PARTS = "parts"
    DUTIES = "duties"
    SHIFTS = "shifts"
    NOTICES = "notices"
    REPORTS = "reports"
    TERRITORIES = "territories"
    ALERTS = "alerts"


def get_personal_partition_key(person_id: UUID) -> str:
    return f"{PERSONAL_KEY_PREFIX}{person_id}"


class PersonalRow(SyncedRow):
    """A row that only the person with `person_id` syncs."""

    person_id: UUID = declare_reference("people")

    def get_partition_key(self) -> str:
        return get_personal_partition_key(self.person_id)


class Notification(PersonalRow, table=True):
    __tablename__ = "notifications"

    type: NotificationType = Field(sa_type=build_enum_type(NotificationType))
    # Ids, dates and counts, never names.
    parameters: dict[str, str | int] = Field(sa_type=JSONB)
    created_at: datetime.datetime
    read_at: datetime.datetime | None = None


class Broadcast(SyncedRow, table=True):
    """A notification to everyone, stored once. A recipient gets their own row only when they read it."""

    __tablename__ = "broadcasts"

    type: NotificationType = Field(sa_type=build_enum_type(NotificationType))
    parameters: dict[str, str | int] = Field(sa_type=JSONB)
    created_at: datetime.datetime
    recipient_ids: list[UUID] = Field(sa_type=ARRAY(Uuid))

    def get_partition_key(self) -> str:
        return BROADCAST_PARTITION_KEY

    def build_notification(self, person_id: UUID) -> Notification:
        return Notification(
            id=uuid5(self.id, str(person_id)),
            congregation_id=self.congregation_id,
            person_id=person_id,
            type=self.type,
            parameters=self.parameters,
            created_at=self.created_at,
        )


class Reminder(PersonalRow, table=True):
    """Derived from an assignment. Only `update_reminders` writes it."""

    __tablename__ = "reminders"

    target_type: TargetType = Field(sa_type=build_enum_type(TargetType))
    target_id: UUID = Field(index=True)
    # The target's part type, duty type or shift kind, from which background fetch builds the title.
    subject: str
    # The event's start on the congregation's wall clock.
    date: datetime.date
    time: str
    fire_at: datetime.datetime


class NotificationSettings(SyncedRow, table=True):
    """The settings of the person whose id is `id`. A person without a row has the defaults."""

    __tablename__ = "notification_settings"
    __table_args__ = (
        CheckConstraint(f"reminder_hours BETWEEN 1 AND {MAX_REMINDER_HOURS}", name="reminder_hours"),
    )

    reminder_hours: int = DEFAULT_REMINDER_HOURS
    muted_categories: list[NotificationCategory] = Field(
        default=[], sa_type=ARRAY(build_enum_type(NotificationCategory))
    )

    def get_partition_key(self) -> str:
        return f"notification-settings:{self.id}"


class DeviceToken(CongregationRow, table=True):
    """Lets background fetch read one person's notifications. It is deleted with its session."""

    __tablename__ = "device_tokens"

    session_id: UUID = declare_reference("auth_sessions")
    token_hash: str = Field(unique=True)
