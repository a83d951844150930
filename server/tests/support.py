"""Readers that the tests of several packages share."""

from sqlmodel import Session

from lampstand.notifications.service import list_notifications
from lampstand.people.models import Person


def get_error(response):
    return response.status_code, response.json().get("code")


def list_notification_types(congregation, person_id):
    """Return the types of the person's notifications, oldest first."""
    with Session(congregation.engine) as database:
        notifications = list_notifications(database, congregation.get_row(Person, person_id))
    return [row.type for row in sorted(notifications, key=lambda row: row.changed_version)]
