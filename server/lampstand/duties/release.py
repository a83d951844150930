from datetime import date, timedelta
from uuid import UUID

from sqlmodel import col

from lampstand.duties.models import Duty
from lampstand.schedules.models import Meeting, MeetingKind
from lampstand.sync.write import Write


def release_person(write: Write, person_id: UUID) -> int:
    """Open the person's duties that have a date from today on, and return their count."""
    week_start = write.today - timedelta(days=write.today.weekday())
    congregation = write.congregation
    weekdays = {MeetingKind.MIDWEEK: congregation.midweek_day, MeetingKind.WEEKEND: congregation.weekend_day}
    this_week_dates = {kind: week_start + timedelta(days=weekday - 1) for kind, weekday in weekdays.items()}
    for meeting in write.list_rows(Meeting, Meeting.week_start == week_start):
        this_week_dates[meeting.kind] = meeting.date

    def is_upcoming(duty: Duty) -> bool:
        dates: list[date] = (
            [duty.date] if duty.date else [this_week_dates[kind] for kind in duty.meeting_kinds]
        )
        return duty.week_start > week_start or any(day >= write.today for day in dates)

    duties = write.list_rows(Duty, Duty.person_id == person_id, col(Duty.week_start) >= week_start)
    upcoming_duties = list(filter(is_upcoming, duties))
    for duty in upcoming_duties:
        write.save_row(duty, {"person_id": None})
    return len(upcoming_duties)
