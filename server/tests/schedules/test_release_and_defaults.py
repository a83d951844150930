from datetime import date

from lampstand.schedules.defaults import apply_default_start
from lampstand.schedules.models import Meeting, MeetingKind, Part
from lampstand.schedules.release import release_person
from tests.schedules.builders import assign_person, publish_meetings, start_meeting
from tests.support import list_notification_types


def change_midweek_day(congregation, day):
    with congregation.open_write() as write:
        write.save_row(write.congregation, {"midweek_day": day})
        apply_default_start(write, MeetingKind.MIDWEEK, previous_day=4, previous_time="19:00")


def test_release_opens_future_positions_and_keeps_past_ones(congregation, elder, add_candidate):
    person = add_candidate()
    past_id = start_meeting(elder, "2027-01-04").part_ids["bible_reading"]
    future_id = start_meeting(elder, classroomCount=1).part_ids["bible_reading"]
    assign_person(elder, past_id, person)
    assign_person(elder, future_id, person, room=1)

    with congregation.open_write() as write:
        released_count = release_person(write, person.id)

    assigned_ids = [part.id for part in congregation.list_rows(Part) if part.list_person_ids(1)]
    assert (released_count, assigned_ids) == (1, [past_id])


def test_new_default_day_moves_only_future_meetings_with_the_previous_start(congregation, elder):
    start_meeting(elder, "2027-01-04")
    start_meeting(elder, "2027-01-18")
    start_meeting(elder, "2027-01-25", date="2027-01-26")

    change_midweek_day(congregation, 3)

    dates = sorted(meeting.date for meeting in congregation.list_rows(Meeting))
    assert dates == [date(2027, 1, 7), date(2027, 1, 20), date(2027, 1, 26)]


def test_new_default_day_notifies_each_assignee_once(congregation, elder, add_candidate):
    person = add_candidate()
    meetings = [start_meeting(elder, "2027-01-18"), start_meeting(elder, "2027-01-25")]
    for meeting in meetings:
        assign_person(elder, meeting.part_ids["bible_reading"], person)
    publish_meetings(elder, *meetings)

    change_midweek_day(congregation, 3)

    assert list_notification_types(congregation, person.id) == ["assignments_published", "meeting_changed"]
