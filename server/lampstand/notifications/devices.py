"""Device tokens, with which a closed app fetches its notifications."""

from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from lampstand.auth.models import AuthSession
from lampstand.auth.secrets import hash_token
from lampstand.errors import ApiError
from lampstand.notifications.models import DeviceToken, NotificationSettings
from lampstand.notifications.schemas import NotificationFeed
from lampstand.notifications.service import list_notification_records, list_reminder_records
from lampstand.people.models import Person
from lampstand.sync.write import RequestWrite


def register_device_token(write: RequestWrite, *, token: str) -> None:
    """Make `token` the only device token of the caller's session, moving it from an earlier session."""
    write.delete_unsynced_rows(DeviceToken, col(DeviceToken.session_id) == write.session.id)
    owner = {"congregation_id": write.congregation.id, "session_id": write.session.id}
    write.database.exec(
        insert(DeviceToken)
        .values(id=uuid4(), token_hash=hash_token(token), **owner)
        .on_conflict_do_update(index_elements=["token_hash"], set_=owner)
    )


def build_feed(database: Session, *, token_hash: str) -> NotificationFeed:
    """Serve an expired session too, so that notifications outlast an admin's 12 hours."""
    person = database.exec(
        select(Person)
        .join(AuthSession)
        .join(DeviceToken)
        .where(DeviceToken.token_hash == token_hash, col(Person.active))
    ).first()
    if person is None:
        raise ApiError(401, "session_revoked", "The device token belongs to no session.")
    settings = database.get(NotificationSettings, (person.congregation_id, person.id))
    return NotificationFeed(
        person_id=person.id,
        notifications=list_notification_records(database, person),
        reminders=list_reminder_records(database, person),
        muted_categories=settings.muted_categories if settings else [],
    )
