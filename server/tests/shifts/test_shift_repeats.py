from datetime import UTC, date, datetime, timedelta

from lampstand.shifts import slots as slot_service
from lampstand.shifts.jobs import extend_repeating_slots
from lampstand.shifts.release import release_person
from tests.shifts.builders import (
    add_signup,
    build_new_slot,
    build_slot_input,
    create_series,
    list_slots,
)
from tests.support import list_notification_types

FOLLOWING = {"includesFollowing": True}


def run_job_after(congregation, clock, *, week_count):
    clock.shift(timedelta(weeks=week_count))
    with congregation.open_write() as write:
        extend_repeating_slots(write)
    return list_slots(congregation)


def update_following(elder, slot, **values):
    return elder.put(f"/shifts/{slot.id}", build_slot_input(date=slot.date) | values, params=FOLLOWING)


def test_weekly_slot_keeps_its_local_time_across_the_clock_change(elder):
    slots = create_series(elder, date=date(2027, 3, 21))

    assert [slot.get_start("Europe/Berlin") for slot in slots[:2]] == [
        datetime(2027, 3, 21, 9, tzinfo=UTC),
        datetime(2027, 3, 28, 8, tzinfo=UTC),
    ]


def test_job_keeps_thirteen_weeks_planned(congregation, elder, clock):
    create_series(elder)

    slots = run_job_after(congregation, clock, week_count=2)

    assert [slot.date for slot in slots] == [date(2027, 1, 16) + timedelta(weeks=week) for week in range(15)]


def test_second_job_run_changes_nothing(congregation, elder, clock):
    create_series(elder)
    run_job_after(congregation, clock, week_count=2)
    version = congregation.get_version()

    run_job_after(congregation, clock, week_count=0)

    assert congregation.get_version() == version


def test_job_does_not_fill_in_weeks_that_have_passed(congregation, elder, clock):
    create_series(elder)

    assert len(run_job_after(congregation, clock, week_count=30)) == 26


def test_job_does_not_restore_a_cancelled_week(congregation, elder, clock):
    cancelled_slot = create_series(elder)[-1]
    elder.delete(f"/shifts/{cancelled_slot.id}")

    slots = run_job_after(congregation, clock, week_count=1)

    assert cancelled_slot.date not in [slot.date for slot in slots]
    assert slots[-1].date == cancelled_slot.date + timedelta(weeks=1)


def test_cancelling_the_following_slots_ends_the_series(congregation, elder, clock):
    elder.delete(f"/shifts/{create_series(elder)[2].id}", params=FOLLOWING)

    assert len(run_job_after(congregation, clock, week_count=4)) == 2


def test_edit_of_one_slot_does_not_reach_the_series(congregation, elder, clock):
    last_slot = create_series(elder)[-1]
    elder.put(f"/shifts/{last_slot.id}", build_slot_input(date=last_slot.date, location="Harbour"))

    slots = run_job_after(congregation, clock, week_count=1)

    assert [slot.id for slot in slots if slot.location == "Harbour"] == [last_slot.id]


def test_edit_of_the_following_slots_reaches_later_generated_ones(congregation, elder, clock):
    update_following(elder, create_series(elder)[2], location="Harbour")

    slots = run_job_after(congregation, clock, week_count=1)

    assert [slot.location for slot in slots] == ["Market Square"] * 2 + ["Harbour"] * 12


def test_series_moves_to_another_weekday(congregation, elder, clock):
    update_following(elder, create_series(elder)[1], date=date(2027, 1, 22))

    slots = run_job_after(congregation, clock, week_count=1)

    assert [slot.date.isoweekday() for slot in slots] == [6] + [5] * 13


def test_following_slots_keep_the_values_that_the_edit_does_not_change(congregation, elder):
    first_slot, second_slot, *_ = create_series(elder)
    conductor = congregation.add_person()
    elder.put(f"/shifts/{second_slot.id}", build_slot_input(date=second_slot.date, conductorId=conductor.id))

    update_following(elder, first_slot, location="Harbour")

    slot = list_slots(congregation)[1]
    assert (slot.location, slot.conductor_id) == ("Harbour", conductor.id)


def test_capacity_cannot_drop_below_the_signups_of_a_following_slot(congregation, elder):
    slots = create_series(elder)
    add_signup(congregation, slots[5])
    add_signup(congregation, slots[5])

    assert update_following(elder, slots[0], capacity=1).json()["code"] == "capacity_below_signups"


def test_conductor_of_a_cancelled_series_is_notified_once(congregation, elder):
    conductor = congregation.add_person()
    slots = create_series(elder, conductorId=conductor.id)

    elder.delete(f"/shifts/{slots[0].id}", params=FOLLOWING)

    assert list_notification_types(congregation, conductor.id).count("shift_cancelled") == 1


def test_released_conductor_is_not_copied_to_new_slots(congregation, elder, clock):
    conductor = congregation.add_person()
    create_series(elder, conductorId=conductor.id)
    with congregation.open_write() as write:
        release_person(write, conductor.id)

    assert run_job_after(congregation, clock, week_count=1)[-1].conductor_id is None


def test_repeat_rules_are_limited(elder, monkeypatch):
    monkeypatch.setattr(slot_service, "MAX_REPEAT_RULE_COUNT", 1)
    create_series(elder)

    assert (
        elder.post("/shifts", build_new_slot(repeatsWeekly=True)).json()["code"] == "too_many_weekly_shifts"
    )
