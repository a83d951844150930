from fastapi import APIRouter

from lampstand.auth.access import Credentials, get_token_hash
from lampstand.database import Database
from lampstand.notifications import devices, service
from lampstand.notifications.schemas import (
    DeviceTokenInput,
    NotificationFeed,
    NotificationIds,
    NotificationSettingsInput,
)
from lampstand.sync.transaction import MemberWrite, WriteResult, commit_write

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.post("/reads")
def mark_notifications_read(write: MemberWrite, body: NotificationIds) -> WriteResult:
    # Other ids are ignored, since an offline phone can name a deleted notification.
    service.mark_notifications_read(write, lambda notification: notification.id in body.ids)
    return commit_write(write)


@router.put("/settings")
def save_notification_settings(write: MemberWrite, body: NotificationSettingsInput) -> WriteResult:
    service.save_settings(write, values=body)
    return commit_write(write)


@router.put("/device-token")
def register_device_token(write: MemberWrite, body: DeviceTokenInput) -> WriteResult:
    devices.register_device_token(write, token=body.token)
    return commit_write(write)


@router.get("/feed")
def get_notification_feed(database: Database, credentials: Credentials) -> NotificationFeed:
    """Takes a device token as its bearer token, and no session token."""
    return devices.build_feed(database, token_hash=get_token_hash(credentials))
