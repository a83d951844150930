from lampstand.auth.context import RequestContext
from lampstand.clock import format_month
from lampstand.duties.models import Duty, DutyType
from lampstand.duties.schemas import DutyRecord
from lampstand.schedules.models import MeetingStatus
from lampstand.sync.records import list_records, match_months
from lampstand.sync.sources import Partitions, PartitionSource, is_within_schedule_window


def hide_drafts(partitions: Partitions, duties: list[DutyRecord]) -> list[DutyRecord]:
    """Keep cleaning, and reduce every other duty to the published meetings that `partitions` holds."""
    published_keys = {
        (meeting.week_start, meeting.kind)
        for partition in partitions.values()
        for meeting in partition.meetings
        if meeting.status == MeetingStatus.PUBLISHED
    }
    for duty in duties:
        duty.meeting_kinds = [
            kind for kind in duty.meeting_kinds if (duty.week_start, kind) in published_keys
        ]
    return [duty for duty in duties if duty.meeting_kinds or duty.type == DutyType.CLEANING]


def load_duties(context: RequestContext, partitions: Partitions) -> None:
    duties = list_records(context, DutyRecord, Duty, match_months(Duty.week_start), suffixes=list(partitions))
    for duty in duties if context.is_elder else hide_drafts(partitions, duties):
        partitions[format_month(duty.week_start)].duties.append(duty)


SOURCES = [PartitionSource("meetings", load_duties, is_within_schedule_window)]
