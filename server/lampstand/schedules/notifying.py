"""Decides who is notified of a change to the schedule. Drafts and past meetings notify nobody."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col

from lampstand.auth.context import CongregationContext
from lampstand.duties.models import Duty
from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import notify_everyone, notify_people
from lampstand.schedules.models import Meeting, MeetingStatus, Part
from lampstand.schedules.schemas import PartRecord
from lampstand.sync.write import Write


class PartSnapshot(NamedTuple):
    record: PartRecord
    person_ids: set[UUID]


def is_announced(context: CongregationContext, meeting: Meeting) -> bool:
    return meeting.status == MeetingStatus.PUBLISHED and meeting.date >= context.today


def snapshot_parts(
    context: CongregationContext, meetings: Sequence[Meeting], parts: Sequence[Part] | None = None
) -> dict[UUID, PartSnapshot]:
    """Return the state of `parts`, by default all parts, of the announced `meetings`, by part id."""
    classroom_counts = {
        meeting.id: meeting.classroom_count for meeting in meetings if is_announced(context, meeting)
    }
    if not classroom_counts:
        return {}
    return {
        part.id: PartSnapshot(
            PartRecord.model_validate(part), set(part.list_person_ids(classroom_counts[part.meeting_id]))
        )
        for part in parts or context.list_rows(Part, col(Part.meeting_id).in_(classroom_counts))
        if part.meeting_id in classroom_counts
    }


def notify_of_part(
    write: Write, person_ids: set[UUID], notification_type: NotificationType, *, part_id: UUID, day: date
) -> None:
    notify_people(
        write, person_ids, notification_type, {"targetType": "part", "targetId": part_id, "date": day}
    )


@contextmanager
def notify_of_part_changes(
    write: Write, meetings: Sequence[Meeting], parts: Sequence[Part] | None = None
) -> Iterator[None]:
    """Notify the old and new people of each part of `meetings` that the `with` block changes.

    A block that only edits known `parts` passes them, which saves reading the others.
    """
    old_parts = snapshot_parts(write, meetings, parts)
    yield
    new_parts = snapshot_parts(write, meetings, parts)
    meetings_by_id = {meeting.id: meeting for meeting in meetings}
    for part_id, snapshot in (old_parts | new_parts).items():
        meeting = meetings_by_id[snapshot.record.meeting_id]
        old, new = old_parts.get(part_id), new_parts.get(part_id)
        if old == new or not meeting.is_held or meeting.date < write.today:
            continue
        old_ids, new_ids = old.person_ids if old else set(), new.person_ids if new else set()
        recipients = {
            NotificationType.ASSIGNMENT_REMOVED: old_ids - new_ids,
            NotificationType.ASSIGNMENT_ADDED: new_ids - old_ids,
            NotificationType.ASSIGNMENT_CHANGED: old_ids & new_ids,
        }
        for notification_type, person_ids in recipients.items():
            notify_of_part(write, person_ids, notification_type, part_id=part_id, day=meeting.date)


def notify_of_move(write: Write, meeting: Meeting, part: Part) -> None:
    if is_announced(write, meeting) and meeting.is_held:
        person_ids = set(part.list_person_ids(meeting.classroom_count))
        notify_of_part(
            write, person_ids, NotificationType.ASSIGNMENT_CHANGED, part_id=part.id, day=meeting.date
        )


def notify_of_meeting_change(write: Write, meeting: Meeting) -> None:
    """Notify the whole congregation, since everyone attends."""
    if is_announced(write, meeting):
        notify_everyone(
            write,
            NotificationType.MEETING_CHANGED if meeting.is_held else NotificationType.MEETING_CANCELLED,
            {"meetingId": meeting.id, "date": meeting.date},
        )


def group_meetings_by_assignee(
    context: CongregationContext, meetings: Sequence[Meeting]
) -> dict[UUID, list[Meeting]]:
    """Return, by person id, one meeting for each part or duty at the announced and held `meetings`."""
    held_meetings = {
        meeting.id: meeting for meeting in meetings if is_announced(context, meeting) and meeting.is_held
    }
    groups: dict[UUID, list[Meeting]] = defaultdict(list)
    for snapshot in snapshot_parts(context, list(held_meetings.values())).values():
        for person_id in snapshot.person_ids:
            groups[person_id].append(held_meetings[snapshot.record.meeting_id])
    meetings_by_key = {(meeting.week_start, meeting.kind): meeting for meeting in held_meetings.values()}
    week_starts = {week_start for week_start, _ in meetings_by_key}
    for duty in context.list_rows(Duty, col(Duty.week_start).in_(week_starts)):
        for kind in duty.meeting_kinds:
            if duty.person_id and (meeting := meetings_by_key.get((duty.week_start, kind))):
                groups[duty.person_id].append(meeting)
    return groups


def notify_of_publication(write: Write, meetings: Sequence[Meeting]) -> None:
    for person_id, own_meetings in group_meetings_by_assignee(write, meetings).items():
        first_date = min(meeting.date for meeting in own_meetings)
        parameters: dict[str, int | date] = {"count": len(own_meetings), "date": first_date}
        notify_people(write, [person_id], NotificationType.ASSIGNMENTS_PUBLISHED, parameters)
