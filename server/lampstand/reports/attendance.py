from datetime import date
from uuid import uuid5

from lampstand.auth.context import CongregationContext
from lampstand.clock import format_month
from lampstand.errors import ApiError, NotFoundError
from lampstand.reports.locks import check_unlocked
from lampstand.reports.models import AttendanceCount
from lampstand.reports.schemas import AttendanceInput
from lampstand.schedules.models import MeetingKind
from lampstand.sync.write import RequestWrite


def find_count(context: CongregationContext, day: date, kind: MeetingKind) -> AttendanceCount | None:
    counts = context.list_rows(AttendanceCount, AttendanceCount.date == day, AttendanceCount.kind == kind)
    return next(iter(counts), None)


def save_attendance(write: RequestWrite, *, day: date, kind: MeetingKind, values: AttendanceInput) -> None:
    if day > write.today:
        raise ApiError(422, "meeting_not_held", f"The date {day} is in the future.")
    check_unlocked(write, format_month(day))
    count = find_count(write, day, kind) or AttendanceCount(
        id=uuid5(write.congregation.id, f"attendance:{day}:{kind}"),
        congregation_id=write.congregation.id,
        date=day,
        kind=kind,
        **values.model_dump(),
    )
    write.update_row(count, values.model_dump())


def delete_attendance(write: RequestWrite, *, day: date, kind: MeetingKind) -> None:
    check_unlocked(write, format_month(day))
    count = find_count(write, day, kind)
    if count is None:
        raise NotFoundError(AttendanceCount.__name__, f"{day}/{kind}")
    write.check_conflict(count)
    write.delete_row(count)
