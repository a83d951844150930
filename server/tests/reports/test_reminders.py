from datetime import UTC, datetime, timedelta

import pytest

from lampstand.notifications.models import Notification
from lampstand.reports.jobs import send_automatic_reminders
from tests.reports.builders import lock_month, send_report
from tests.support import get_error

PATH = "/report-months/2026-12/reminders"


def list_reminders(congregation):
    return [(row.person_id, row.parameters["month"]) for row in congregation.list_rows(Notification)]


def run_job(congregation):
    with congregation.open_write() as write:
        send_automatic_reminders(write)


def test_reminder_reaches_only_missing_publishers(congregation, elder, publisher):
    send_report(publisher)
    missing_person = congregation.add_person()
    for values in ({"active": False}, {"publisher_since": None}, {"publisher_since": "2027-01"}):
        congregation.add_person(**values)

    elder.post(PATH)

    assert list_reminders(congregation) == [(missing_person.id, "2026-12")]


def test_second_reminder_on_one_day_is_refused(elder, admin):
    elder.post(PATH)

    assert get_error(admin.post(PATH)) == (409, "already_reminded")


def test_reminder_can_be_repeated_on_the_next_local_day(congregation, elder, publisher, clock):
    elder.post(PATH)
    clock.shift(timedelta(hours=14))

    elder.post(PATH)

    assert list_reminders(congregation) == [(publisher.person.id, "2026-12")] * 2


def test_reminder_for_a_locked_month_is_refused(elder):
    lock_month(elder)

    assert get_error(elder.post(PATH)) == (409, "month_locked")


@pytest.mark.parametrize(("day", "utc_hour", "expected_count"), [(1, 7, 0), (1, 8, 1), (2, 8, 0), (5, 8, 1)])
def test_job_reminds_once_on_the_first_and_the_fifth(
    congregation, publisher, clock, day, utc_hour, expected_count
):
    clock.move_to(datetime(2027, 2, day, utc_hour, tzinfo=UTC))

    run_job(congregation)
    run_job(congregation)

    assert list_reminders(congregation) == [(publisher.person.id, "2027-01")] * expected_count


def test_job_skips_a_locked_month(congregation, elder, clock):
    lock_month(elder, "2027-01")
    clock.move_to(datetime(2027, 2, 5, 12, tzinfo=UTC))

    run_job(congregation)

    assert list_reminders(congregation) == []
