from datetime import date

import pytest

from lampstand.people.models import Role
from lampstand.schedules.models import Meeting, Part
from tests.schedules.builders import (
    assign_person,
    build_meeting_input,
    build_part_input,
    edit_meeting,
    edit_part,
    get_part_order,
    publish_meetings,
    start_meeting,
)
from tests.support import get_error


def test_started_meeting_is_a_draft_with_its_parts_in_order(congregation, draft):
    meeting = congregation.get_row(Meeting, draft.id)

    assert (meeting.status, meeting.part_order) == ("draft", list(draft.part_ids.values()))


def test_starting_an_existing_meeting_leaves_it_unchanged(congregation, admin, draft):
    start_meeting(admin, parts=[])

    assert get_part_order(congregation, draft) == list(draft.part_ids.values())


def test_publisher_receives_no_draft(publisher, draft):
    assert publisher.list_records("meetings") == publisher.list_records("parts") == []


def test_publisher_receives_a_published_meeting(publisher, published):
    assert {part["type"] for part in publisher.list_records("parts")} == set(published.part_ids)


def test_publishing_the_midweek_meeting_keeps_the_weekend_hidden(elder, publisher, published):
    start_meeting(elder, kind="weekend")

    assert [meeting["kind"] for meeting in publisher.list_records("meetings")] == ["midweek"]


def test_unpublished_meeting_leaves_the_publishers_partition(elder, publisher, published):
    cursor = publisher.sync()["cursor"]

    elder.post(f"{published.path}/unpublish")

    assert publisher.sync(cursor)["partitions"]["meetings:2027-01"] == {}


@pytest.mark.parametrize("values", [{"role": Role.PUBLISHER}, {"role": Role.ELDER, "rights": []}])
def test_editing_requires_the_schedules_right(congregation, draft, values):
    device = congregation.sign_in(congregation.add_person(**values))

    assert edit_meeting(device, draft, time="18:00").status_code == 403


def test_another_congregations_meeting_is_a_404(other_congregation, draft):
    outsider = other_congregation.sign_in(other_congregation.add_person(role=Role.ELDER))

    assert outsider.post("/weeks/publish", {"meetingIds": [draft.id]}).status_code == 404


def test_week_must_start_on_a_monday(elder):
    response = elder.post("/weeks", {"meetings": [build_meeting_input("2027-01-19")]})

    assert response.json()["details"]["fields"][0]["field"] == "meetings.0.weekStart"


def test_repeated_part_id_is_a_409(elder):
    part = build_part_input()

    response = elder.post("/weeks", {"meetings": [build_meeting_input(parts=[part, part])]})

    assert get_error(response) == (409, "already_exists")


def test_meeting_moves_within_its_week(congregation, elder, draft):
    edit_meeting(elder, draft, date="2027-01-19")

    assert congregation.get_row(Meeting, draft.id).date == date(2027, 1, 19)


def test_meeting_cannot_move_to_another_week(elder, published):
    assert get_error(edit_meeting(elder, published, date="2027-01-25")) == (422, "date_outside_week")


def test_null_is_refused_for_a_required_field(elder, draft):
    assert edit_meeting(elder, draft, time=None).status_code == 422


def test_cancelling_keeps_the_parts(congregation, elder, published):
    edit_meeting(elder, published, type="cancelled", noMeetingReason="Memorial").raise_for_status()

    assert len(congregation.list_rows(Part)) == len(published.part_ids)


def test_cancelling_one_meeting_leaves_the_weekend_and_later_weeks_unchanged(elder, publisher):
    cancelled = start_meeting(elder, "2027-03-22")
    weekend, later = start_meeting(elder, "2027-03-22", "weekend"), start_meeting(elder, "2027-03-29")
    publish_meetings(elder, cancelled, weekend, later)

    edit_meeting(elder, cancelled, type="cancelled", noMeetingReason="Memorial")

    records = publisher.list_records("meetings")
    assert sorted((record["date"], record["type"], record["noMeetingReason"]) for record in records) == [
        ("2027-03-25", "cancelled", "Memorial"),
        ("2027-03-28", "regular", ""),
        ("2027-04-01", "regular", ""),
    ]


def test_visiting_speaker_without_an_outline_number_reaches_publishers(elder, publisher):
    weekend = start_meeting(elder, kind="weekend")
    talk = {"title": "<b>O'Neil & Co</b>", "speakerExternal": "Łukasz Żółć", "outlineNumber": None}
    edit_part(elder, weekend.part_ids["public_talk"], **talk)
    publish_meetings(elder, weekend)

    (record,) = [part for part in publisher.list_records("parts") if part["type"] == "public_talk"]

    assert {name: record[name] for name in talk} == talk


def test_deleting_a_draft_deletes_its_parts(congregation, elder, draft):
    elder.delete(draft.path)

    assert congregation.list_rows(Meeting) == congregation.list_rows(Part) == []


def test_deleting_a_draft_deletes_the_declines_of_its_parts(congregation, elder, published, add_candidate):
    part_id, speaker = published.part_ids["treasures_talk"], add_candidate()
    assign_person(elder, part_id, speaker)
    decline = {"targetId": part_id, "date": "2027-01-21", "reason": ""}
    congregation.sign_in(speaker).post("/declines", decline).raise_for_status()
    elder.post(f"{published.path}/unpublish")

    elder.delete(published.path).raise_for_status()

    assert elder.list_records("declines") == []


def test_published_meeting_cannot_be_deleted(elder, published):
    assert get_error(elder.delete(published.path)) == (409, "meeting_published")
