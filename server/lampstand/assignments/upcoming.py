"""Lists who is assigned to what from today on, in a constant number of queries."""

import datetime
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from lampstand.assignments.models import TargetType
from lampstand.assignments.scope import Scope
from lampstand.auth.context import CongregationContext
from lampstand.duties.models import Duty
from lampstand.groups.membership import list_member_ids
from lampstand.people.models import Person
from lampstand.schedules.models import Meeting, MeetingStatus, Part
from lampstand.shifts.models import ShiftSignup, ShiftSlot

PARTS_WITH_MEETINGS = select(Part, Meeting).join(Meeting)
SLOTS_WITH_SIGNUPS = select(ShiftSlot, ShiftSignup.person_id).outerjoin(ShiftSignup)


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


def match_ids(id_column: UUID, ids: Collection[UUID] | None) -> list[ColumnElement[bool]]:
    """Return the conditions that limit `id_column` to `ids`: none if `ids` is None."""
    return [] if ids is None else [col(id_column).in_(ids)]


def assign_at_meeting(person_id: UUID, target: Part | Duty, meeting: Meeting) -> Assignment:
    return Assignment(person_id, target, meeting.date, meeting.time, meeting.status == MeetingStatus.DRAFT)


def list_part_assignments(
    context: CongregationContext, part_ids: Collection[UUID] | None
) -> Iterator[Assignment]:
    query = PARTS_WITH_MEETINGS.where(
        Meeting.congregation_id == context.congregation.id,
        Meeting.date >= context.today,
        *match_ids(Part.id, part_ids),
    )
    for part, meeting in context.database.exec(query):
        if meeting.is_held:
            for person_id in part.list_person_ids(meeting.classroom_count):
                yield assign_at_meeting(person_id, part, meeting)


def list_duty_assignments(
    context: CongregationContext, duty_ids: Collection[UUID] | None
) -> Iterator[Assignment]:
    duties = context.list_rows(
        Duty, Duty.week_start > context.today - datetime.timedelta(days=7), *match_ids(Duty.id, duty_ids)
    )
    meetings = context.list_rows(Meeting, col(Meeting.week_start).in_({duty.week_start for duty in duties}))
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
    query = SLOTS_WITH_SIGNUPS.where(
        ShiftSlot.congregation_id == context.congregation.id,
        ShiftSlot.date >= context.today,
        *match_ids(ShiftSlot.id, slot_ids),
    )
    for slot, signed_up_id in context.database.exec(query):
        for person_id in filter(None, (signed_up_id, slot.conductor_id)):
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
    active_ids = set(context.list_ids(Person, col(Person.id).in_(person_ids), col(Person.active).is_(True)))
    today = context.today
    return {
        assignment.id: assignment
        for assignment in assignments
        if assignment.date >= today and assignment.person_id in active_ids
    }
