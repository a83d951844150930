from collections.abc import Iterable, Mapping
from datetime import date
from uuid import UUID, uuid4

from fastapi.encoders import jsonable_encoder
from sqlalchemy import func, insert, select
from sqlmodel import col

from lampstand.auth.context import CongregationContext
from lampstand.notifications.models import BROADCAST_PARTITION_KEY, Broadcast, Notification, NotificationType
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
        write.save_row(Notification(id=uuid4(), person_id=person_id, **shared_values))


def notify_everyone(write: Write, notification_type: NotificationType, parameters: Parameters) -> None:
    """Notify every active person except the author, with one row."""
    recipient_ids = select(col(Person.id)).where(
        col(Person.congregation_id) == write.congregation.id,
        col(Person.active),
        col(Person.id) != write.author_id,
    )
    write.database.exec(
        insert(Broadcast).values(
            congregation_id=write.congregation.id,
            type=notification_type,
            parameters=jsonable_encoder(parameters),
            created_at=write.now,
            recipient_ids=func.array(recipient_ids.scalar_subquery()),
        )
    )
    write.mark_changed(BROADCAST_PARTITION_KEY)


def list_elder_ids(context: CongregationContext, right: Right | None = None) -> list[UUID]:
    """Return the active elders and admins, or only those with `right`."""
    elders = context.list_rows(Person, col(Person.active).is_(True), Person.role != Role.PUBLISHER)
    return [elder.id for elder in elders if right is None or elder.has_right(right)]


def delete_notifications(
    write: Write, notification_type: NotificationType, parameters: Mapping[str, str]
) -> None:
    """Delete everyone's notifications of `notification_type` whose parameters include `parameters`."""
    for model in (Notification, Broadcast):
        for row in write.list_rows(
            model, model.type == notification_type, col(model.parameters).contains(parameters)
        ):
            write.delete_row(row)
