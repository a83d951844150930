from datetime import UTC, date, datetime, timedelta

import pytest

from lampstand.duties.models import Duty, DutyType
from lampstand.notifications.models import Reminder
from lampstand.people.models import Group
from lampstand.schedules.models import MeetingKind, MeetingStatus, MeetingType
from lampstand.shifts.models import ShiftSignup
from tests.assignments.builders import MONDAY, add_cleaning, add_meeting, add_part, add_slot, change_row
from tests.databases import record_statements

WEDNESDAY_EVENING = datetime(2027, 1, 13, 18, tzinfo=UTC)


@pytest.fixture
def meeting(congregation):
    return add_meeting(congregation)


@pytest.fixture
def part(congregation, meeting, publisher):
    return add_part(congregation, meeting, assignee_id=publisher.person.id)


def list_fire_times(device):
    return [datetime.fromisoformat(reminder["fireAt"]) for reminder in device.list_records("reminders")]


def set_lead_time(device, hours):
    return device.put("/notifications/settings", {"reminderHours": hours, "mutedCategories": []})


def test_reminder_fires_24_hours_before_the_meeting(publisher, part):
    assert list_fire_times(publisher) == [WEDNESDAY_EVENING]


def test_reminder_is_24_elapsed_hours_before_a_meeting_after_the_clock_change(congregation, publisher):
    meeting = add_meeting(congregation, date(2027, 3, 28), kind=MeetingKind.WEEKEND, time="10:00")

    add_part(congregation, meeting, assignee_id=publisher.person.id)

    assert list_fire_times(publisher) == [datetime(2027, 3, 27, 8, tzinfo=UTC)]


def test_assistant_in_a_classroom_gets_a_reminder(congregation, publisher):
    classrooms = [{"assignee_id": None, "assistant_id": str(publisher.person.id)}]

    add_part(congregation, add_meeting(congregation, classroom_count=1), classrooms=classrooms)

    assert list_fire_times(publisher) == [WEDNESDAY_EVENING]


def test_reminder_in_the_past_is_skipped(congregation, publisher):
    add_part(congregation, add_meeting(congregation, MONDAY), assignee_id=publisher.person.id)

    assert list_fire_times(publisher) == []


@pytest.mark.parametrize("changes", [{"status": MeetingStatus.DRAFT}, {"type": MeetingType.CANCELLED}])
def test_draft_or_cancelled_meeting_has_no_reminder(congregation, publisher, meeting, part, changes):
    change_row(congregation, meeting, **changes)

    assert list_fire_times(publisher) == []


def test_reassigning_moves_the_reminder_to_the_new_assignee(congregation, elder, publisher, part):
    change_row(congregation, part, assignee_id=elder.person.id)

    assert (list_fire_times(publisher), list_fire_times(elder)) == ([], [WEDNESDAY_EVENING])


def test_moving_the_meeting_moves_the_reminder(congregation, publisher, meeting, part):
    change_row(congregation, meeting, time="19:30")

    assert list_fire_times(publisher) == [WEDNESDAY_EVENING + timedelta(minutes=30)]


def test_changing_the_time_zone_moves_the_reminder(congregation, publisher, part):
    with congregation.open_write() as write:
        write.save_row(write.congregation, {"time_zone": "Europe/Lisbon"})

    assert list_fire_times(publisher) == [WEDNESDAY_EVENING + timedelta(hours=1)]


def test_changing_the_lead_time_moves_the_reminder(publisher, part):
    set_lead_time(publisher, 2)

    assert list_fire_times(publisher) == [datetime(2027, 1, 14, 16, tzinfo=UTC)]


def test_lead_time_that_reaches_into_the_past_withdraws_the_reminder(publisher, part):
    set_lead_time(publisher, 168)

    assert list_fire_times(publisher) == []


@pytest.mark.parametrize("hours", [0, 169])
def test_lead_time_out_of_range_is_a_422(publisher, hours):
    assert set_lead_time(publisher, hours).status_code == 422


def test_fired_reminder_survives_an_unrelated_edit(congregation, clock, publisher, part):
    clock.move_to(WEDNESDAY_EVENING + timedelta(hours=1))

    change_row(congregation, part, title="Isaiah 21")

    assert list_fire_times(publisher) == [WEDNESDAY_EVENING]


def test_edit_to_another_month_keeps_the_reminder(congregation, publisher, part):
    add_meeting(congregation, date(2027, 3, 11))

    assert list_fire_times(publisher) == [WEDNESDAY_EVENING]


def test_reminder_is_withdrawn_in_a_week_that_starts_in_the_previous_month(congregation, publisher):
    part = add_part(
        congregation, add_meeting(congregation, date(2027, 4, 1)), assignee_id=publisher.person.id
    )

    change_row(congregation, part, assignee_id=None)

    assert list_fire_times(publisher) == []


def test_duty_at_both_meetings_has_two_reminders(congregation, publisher, meeting):
    add_meeting(congregation, date(2027, 1, 17), kind=MeetingKind.WEEKEND, time="10:00")
    values = {"type": DutyType.SOUND, "meeting_kinds": list(MeetingKind), "person_id": publisher.person.id}

    congregation.add_row(Duty, week_start=MONDAY, **values)

    assert list_fire_times(publisher) == [WEDNESDAY_EVENING, datetime(2027, 1, 16, 9, tzinfo=UTC)]


def test_joining_a_group_adds_the_reminder_of_its_cleaning(congregation, publisher):
    group = congregation.add_row(Group, name="North")
    add_cleaning(congregation, group_id=group.id)

    change_row(congregation, publisher.person, group_id=group.id)

    assert list_fire_times(publisher) == [datetime(2027, 1, 15, 8, tzinfo=UTC)]


def test_editing_one_person_keeps_the_reminders_of_others(congregation, elder, publisher, part):
    change_row(congregation, elder.person, first_name="Paul")

    assert list_fire_times(publisher) == [WEDNESDAY_EVENING]


def test_deactivating_a_person_withdraws_their_reminders(congregation, publisher, part):
    change_row(congregation, publisher.person, active=False)

    assert congregation.list_rows(Reminder) == []


def test_conductor_and_participant_of_a_shift_get_reminders(congregation, elder, publisher):
    slot = add_slot(congregation, conductor_id=elder.person.id)

    congregation.add_row(
        ShiftSignup,
        date=slot.date,
        slot_id=slot.id,
        person_id=publisher.person.id,
        created_at=datetime.now(UTC),
    )

    assert list_fire_times(elder) == list_fire_times(publisher) == [datetime(2027, 1, 15, 9, tzinfo=UTC)]


def count_statements(congregation, run_write):
    with record_statements(congregation.engine) as statements:
        run_write()
    return len(statements)


def test_query_count_does_not_grow_with_the_number_of_reminders(congregation, meeting, part):
    count_for_one = count_statements(congregation, lambda: change_row(congregation, meeting, time="19:15"))
    for _ in range(10):
        add_part(congregation, meeting, assignee_id=congregation.add_person().id)

    count_for_eleven = count_statements(congregation, lambda: change_row(congregation, meeting, time="19:30"))

    assert count_for_eleven == count_for_one
