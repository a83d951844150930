import pytest

from lampstand.people.models import Right, Role
from lampstand.schedules.models import MeetingStatus
from tests.assignments.builders import THURSDAY, add_meeting, add_part, change_row


@pytest.fixture
def part(congregation, publisher):
    return add_part(congregation, add_meeting(congregation), assignee_id=publisher.person.id)


def decline_part(device, part, reason="I am ill"):
    return device.post("/declines", {"targetId": part.id, "date": THURSDAY, "reason": reason})


def get_decline_path(device):
    return f"/declines/{device.list_records('declines')[0]['id']}"


def test_elders_see_a_decline_with_its_reason(elder, publisher, part):
    decline_part(publisher, part)

    assert [decline["reason"] for decline in elder.list_records("declines")] == ["I am ill"]


def test_repeated_decline_alerts_the_elders_once(elder, publisher, part):
    decline_part(publisher, part)
    decline_part(publisher, part, reason="Away")

    assert [record["type"] for record in elder.list_records("notifications")] == ["assignment_declined"]


def test_elder_without_the_schedules_right_is_not_alerted(congregation, publisher, part):
    elder = congregation.sign_in(congregation.add_person(role=Role.ELDER, rights=[Right.REPORTS]))

    decline_part(publisher, part)

    assert elder.list_records("notifications") == []


def test_other_publishers_do_not_sync_a_decline(congregation, publisher, part):
    decline_part(publisher, part)

    assert congregation.sign_in(congregation.add_person()).list_records("declines") == []


def test_declining_the_part_of_another_person_is_refused(elder, part):
    assert decline_part(elder, part).json()["code"] == "not_assigned"


def test_declining_a_draft_part_is_refused(congregation, publisher):
    meeting = add_meeting(congregation, status=MeetingStatus.DRAFT)
    part = add_part(congregation, meeting, assignee_id=publisher.person.id)

    assert decline_part(publisher, part).json()["code"] == "not_assigned"


def test_reassigning_the_part_deletes_the_decline(congregation, elder, publisher, part):
    decline_part(publisher, part)

    change_row(congregation, part, assignee_id=elder.person.id)

    assert elder.list_records("declines") == []


def test_decline_survives_an_edit_to_another_month(congregation, elder, publisher, part):
    decline_part(publisher, part)

    add_meeting(congregation, THURSDAY.replace(month=3, day=11))

    assert len(elder.list_records("declines")) == 1


def test_declined_part_has_no_reminder(publisher, part):
    decline_part(publisher, part)

    assert publisher.list_records("reminders") == []


def test_withdrawing_a_decline_restores_the_reminder(publisher, part):
    decline_part(publisher, part)

    publisher.delete(get_decline_path(publisher))

    assert len(publisher.list_records("reminders")) == 1


def test_withdrawing_a_decline_deletes_the_alert(elder, publisher, part):
    decline_part(publisher, part)

    publisher.delete(get_decline_path(publisher))

    assert elder.list_records("notifications") == []


def test_only_its_author_can_withdraw_a_decline(elder, publisher, part):
    decline_part(publisher, part)

    assert elder.delete(get_decline_path(elder)).status_code == 404


def test_elder_acknowledges_a_decline(elder, publisher, part):
    decline_part(publisher, part)

    elder.post(f"{get_decline_path(elder)}/acknowledgement")

    assert publisher.list_records("declines")[0]["isAcknowledged"]


def test_acknowledging_requires_the_right_of_the_target(congregation, publisher, part):
    elder = congregation.sign_in(congregation.add_person(role=Role.ELDER, rights=[Right.DUTIES]))
    decline_part(publisher, part)

    assert elder.post(f"{get_decline_path(elder)}/acknowledgement").status_code == 403
