"""Rows for tests of assignments and reminders. Today is Monday, 11 January 2027."""

from datetime import date, timedelta

from lampstand.duties.models import Duty, DutyType
from lampstand.schedules.models import Meeting, MeetingKind, MeetingStatus, Part, PartType
from lampstand.shifts.models import ShiftKind, ShiftSlot

MONDAY = date(2027, 1, 11)
THURSDAY = date(2027, 1, 14)
SATURDAY = date(2027, 1, 16)


def add_meeting(congregation, day=THURSDAY, **values):
    defaults = {"kind": MeetingKind.MIDWEEK, "time": "19:00", "status": MeetingStatus.PUBLISHED}
    week_start = day - timedelta(days=day.weekday())
    return congregation.add_row(Meeting, week_start=week_start, date=day, **(defaults | values))


def add_part(congregation, meeting, **values):
    return congregation.add_row(
        Part,
        week_start=meeting.week_start,
        meeting_id=meeting.id,
        type=PartType.BIBLE_READING,
        minutes=4,
        **values,
    )


def add_cleaning(congregation, **values):
    return congregation.add_row(
        Duty, week_start=MONDAY, type=DutyType.CLEANING, date=SATURDAY, time="09:00", **values
    )


def add_slot(congregation, **values):
    return congregation.add_row(
        ShiftSlot,
        date=SATURDAY,
        kind=ShiftKind.FIELD_SERVICE_MEETING,
        location="Kingdom Hall",
        start_time="10:00",
        end_time="10:15",
        capacity=20,
        **values,
    )


def change_row(congregation, row, **changes):
    with congregation.open_write() as write:
        write.save_row(write.get_row(type(row), row.id), changes)
