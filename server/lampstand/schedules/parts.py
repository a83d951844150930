"""Adds, edits, moves and deletes the parts of a meeting."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from lampstand.errors import ApiError, NotFoundError
from lampstand.people.models import Person
from lampstand.schedules.inputs import MAX_PART_COUNT, AddedPart, PartEdit, PartInput, PositionAssignment
from lampstand.schedules.merging import check_deletion_conflict, merge_fields
from lampstand.schedules.models import Meeting, Part, PartType
from lampstand.schedules.notifying import notify_of_part_changes
from lampstand.schedules.part_types import PART_RULES
from lampstand.schedules.positions import check_positions, list_filled_positions, merge_positions
from lampstand.sync.write import RequestWrite


def check_part_type(meeting: Meeting, part_type: PartType) -> None:
    if PART_RULES[part_type].meeting_kind not in (None, meeting.kind):
        message = f"A {meeting.kind} meeting cannot have a part of type {part_type}."
        raise ApiError(422, "part_type_unavailable", message)


def build_part(meeting: Meeting, values: PartInput) -> Part:
    check_part_type(meeting, values.type)
    return Part(
        congregation_id=meeting.congregation_id,
        week_start=meeting.week_start,
        meeting_id=meeting.id,
        **values.model_dump(include=set(PartInput.model_fields)),
    )


def insert_part_id(
    write: RequestWrite, meeting: Meeting, part_id: UUID, preceding_part_ids: list[UUID]
) -> None:
    """Position a part relative to its neighbours, so that concurrent moves and additions all apply."""
    order = [other_id for other_id in meeting.part_order if other_id != part_id]
    anchor_ids = [other_id for other_id in preceding_part_ids if other_id in order]
    order.insert(order.index(anchor_ids[-1]) + 1 if anchor_ids else 0, part_id)
    write.save_row(meeting, {"part_order": order})


def add_part(write: RequestWrite, meeting: Meeting, values: AddedPart) -> None:
    if len(meeting.part_order) >= MAX_PART_COUNT:
        message = f"A meeting holds at most {MAX_PART_COUNT} parts."
        raise ApiError(422, "too_many_parts", message, {"limit": MAX_PART_COUNT})
    part = build_part(meeting, values)
    write.create_row(part)
    check_positions(write, meeting, part, merge_positions(write, part, values.positions))
    insert_part_id(write, meeting, part.id, values.preceding_part_ids)


def edit_part(write: RequestWrite, meeting: Meeting, part: Part, edit: PartEdit) -> None:
    changed_fields = merge_fields(write, part, edit.changes.model_dump(exclude_unset=True))
    changed_positions = merge_positions(write, part, edit.positions)
    check_part_type(meeting, part.type)
    has_new_roles = bool(changed_fields & {"type", "speaker_external"})
    check_positions(write, meeting, part, list_filled_positions(part) if has_new_roles else changed_positions)


def delete_part(write: RequestWrite, meeting: Meeting, part: Part) -> None:
    check_deletion_conflict(write, part)
    write.delete_row(part)
    write.save_row(meeting, {"part_order": [part_id for part_id in meeting.part_order if part_id != part.id]})


def assign_positions(write: RequestWrite, assignments: Sequence[PositionAssignment]) -> None:
    """Apply all of `assignments` or none. A part's positions are validated together, so a pair can swap."""
    assignments_by_part_id = defaultdict(list)
    for assignment in assignments:
        assignments_by_part_id[assignment.part_id].append(assignment)
    parts = write.find_rows(Part, assignments_by_part_id)
    if missing_ids := assignments_by_part_id.keys() - parts.keys():
        raise NotFoundError("Part", min(missing_ids))
    meetings = write.find_rows(Meeting, (part.meeting_id for part in parts.values()))
    old_person_ids = [
        person_id for part in parts.values() for person_id in part.list_person_ids(len(part.classrooms))
    ]
    # One query loads every person that the checks look up.
    write.find_rows(Person, [*old_person_ids, *(assignment.person_id for assignment in assignments)])

    with notify_of_part_changes(write, list(meetings.values()), list(parts.values())):
        for part_id, part_assignments in assignments_by_part_id.items():
            part = parts[part_id]
            changed_positions = merge_positions(write, part, part_assignments)
            check_positions(write, meetings[part.meeting_id], part, changed_positions)
