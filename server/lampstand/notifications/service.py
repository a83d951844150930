from collections.abc import Callable, Sequence
from heapq import nlargest
from operator import attrgetter

from sqlalchemy import Uuid, any_, bindparam
from sqlalchemy.orm import defer
from sqlmodel import Session, col, select

from lampstand.auth.context import RowT
from lampstand.notifications.models import Broadcast, Notification, NotificationSettings, Reminder
from lampstand.notifications.schemas import (
    MAX_NOTIFICATION_COUNT,
    NotificationRecord,
    NotificationSettingsInput,
    ReminderRecord,
)
from lampstand.people.models import Person
from lampstand.queries import build_lookup_query
from lampstand.sync.write import RequestWrite

RECEIVED_BROADCASTS_QUERY = (
    select(Broadcast)
    .options(defer(Broadcast.recipient_ids))  # type: ignore[arg-type]
    .where(
        Broadcast.congregation_id == bindparam("congregation_id"),
        bindparam("person_id", type_=Uuid) == any_(col(Broadcast.recipient_ids)),
    )
)


def list_personal_rows(database: Session, model: type[RowT], person: Person) -> Sequence[RowT]:
    parameters = {"congregation_id": person.congregation_id, "values": [person.id]}
    return database.exec(build_lookup_query(model, "person_id"), params=parameters).all()


def list_notifications(database: Session, person: Person) -> list[Notification]:
    """Return the stored notifications of `person`, and an unsaved one for each unread broadcast."""
    notifications = {row.id: row for row in list_personal_rows(database, Notification, person)}
    parameters = {"congregation_id": person.congregation_id, "person_id": person.id}
    for broadcast in database.exec(RECEIVED_BROADCASTS_QUERY, params=parameters):
        notification = broadcast.build_notification(person.id)
        notifications.setdefault(notification.id, notification)
    return list(notifications.values())


def list_notification_records(database: Session, person: Person) -> list[NotificationRecord]:
    """Return the newest notifications of `person`, newest first."""
    newest = nlargest(
        MAX_NOTIFICATION_COUNT, list_notifications(database, person), key=attrgetter("created_at", "id")
    )
    return [NotificationRecord.model_validate(notification) for notification in newest]


def list_reminder_records(database: Session, person: Person) -> list[ReminderRecord]:
    reminders = sorted(list_personal_rows(database, Reminder, person), key=attrgetter("fire_at"))
    return [ReminderRecord.model_validate(reminder) for reminder in reminders]


def mark_notifications_read(write: RequestWrite, is_match: Callable[[Notification], bool]) -> None:
    for notification in list_notifications(write.database, write.person):
        if notification.read_at is None and is_match(notification):
            write.save_row(notification, {"read_at": write.now})


def save_settings(write: RequestWrite, *, values: NotificationSettingsInput) -> None:
    settings = write.find_row(NotificationSettings, write.person.id) or NotificationSettings(
        id=write.person.id, congregation_id=write.congregation.id
    )
    write.save_row(settings, values.model_dump())
