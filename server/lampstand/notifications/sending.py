from collections.abc import Iterable, Mapping
from datetime import date
from uuid import UUID

from fastapi.encoders import jsonable_encoder
from sqlalchemy import func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import col

from lampstand.auth.context import CongregationContext
from lampstand.notifications.models import Notification, NotificationType, get_personal_partition_key
from lampstand.people.models import Person, Right, Role
from lampstand.sync.write import Write

Parameters = Mapping[str, str | int | UUID | date]


def notify_people(
    write: Write,
    person_ids: Iterable[UUID],
    notification_type: NotificationType,
    parameters: Parameters,
) -> None:
    """Store one notification for each of `person_ids`, except the author of `write`."""
    shared_values = {
        "congregation_id": write.congregation.id,
        "type": notification_type,
        "parameters": jsonable_encoder(parameters),
        "created_at": write.now,
    }
    for person_id in set(person_ids) - {write.author_id}:
        write.save_row(Notification(person_id=person_id, **shared_values))


def notify_everyone(write: Write, notification_type: NotificationType, parameters: Parameters) -> None:
    """Notify every active person except the author, in one statement."""
    values = {
        "id": func.gen_random_uuid(),
        "congregation_id": col(Person.congregation_id),
        "person_id": col(Person.id),
        "type": literal(notification_type.value),
        "parameters": literal(jsonable_encoder(parameters), JSONB),
        "created_at": literal(write.now),
    }
    recipients = select(*values.values()).where(
        col(Person.congregation_id) == write.congregation.id,
        col(Person.active),
        col(Person.id) != write.author_id,
    )
    statement = (
        insert(Notification).from_select(list(values), recipients).returning(col(Notification.person_id))
    )
    for person_id in write.database.scalars(statement):
        write.mark_changed(get_personal_partition_key(person_id))


def list_elder_ids(context: CongregationContext, right: Right | None = None) -> list[UUID]:
    """Return the active elders and admins, or only those with `right`."""
    elders = context.list_rows(Person, col(Person.active).is_(True), Person.role != Role.PUBLISHER)
    return [elder.id for elder in elders if right is None or elder.has_right(right)]


def delete_notifications(
    write: Write, notification_type: NotificationType, parameters: Mapping[str, str]
) -> None:
    """Delete everyone's notifications of `notification_type` whose parameters include `parameters`."""
    has_parameters = col(Notification.parameters).contains(parameters)
    for notification in write.list_rows(Notification, Notification.type == notification_type, has_parameters):
        write.delete_row(notification)
