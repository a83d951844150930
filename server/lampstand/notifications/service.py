from uuid import UUID

from sqlmodel import Session, col, select

from lampstand.errors import NotFoundError
from lampstand.notifications.models import Notification, NotificationSettings, Reminder
from lampstand.notifications.schemas import (
    MAX_NOTIFICATION_COUNT,
    NotificationRecord,
    NotificationSettingsInput,
    ReminderRecord,
)
from lampstand.sync.write import RequestWrite


def list_notification_records(database: Session, person_id: UUID) -> list[NotificationRecord]:
    query = (
        select(Notification)
        .where(Notification.person_id == person_id)
        .order_by(col(Notification.created_at).desc(), col(Notification.id))
        .limit(MAX_NOTIFICATION_COUNT)
    )
    return [NotificationRecord.model_validate(notification) for notification in database.exec(query)]


def list_reminder_records(database: Session, person_id: UUID) -> list[ReminderRecord]:
    query = select(Reminder).where(Reminder.person_id == person_id).order_by(col(Reminder.fire_at))
    return [ReminderRecord.model_validate(reminder) for reminder in database.exec(query)]


def mark_notifications_read(write: RequestWrite, *, notification_ids: list[UUID]) -> None:
    """Ignore unused ids and those of other members, since an offline phone can name a deleted one."""
    query = select(Notification).where(col(Notification.id).in_(notification_ids))
    for notification in write.database.exec(query).all():
        if notification.congregation_id != write.congregation.id:
            raise NotFoundError(Notification.__name__, notification.id)
        if notification.person_id == write.person.id and notification.read_at is None:
            write.save_row(notification, {"read_at": write.now})


def save_settings(write: RequestWrite, *, values: NotificationSettingsInput) -> None:
    settings = write.find_row(NotificationSettings, write.person.id) or NotificationSettings(
        id=write.person.id, congregation_id=write.congregation.id
    )
    write.save_row(settings, values.model_dump())
