from datetime import timedelta
from uuid import uuid4

import pytest

from lampstand.auth.sessions import end_sessions
from lampstand.notifications.erasure import erase_person_notifications
from lampstand.notifications.jobs import delete_old_notifications
from lampstand.notifications.models import Notification, NotificationType
from lampstand.notifications.sending import notify_people
from tests.factories import Device


def send_notification(congregation, device):
    with congregation.open_write() as write:
        notify_people(write, [device.person.id], NotificationType.REPORT_REMINDER, {"month": "2026-12"})
    return congregation.list_rows(Notification, Notification.person_id == device.person.id)[0]


def register_background_fetch(device):
    """Return a device that sends a new device token in place of the session token."""
    token = uuid4().hex * 2
    device.put("/notifications/device-token", {"token": token}).raise_for_status()
    return Device(device.congregation, device.person, token)


@pytest.fixture
def background_fetch(publisher):
    return register_background_fetch(publisher)


def test_notification_reaches_only_its_recipient(congregation, elder, publisher):
    send_notification(congregation, publisher)

    assert (len(publisher.list_records("notifications")), elder.list_records("notifications")) == (1, [])


def test_recipient_marks_a_notification_read(congregation, publisher):
    notification = send_notification(congregation, publisher)

    publisher.post("/notifications/reads", {"ids": [notification.id, uuid4()]})

    assert publisher.list_records("notifications")[0]["readAt"] is not None


def test_another_person_cannot_mark_a_notification_read(congregation, elder, publisher):
    notification = send_notification(congregation, publisher)

    elder.post("/notifications/reads", {"ids": [notification.id]})

    assert publisher.list_records("notifications")[0]["readAt"] is None


def test_job_deletes_notifications_after_60_days(congregation, clock, publisher):
    send_notification(congregation, publisher)
    clock.shift(timedelta(days=61))

    with congregation.open_write() as write:
        delete_old_notifications(write)

    assert publisher.list_records("notifications") == []


def test_erasure_deletes_notifications(congregation, publisher):
    send_notification(congregation, publisher)

    with congregation.open_write() as write:
        erase_person_notifications(write, publisher.person.id)

    assert congregation.list_rows(Notification) == []


def test_feed_holds_only_the_notifications_of_the_token_owner(
    congregation, elder, publisher, background_fetch
):
    send_notification(congregation, elder)
    notification = send_notification(congregation, publisher)

    feed = background_fetch.get("/notifications/feed").json()

    assert [record["id"] for record in feed["notifications"]] == [str(notification.id)]


def test_feed_holds_the_muted_categories(publisher, background_fetch):
    publisher.put("/notifications/settings", {"reminderHours": 24, "mutedCategories": ["notices"]})

    assert background_fetch.get("/notifications/feed").json()["mutedCategories"] == ["notices"]


def test_device_token_cannot_sync(background_fetch):
    assert background_fetch.get("/sync").status_code == 401


def test_ending_the_session_revokes_the_device_token(congregation, publisher, background_fetch):
    with congregation.open_write() as write:
        end_sessions(write, publisher.person.id)

    assert background_fetch.get("/notifications/feed").status_code == 401


def test_new_device_token_replaces_the_previous_one(publisher, background_fetch):
    register_background_fetch(publisher)

    assert background_fetch.get("/notifications/feed").status_code == 401


def test_device_token_can_be_registered_again_by_a_new_session(congregation, publisher, background_fetch):
    new_session = congregation.sign_in(publisher.person)

    response = new_session.put("/notifications/device-token", {"token": background_fetch.token})

    assert response.status_code == 200


def test_device_token_outlasts_an_expired_admin_session(clock, admin):
    background_fetch = register_background_fetch(admin)

    clock.shift(timedelta(hours=13))

    assert background_fetch.get("/notifications/feed").status_code == 200


def test_short_device_token_is_a_422(publisher):
    assert publisher.put("/notifications/device-token", {"token": "short"}).status_code == 422
