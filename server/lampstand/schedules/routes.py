from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lampstand.auth.access import Access, ElderRead
from lampstand.people.models import Right
from lampstand.schedules import meetings, parts, talks
from lampstand.schedules.inputs import (
    MeetingEdit,
    MeetingIds,
    NewMeetings,
    NewPart,
    PartEdit,
    PositionAssignments,
)
from lampstand.schedules.models import Meeting, Part
from lampstand.schedules.notifying import notify_of_part_changes
from lampstand.schedules.schemas import TalkPage
from lampstand.sync.transaction import WriteResult, authorize_write, commit_write
from lampstand.sync.write import RequestWrite

router = APIRouter(tags=["schedules"])

SchedulesWrite = Annotated[RequestWrite, authorize_write(Access(right=Right.SCHEDULES))]


@router.post("/weeks")
def start_meetings(write: SchedulesWrite, body: NewMeetings) -> WriteResult:
    meetings.start_meetings(write, body.meetings)
    return commit_write(write)


@router.post("/weeks/publish")
def publish_meetings(write: SchedulesWrite, body: MeetingIds) -> WriteResult:
    meetings.publish_meetings(write, body.meeting_ids)
    return commit_write(write)


@router.patch("/weeks/meetings/{meeting_id}")
def edit_meeting(write: SchedulesWrite, meeting_id: UUID, body: MeetingEdit) -> WriteResult:
    meetings.edit_meeting(write, meeting_id, body)
    return commit_write(write)


@router.post("/weeks/meetings/{meeting_id}/unpublish")
def unpublish_meeting(write: SchedulesWrite, meeting_id: UUID) -> WriteResult:
    meetings.unpublish_meeting(write, meeting_id)
    return commit_write(write)


@router.delete("/weeks/meetings/{meeting_id}")
def delete_meeting(write: SchedulesWrite, meeting_id: UUID) -> WriteResult:
    meetings.delete_meeting(write, meeting_id)
    return commit_write(write)


@router.post("/parts")
def create_part(write: SchedulesWrite, body: NewPart) -> WriteResult:
    meeting = write.get_row(Meeting, body.meeting_id)
    with notify_of_part_changes(write, [meeting]):
        parts.add_part(write, meeting, body)
    return commit_write(write)


@router.patch("/parts/{part_id}")
def edit_part(write: SchedulesWrite, part_id: UUID, body: PartEdit) -> WriteResult:
    part = write.get_row(Part, part_id)
    meeting = write.get_row(Meeting, part.meeting_id)
    with notify_of_part_changes(write, [meeting], [part]):
        parts.edit_part(write, meeting, part, body)
    return commit_write(write)


@router.delete("/parts/{part_id}")
def delete_part(write: SchedulesWrite, part_id: UUID) -> WriteResult:
    if part := write.find_row(Part, part_id):
        meeting = write.get_row(Meeting, part.meeting_id)
        with notify_of_part_changes(write, [meeting]):
            parts.delete_part(write, meeting, part)
    return commit_write(write)


@router.post("/parts/assignments")
def assign_positions(write: SchedulesWrite, body: PositionAssignments) -> WriteResult:
    parts.assign_positions(write, body.assignments)
    return commit_write(write)


@router.get("/parts/talks")
def list_talks(
    context: ElderRead,
    before: date,
    outline_number: Annotated[int | None, Query(alias="outlineNumber", ge=1, le=999)] = None,
    offset: Annotated[int, Query(ge=0, le=100_000)] = 0,
) -> TalkPage:
    return talks.list_talks(context, before=before, outline_number=outline_number, offset=offset)
