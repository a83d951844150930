"""Reads, changes and validates the people of a part."""

from collections.abc import Iterable
from typing import NamedTuple, get_args
from uuid import UUID

from pydantic.alias_generators import to_snake

from lampstand.auth.context import CongregationContext
from lampstand.errors import ApiError
from lampstand.people.eligibility import get_eligible_person
from lampstand.people.models import Eligibility, Person
from lampstand.schedules.inputs import PositionField, PositionInput
from lampstand.schedules.merging import record_field_edit
from lampstand.schedules.models import Meeting, MeetingType, Part, PartType
from lampstand.schedules.part_types import PART_RULES, PartRules
from lampstand.sync.write import RequestWrite, Write


class Position(NamedTuple):
    room: int
    field: PositionField


def get_person_id(part: Part, position: Position) -> UUID | None:
    if position.room == 0:
        return part.assignee_id if position.field == "assigneeId" else part.assistant_id
    if position.room > len(part.classrooms):
        return None
    person_id = part.classrooms[position.room - 1][to_snake(position.field)]
    return UUID(person_id) if person_id else None


def set_person_id(write: Write, part: Part, position: Position, person_id: UUID | None) -> None:
    column_name = to_snake(position.field)
    if position.room == 0:
        write.save_row(part, {column_name: person_id})
        return
    # SQLAlchemy detects a new list, but not a change inside the stored one.
    classrooms = [dict(classroom) for classroom in part.classrooms]
    while len(classrooms) < position.room:
        classrooms.append({"assignee_id": None, "assistant_id": None})
    classrooms[position.room - 1][column_name] = str(person_id) if person_id else None
    write.save_row(part, {"classrooms": classrooms})


def list_filled_positions(part: Part) -> list[Position]:
    """Include the classrooms that the meeting no longer uses, whose people the part keeps."""
    rooms = range(len(part.classrooms) + 1)
    positions = [Position(room, field) for room in rooms for field in get_args(PositionField)]
    return [position for position in positions if get_person_id(part, position)]


def merge_positions(write: RequestWrite, part: Part, inputs: Iterable[PositionInput]) -> list[Position]:
    """Apply the `inputs` that differ from `part`, and return their positions."""
    changed_positions = []
    for values in inputs:
        position = Position(values.room, values.field)
        if get_person_id(part, position) != values.person_id:
            record_field_edit(write, part, f"{position.room}.{position.field}")
            set_person_id(write, part, position, values.person_id)
            changed_positions.append(position)
    return changed_positions


def get_eligibility(meeting: Meeting, part: Part, position: Position) -> Eligibility | None:
    """Return what `position` requires of its person, or None if the part has no such position."""
    rules = PART_RULES[part.type]
    first_room = 1 if part.type == PartType.COUNSELOR else 0
    last_room = meeting.classroom_count if rules.repeats_in_classrooms else 0
    if not first_room <= position.room <= last_room:
        return None
    if position.field == "assigneeId":
        return None if part.speaker_external else rules.assignee
    has_no_reader = part.type == PartType.WATCHTOWER_STUDY and meeting.type == MeetingType.CIRCUIT_VISIT
    return None if has_no_reader else rules.assistant


def can_assist(rules: PartRules, *, student: Person, assistant: Person) -> bool:
    if None in (student.gender, assistant.gender) or student.gender == assistant.gender:
        return True
    is_same_household = student.household_id is not None and student.household_id == assistant.household_id
    return rules.allows_household_assistant and is_same_household


def check_pair(context: CongregationContext, part: Part, room: int) -> None:
    assignee_id = get_person_id(part, Position(room, "assigneeId"))
    assistant_id = get_person_id(part, Position(room, "assistantId"))
    if assignee_id is None or assistant_id is None:
        return
    details = {"personId": assistant_id}
    if assignee_id == assistant_id:
        message = f"Person {assistant_id} is both assignee and assistant of part {part.id}."
        raise ApiError(422, "assistant_is_assignee", message, details)
    rules = PART_RULES[part.type]
    if rules.assistant == Eligibility.ASSISTANT and not can_assist(
        rules, student=context.get_row(Person, assignee_id), assistant=context.get_row(Person, assistant_id)
    ):
        message = f"Assistant {assistant_id} does not have the gender of student {assignee_id}."
        raise ApiError(422, "assistant_gender_mismatch", message, details)


def check_positions(
    context: CongregationContext, meeting: Meeting, part: Part, positions: Iterable[Position]
) -> None:
    """Validate only `positions`, so that a person who has since lost an eligibility blocks no other edit."""
    for position in positions:
        person_id = get_person_id(part, position)
        if person_id is None:
            continue
        eligibility = get_eligibility(meeting, part, position)
        if eligibility is None:
            message = f"Part {part.id} has no {position.field} in room {position.room}."
            raise ApiError(422, "position_unavailable", message, {"personId": person_id})
        get_eligible_person(context, person_id, eligibility)
        check_pair(context, part, position.room)
