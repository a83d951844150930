"""Moves future meetings when the congregation's usual day or time changes."""

from datetime import timedelta

from lampstand.clock import convert_to_utc
from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import notify_people
from lampstand.schedules.models import MeetingKind
from lampstand.schedules.notifying import group_meetings_by_assignee
from lampstand.schedules.release import list_future_meetings
from lampstand.sync.write import Write


def apply_default_start(write: Write, kind: MeetingKind, *, previous_day: int, previous_time: str) -> None:
    """Give the congregation's new start to each future meeting of `kind` that has the previous one.

    Call it after changing `write.congregation`. A meeting that an elder has moved keeps its own start,
    and none moves into the past. Each assignee gets one notification, for their first moved meeting.
    """
    congregation = write.congregation
    if kind == MeetingKind.MIDWEEK:
        day, time = congregation.midweek_day, congregation.midweek_time
    else:
        day, time = congregation.weekend_day, congregation.weekend_time
    if (day, time) == (previous_day, previous_time):
        return
    moved_meetings = []
    for meeting in list_future_meetings(write):
        has_previous_start = (meeting.date.isoweekday(), meeting.time) == (previous_day, previous_time)
        new_date = meeting.week_start + timedelta(days=day - 1)
        is_future = convert_to_utc(new_date, time, congregation.time_zone) > write.now
        if meeting.kind == kind and has_previous_start and is_future:
            write.save_row(meeting, {"date": new_date, "time": time})
            moved_meetings.append(meeting)
    for person_id, own_meetings in group_meetings_by_assignee(write, moved_meetings).items():
        first = min(own_meetings, key=lambda meeting: meeting.date)
        notify_people(
            write, [person_id], NotificationType.MEETING_CHANGED, {"meetingId": first.id, "date": first.date}
        )
