from uuid import UUID

from sqlmodel import Session, col, select

from lampstand.notifications.models import Notification, NotificationSettings, Reminder
from lampstand.notifications.schemas import (
    MAX_NOTIFICATION_COUNT,
    NotificationRecord,
    NotificationSettingsInput,
    ReminderRecord,
)
from lampstand.people.models import Person
from lampstand.sync.write import RequestWrite


def list_notification_records(database: Session, person: Person) -> list[NotificationRecord]:
    query = (
        select(Notification)
        .where(Notification.congregation_id == person.congregation_id, Notification.person_id == person.id)
        .order_by(col(Notification.created_at).desc(), col(Notification.id))
        .limit(MAX_NOTIFICATION_COUNT)
    )
    return [NotificationRecord.model_validate(notification) for notification in database.exec(query)]


def list_reminder_records(database: Session, person: Person) -> list[ReminderRecord]:
    query = (
        select(Reminder)
        .where(Reminder.congregation_id == person.congregation_id, Reminder.person_id == person.id)
        .order_by(col(Reminder.fire_at))
    )
    return [ReminderRecord.model_validate(reminder) for reminder in database.exec(query)]


def mark_notifications_read(write: RequestWrite, *, notification_ids: list[UUID]) -> None:
    """Ignore unused ids and those of other members, since an offline phone can name a deleted one."""
    for notification in write.list_rows(Notification, col(Notification.id).in_(notification_ids)):
        if notification.person_id == write.person.id and notification.read_at is None:
            write.save_row(notification, {"read_at": write.now})


def save_settings(write: RequestWrite, *, values: NotificationSettingsInput) -> None:
    settings = write.find_row(NotificationSettings, write.person.id) or NotificationSettings(
        id=write.person.id, congregation_id=write.congregation.id
    )
    write.save_row(settings, values.model_dump())
