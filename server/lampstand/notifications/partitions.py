from lampstand.auth.context import RequestContext
from lampstand.notifications.models import NotificationSettings
from lampstand.notifications.schemas import NotificationSettingsRecord
from lampstand.notifications.service import list_notification_records, list_reminder_records
from lampstand.sync.sources import Partitions, PartitionSource, is_own_partition


def load_notifications(context: RequestContext, partitions: Partitions) -> None:
    partition = partitions[str(context.person.id)]
    partition.notifications = list_notification_records(context.database, context.person)
    partition.reminders = list_reminder_records(context.database, context.person)


def load_settings(context: RequestContext, partitions: Partitions) -> None:
    if settings := context.find_row(NotificationSettings, context.person.id):
        partitions[str(settings.id)].notification_settings = [
            NotificationSettingsRecord.model_validate(settings)
        ]


SOURCES = [
    PartitionSource("notifications", load_notifications, is_own_partition),
    PartitionSource("notification-settings", load_settings, is_own_partition),
]
