import pytest

from lampstand.notifications.models import Notification
from lampstand.people.models import Eligibility
from tests.duties.builders import CLEANING, assign_duties, create_duty
from tests.schedules.builders import publish_meetings, start_meeting
from tests.support import list_notification_types


def test_duty_at_a_draft_notifies_nobody(congregation, elder, technician):
    start_meeting(elder)

    create_duty(elder, personId=technician.id)

    assert list_notification_types(congregation, technician.id) == []


@pytest.mark.usefixtures("published_midweek")
def test_reassignment_notifies_the_old_and_the_new_person(congregation, elder, technician):
    duty_id = create_duty(elder, personId=technician.id)
    replacement = congregation.add_person(eligibility=[Eligibility.SOUND])

    assign_duties(elder, [duty_id], person_id=replacement.id)

    assert "assignment_removed" in list_notification_types(congregation, technician.id)
    assert list_notification_types(congregation, replacement.id) == ["assignment_added"]


def test_cleaning_notifies_the_active_members_of_the_group(congregation, elder, group):
    member = congregation.add_person(group_id=group.id)
    congregation.add_person(group_id=group.id, active=False)
    congregation.add_person()

    assign_duties(elder, [create_duty(elder, **CLEANING)], group_id=group.id)

    assert [notification.person_id for notification in congregation.list_rows(Notification)] == [member.id]


def test_several_duties_at_once_give_one_notification(congregation, elder, technician):
    duty_ids = [create_duty(elder, **CLEANING | {"date": day}) for day in ("2027-01-23", "2027-01-20")]

    assign_duties(elder, duty_ids, person_id=technician.id)

    parameters = [notification.parameters for notification in congregation.list_rows(Notification)]
    assert parameters == [{"count": 2, "date": "2027-01-20"}]


def test_new_cleaning_time_notifies_the_assignee(congregation, elder, technician):
    duty_id = create_duty(elder, personId=technician.id, **CLEANING)

    elder.put(f"/duties/{duty_id}", {"meetingKinds": [], "date": "2027-01-23", "time": "14:00"})

    assert "assignment_changed" in list_notification_types(congregation, technician.id)


def test_deletion_notifies_the_assignee(congregation, elder, technician):
    duty_id = create_duty(elder, personId=technician.id, **CLEANING)

    elder.delete(f"/duties/{duty_id}")

    assert "assignment_removed" in list_notification_types(congregation, technician.id)


def test_unpublishing_the_meeting_notifies_the_assignee(congregation, elder, technician):
    meeting = start_meeting(elder)
    publish_meetings(elder, meeting)
    create_duty(elder, personId=technician.id)

    elder.post(f"{meeting.path}/unpublish")

    assert list_notification_types(congregation, technician.id) == ["assignment_added", "assignment_removed"]


def test_past_duty_notifies_nobody(congregation, elder, technician):
    create_duty(elder, personId=technician.id, **CLEANING | {"weekStart": "2027-01-04", "date": "2027-01-09"})

    assert list_notification_types(congregation, technician.id) == []
