from datetime import timedelta

from lampstand.notifications.jobs import delete_old_notifications
from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import notify_everyone


def send_broadcast(congregation):
    with congregation.open_write() as write:
        notify_everyone(write, NotificationType.MEETING_CANCELLED, {"date": "2027-01-14"})


def mark_all_read(device):
    ids = [record["id"] for record in device.list_records("notifications")]
    device.post("/notifications/reads", {"ids": ids}).raise_for_status()


def test_incremental_sync_delivers_a_broadcast(congregation, publisher):
    cursor = publisher.sync()["cursor"]
    send_broadcast(congregation)

    partition = publisher.sync(cursor)["partitions"][f"notifications:{publisher.person.id}"]

    assert [record["type"] for record in partition["notifications"]] == ["meeting_cancelled"]


def test_reading_a_broadcast_changes_only_its_read_time(congregation, publisher):
    send_broadcast(congregation)
    (unread,) = publisher.list_records("notifications")

    mark_all_read(publisher)

    assert publisher.list_records("notifications") == [unread | {"readAt": "2027-01-11T09:00:00Z"}]


def test_reading_a_broadcast_leaves_it_unread_for_others(congregation, elder, publisher):
    send_broadcast(congregation)

    mark_all_read(publisher)

    assert elder.list_records("notifications")[0]["readAt"] is None


def test_person_added_later_gets_no_earlier_broadcast(congregation, publisher):
    send_broadcast(congregation)

    newcomer = congregation.sign_in(congregation.add_person())

    assert newcomer.list_records("notifications") == []


def test_job_deletes_broadcasts_after_60_days(congregation, clock, publisher):
    send_broadcast(congregation)
    clock.shift(timedelta(days=61))

    with congregation.open_write() as write:
        delete_old_notifications(write)

    assert publisher.list_records("notifications") == []
