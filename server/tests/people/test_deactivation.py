from datetime import date

from lampstand.duties.models import Duty
from lampstand.notifications.models import Notification
from lampstand.people.models import Group, Person
from tests.schedules.builders import assign_person, start_meeting
from tests.shifts.builders import add_signup, add_slot
from tests.territories.builders import add_territory, post_event


def deactivate_person(device, person):
    return device.post(f"/people/{person.id}/deactivation")


def add_cleaning(congregation, person, monday):
    return congregation.add_row(
        Duty, type="cleaning", week_start=monday, date=monday, time="10:00", person_id=person.id
    )


def test_deactivation_ends_the_sessions(elder, publisher):
    deactivate_person(elder, publisher.person)

    assert publisher.get("/sync").status_code == 401


def test_deactivation_releases_only_future_assignments(congregation, elder, publisher):
    past_duty = add_cleaning(congregation, publisher.person, date(2027, 1, 4))
    future_duty = add_cleaning(congregation, publisher.person, date(2027, 1, 18))

    deactivate_person(elder, publisher.person)

    assert congregation.get_row(Duty, past_duty.id).person_id == publisher.person.id
    assert congregation.get_row(Duty, future_duty.id).person_id is None


def test_deactivation_alerts_the_other_elders_once(congregation, admin, elder, publisher):
    add_cleaning(congregation, publisher.person, date(2027, 1, 18))

    deactivate_person(elder, publisher.person)
    deactivate_person(elder, publisher.person)

    (alert,) = congregation.list_rows(Notification, Notification.type == "person_deactivated")
    assert (alert.person_id, alert.parameters["count"]) == (admin.person.id, 1)


def test_alert_counts_a_released_part_signup_and_territory(congregation, admin, elder):
    person = congregation.add_person(eligibility=["bible_reading"], gender="male")
    assign_person(elder, start_meeting(elder).part_ids["bible_reading"], person)
    add_signup(congregation, add_slot(congregation), person)
    post_event(elder, add_territory(elder), "assigned", person)

    deactivate_person(elder, person)

    (alert,) = congregation.list_rows(Notification, Notification.type == "person_deactivated")
    assert alert.parameters["count"] == 3


def test_deactivated_overseer_leaves_the_office(congregation, elder, publisher):
    group = congregation.add_row(Group, name="North", overseer_id=publisher.person.id)

    deactivate_person(elder, publisher.person)

    assert congregation.get_row(Group, group.id).overseer_id is None


def test_elder_cannot_deactivate_an_admin(admin, elder):
    assert deactivate_person(elder, admin.person).json()["code"] == "admin_required"


def test_last_admin_cannot_be_deactivated(admin):
    assert deactivate_person(admin, admin.person).json()["code"] == "last_admin"


def test_reactivated_person_has_no_code(congregation, elder):
    person = congregation.add_person(personal_code_hash="hash")
    deactivate_person(elder, person)

    elder.delete(f"/people/{person.id}/deactivation")

    stored = congregation.get_row(Person, person.id)
    assert (stored.active, stored.has_code) == (True, False)


def test_erased_person_cannot_be_reactivated(congregation, admin):
    person = congregation.add_person(active=False, is_erased=True)

    assert admin.delete(f"/people/{person.id}/deactivation").status_code == 404
