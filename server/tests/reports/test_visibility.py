from uuid import uuid4

import pytest

from lampstand.clock import add_months
from lampstand.people.models import Right, Role
from tests.reports.builders import add_enrolment, file_late_report, lock_month, send_report


@pytest.fixture(params=[Role.PUBLISHER, Role.ELDER])
def device_without_right(request, congregation):
    rights = [right for right in Right if right != Right.REPORTS]
    return congregation.sign_in(congregation.add_person(role=request.param, rights=rights))


def test_sync_without_the_right_holds_only_own_reports(elder, device_without_right):
    send_report(elder).raise_for_status()
    send_report(device_without_right)

    reports = device_without_right.list_records("serviceReports")

    assert [report["personId"] for report in reports] == [str(device_without_right.person.id)]


def test_sync_without_the_right_holds_the_lock_but_no_figures(elder, device_without_right):
    elder.put("/attendance/2026-12-06/weekend", {"inPerson": 80, "online": 0}).raise_for_status()
    lock_month(elder)

    assert list(device_without_right.sync()["partitions"]["reports:2026-12"]) == ["monthLocks"]


def test_history_without_the_right_holds_only_own_reports(elder, device_without_right):
    for person in (elder.person, device_without_right.person):
        file_late_report(elder, person, month="2024-03")

    reports = device_without_right.get("/reports", before="2025-09").json()["months"]["2024-03"][
        "serviceReports"
    ]

    assert [report["personId"] for report in reports] == [str(device_without_right.person.id)]


def test_publisher_syncs_only_own_enrolments(congregation, elder, publisher):
    add_enrolment(congregation, elder.person)
    own_enrolment = add_enrolment(congregation, publisher.person)

    assert [record["id"] for record in publisher.list_records("pioneerEnrolments")] == [str(own_enrolment.id)]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/late-reports"),
        ("PUT", "/report-months/2026-12/lock"),
        ("DELETE", "/report-months/2026-12/lock"),
        ("POST", "/report-months/2026-12/reminders"),
        ("PUT", "/pioneer-enrolments/{id}"),
        ("DELETE", "/pioneer-enrolments/{id}"),
        ("PUT", "/attendance/2026-12-06/weekend"),
        ("DELETE", "/attendance/2026-12-06/weekend"),
    ],
)
def test_route_needs_the_reports_right(device_without_right, method, path):
    assert device_without_right.send(method, path.format(id=uuid4())).status_code == 403


def test_sync_starts_with_the_previous_service_year(elder):
    for month in ("2025-08", "2025-09"):
        file_late_report(elder, elder.person, month=month)

    assert [report["month"] for report in elder.list_records("serviceReports")] == ["2025-09"]


def test_history_pages_hold_each_older_month_once(elder):
    months = [add_months("2025-01", index) for index in range(9)]
    for month in months:
        file_late_report(elder, elder.person, month=month)

    first_page = elder.get("/reports", before="2025-09").json()
    second_page = elder.get("/reports", before=first_page["nextBefore"]).json()

    assert sorted([*first_page["months"], *second_page["months"]]) == months[:8]
    assert second_page["nextBefore"] is None


def test_history_has_pages_beyond_ten_years(elder):
    assert elder.get("/reports", before="2009-09").status_code == 200


def test_history_holds_nothing_of_another_congregation(elder, other_congregation):
    file_late_report(elder, elder.person, month="2024-03").raise_for_status()
    other_admin = other_congregation.sign_in(other_congregation.add_person(role=Role.ADMIN))

    assert other_admin.get("/reports", before="2025-09").json() == {"months": {}, "nextBefore": None}
