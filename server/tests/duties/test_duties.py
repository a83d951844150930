from uuid import uuid4

import pytest

from lampstand.duties.models import Duty
from lampstand.duties.release import release_person
from lampstand.duties.validation import MAX_WEEKLY_DUTY_COUNT
from lampstand.people.models import Eligibility, Group, Right, Role
from tests.duties.builders import CLEANING, assign_duties, build_duty, create_duties, create_duty
from tests.schedules.builders import start_meeting


def test_a_type_can_have_several_duties_in_a_week(elder):
    create_duties(elder, build_duty(), build_duty())

    assert len(elder.list_records("duties")) == 2


def test_creating_an_existing_duty_keeps_its_assignee(congregation, elder, admin, technician):
    duty_id = create_duty(elder, personId=technician.id)

    create_duties(admin, build_duty(id=duty_id)).raise_for_status()

    assert congregation.get_row(Duty, duty_id).person_id == technician.id


def test_elder_without_the_duties_right_cannot_create_a_duty(congregation):
    elder = congregation.sign_in(congregation.add_person(role=Role.ELDER, rights=[Right.SCHEDULES]))

    assert create_duties(elder, build_duty()).status_code == 403


@pytest.mark.parametrize(
    "values",
    [
        {"weekStart": "2027-01-19"},
        {"meetingKinds": []},
        {"meetingKinds": ["midweek", "midweek"]},
        {"date": "2027-01-23"},
        CLEANING | {"time": None},
        CLEANING | {"meetingKinds": ["weekend"]},
        CLEANING | {"date": "2027-01-25"},
    ],
)
def test_invalid_timing_is_rejected(elder, values):
    assert create_duties(elder, build_duty(**values)).status_code == 422


def test_duties_of_one_week_are_limited(elder):
    duties = [build_duty() for _ in range(MAX_WEEKLY_DUTY_COUNT + 1)]

    assert create_duties(elder, *duties).json()["code"] == "too_many_duties"


def test_ineligible_person_rejects_the_whole_batch(congregation, elder, technician):
    duty_ids = [create_duty(elder), create_duty(elder, type="video")]

    response = assign_duties(elder, duty_ids, person_id=technician.id)

    assert response.json()["code"] == "person_not_eligible"
    assert congregation.get_row(Duty, duty_ids[0]).person_id is None


def test_deactivated_person_is_rejected(congregation, elder):
    person = congregation.add_person(eligibility=[Eligibility.SOUND], active=False)

    assert assign_duties(elder, [create_duty(elder)], person_id=person.id).json()["code"] == "person_inactive"


def test_only_cleaning_takes_a_group(elder, group):
    assert assign_duties(elder, [create_duty(elder)], group_id=group.id).status_code == 422


def test_duty_cannot_have_a_person_and_a_group(elder, group, technician):
    duty_id = create_duty(elder, **CLEANING)

    assert assign_duties(elder, [duty_id], person_id=technician.id, group_id=group.id).status_code == 422


def test_group_of_another_congregation_is_a_404(elder, other_congregation):
    group = other_congregation.add_row(Group, name="North")

    assert assign_duties(elder, [create_duty(elder, **CLEANING)], group_id=group.id).status_code == 404


def test_duty_of_another_congregation_is_a_404(elder, other_congregation):
    other_elder = other_congregation.sign_in(other_congregation.add_person(role=Role.ELDER))

    assert assign_duties(other_elder, [create_duty(elder)]).status_code == 404


def test_unknown_person_is_a_404(elder):
    assert assign_duties(elder, [create_duty(elder)], person_id=uuid4()).status_code == 404


def test_assigning_a_duty_that_another_elder_filled_is_a_conflict(congregation, elder, admin, technician):
    duty_id = create_duty(elder)
    base_version = congregation.get_version()
    assign_duties(admin, [duty_id], person_id=technician.id)

    assert assign_duties(elder, [duty_id], base_version=base_version).status_code == 409


def test_two_elders_can_start_one_week_and_fill_different_duties(congregation, elder, admin, technician):
    duties = [build_duty(), build_duty()]
    base_version = congregation.get_version()

    for device, duty in zip([elder, admin], duties, strict=True):
        create_duties(device, *duties)
        assign_duties(device, [duty["id"]], person_id=technician.id, base_version=base_version)

    assert [duty.person_id for duty in congregation.list_rows(Duty)] == [technician.id] * 2


def test_publisher_does_not_sync_the_duty_of_a_draft(elder, publisher):
    start_meeting(elder)
    create_duty(elder)

    assert publisher.list_records("duties") == []


@pytest.mark.usefixtures("published_midweek")
def test_publisher_syncs_only_the_published_meetings_of_a_duty(elder, publisher):
    create_duty(elder)

    assert [duty["meetingKinds"] for duty in publisher.list_records("duties")] == [["midweek"]]


def test_publisher_syncs_cleaning_at_once(elder, publisher):
    create_duty(elder, **CLEANING)

    assert len(publisher.list_records("duties")) == 1


@pytest.mark.parametrize(
    ("values", "expected_count"),
    [
        ({"weekStart": "2027-01-04"}, 0),
        ({"weekStart": "2027-01-11", "meetingKinds": ["midweek"]}, 0),
        ({"weekStart": "2027-01-11"}, 1),
        (CLEANING | {"weekStart": "2027-01-11", "date": "2027-01-14"}, 0),
        (CLEANING, 1),
    ],
)
def test_release_on_a_friday_opens_only_upcoming_duties(
    congregation, elder, technician, clock, values, expected_count
):
    duty_id = create_duty(elder, personId=technician.id, **values)
    clock.move_to("2027-01-15T09:00Z")

    with congregation.open_write() as write:
        assert release_person(write, technician.id) == expected_count

    assert (congregation.get_row(Duty, duty_id).person_id is None) == bool(expected_count)
