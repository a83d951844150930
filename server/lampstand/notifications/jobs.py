from datetime import timedelta

from lampstand.assignments.models import Decline
from lampstand.notifications.models import Broadcast, Notification, Reminder
from lampstand.sync.write import Write

NOTIFICATION_LIFETIME = timedelta(days=60)


def delete_old_notifications(write: Write) -> None:
    """Delete old notifications, and the reminders and declines of past days."""
    rows = [
        *write.list_rows(Notification, Notification.created_at < write.now - NOTIFICATION_LIFETIME),
        *write.list_rows(Broadcast, Broadcast.created_at < write.now - NOTIFICATION_LIFETIME),
        *write.list_rows(Reminder, Reminder.date < write.today),
        *write.list_rows(Decline, Decline.date < write.today),
    ]
    for row in rows:
        write.delete_row(row)
