import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from lampstand.assignments.models import TargetType
from lampstand.notifications.models import MAX_REMINDER_HOURS, NotificationCategory, NotificationType
from lampstand.schemas import RequestModel, ResponseModel, declare_collection

# How many of a person's newest notifications their phones receive.
MAX_NOTIFICATION_COUNT = 100


class NotificationIds(RequestModel):
    ids: list[UUID] = Field(max_length=MAX_NOTIFICATION_COUNT)


class NotificationSettingsInput(RequestModel):
    reminder_hours: int = Field(ge=1, le=MAX_REMINDER_HOURS)
    muted_categories: list[NotificationCategory] = Field(max_length=len(NotificationCategory))


class DeviceTokenInput(RequestModel):
    token: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43,128}$")]


class NotificationRecord(ResponseModel):
    id: UUID
    person_id: UUID
    type: NotificationType
    parameters: dict[str, str | int]
    created_at: datetime.datetime
    read_at: datetime.datetime | None


class ReminderRecord(ResponseModel):
    id: UUID
    person_id: UUID
    target_type: TargetType
    target_id: UUID
    subject: str
    date: datetime.date
    time: str
    fire_at: datetime.datetime


class NotificationSettingsRecord(ResponseModel):
    id: UUID
    reminder_hours: int
    muted_categories: list[NotificationCategory]


class NotificationFeed(ResponseModel):
    """Everything that a device token can read."""

    person_id: UUID
    notifications: list[NotificationRecord]
    reminders: list[ReminderRecord]
    muted_categories: list[NotificationCategory]


class NotificationCollections(ResponseModel):
    notifications: list[NotificationRecord] = declare_collection()
    reminders: list[ReminderRecord] = declare_collection()
    notification_settings: list[NotificationSettingsRecord] = declare_collection()
