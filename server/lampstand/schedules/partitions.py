from sqlalchemy import ColumnElement
from sqlmodel import col, func

from lampstand.auth.context import RequestContext
from lampstand.clock import format_month
from lampstand.schedules.models import Meeting, MeetingStatus, Part, WeekRow
from lampstand.schedules.schemas import MeetingRecord, PartRecord
from lampstand.sync.sources import Partitions, PartitionSource, is_within_schedule_window


def match_months(model: type[WeekRow], partitions: Partitions) -> ColumnElement[bool]:
    return func.to_char(model.week_start, "YYYY-MM").in_(partitions)


def load_meetings(context: RequestContext, partitions: Partitions) -> None:
    conditions = [match_months(Meeting, partitions)]
    if not context.is_elder:
        conditions.append(col(Meeting.status) == MeetingStatus.PUBLISHED)
    meetings = context.list_records(MeetingRecord, Meeting, *conditions)
    for meeting in meetings:
        partitions[format_month(meeting.week_start)].meetings.append(meeting)
    is_in_meetings = col(Part.meeting_id).in_([meeting.id for meeting in meetings])
    for part in context.list_records(PartRecord, Part, is_in_meetings):
        partitions[format_month(part.week_start)].parts.append(part)


SOURCES = [PartitionSource("meetings", load_meetings, is_within_schedule_window)]
