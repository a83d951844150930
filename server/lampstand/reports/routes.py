from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from lampstand.auth.access import Access, MemberRead
from lampstand.people.models import Right
from lampstand.reports import attendance, enrolments, locks, reminders, service
from lampstand.reports.history import load_history_page
from lampstand.reports.schemas import (
    AttendanceInput,
    EnrolmentInput,
    MonthTotals,
    ReportHistoryPage,
    ReportInput,
)
from lampstand.schedules.models import MeetingKind
from lampstand.schemas import AnyMonth, Month, NearDate
from lampstand.sync.transaction import MemberWrite, WriteResult, authorize_write, commit_write
from lampstand.sync.write import RequestWrite

router = APIRouter(tags=["reports"])

ReportsWrite = Annotated[RequestWrite, authorize_write(Access(right=Right.REPORTS))]


@router.get("/reports")
def list_report_history(context: MemberRead, before: AnyMonth) -> ReportHistoryPage:
    return load_history_page(context, before=before)


@router.post("/reports")
def submit_report(write: MemberWrite, body: ReportInput) -> WriteResult:
    service.submit_report(write, values=body)
    return commit_write(write)


@router.post("/late-reports")
def file_late_report(write: ReportsWrite, body: ReportInput) -> WriteResult:
    service.file_late_report(write, values=body)
    return commit_write(write)


@router.put("/report-months/{month}/lock")
def lock_month(write: ReportsWrite, month: Month, body: MonthTotals) -> WriteResult:
    locks.lock_month(write, month=month, totals=body)
    return commit_write(write)


@router.delete("/report-months/{month}/lock")
def unlock_month(write: ReportsWrite, month: Month) -> WriteResult:
    locks.unlock_month(write, month=month)
    return commit_write(write)


@router.post("/report-months/{month}/reminders")
def remind_missing_people(write: ReportsWrite, month: Month) -> WriteResult:
    reminders.remind_missing_people(write, month=month)
    return commit_write(write)


@router.put("/pioneer-enrolments/{enrolment_id}")
def save_enrolment(write: ReportsWrite, enrolment_id: UUID, body: EnrolmentInput) -> WriteResult:
    enrolments.save_enrolment(write, enrolment_id=enrolment_id, values=body)
    return commit_write(write)


@router.delete("/pioneer-enrolments/{enrolment_id}")
def delete_enrolment(write: ReportsWrite, enrolment_id: UUID) -> WriteResult:
    enrolments.delete_enrolment(write, enrolment_id=enrolment_id)
    return commit_write(write)


@router.put("/attendance/{day}/{kind}")
def save_attendance(
    write: ReportsWrite, day: NearDate, kind: MeetingKind, body: AttendanceInput
) -> WriteResult:
    attendance.save_attendance(write, day=day, kind=kind, values=body)
    return commit_write(write)


@router.delete("/attendance/{day}/{kind}")
def delete_attendance(write: ReportsWrite, day: NearDate, kind: MeetingKind) -> WriteResult:
    attendance.delete_attendance(write, day=day, kind=kind)
    return commit_write(write)
