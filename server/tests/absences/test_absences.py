from datetime import date
from uuid import uuid4

import pytest

from lampstand.absences.models import Absence
from lampstand.absences.service import MAX_UPCOMING_ABSENCE_COUNT, erase_person_absences

DATES = {"startDate": "2027-02-06", "endDate": "2027-02-20", "note": "Holiday"}


def create_absence(device, person, **values):
    return device.post("/absences", {"id": uuid4(), "personId": person.id} | DATES | values)


def add_absence(congregation, person, day=date(2027, 2, 6)):
    return congregation.add_row(Absence, person_id=person.id, start_date=day, end_date=day)


def test_elder_syncs_the_absence_that_a_publisher_entered(elder, publisher):
    create_absence(publisher, publisher.person)

    assert [absence["note"] for absence in elder.list_records("absences")] == ["Holiday"]


def test_publisher_syncs_the_absence_that_an_elder_entered_for_them(elder, publisher):
    create_absence(elder, publisher.person)

    assert len(publisher.list_records("absences")) == 1


def test_publisher_does_not_sync_the_absence_of_another_person(congregation, publisher):
    add_absence(congregation, congregation.add_person())

    assert publisher.list_records("absences") == []


def test_publisher_cannot_create_the_absence_of_another_person(congregation, publisher):
    assert create_absence(publisher, congregation.add_person()).status_code == 403


@pytest.mark.parametrize(("method", "body"), [("PUT", DATES), ("DELETE", None)])
def test_publisher_cannot_change_the_absence_of_another_person(congregation, publisher, method, body):
    absence = add_absence(congregation, congregation.add_person())

    assert publisher.send(method, f"/absences/{absence.id}", body).status_code == 404


def test_person_of_another_congregation_is_a_404(elder, other_congregation):
    assert create_absence(elder, other_congregation.add_person()).status_code == 404


def test_update_changes_the_dates(congregation, publisher):
    absence = add_absence(congregation, publisher.person)

    publisher.put(f"/absences/{absence.id}", DATES)

    assert congregation.get_row(Absence, absence.id).end_date == date(2027, 2, 20)


def test_deleted_absence_is_no_longer_synced(congregation, publisher):
    absence = add_absence(congregation, publisher.person)

    publisher.delete(f"/absences/{absence.id}")

    assert publisher.list_records("absences") == []


def test_update_after_a_change_by_another_device_is_a_conflict(congregation, elder, publisher):
    absence = add_absence(congregation, publisher.person)
    base_version = congregation.get_version()
    elder.put(f"/absences/{absence.id}", DATES)

    assert publisher.put(f"/absences/{absence.id}", DATES, base_version=base_version).status_code == 409


def test_end_before_start_is_rejected(publisher):
    assert create_absence(publisher, publisher.person, endDate="2027-02-05").status_code == 422


def test_absence_that_has_ended_is_rejected(publisher):
    response = create_absence(publisher, publisher.person, startDate="2027-01-09", endDate="2027-01-10")

    assert response.json()["code"] == "absence_in_past"


def test_absence_that_ended_before_last_month_is_not_synced(congregation, publisher):
    add_absence(congregation, publisher.person, date(2026, 11, 30))

    assert publisher.list_records("absences") == []


def test_upcoming_absences_of_one_person_are_limited(congregation, publisher):
    for _ in range(MAX_UPCOMING_ABSENCE_COUNT):
        add_absence(congregation, publisher.person)

    assert create_absence(publisher, publisher.person).json()["code"] == "too_many_absences"


def test_erasure_deletes_only_that_persons_absences(congregation):
    erased, kept = congregation.add_person(), congregation.add_person()
    add_absence(congregation, erased)
    add_absence(congregation, kept)

    with congregation.open_write() as write:
        erase_person_absences(write, erased.id)

    assert [absence.person_id for absence in congregation.list_rows(Absence)] == [kept.id]
