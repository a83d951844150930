"""Lists who is assigned to what from today on, in at most six queries."""

import datetime
from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement, true
from sqlmodel import col, func, select

from lampstand.assignments.models import TargetType
from lampstand.auth.context import CongregationContext
from lampstand.duties.models import Duty
from lampstand.people.models import Person
from lampstand.schedules.models import Meeting, MeetingStatus, Part
from lampstand.shifts.models import ShiftSignup, ShiftSlot

# Keys of `meetings:` and `shifts:` partitions. None stands for all of them.
PartitionKeys = Collection[str] | None
# None stands for everyone.
PersonIds = Collection[UUID] | None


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


def match_partitions(
    prefix: str, date_column: datetime.date | ColumnElement[datetime.date], keys: PartitionKeys
) -> ColumnElement[bool]:
    return true() if keys is None else func.to_char(date_column, f'"{prefix}:"YYYY-MM').in_(keys)


def match_people(id_column: UUID, person_ids: PersonIds) -> ColumnElement[bool]:
    return true() if person_ids is None else col(id_column).in_(person_ids)


def assign_at_meeting(person_id: UUID, target: Part | Duty, meeting: Meeting) -> Assignment:
    return Assignment(person_id, target, meeting.date, meeting.time, meeting.status == MeetingStatus.DRAFT)


def list_part_assignments(context: CongregationContext, meetings: Sequence[Meeting]) -> Iterator[Assignment]:
    meetings_by_id = {meeting.id: meeting for meeting in meetings}
    for part in context.list_rows(Part, col(Part.meeting_id).in_(meetings_by_id)):
        meeting = meetings_by_id[part.meeting_id]
        for person_id in part.list_person_ids(meeting.classroom_count):
            yield assign_at_meeting(person_id, part, meeting)


def list_duty_assignments(
    duties: Sequence[Duty], meetings: Sequence[Meeting], group_ids: dict[UUID, UUID | None]
) -> Iterator[Assignment]:
    meetings_by_week = {(meeting.week_start, meeting.kind): meeting for meeting in meetings}
    member_ids = defaultdict(list)
    for person_id, group_id in group_ids.items():
        if group_id:
            member_ids[group_id].append(person_id)
    for duty in duties:
        person_ids: Sequence[UUID | None] = member_ids[duty.group_id] if duty.group_id else [duty.person_id]
        for person_id in filter(None, person_ids):
            if duty.date and duty.time:
                yield Assignment(person_id, duty, duty.date, duty.time)
            for kind in duty.meeting_kinds:
                if meeting := meetings_by_week.get((duty.week_start, kind)):
                    yield assign_at_meeting(person_id, duty, meeting)


def list_shift_assignments(
    context: CongregationContext, keys: PartitionKeys, person_ids: PersonIds
) -> Iterator[Assignment]:
    slots = context.list_rows(
        ShiftSlot, ShiftSlot.date >= context.today, match_partitions("shifts", ShiftSlot.date, keys)
    )
    slots_by_id = {slot.id: slot for slot in slots}
    signups = context.list_rows(
        ShiftSignup,
        col(ShiftSignup.slot_id).in_(slots_by_id),
        match_people(ShiftSignup.person_id, person_ids),
    )
    participants = [(signup.person_id, slots_by_id[signup.slot_id]) for signup in signups]
    conductors = [(slot.conductor_id, slot) for slot in slots if slot.conductor_id]
    for person_id, slot in participants + conductors:
        yield Assignment(person_id, slot, slot.date, slot.start_time)


def list_upcoming_assignments(
    context: CongregationContext, partition_keys: PartitionKeys = None, person_ids: PersonIds = None
) -> dict[UUID, Assignment]:
    """Return the assignments of active people from today on, drafts included, by id."""
    today = context.today
    people_query = select(Person.id, Person.group_id).where(
        Person.congregation_id == context.congregation.id,
        col(Person.active),
        match_people(Person.id, person_ids),
    )
    group_ids = dict(context.database.exec(people_query).all())
    meetings = context.list_rows(
        Meeting, Meeting.date >= today, match_partitions("meetings", Meeting.week_start, partition_keys)
    )
    held_meetings = [meeting for meeting in meetings if meeting.is_held]
    duties = context.list_rows(
        Duty,
        Duty.week_start > today - datetime.timedelta(days=7),
        match_partitions("meetings", Duty.week_start, partition_keys),
    )
    assignments = [
        *list_part_assignments(context, held_meetings),
        *list_duty_assignments(duties, held_meetings, group_ids),
        *list_shift_assignments(context, partition_keys, person_ids),
    ]
    return {
        assignment.id: assignment
        for assignment in assignments
        if assignment.date >= today and assignment.person_id in group_ids
    }
