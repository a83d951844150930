from uuid import uuid4

import pytest

from lampstand.people.models import Eligibility, Gender, Person
from lampstand.schedules.models import Meeting, Part, PartType
from lampstand.schedules.part_types import PART_RULES
from tests.schedules.builders import (
    add_part,
    assign_person,
    build_assignment,
    build_part_input,
    edit_part,
    get_part_order,
    start_meeting,
)
from tests.support import get_error


def test_every_part_type_has_rules():
    assert set(PART_RULES) == set(PartType)


def test_added_part_follows_its_preceding_part(congregation, elder, draft):
    part_id = uuid4()

    add_part(elder, draft, id=part_id, preceding_ids=[draft.part_ids["treasures_talk"]])

    assert get_part_order(congregation, draft)[1] == part_id


def test_deleted_part_leaves_the_order(congregation, elder, draft):
    elder.delete(f"/parts/{draft.part_ids['treasures_talk']}")

    assert get_part_order(congregation, draft) == list(draft.part_ids.values())[1:]


def test_part_61_is_refused(elder):
    meeting = start_meeting(elder, parts=[build_part_input() for _ in range(60)])

    assert get_error(add_part(elder, meeting)) == (422, "too_many_parts")


def test_weekend_part_is_refused_at_a_midweek_meeting(elder, draft):
    assert get_error(add_part(elder, draft, type="public_talk")) == (422, "part_type_unavailable")


def test_minutes_above_120_are_refused(elder, draft):
    response = edit_part(elder, draft.part_ids["treasures_talk"], minutes=140)

    assert response.json()["details"]["fields"][0]["field"] == "changes.minutes"


def test_meeting_edit_with_one_invalid_part_stores_nothing(congregation, elder, draft):
    added = build_part_input("public_talk", positions=[], precedingPartIds=[])

    response = elder.send(
        "PATCH", draft.path, {"changes": {"bibleReading": "Isaiah 1"}, "addedParts": [added]}
    )

    assert get_error(response) == (422, "part_type_unavailable")
    assert congregation.get_row(Meeting, draft.id).bible_reading == ""


@pytest.mark.parametrize(
    ("values", "code"), [({"eligibility": []}, "person_not_eligible"), ({"active": False}, "person_inactive")]
)
def test_only_an_active_and_eligible_person_is_assigned(elder, draft, add_candidate, values, code):
    response = assign_person(elder, draft.part_ids["bible_reading"], add_candidate(**values))

    assert get_error(response) == (422, code)


def test_another_congregations_person_is_a_404(other_congregation, elder, draft):
    outsider = other_congregation.add_person(eligibility=list(Eligibility))

    assert assign_person(elder, draft.part_ids["bible_reading"], outsider).status_code == 404


def test_new_type_requires_its_own_eligibility(elder, draft, add_candidate):
    part_id = draft.part_ids["treasures_talk"]
    assign_person(elder, part_id, add_candidate(eligibility=[Eligibility.TREASURES_TALK]))

    assert get_error(edit_part(elder, part_id, type="local_needs")) == (422, "person_not_eligible")


def test_lost_eligibility_does_not_block_a_title_edit(congregation, elder, draft, add_candidate):
    part_id, speaker = draft.part_ids["treasures_talk"], add_candidate()
    assign_person(elder, part_id, speaker)
    with congregation.open_write() as write:
        write.save_row(write.get_row(Person, speaker.id), {"eligibility": []})

    assert edit_part(elder, part_id, title="Comfort").status_code == 200


@pytest.mark.parametrize(
    ("part_type", "gender", "is_same_household", "expected_status"),
    [
        ("following_up", Gender.MALE, False, 200),
        ("following_up", None, False, 200),
        ("following_up", Gender.FEMALE, True, 422),
        ("starting_conversation", Gender.FEMALE, True, 200),
        ("starting_conversation", Gender.FEMALE, False, 422),
    ],
)
def test_assistant_has_the_students_gender_unless_the_part_allows_a_household_member(
    elder, draft, add_candidate, part_type, gender, is_same_household, expected_status
):
    household_id = uuid4() if is_same_household else None
    assign_person(elder, draft.part_ids[part_type], add_candidate(household_id=household_id))
    assistant = add_candidate(gender=gender, household_id=household_id)

    response = assign_person(elder, draft.part_ids[part_type], assistant, "assistantId")

    assert response.status_code == expected_status


def test_student_cannot_be_their_own_assistant(elder, draft, add_candidate):
    part_id, student = draft.part_ids["following_up"], add_candidate()
    assign_person(elder, part_id, student)

    assert get_error(assign_person(elder, part_id, student, "assistantId")) == (422, "assistant_is_assignee")


def test_student_and_assistant_swap_in_one_request(congregation, elder, draft, add_candidate):
    part_id, student, assistant = draft.part_ids["following_up"], add_candidate(), add_candidate()
    assign_person(elder, part_id, student)
    assign_person(elder, part_id, assistant, "assistantId")
    assignments = [build_assignment(part_id, assistant), build_assignment(part_id, student, "assistantId")]

    elder.post("/parts/assignments", {"assignments": assignments})

    assert congregation.get_row(Part, part_id).assignee_id == assistant.id


def test_double_booking_is_left_to_the_elder(elder, draft, add_candidate):
    person = add_candidate()
    assign_person(elder, draft.part_ids["treasures_talk"], person)

    assert assign_person(elder, draft.part_ids["bible_reading"], person).status_code == 200


def test_student_part_repeats_in_a_classroom(congregation, elder, add_candidate):
    part_id, student = start_meeting(elder, classroomCount=2).part_ids["bible_reading"], add_candidate()

    assign_person(elder, part_id, student, room=2)

    classrooms = congregation.get_row(Part, part_id).classrooms
    assert [classroom["assignee_id"] for classroom in classrooms] == [None, str(student.id)]


@pytest.mark.parametrize(("field", "room"), [("assistantId", 0), ("assigneeId", 1)])
def test_position_that_the_part_lacks_is_refused(elder, draft, add_candidate, field, room):
    response = assign_person(elder, draft.part_ids["bible_reading"], add_candidate(), field, room=room)

    assert get_error(response) == (422, "position_unavailable")


def test_talk_cannot_have_a_local_and_a_visiting_speaker(elder, add_candidate):
    part_id = start_meeting(elder, kind="weekend").part_ids["public_talk"]
    assign_person(elder, part_id, add_candidate())

    assert get_error(edit_part(elder, part_id, speakerExternal="Henri")) == (422, "position_unavailable")


def test_study_has_no_reader_during_a_circuit_visit(elder, add_candidate):
    part_id = start_meeting(elder, kind="weekend", type="circuit_visit").part_ids["watchtower_study"]

    response = assign_person(elder, part_id, add_candidate(), "assistantId")

    assert get_error(response) == (422, "position_unavailable")
