from collections.abc import Mapping

from sqlmodel import col, func, select

from lampstand.auth.context import RequestContext
from lampstand.clock import format_month
from lampstand.people.models import Right
from lampstand.reports.models import (
    AttendanceCount,
    MonthLock,
    PioneerEnrolment,
    ReportReminder,
    ServiceReport,
)
from lampstand.reports.schemas import (
    AttendanceCountRecord,
    LockedTotalsRecord,
    MonthCollections,
    MonthLockRecord,
    PioneerEnrolmentRecord,
    ReportHistoryPage,
    ReportReminderRecord,
    ServiceReportRecord,
)
from lampstand.sync.models import PartitionVersion
from lampstand.sync.sources import Partitions, PartitionSource, is_within_service_years

HISTORY_PAGE_MONTH_COUNT = 6


def load_months(context: RequestContext, months: Mapping[str, MonthCollections]) -> None:
    """Fill `months`. Without the reports right, the caller gets only their own reports and the locks."""
    has_right = context.has_right(Right.REPORTS)
    is_visible = has_right or ServiceReport.person_id == context.person.id
    for report in context.list_records(
        ServiceReportRecord, ServiceReport, col(ServiceReport.counted_month).in_(months), is_visible
    ):
        months[report.counted_month].service_reports.append(report)
    locks = context.list_rows_by(MonthLock, "month", months)
    for lock in locks:
        months[lock.month].month_locks.append(MonthLockRecord.model_validate(lock))
    if not has_right:
        return
    for lock in locks:
        months[lock.month].locked_totals.append(LockedTotalsRecord.model_validate(lock))
    for count in context.list_records(
        AttendanceCountRecord, AttendanceCount, func.to_char(AttendanceCount.date, "YYYY-MM").in_(months)
    ):
        months[format_month(count.date)].attendance_counts.append(count)


def load_history_page(context: RequestContext, *, before: str) -> ReportHistoryPage:
    """Return the latest months that precede `before` and hold data."""
    keys = context.database.exec(
        select(PartitionVersion.key)
        .where(
            PartitionVersion.congregation_id == context.congregation.id,
            col(PartitionVersion.key).startswith("reports:"),
            PartitionVersion.key < f"reports:{before}",
        )
        .order_by(col(PartitionVersion.key).desc())
        .limit(HISTORY_PAGE_MONTH_COUNT + 1)
    ).all()
    months = {key.removeprefix("reports:"): MonthCollections() for key in keys[:HISTORY_PAGE_MONTH_COUNT]}
    load_months(context, months)
    return ReportHistoryPage(months=months, next_before=min(months) if len(keys) > len(months) else None)


def load_enrolments(context: RequestContext, partitions: Partitions) -> None:
    is_visible = context.is_elder or PioneerEnrolment.person_id == context.person.id
    partitions[""].pioneer_enrolments = context.list_records(
        PioneerEnrolmentRecord, PioneerEnrolment, is_visible
    )


def load_reminder(context: RequestContext, partitions: Partitions) -> None:
    partitions[""].report_reminders = context.list_records(ReportReminderRecord, ReportReminder)


SOURCES = [
    PartitionSource("reports", load_months, is_within_service_years),
    PartitionSource("pioneers", load_enrolments),
    PartitionSource("report-reminder", load_reminder, lambda context, _: context.has_right(Right.REPORTS)),
]
