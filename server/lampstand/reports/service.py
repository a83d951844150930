from lampstand.auth.context import CongregationContext
from lampstand.clock import add_months
from lampstand.errors import ApiError, ForbiddenError
from lampstand.people.eligibility import get_active_person
from lampstand.people.models import Right
from lampstand.reports.enrolments import get_category, list_enrolments
from lampstand.reports.locks import check_month_is_open, check_unlocked, list_locked_months
from lampstand.reports.models import ReportCategory, ServiceReport, derive_report_id
from lampstand.reports.schemas import ReportInput
from lampstand.sync.write import RequestWrite


def check_publisher(context: CongregationContext, values: ReportInput) -> None:
    person = get_active_person(context, values.person_id)
    if person.publisher_since is None or values.month < person.publisher_since:
        message = f"Person {person.id} is not a publisher in {values.month}."
        raise ApiError(422, "not_a_publisher", message, {"personId": person.id})


def find_report(context: CongregationContext, values: ReportInput) -> ServiceReport | None:
    conditions = (ServiceReport.person_id == values.person_id, ServiceReport.month == values.month)
    return next(iter(context.list_rows(ServiceReport, *conditions)), None)


def build_report(
    context: CongregationContext, values: ReportInput, *, counted_month: str, is_late: bool
) -> ServiceReport:
    return ServiceReport(
        id=derive_report_id(values.person_id, values.month),
        congregation_id=context.congregation.id,
        counted_month=counted_month,
        is_late=is_late,
        **values.model_dump(),
    )


def store_report(write: RequestWrite, report: ServiceReport, values: ReportInput) -> None:
    check_unlocked(write, report.counted_month)
    category = get_category(list_enrolments(write, values.person_id), values.month)
    if category == ReportCategory.PUBLISHER and (values.hours, values.credit_hours) != (None, None):
        message = (
            f"hours and creditHours must be null: person {values.person_id} is no pioneer in {values.month}."
        )
        raise ApiError(422, "hours_not_allowed", message, {"personId": values.person_id})
    origin = {"category": category, "submitted_at": write.now, "entered_by_id": write.person.id}
    write.update_row(report, values.model_dump() | origin)


def submit_report(write: RequestWrite, *, values: ReportInput) -> None:
    """Store or replace a report for the current or previous month."""
    if values.person_id != write.person.id and not write.has_right(Right.REPORTS):
        raise ForbiddenError(f"Another person's report requires the right {Right.REPORTS}.")
    check_publisher(write, values)
    check_month_is_open(write, values.month)
    report = find_report(write, values) or build_report(
        write, values, counted_month=values.month, is_late=False
    )
    store_report(write, report, values)


def file_late_report(write: RequestWrite, *, values: ReportInput) -> None:
    """Store a missing report in the first unlocked month from its own, or correct one filed this way."""
    check_publisher(write, values)
    if values.month > write.current_month:
        raise ApiError(422, "month_not_started", f"Month {values.month} is in the future.")
    report = find_report(write, values)
    if report and not report.is_late:
        message = f"Person {values.person_id} already has a report for {values.month}."
        raise ApiError(409, "report_exists", message, {"personId": values.person_id})
    locked_months = list_locked_months(write)
    counted_month = values.month
    while counted_month in locked_months:
        counted_month = add_months(counted_month, 1)
    store_report(
        write, report or build_report(write, values, counted_month=counted_month, is_late=True), values
    )
