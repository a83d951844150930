from datetime import date

import pytest

from lampstand.people.models import Right, Role
from tests.shifts.builders import (
    add_signup,
    add_slot,
    build_new_slot,
    build_slot_input,
)
from tests.support import list_notification_types


def test_created_slot_is_synced_to_publishers(elder, publisher):
    elder.post("/shifts", build_new_slot(location="Harbour"))

    assert [slot["location"] for slot in publisher.list_records("shiftSlots")] == ["Harbour"]


def test_creating_a_slot_requires_the_shifts_right(congregation):
    elder = congregation.sign_in(congregation.add_person(role=Role.ELDER, rights=[Right.REPORTS]))

    assert elder.post("/shifts", build_new_slot()).status_code == 403


@pytest.mark.parametrize(
    "values", [{"endTime": "10:00"}, {"capacity": 0}, {"capacity": 1001}, {"location": " "}]
)
def test_invalid_slot_is_a_422(elder, values):
    assert elder.post("/shifts", build_new_slot(**values)).status_code == 422


def test_meeting_conductor_must_be_eligible(congregation, elder):
    values = build_new_slot(kind="field_service_meeting", conductorId=congregation.add_person().id)

    assert elder.post("/shifts", values).json()["code"] == "person_not_eligible"


def test_capacity_cannot_drop_below_the_signups(congregation, elder, slot):
    add_signup(congregation, slot)
    add_signup(congregation, slot)

    error = elder.put(f"/shifts/{slot.id}", build_slot_input(capacity=1)).json()

    assert (error["code"], error["details"]) == ("capacity_below_signups", {"signupCount": 2})


def test_slot_moved_to_another_month_takes_its_signups_along(congregation, elder, slot):
    add_signup(congregation, slot)
    cursor = elder.sync()["cursor"]

    elder.put(f"/shifts/{slot.id}", build_slot_input(date=date(2027, 2, 6)))

    partitions = elder.sync(cursor)["partitions"]
    assert partitions["shifts:2027-01"] == {}
    assert [signup["date"] for signup in partitions["shifts:2027-02"]["shiftSignups"]] == ["2027-02-06"]


@pytest.mark.parametrize(
    ("values", "expected_types"),
    [
        ({"location": "Harbour"}, ["shift_changed"]),
        ({"endTime": "13:00"}, ["shift_changed"]),
        ({"capacity": 3}, []),
    ],
)
def test_signups_are_notified_of_a_new_time_or_location(congregation, elder, slot, values, expected_types):
    signup = add_signup(congregation, slot)

    elder.put(f"/shifts/{slot.id}", build_slot_input(**values)).raise_for_status()

    assert list_notification_types(congregation, signup.person_id) == expected_types


def test_old_and_new_conductors_are_notified(congregation, elder):
    old_conductor, new_conductor = congregation.add_person(), congregation.add_person()
    slot = add_slot(congregation, conductor_id=old_conductor.id)

    elder.put(f"/shifts/{slot.id}", build_slot_input(conductorId=new_conductor.id))

    assert list_notification_types(congregation, old_conductor.id) == ["assignment_removed"]
    assert list_notification_types(congregation, new_conductor.id) == ["assignment_added"]


def test_edit_after_another_elders_edit_is_a_conflict(congregation, elder, admin, slot):
    base_version = congregation.get_version()
    admin.put(f"/shifts/{slot.id}", build_slot_input(location="Harbour"))

    response = elder.put(f"/shifts/{slot.id}", build_slot_input(capacity=4), base_version=base_version)

    assert response.json()["code"] == "conflict"


def test_cancelling_deletes_the_signups_and_notifies_them(congregation, elder, slot):
    signup = add_signup(congregation, slot)

    elder.delete(f"/shifts/{slot.id}")

    assert elder.list_records("shiftSlots") == elder.list_records("shiftSignups") == []
    assert list_notification_types(congregation, signup.person_id) == ["shift_cancelled"]


def test_cancelling_a_past_slot_notifies_nobody(congregation, elder):
    slot = add_slot(congregation, date=date(2027, 1, 9))
    signup = add_signup(congregation, slot)

    elder.delete(f"/shifts/{slot.id}").raise_for_status()

    assert list_notification_types(congregation, signup.person_id) == []
