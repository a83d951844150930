from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime
from uuid import uuid5

import pytest

from lampstand.shifts.models import ShiftSignup, ShiftSlot
from lampstand.shifts.release import release_person
from tests.shifts.builders import add_signup, add_slot
from tests.support import list_notification_types


def sign_up(device, slot, person=None):
    return device.post(
        f"/shifts/{slot.id}/signups", {"personId": (person or device.person).id}, base_version=0
    )


def withdraw_signup(device, slot, person=None):
    return device.delete(f"/shifts/{slot.id}/signups/{(person or device.person).id}")


def test_signup_is_synced_with_the_id_that_the_app_derives(publisher, slot):
    sign_up(publisher, slot)

    (signup,) = publisher.list_records("shiftSignups")
    assert signup["id"] == str(uuid5(slot.id, str(publisher.person.id)))


def test_repeated_signup_succeeds_and_stores_one_row(congregation, publisher):
    slot = add_slot(congregation, capacity=1)
    sign_up(publisher, slot)

    assert sign_up(publisher, slot).status_code == 200
    assert len(congregation.list_rows(ShiftSignup)) == 1


def test_fifty_simultaneous_signups_for_a_capacity_of_two_store_two(congregation, slot):
    devices = [congregation.sign_in(congregation.add_person()) for _ in range(50)]

    with ThreadPoolExecutor(len(devices)) as executor:
        responses = list(executor.map(lambda device: sign_up(device, slot), devices))

    assert len(congregation.list_rows(ShiftSignup)) == 2
    assert [response.json()["code"] for response in responses if response.is_error] == ["shift_full"] * 48


def test_elder_cannot_add_a_person_to_a_full_slot(congregation, elder, publisher):
    slot = add_slot(congregation, capacity=1)
    add_signup(congregation, slot)

    assert sign_up(elder, slot, publisher.person).json()["code"] == "shift_full"


def test_signup_closes_at_the_start(publisher, slot, clock):
    clock.move_to(datetime(2027, 1, 16, 9, tzinfo=UTC))

    assert sign_up(publisher, slot).json()["code"] == "shift_started"


@pytest.mark.parametrize("send_request", [sign_up, withdraw_signup])
def test_publisher_cannot_act_for_another_person(congregation, publisher, slot, send_request):
    assert send_request(publisher, slot, congregation.add_person()).status_code == 403


def test_deactivated_person_cannot_be_added(congregation, elder, slot):
    response = sign_up(elder, slot, congregation.add_person(active=False))

    assert response.json()["code"] == "person_inactive"


def test_slot_of_another_congregation_is_a_404(publisher, other_congregation):
    assert sign_up(publisher, add_slot(other_congregation)).status_code == 404


@pytest.mark.parametrize(
    ("slot_date", "now", "expected_status"),
    [
        (date(2027, 1, 16), datetime(2027, 1, 16, 6, 59, tzinfo=UTC), 200),
        (date(2027, 1, 16), datetime(2027, 1, 16, 7, tzinfo=UTC), 409),
        # Berlin changes to summer time on 28 March.
        (date(2027, 3, 28), datetime(2027, 3, 28, 5, 59, tzinfo=UTC), 200),
        (date(2027, 3, 28), datetime(2027, 3, 28, 6, tzinfo=UTC), 409),
    ],
)
def test_withdrawal_closes_two_hours_before_the_start(
    congregation, publisher, clock, slot_date, now, expected_status
):
    slot = add_slot(congregation, date=slot_date)
    add_signup(congregation, slot, publisher.person)
    clock.move_to(now)

    assert withdraw_signup(publisher, slot).status_code == expected_status


def test_elder_removes_a_person_after_withdrawals_close(congregation, elder, publisher, slot, clock):
    add_signup(congregation, slot, publisher.person)
    clock.move_to(datetime(2027, 1, 16, 8, tzinfo=UTC))

    withdraw_signup(elder, slot, publisher.person)

    assert congregation.list_rows(ShiftSignup) == []
    assert list_notification_types(congregation, publisher.person.id) == ["assignment_removed"]


def test_person_whom_an_elder_adds_is_notified(congregation, elder, publisher, slot):
    sign_up(elder, slot, publisher.person)

    assert list_notification_types(congregation, publisher.person.id) == ["assignment_added"]


def test_release_removes_a_person_from_upcoming_slots_only(congregation, slot):
    person = congregation.add_person()
    past_signup = add_signup(
        congregation, add_slot(congregation, date=date(2027, 1, 11), start_time="08:00"), person
    )
    add_signup(congregation, slot, person)
    conducted_slot = add_slot(congregation, conductor_id=person.id)

    with congregation.open_write() as write:
        released_count = release_person(write, person.id)

    assert released_count == 2
    assert [signup.id for signup in congregation.list_rows(ShiftSignup)] == [past_signup.id]
    assert congregation.get_row(ShiftSlot, conducted_slot.id).conductor_id is None
