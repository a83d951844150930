from collections.abc import Iterable, Mapping
from datetime import date
from uuid import UUID

from fastapi.encoders import jsonable_encoder
from sqlmodel import col

from lampstand.auth.context import CongregationContext
from lampstand.notifications.models import Notification, NotificationType
from lampstand.people.models import Person, Right, Role
from lampstand.sync.write import Write


def notify_people(
    write: Write,
    person_ids: Iterable[UUID],
    notification_type: NotificationType,
    parameters: Mapping[str, str | int | UUID | date],
) -> None:
    """Store one notification for each of `person_ids`, except the author of `write`."""
    for person_id in set(person_ids):
        if person_id != write.author_id:
            write.save_row(
                Notification(
                    congregation_id=write.congregation.id,
                    person_id=person_id,
                    type=notification_type,
                    parameters=jsonable_encoder(parameters),
                    created_at=write.now,
                )
            )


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
