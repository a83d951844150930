from datetime import UTC, datetime
from uuid import uuid4

import pytest

from lampstand.people.models import Role
from lampstand.reports.models import ServiceReport
from tests.reports.builders import add_enrolment, build_report_body, get_only_report, send_report
from tests.support import get_error


def test_report_syncs_back_with_its_category_and_author(publisher):
    send_report(publisher, comment="Fine")

    (report,) = publisher.list_records("serviceReports")
    assert (report["category"], report["countedMonth"], report["comment"]) == ("publisher", "2026-12", "Fine")
    assert report["enteredById"] == str(publisher.person.id)


def test_second_report_for_a_month_replaces_the_first(congregation, publisher):
    send_report(publisher, studies=1)
    send_report(publisher, studies=2)

    assert get_only_report(congregation).studies == 2


def test_repeated_request_stores_one_report(congregation, publisher):
    key = uuid4()
    body = build_report_body(publisher.person)

    responses = [publisher.post("/reports", body, idempotency_key=key).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert len(congregation.list_rows(ServiceReport)) == 1


@pytest.mark.parametrize(
    "values",
    [
        {"studies": 120},
        {"studies": -1},
        {"studies": 1.5},
        {"hours": 301},
        {"creditHours": 301},
        {"comment": "x" * 1001},
        {"month": "2026-13"},
        {"participated": False, "studies": 1},
    ],
)
def test_invalid_value_is_refused(congregation, publisher, values):
    add_enrolment(congregation, publisher.person)

    assert get_error(send_report(publisher, **values)) == (422, "invalid_request")


def test_upper_limits_are_accepted(congregation, publisher):
    add_enrolment(congregation, publisher.person)

    assert send_report(publisher, studies=99, hours=300, creditHours=300).status_code == 200


@pytest.mark.parametrize("month", ["2026-11", "2027-02"])
def test_month_other_than_current_or_previous_is_refused_even_for_an_elder(elder, month):
    assert get_error(send_report(elder, month=month)) == (422, "month_not_open")


def test_month_changes_at_midnight_in_the_congregation_time_zone(publisher, clock):
    clock.move_to(datetime(2027, 1, 31, 23, 30, tzinfo=UTC))

    assert send_report(publisher, month="2027-02").status_code == 200
    assert get_error(send_report(publisher, month="2026-12")) == (422, "month_not_open")


@pytest.mark.parametrize("values", [{"hours": 10}, {"creditHours": 10}])
def test_hours_need_an_enrolment_in_that_month(congregation, publisher, values):
    add_enrolment(congregation, publisher.person, start_month="2027-01")

    assert get_error(send_report(publisher, **values)) == (422, "hours_not_allowed")


@pytest.mark.parametrize("publisher_since", [None, "2027-01"])
def test_report_before_becoming_a_publisher_is_refused(congregation, publisher_since):
    device = congregation.sign_in(congregation.add_person(publisher_since=publisher_since))

    assert get_error(send_report(device)) == (422, "not_a_publisher")


def test_report_entered_by_an_elder_records_that_elder(congregation, elder, publisher):
    elder.post("/reports", build_report_body(publisher.person))

    assert get_only_report(congregation).entered_by_id == elder.person.id


@pytest.mark.parametrize("role", [Role.PUBLISHER, Role.ELDER])
def test_report_for_another_person_needs_the_reports_right(congregation, publisher, role):
    device = congregation.sign_in(congregation.add_person(role=role, rights=[]))

    assert device.post("/reports", build_report_body(publisher.person)).status_code == 403


def test_report_for_a_person_of_another_congregation_is_not_found(elder, other_congregation):
    assert elder.post("/reports", build_report_body(other_congregation.add_person())).status_code == 404


def test_offline_report_does_not_overwrite_a_newer_entry(congregation, elder, publisher):
    base_version = congregation.get_version()
    elder.post("/reports", build_report_body(publisher.person, studies=4))

    response = publisher.post("/reports", build_report_body(publisher.person), base_version=base_version)

    assert get_error(response) == (409, "conflict")
    assert get_only_report(congregation).studies == 4
