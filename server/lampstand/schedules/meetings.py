"""Starts, edits, publishes and deletes meetings."""

from collections.abc import Sequence
from uuid import UUID, uuid5

from sqlmodel import col

from lampstand.duties.models import Duty
from lampstand.duties.notifications import list_commitments, notify_differences
from lampstand.errors import ApiError, NotFoundError
from lampstand.schedules import parts
from lampstand.schedules.inputs import MeetingEdit, NewMeeting
from lampstand.schedules.merging import check_deletion_conflict, merge_fields
from lampstand.schedules.models import Meeting, MeetingStatus, Part
from lampstand.schedules.notifying import (
    notify_of_meeting_change,
    notify_of_move,
    notify_of_part_changes,
    notify_of_publication,
)
from lampstand.sync.write import RequestWrite


def check_date(meeting: Meeting) -> None:
    if not 0 <= (meeting.date - meeting.week_start).days <= 6:
        message = f"date {meeting.date} is not in the week of {meeting.week_start}."
        raise ApiError(422, "date_outside_week", message)


def check_part_ids_unused(write: RequestWrite, part_ids: list[UUID]) -> None:
    if write.list_ids(Part, col(Part.id).in_(part_ids)) or len(set(part_ids)) < len(part_ids):
        raise ApiError(409, "already_exists", "A part id is repeated or already exists.")


def start_meetings(write: RequestWrite, new_meetings: Sequence[NewMeeting]) -> None:
    """Create drafts. A meeting that exists, because another elder started it first, is left as it is."""
    existing = write.list_rows(
        Meeting, col(Meeting.week_start).in_({values.week_start for values in new_meetings})
    )
    existing_keys = {(meeting.week_start, meeting.kind) for meeting in existing}
    missing = {
        (values.week_start, values.kind): values
        for values in new_meetings
        if (values.week_start, values.kind) not in existing_keys
    }
    check_part_ids_unused(write, [part.id for values in missing.values() for part in values.parts])
    for values in missing.values():
        meeting = Meeting(
            id=uuid5(write.congregation.id, f"meeting:{values.week_start}:{values.kind}"),
            congregation_id=write.congregation.id,
            part_order=[part.id for part in values.parts],
            **values.model_dump(exclude={"parts"}),
        )
        check_date(meeting)
        write.save_row(meeting)
        for part_values in values.parts:
            write.save_row(parts.build_part(meeting, part_values))


def get_meeting_part(write: RequestWrite, meeting: Meeting, part_id: UUID) -> Part:
    if part_id not in meeting.part_order:
        raise NotFoundError("Part", part_id)
    return write.get_row(Part, part_id)


def edit_meeting(write: RequestWrite, meeting_id: UUID, edit: MeetingEdit) -> None:
    meeting = write.get_row(Meeting, meeting_id)
    with notify_of_part_changes(write, [meeting]):
        changed_fields = merge_fields(write, meeting, edit.changes.model_dump(exclude_unset=True))
        check_date(meeting)
        for part_id in edit.deleted_part_ids:
            # Another elder may have deleted it too.
            if part_id in meeting.part_order:
                parts.delete_part(write, meeting, write.get_row(Part, part_id))
        for edited in edit.edited_parts:
            parts.edit_part(write, meeting, get_meeting_part(write, meeting, edited.id), edited)
        for moved in edit.moved_parts:
            part = get_meeting_part(write, meeting, moved.id)
            parts.insert_part_id(write, meeting, part.id, moved.preceding_part_ids)
            notify_of_move(write, meeting, part)
        for added in edit.added_parts:
            parts.add_part(write, meeting, added)
    if changed_fields & {"date", "time", "type"}:
        notify_of_meeting_change(write, meeting)


def publish_meetings(write: RequestWrite, meeting_ids: Sequence[UUID]) -> None:
    meetings = write.list_rows(Meeting, col(Meeting.id).in_(meeting_ids))
    if missing_ids := set(meeting_ids) - {meeting.id for meeting in meetings}:
        raise NotFoundError("Meeting", min(missing_ids))
    drafts = [meeting for meeting in meetings if meeting.status == MeetingStatus.DRAFT]
    for meeting in drafts:
        write.save_row(meeting, {"status": MeetingStatus.PUBLISHED})
    notify_of_publication(write, drafts)


def unpublish_meeting(write: RequestWrite, meeting_id: UUID) -> None:
    meeting = write.get_row(Meeting, meeting_id)
    duties = write.list_rows(Duty, Duty.week_start == meeting.week_start)
    commitments = list_commitments(write, duties)
    with notify_of_part_changes(write, [meeting]):
        write.save_row(meeting, {"status": MeetingStatus.DRAFT})
    notify_differences(write, before=commitments, after=list_commitments(write, duties))


def delete_meeting(write: RequestWrite, meeting_id: UUID) -> None:
    meeting = write.find_row(Meeting, meeting_id)
    if meeting is None:
        return
    if meeting.status == MeetingStatus.PUBLISHED:
        raise ApiError(409, "meeting_published", f"Meeting {meeting_id} is published.")
    check_deletion_conflict(write, meeting)
    for part in write.list_rows(Part, Part.meeting_id == meeting.id):
        check_deletion_conflict(write, part)
        write.delete_row(part)
    # Without this flush, the foreign key's cascade could delete the parts first.
    write.database.flush()
    write.delete_row(meeting)
