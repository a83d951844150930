from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import col

from lampstand.auth.context import RequestContext
from lampstand.clock import format_month
from lampstand.schedules.models import Meeting, MeetingStatus, Part
from lampstand.schedules.schemas import MeetingRecord, PartRecord
from lampstand.sync.records import list_records, match_months
from lampstand.sync.sources import Partitions, PartitionSource, is_within_schedule_window

IS_PUBLISHED = col(Meeting.status) == MeetingStatus.PUBLISHED
IS_IN_MEETINGS = col(Part.meeting_id) == any_(bindparam("meeting_ids", type_=ARRAY(Uuid)))


def load_meetings(context: RequestContext, partitions: Partitions) -> None:
    is_visible = context.is_elder or IS_PUBLISHED
    meetings = list_records(
        context,
        MeetingRecord,
        Meeting,
        is_visible,
        match_months(Meeting.week_start),
        suffixes=list(partitions),
    )
    for meeting in meetings:
        partitions[format_month(meeting.week_start)].meetings.append(meeting)
    for part in list_records(
        context, PartRecord, Part, IS_IN_MEETINGS, meeting_ids=[meeting.id for meeting in meetings]
    ):
        partitions[format_month(part.week_start)].parts.append(part)


SOURCES = [PartitionSource("meetings", load_meetings, is_within_schedule_window)]
