from datetime import UTC, datetime
from uuid import uuid4

import pytest

from lampstand.notices import service
from lampstand.notices.jobs import delete_expired_notices
from lampstand.notices.models import Notice
from lampstand.people.models import Role


def build_notice_input(**values):
    return {"title": "Hall cleaning", "body": "Bring gloves.", "pinned": False, "expiresAt": None} | values


def post_notice(device, **values):
    return device.post("/notices", build_notice_input(id=uuid4(), **values))


@pytest.fixture
def notice_path(elder, publisher):
    post_notice(elder, expiresAt="2027-01-12")
    return f"/notices/{elder.list_records('notices')[0]['id']}"


def test_posting_notifies_everyone_but_the_author(elder, publisher, notice_path):
    assert [record["type"] for record in publisher.list_records("notifications")] == ["notice_posted"]
    assert elder.list_records("notifications") == []


def test_publisher_cannot_post(publisher):
    assert post_notice(publisher).status_code == 403


@pytest.mark.parametrize("values", [{"title": " "}, {"body": "x" * 5001}, {"expiresAt": "2027-01-10"}])
def test_invalid_notice_is_a_422(elder, values):
    assert post_notice(elder, **values).status_code == 422


def test_notice_past_the_limit_is_refused(monkeypatch, elder, notice_path):
    monkeypatch.setattr(service, "MAX_NOTICE_COUNT", 1)

    assert post_notice(elder).json()["code"] == "too_many_notices"


def test_edit_is_synced(elder, publisher, notice_path):
    elder.put(notice_path, build_notice_input(title="Garden day"))

    assert publisher.list_records("notices")[0]["title"] == "Garden day"


def test_edit_of_a_stale_notice_is_a_conflict(admin, notice_path):
    assert admin.put(notice_path, build_notice_input(), base_version=1).status_code == 409


def test_notice_of_another_congregation_is_a_404(other_congregation, notice_path):
    outsider = other_congregation.sign_in(other_congregation.add_person(role=Role.ELDER))

    assert outsider.delete(notice_path).status_code == 404


def test_deleting_removes_the_notice_and_its_notifications(elder, publisher, notice_path):
    publisher.put(f"{notice_path}/read")

    elder.delete(notice_path)

    assert publisher.list_records("notices") == publisher.list_records("notifications") == []


@pytest.mark.parametrize(("utc_hour", "expected_count"), [(22, 1), (23, 0)])
def test_notice_expires_at_midnight_in_the_congregation(
    clock, publisher, notice_path, utc_hour, expected_count
):
    clock.move_to(datetime(2027, 1, 12, utc_hour, 30, tzinfo=UTC))

    assert len(publisher.list_records("notices")) == expected_count


def test_job_deletes_expired_notices(congregation, clock, notice_path):
    clock.move_to(datetime(2027, 1, 13, tzinfo=UTC))

    with congregation.open_write() as write:
        delete_expired_notices(write)

    assert congregation.list_rows(Notice) == []


def test_read_mark_is_private(elder, publisher, notice_path):
    publisher.put(f"{notice_path}/read")

    assert (len(publisher.list_records("noticeReads")), elder.list_records("noticeReads")) == (1, [])


def test_reading_a_notice_marks_its_notification_read(publisher, notice_path):
    publisher.put(f"{notice_path}/read")

    assert publisher.list_records("notifications")[0]["readAt"] is not None


def test_reading_a_deleted_notice_succeeds(publisher):
    assert publisher.put(f"/notices/{uuid4()}/read").status_code == 200
