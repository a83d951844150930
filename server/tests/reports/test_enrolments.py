from uuid import uuid4

import pytest

from tests.reports.builders import add_enrolment, get_only_report, lock_month, send_report
from tests.support import get_error


def save_enrolment(elder, person, enrolment_id=None, **values):
    defaults = {"category": "auxiliary", "startMonth": "2026-12", "endMonth": "2026-12", "monthlyGoal": 30}
    body = {"personId": person.id} | defaults | values
    return elder.put(f"/pioneer-enrolments/{enrolment_id or uuid4()}", body)


def test_enrolment_allows_hours_in_its_months(congregation, elder, publisher):
    save_enrolment(elder, publisher.person)

    send_report(publisher, hours=30)

    assert get_only_report(congregation).category == "auxiliary"


@pytest.mark.parametrize("months", [{"startMonth": "2026-01", "endMonth": None}, {"startMonth": "2026-11"}])
def test_overlapping_enrolment_is_refused(congregation, elder, months):
    add_enrolment(congregation, elder.person, end_month="2026-11")

    assert get_error(save_enrolment(elder, elder.person, **months)) == (422, "enrolment_overlap")


def test_enrolment_can_follow_another_directly(congregation, elder):
    add_enrolment(congregation, elder.person, end_month="2026-11")

    assert save_enrolment(elder, elder.person).status_code == 200


def test_enrolment_that_started_more_than_ten_years_ago_can_be_ended(congregation, elder):
    enrolment = add_enrolment(congregation, elder.person, start_month="2009-09")

    assert save_enrolment(elder, elder.person, enrolment.id, startMonth="2009-09").status_code == 200


def test_enrolment_that_ends_before_it_starts_is_refused(elder):
    assert get_error(save_enrolment(elder, elder.person, endMonth="2026-11")) == (422, "invalid_request")


def test_enrolment_cannot_move_to_another_person(congregation, elder, publisher):
    enrolment = add_enrolment(congregation, elder.person)

    assert save_enrolment(elder, publisher.person, enrolment.id).status_code == 422


def test_changed_enrolment_updates_an_unlocked_report(congregation, elder):
    enrolment = add_enrolment(congregation, elder.person)
    send_report(elder, hours=40)

    save_enrolment(elder, elder.person, enrolment.id)

    assert get_only_report(congregation).category == "auxiliary"


def test_deleted_enrolment_leaves_the_hours_stored(congregation, elder):
    enrolment = add_enrolment(congregation, elder.person)
    send_report(elder, hours=40)

    elder.delete(f"/pioneer-enrolments/{enrolment.id}")

    report = get_only_report(congregation)
    assert (report.category, report.hours) == ("publisher", 40)


def test_deleted_enrolment_does_not_alter_a_locked_report(congregation, elder):
    enrolment = add_enrolment(congregation, elder.person)
    send_report(elder, hours=40)
    lock_month(elder)

    elder.delete(f"/pioneer-enrolments/{enrolment.id}").raise_for_status()

    assert get_only_report(congregation).category == "regular"
