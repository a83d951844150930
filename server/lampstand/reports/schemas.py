import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from lampstand.reports.models import MAX_ATTENDANCE, MAX_HOURS, MAX_STUDIES, ReportCategory
from lampstand.schedules.models import MeetingKind
from lampstand.schemas import (
    AnyMonth,
    Comment,
    Month,
    RequestModel,
    ResponseModel,
    UuidText,
    declare_collection,
)

Hours = Annotated[int, Field(ge=0, le=MAX_HOURS)]
Headcount = Annotated[int, Field(ge=0, le=MAX_ATTENDANCE)]
Total = Annotated[int, Field(ge=0, le=10_000_000)]


class ReportInput(RequestModel):
    person_id: UUID
    month: Month
    participated: bool
    studies: int = Field(ge=0, le=MAX_STUDIES)
    hours: Hours | None
    credit_hours: Hours | None
    comment: Comment

    @model_validator(mode="after")
    def check_participation(self) -> Self:
        if not self.participated and (self.studies or self.hours):
            raise ValueError("studies and hours must be 0 if participated is false")
        return self


class MonthTotals(RequestModel):
    active_publishers: Total
    average_weekend_attendance: Total | None
    publisher_reports: Total
    publisher_studies: Total
    auxiliary_reports: Total
    auxiliary_hours: Total
    auxiliary_studies: Total
    regular_reports: Total
    regular_hours: Total
    regular_studies: Total


class EnrolmentInput(RequestModel):
    person_id: UUID
    category: Literal["auxiliary", "regular", "special"]
    start_month: AnyMonth
    end_month: AnyMonth | None
    monthly_goal: int = Field(ge=1, le=MAX_HOURS)

    @model_validator(mode="after")
    def check_month_order(self) -> Self:
        if self.end_month is not None and self.end_month < self.start_month:
            raise ValueError("endMonth must not precede startMonth")
        return self


class AttendanceInput(RequestModel):
    in_person: Headcount
    online: Headcount


class ServiceReportRecord(ResponseModel):
    id: UuidText
    person_id: UuidText
    month: str
    counted_month: str
    category: ReportCategory
    participated: bool
    studies: int
    hours: int | None
    credit_hours: int | None
    comment: str
    is_late: bool
    submitted_at: datetime.datetime
    entered_by_id: UuidText | None


class MonthLockRecord(ResponseModel):
    """What every member of the congregation sees of a lock."""

    id: UUID
    month: str
    locked_at: datetime.datetime
    locked_by_id: UUID | None


class LockedTotalsRecord(ResponseModel):
    """What only elders with the reports right see of the lock with this `id`."""

    id: UUID
    active_publishers: int
    average_weekend_attendance: int | None
    publisher_reports: int
    publisher_studies: int
    auxiliary_reports: int
    auxiliary_hours: int
    auxiliary_studies: int
    regular_reports: int
    regular_hours: int
    regular_studies: int


class PioneerEnrolmentRecord(ResponseModel):
    id: UUID
    person_id: UUID
    category: Literal["auxiliary", "regular", "special"]
    start_month: str
    end_month: str | None
    monthly_goal: int


class AttendanceCountRecord(ResponseModel):
    id: UUID
    date: datetime.date
    kind: MeetingKind
    in_person: int
    online: int


class ReportReminderRecord(ResponseModel):
    id: UUID
    sent_on: datetime.date


class MonthCollections(ResponseModel):
    service_reports: list[ServiceReportRecord] = declare_collection()
    month_locks: list[MonthLockRecord] = declare_collection()
    locked_totals: list[LockedTotalsRecord] = declare_collection()
    attendance_counts: list[AttendanceCountRecord] = declare_collection()


class ReportCollections(MonthCollections):
    pioneer_enrolments: list[PioneerEnrolmentRecord] = declare_collection()
    report_reminders: list[ReportReminderRecord] = declare_collection()


class ReportHistoryPage(ResponseModel):
    months: dict[str, MonthCollections]
    # The `before` of the next page, or null if no older month holds data.
    next_before: str | None
