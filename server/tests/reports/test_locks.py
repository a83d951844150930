from concurrent.futures import ThreadPoolExecutor

import pytest

from lampstand.audit.models import AuditEntry
from lampstand.reports.erasure import erase_person_reports
from lampstand.reports.models import MonthLock, ServiceReport
from tests.reports.builders import (
    TOTALS,
    add_enrolment,
    build_report_body,
    file_late_report,
    get_only_report,
    lock_month,
    send_report,
)
from tests.support import get_error


def test_lock_stores_the_totals_that_the_elder_saw(elder):
    lock_month(elder)

    (totals,) = elder.list_records("lockedTotals")
    assert totals == TOTALS | {"id": totals["id"]}


def test_lock_refuses_a_new_report(elder, publisher):
    lock_month(elder)

    assert get_error(send_report(publisher)) == (409, "month_locked")


def test_lock_refuses_a_correction(congregation, elder, publisher):
    send_report(publisher, studies=1)
    lock_month(elder)

    assert get_error(send_report(publisher, studies=2)) == (409, "month_locked")
    assert get_only_report(congregation).studies == 1


@pytest.mark.parametrize(
    "change_data",
    [
        send_report,
        lambda device: send_report(device, month="2027-01"),
        lambda device: device.congregation.add_person(),
        lambda device: device.put("/attendance/2026-12-06/weekend", {"inPerson": 80, "online": 0}),
    ],
    ids=["report", "report of another month", "person", "attendance"],
)
def test_lock_with_outdated_totals_is_refused(congregation, elder, change_data):
    base_version = congregation.get_version()
    change_data(elder)

    assert get_error(lock_month(elder, base_version=base_version)) == (409, "totals_changed")


def test_unrelated_change_does_not_outdate_the_totals(congregation, elder):
    base_version = congregation.get_version()
    elder.post("/report-months/2026-12/reminders").raise_for_status()

    assert lock_month(elder, base_version=base_version).status_code == 200


@pytest.mark.parametrize("_attempt", range(12))
def test_report_racing_a_lock_is_either_refused_or_prevents_the_lock(
    congregation, elder, publisher, _attempt
):
    base_version = congregation.get_version()
    body = build_report_body(publisher.person)
    with ThreadPoolExecutor() as executor:
        report = executor.submit(publisher.post, "/reports", body, base_version=base_version)
        lock = executor.submit(lock_month, elder, base_version=base_version)

    report_count, lock_count = (len(congregation.list_rows(model)) for model in (ServiceReport, MonthLock))
    outcome = (report.result().status_code, report_count, lock.result().status_code, lock_count)
    assert outcome in {(200, 1, 409, 0), (409, 0, 200, 1)}


def test_future_month_cannot_be_locked(elder):
    assert get_error(lock_month(elder, "2027-02")) == (422, "month_not_started")


def test_second_lock_is_refused(elder):
    lock_month(elder)

    assert get_error(lock_month(elder)) == (409, "month_locked")


def test_unlock_accepts_reports_again(elder, publisher):
    lock_month(elder)
    elder.delete("/report-months/2026-12/lock")

    assert send_report(publisher).status_code == 200


def test_unlock_is_audited(congregation, elder):
    lock_month(elder)
    elder.delete("/report-months/2026-12/lock")

    (entry,) = congregation.list_rows(AuditEntry, AuditEntry.action == "month_unlocked")
    assert (entry.author_id, entry.detail) == (elder.person.id, "2026-12")


def test_erasure_removes_reports_and_keeps_locked_totals(congregation, elder, publisher):
    add_enrolment(congregation, publisher.person)
    send_report(publisher, hours=40)
    lock_month(elder)

    with congregation.open_write() as write:
        erase_person_reports(write, publisher.person.id)

    assert elder.list_records("serviceReports") == elder.list_records("pioneerEnrolments") == []
    assert elder.list_records("lockedTotals")[0]["regularHours"] == 40


@pytest.mark.parametrize(
    ("locked_months", "expected_month"),
    [([], "2026-10"), (["2026-10"], "2026-11"), (["2026-10", "2026-11", "2027-01"], "2026-12")],
)
def test_late_report_counts_in_the_first_unlocked_month(congregation, elder, locked_months, expected_month):
    for month in locked_months:
        lock_month(elder, month)

    file_late_report(elder, elder.person, month="2026-10")

    report = get_only_report(congregation)
    assert (report.month, report.counted_month) == ("2026-10", expected_month)


def test_late_report_keeps_the_category_of_its_own_month(congregation, elder):
    add_enrolment(
        congregation, elder.person, category="auxiliary", start_month="2026-11", end_month="2026-11"
    )
    lock_month(elder, "2026-11")

    file_late_report(elder, elder.person, month="2026-11", hours=30)

    assert get_only_report(congregation).category == "auxiliary"


def test_late_report_does_not_replace_a_locked_report(elder, publisher):
    send_report(publisher)
    lock_month(elder)

    assert get_error(file_late_report(elder, publisher.person)) == (409, "report_exists")


def test_late_report_can_be_corrected_until_its_counted_month_is_locked(congregation, elder):
    lock_month(elder)
    file_late_report(elder, elder.person, studies=1)
    file_late_report(elder, elder.person, studies=2)
    lock_month(elder, "2027-01")

    assert get_error(file_late_report(elder, elder.person, studies=3)) == (409, "month_locked")
    assert get_only_report(congregation).studies == 2


def test_unlocking_its_own_month_does_not_move_a_late_report(congregation, elder, publisher):
    lock_month(elder)
    file_late_report(elder, publisher.person)
    elder.delete("/report-months/2026-12/lock")

    send_report(publisher, studies=5)

    report = get_only_report(congregation)
    assert (report.studies, report.counted_month) == (5, "2027-01")


def test_late_report_for_a_future_month_is_refused(elder):
    assert get_error(file_late_report(elder, elder.person, month="2027-02")) == (422, "month_not_started")
