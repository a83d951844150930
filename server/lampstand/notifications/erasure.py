from uuid import UUID

from lampstand.notices.models import NoticeRead
from lampstand.notifications.models import Notification, NotificationSettings
from lampstand.sync.write import Write


def erase_person_notifications(write: Write, person_id: UUID) -> None:
    """Delete what deactivation leaves behind; that already removes declines, reminders and device tokens."""
    rows = [
        *write.list_rows(Notification, Notification.person_id == person_id),
        *write.list_rows(NoticeRead, NoticeRead.person_id == person_id),
        *write.list_rows(NotificationSettings, NotificationSettings.id == person_id),
    ]
    for row in rows:
        write.delete_row(row)
