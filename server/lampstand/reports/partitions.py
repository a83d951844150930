from collections.abc import Mapping

from sqlmodel import col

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
from lampstand.sync.records import ANY_SUFFIX, list_records, match_caller, match_months
from lampstand.sync.sources import Partitions, PartitionSource, is_within_service_years

IS_COUNTED_IN_MONTHS = col(ServiceReport.counted_month) == ANY_SUFFIX
IS_LOCK_OF_MONTHS = col(MonthLock.month) == ANY_SUFFIX


def load_months(context: RequestContext, months: Mapping[str, MonthCollections]) -> None:
    """Fill `months`. Without the reports right, the caller gets only their own reports and the locks."""
    suffixes = list(months)
    has_right = context.has_right(Right.REPORTS)
    is_visible = has_right or match_caller(ServiceReport.person_id)
    for report in list_records(
        context, ServiceReportRecord, ServiceReport, is_visible, IS_COUNTED_IN_MONTHS, suffixes=suffixes
    ):
        months[report.counted_month].service_reports.append(report)
    locks = list_records(context, MonthLockRecord, MonthLock, IS_LOCK_OF_MONTHS, suffixes=suffixes)
    for lock in locks:
        months[lock.month].month_locks.append(lock)
    if not has_right:
        return
    months_by_lock_id = {lock.id: months[lock.month] for lock in locks}
    for totals in list_records(context, LockedTotalsRecord, MonthLock, IS_LOCK_OF_MONTHS, suffixes=suffixes):
        months_by_lock_id[totals.id].locked_totals.append(totals)
    for count in list_records(
        context, AttendanceCountRecord, AttendanceCount, match_months(AttendanceCount.date), suffixes=suffixes
    ):
        months[format_month(count.date)].attendance_counts.append(count)


def load_enrolments(context: RequestContext, partitions: Partitions) -> None:
    is_visible = context.is_elder or match_caller(PioneerEnrolment.person_id)
    partitions[""].pioneer_enrolments = list_records(
        context, PioneerEnrolmentRecord, PioneerEnrolment, is_visible
    )


def load_reminder(context: RequestContext, partitions: Partitions) -> None:
    partitions[""].report_reminders = list_records(context, ReportReminderRecord, ReportReminder)


SOURCES = [
    PartitionSource("reports", load_months, is_within_service_years),
    PartitionSource("pioneers", load_enrolments),
    PartitionSource("report-reminder", load_reminder, lambda context, _: context.has_right(Right.REPORTS)),
]
