from collections.abc import Iterable, Sequence
from uuid import UUID

from lampstand.auth.context import CongregationContext
from lampstand.clock import add_months
from lampstand.errors import ApiError, NotFoundError
from lampstand.people.models import Person
from lampstand.reports.locks import list_locked_months
from lampstand.reports.models import PioneerEnrolment, ReportCategory, ServiceReport
from lampstand.reports.schemas import EnrolmentInput
from lampstand.sync.write import RequestWrite, Write


def list_enrolments(context: CongregationContext, person_id: UUID) -> Sequence[PioneerEnrolment]:
    return context.list_rows(PioneerEnrolment, PioneerEnrolment.person_id == person_id)


def get_category(enrolments: Iterable[PioneerEnrolment], month: str) -> ReportCategory:
    """Return the category that one person's `enrolments` give them in `month`."""
    categories = (enrolment.category for enrolment in enrolments if enrolment.includes_month(month))
    return ReportCategory(next(categories, ReportCategory.PUBLISHER))


def update_open_reports(write: Write, person_id: UUID) -> None:
    """Apply the person's enrolments to those of their reports that can still be edited."""
    enrolments = list_enrolments(write, person_id)
    locked_months = list_locked_months(write)
    is_recent = ServiceReport.month >= add_months(write.current_month, -1)
    for report in write.list_rows(ServiceReport, ServiceReport.person_id == person_id, is_recent):
        category = get_category(enrolments, report.month)
        if category != report.category and locked_months.isdisjoint((report.month, report.counted_month)):
            write.save_row(report, {"category": category})


def check_no_overlap(context: CongregationContext, enrolment: PioneerEnrolment) -> None:
    for other in list_enrolments(context, enrolment.person_id):
        overlaps = other.includes_month(enrolment.start_month) or enrolment.includes_month(other.start_month)
        if overlaps and other.id != enrolment.id:
            raise ApiError(422, "enrolment_overlap", f"The months overlap those of enrolment {other.id}.")


def save_enrolment(write: RequestWrite, *, enrolment_id: UUID, values: EnrolmentInput) -> None:
    existing = write.find_row(PioneerEnrolment, enrolment_id)
    if write.get_row(Person, values.person_id).is_erased:
        raise NotFoundError(Person.__name__, values.person_id)
    if existing and existing.person_id != values.person_id:
        raise ApiError(422, "invalid_request", "The personId of an enrolment cannot change.")
    enrolment = PioneerEnrolment(
        id=enrolment_id, congregation_id=write.congregation.id, **values.model_dump()
    )
    check_no_overlap(write, enrolment)
    write.update_row(existing or enrolment, values.model_dump())
    update_open_reports(write, values.person_id)


def delete_enrolment(write: RequestWrite, *, enrolment_id: UUID) -> None:
    enrolment = write.get_row(PioneerEnrolment, enrolment_id)
    write.check_conflict(enrolment)
    write.delete_row(enrolment)
    update_open_reports(write, enrolment.person_id)
