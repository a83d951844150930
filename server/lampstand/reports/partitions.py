from collections.abc import Mapping

from sqlmodel import col, func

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
    ReportReminderRecord,
    ServiceReportRecord,
)
from lampstand.sync.sources import Partitions, PartitionSource, is_within_service_years


def load_months(context: RequestContext, months: Mapping[str, MonthCollections]) -> None:
    """Fill `months`. Without the reports right, the caller gets only their own reports and the locks."""
    has_right = context.has_right(Right.REPORTS)
    is_visible = has_right or ServiceReport.person_id == context.person.id
    for report in context.list_records(
        ServiceReportRecord, ServiceReport, col(ServiceReport.counted_month).in_(months), is_visible
    ):
        months[report.counted_month].service_reports.append(report)
    is_in_months = col(MonthLock.month).in_(months)
    locks = {lock.id: lock for lock in context.list_records(MonthLockRecord, MonthLock, is_in_months)}
    for lock in locks.values():
        months[lock.month].month_locks.append(lock)
    if not has_right:
        return
    for totals in context.list_records(LockedTotalsRecord, MonthLock, is_in_months):
        months[locks[totals.id].month].locked_totals.append(totals)
    for count in context.list_records(
        AttendanceCountRecord, AttendanceCount, func.to_char(AttendanceCount.date, "YYYY-MM").in_(months)
    ):
        months[format_month(count.date)].attendance_counts.append(count)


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
