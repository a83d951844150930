"""Lists who is assigned to what from today on, in a constant number of queries."""

import datetime
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID, uuid5

from lampstand.assignments.models import TargetType
from lampstand.assignments.scope import Scope
from lampstand.auth.context import CongregationContext
from lampstand.duties.models import Duty
from lampstand.groups.membership import list_member_ids
from lampstand.people.models import Person
from lampstand.schedules.models import Meeting, MeetingStatus, Part, WeekRow
from lampstand.shifts.models import ShiftSignup, ShiftSlot

WeekRowT = TypeVar("WeekRowT", bound=WeekRow)


def derive_assignment_id(person_id: UUID, target_id: UUID, date: datetime.date) -> UUID:
    """The id includes `date`, because one duty can cover both meetings of a week."""
    return uuid5(person_id, f"{target_id}:{date}")


@dataclass(frozen=True)
class Assignment:
    person_id: UUID
    target: Part | Duty | ShiftSlot
    # The start of the meeting, cleaning or shift on the congregation's wall clock.
    date: datetime.date
    time: str
    is_draft: bool = False

    @property
    def id(self) -> UUID:
        return derive_assignment_id(self.person_id, self.target.id, self.date)

    @property
    def target_type(self) -> TargetType:
        return {Part: TargetType.PART, Duty: TargetType.DUTY, ShiftSlot: TargetType.SHIFT}[type(self.target)]

    @property
    def subject(self) -> str:
        return str(self.target.kind if isinstance(self.target, ShiftSlot) else self.target.type)


def assign_at_meeting(person_id: UUID, target: Part | Duty, meeting: Meeting) -> Assignment:
    return Assignment(person_id, target, meeting.date, meeting.time, meeting.status == MeetingStatus.DRAFT)


def list_week_rows(
    context: CongregationContext, model: type[WeekRowT], row_ids: Collection[UUID] | None
) -> Collection[WeekRowT]:
    """Return the rows with `row_ids`, or if it is None, those of this week and later."""
    if row_ids is None:
        return context.list_rows(model, model.week_start > context.today - datetime.timedelta(days=7))
    return context.find_rows(model, row_ids).values()


def list_part_assignments(
    context: CongregationContext, part_ids: Collection[UUID] | None
) -> Iterator[Assignment]:
    parts = list_week_rows(context, Part, part_ids)
    meetings = context.find_rows(Meeting, (part.meeting_id for part in parts))
    for part in parts:
        meeting = meetings.get(part.meeting_id)
        if meeting and meeting.is_held:
            for person_id in part.list_person_ids(meeting.classroom_count):
                yield assign_at_meeting(person_id, part, meeting)


def list_duty_assignments(
    context: CongregationContext, duty_ids: Collection[UUID] | None
) -> Iterator[Assignment]:
    duties = list_week_rows(context, Duty, duty_ids)
    meetings = context.list_rows_by(Meeting, "week_start", {duty.week_start for duty in duties})
    held_meetings = {(meeting.week_start, meeting.kind): meeting for meeting in meetings if meeting.is_held}
    member_ids = list_member_ids(context, {duty.group_id for duty in duties if duty.group_id})
    for duty in duties:
        person_ids: Sequence[UUID | None] = member_ids[duty.group_id] if duty.group_id else [duty.person_id]
        for person_id in filter(None, person_ids):
            if duty.date and duty.time:
                yield Assignment(person_id, duty, duty.date, duty.time)
            for kind in duty.meeting_kinds:
                if meeting := held_meetings.get((duty.week_start, kind)):
                    yield assign_at_meeting(person_id, duty, meeting)


def list_shift_assignments(
    context: CongregationContext, slot_ids: Collection[UUID] | None
) -> Iterator[Assignment]:
    if slot_ids is None:
        slots = {slot.id: slot for slot in context.list_rows(ShiftSlot, ShiftSlot.date >= context.today)}
    else:
        slots = context.find_rows(ShiftSlot, slot_ids)
    conductors = [(slot.conductor_id, slot) for slot in slots.values() if slot.conductor_id]
    signups = context.list_rows_by(ShiftSignup, "slot_id", slots)
    for person_id, slot in [*conductors, *((signup.person_id, slots[signup.slot_id]) for signup in signups)]:
        yield Assignment(person_id, slot, slot.date, slot.start_time)


def list_upcoming_assignments(context: CongregationContext, scope: Scope) -> dict[UUID, Assignment]:
    """Return the assignments in `scope` of active people from today on, drafts included, by id."""
    assignments: list[Assignment] = []
    for target_type, list_assignments in (
        (TargetType.PART, list_part_assignments),
        (TargetType.DUTY, list_duty_assignments),
        (TargetType.SHIFT, list_shift_assignments),
    ):
        target_ids = scope.get_target_ids(target_type)
        if target_ids is None or target_ids:
            assignments.extend(list_assignments(context, target_ids))
    person_ids = scope.person_ids or {assignment.person_id for assignment in assignments}
    active_ids = {person.id for person in context.find_rows(Person, person_ids).values() if person.active}
    today = context.today
    return {
        assignment.id: assignment
        for assignment in assignments
        if assignment.date >= today and assignment.person_id in active_ids
    }
