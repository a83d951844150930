from uuid import UUID

from sqlmodel import col

from lampstand.clock import convert_to_utc
from lampstand.schedules.models import Meeting, Part
from lampstand.schedules.positions import get_person_id, list_filled_positions, set_person_id
from lampstand.sync.write import Write


def list_future_meetings(write: Write) -> list[Meeting]:
    """Return the meetings that have not started."""
    return [
        meeting
        for meeting in write.list_rows(Meeting, Meeting.date >= write.today)
        if convert_to_utc(meeting.date, meeting.time, write.congregation.time_zone) > write.now
    ]


def release_person(write: Write, person_id: UUID) -> int:
    """Open the person's positions at future meetings, and return their count."""
    meeting_ids = [meeting.id for meeting in list_future_meetings(write)]
    released_count = 0
    for part in write.list_rows(Part, col(Part.meeting_id).in_(meeting_ids)):
        for position in list_filled_positions(part):
            if get_person_id(part, position) == person_id:
                set_person_id(write, part, position, None)
                released_count += 1
    return released_count
