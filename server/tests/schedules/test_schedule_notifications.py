from datetime import date, timedelta

import pytest

from lampstand.duties.models import Duty
from lampstand.notifications.models import Notification
from tests.schedules.builders import (
    assign_person,
    edit_meeting,
    edit_part,
    move_part,
    publish_meetings,
    start_meeting,
)
from tests.support import list_notification_types


@pytest.fixture
def talk_id(published):
    return published.part_ids["treasures_talk"]


@pytest.fixture
def speaker(elder, talk_id, add_candidate):
    """The assignee of a published talk, who has one `assignment_added` notification."""
    person = add_candidate()
    assign_person(elder, talk_id, person).raise_for_status()
    return person


def test_draft_notifies_nobody(congregation, elder, draft, add_candidate):
    assign_person(elder, draft.part_ids["treasures_talk"], add_candidate()).raise_for_status()

    assert congregation.list_rows(Notification) == []


def test_publishing_a_range_counts_parts_and_duties_in_one_notification(congregation, elder, add_candidate):
    person = add_candidate()
    meetings = [start_meeting(elder, "2027-01-25"), start_meeting(elder, "2027-02-01")]
    for meeting in meetings:
        assign_person(elder, meeting.part_ids["bible_reading"], person)
    duty = {"type": "sound", "meeting_kinds": ["midweek", "weekend"], "person_id": person.id}
    congregation.add_row(Duty, week_start=date(2027, 2, 1), **duty)

    publish_meetings(elder, *meetings)

    assert [(row.type, row.parameters) for row in congregation.list_rows(Notification)] == [
        ("assignments_published", {"count": 3, "date": "2027-01-28"})
    ]


def test_publishing_again_notifies_nobody(congregation, elder, published, speaker):
    publish_meetings(elder, published)

    assert list_notification_types(congregation, speaker.id) == ["assignment_added"]


def test_reassignment_notifies_the_old_and_new_assignee(congregation, elder, talk_id, speaker, add_candidate):
    replacement = add_candidate()

    assign_person(elder, talk_id, replacement)

    assert list_notification_types(congregation, speaker.id)[1:] == ["assignment_removed"]
    assert list_notification_types(congregation, replacement.id) == ["assignment_added"]


def test_new_title_notifies_the_assignee(congregation, elder, talk_id, speaker):
    edit_part(elder, talk_id, title="Comfort")

    assert list_notification_types(congregation, speaker.id)[1:] == ["assignment_changed"]


def test_move_notifies_the_assignee(congregation, elder, published, talk_id, speaker):
    move_part(elder, published, talk_id, preceding_ids=[published.part_ids["bible_reading"]])

    assert list_notification_types(congregation, speaker.id)[1:] == ["assignment_changed"]


def test_edit_of_another_part_does_not_notify(congregation, elder, published, speaker):
    edit_part(elder, published.part_ids["bible_reading"], title="Isaiah 1").raise_for_status()

    assert list_notification_types(congregation, speaker.id)[1:] == []


def test_deletion_notifies_the_assignee(congregation, elder, talk_id, speaker):
    elder.delete(f"/parts/{talk_id}")

    assert list_notification_types(congregation, speaker.id)[1:] == ["assignment_removed"]


def test_unpublishing_notifies_the_assignee(congregation, elder, published, speaker):
    elder.post(f"{published.path}/unpublish")

    assert list_notification_types(congregation, speaker.id)[1:] == ["assignment_removed"]


def test_closing_a_classroom_notifies_its_student(congregation, elder, published, add_candidate):
    student = add_candidate()
    edit_meeting(elder, published, classroomCount=1)
    assign_person(elder, published.part_ids["bible_reading"], student, room=1)

    edit_meeting(elder, published, classroomCount=0)

    assert list_notification_types(congregation, student.id)[1:] == ["assignment_removed"]


def test_edit_of_a_past_meeting_does_not_notify(congregation, elder, talk_id, speaker, clock):
    clock.shift(timedelta(days=11))

    edit_part(elder, talk_id, title="Comfort").raise_for_status()

    assert list_notification_types(congregation, speaker.id)[1:] == []


@pytest.mark.parametrize(
    ("changes", "expected_types"),
    [
        ({"time": "18:30"}, ["meeting_changed"]),
        ({"type": "cancelled"}, ["meeting_cancelled"]),
        ({"bibleReading": "Isaiah 1"}, []),
    ],
)
def test_meeting_change_notifies_everyone(congregation, elder, publisher, published, changes, expected_types):
    edit_meeting(elder, published, **changes).raise_for_status()

    assert list_notification_types(congregation, publisher.person.id) == expected_types
