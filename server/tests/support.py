"""Readers that the tests of several packages share."""

from lampstand.notifications.models import Notification


def get_error(response):
    return response.status_code, response.json().get("code")


def list_notification_types(congregation, person_id):
    """Return the types of the person's notifications, oldest first."""
    notifications = congregation.list_rows(Notification, Notification.person_id == person_id)
    return [row.type for row in sorted(notifications, key=lambda row: row.changed_version)]
