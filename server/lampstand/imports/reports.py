"""Plans and applies an import of past reports. It changes no existing report and no locked month."""

from uuid import UUID

from sqlmodel import select

from lampstand.audit.models import AuditAction
from lampstand.audit.service import record_audit_entry
from lampstand.auth.context import CongregationContext
from lampstand.clock import add_months
from lampstand.imports import vocabulary
from lampstand.imports.directory import Directory
from lampstand.imports.months import parse_month
from lampstand.imports.records import Record, SkippedRowError
from lampstand.imports.report_entries import ReportEntry, store_entries
from lampstand.imports.schemas import DateOrder, ImportField, ImportRow, RowStatus, SkipReason
from lampstand.imports.table import Table
from lampstand.people.models import Person
from lampstand.reports.enrolments import get_category
from lampstand.reports.locks import list_locked_months
from lampstand.reports.models import MAX_HOURS, MAX_STUDIES, ReportCategory, ServiceReport
from lampstand.schemas import MAX_COMMENT_LENGTH, MAX_YEAR_DISTANCE
from lampstand.sync.write import Write

# Before this month every publisher reported hours, so hours did not imply a pioneer.
FIRST_MONTH_WITHOUT_PUBLISHER_HOURS = "2023-11"


class ReportImport:
    """The constructor plans without changing anything; `apply_plan` then stores the plan."""

    def __init__(self, context: CongregationContext, table: Table, date_order: DateOrder | None) -> None:
        self.date_order = date_order
        self.has_auxiliary_column = ImportField.IS_AUXILIARY in table.fields
        self.directory = Directory(context)
        self.locked_months = list_locked_months(context)
        self.last_month = context.current_month
        self.first_month = add_months(self.last_month, -12 * MAX_YEAR_DISTANCE)
        query = select(ServiceReport.person_id, ServiceReport.month).where(
            ServiceReport.congregation_id == context.congregation.id
        )
        self.stored_keys = {(person_id, month) for person_id, month in context.database.exec(query)}
        self.row_numbers_by_key: dict[tuple[UUID, str], int] = {}
        self.entries: list[ReportEntry] = []
        self.rows = [self.plan_row(record) for record in table.records]

    def plan_row(self, record: Record) -> ImportRow:
        month = None
        try:
            name = record.parse_name()
            month = self.parse_report_month(record)
            person = self.get_publisher(*name)
            if earlier_number := self.row_numbers_by_key.get((person.id, month)):
                raise SkippedRowError(SkipReason.DUPLICATE_ROW, value=str(earlier_number))
            if (person.id, month) in self.stored_keys:
                return record.build_preview_row(RowStatus.MATCHED, month=month)
            if month in self.locked_months:
                raise SkippedRowError(SkipReason.MONTH_LOCKED)
            entry = self.parse_entry(record, person, month)
        except SkippedRowError as error:
            return record.build_preview_row(RowStatus.SKIPPED, month=month, **error.details)
        self.row_numbers_by_key[person.id, month] = record.number
        self.entries.append(entry)
        return record.build_preview_row(RowStatus.NEW, month=month, category=entry.category)

    def parse_report_month(self, record: Record) -> str:
        if not (text := record.parse_text(ImportField.MONTH)):
            raise SkippedRowError(SkipReason.MISSING_MONTH)
        if (month := parse_month(text, self.date_order)) is None:
            raise SkippedRowError(SkipReason.INVALID_VALUE, ImportField.MONTH, text)
        if not self.first_month <= month <= self.last_month:
            raise SkippedRowError(SkipReason.MONTH_OUT_OF_RANGE, ImportField.MONTH, text)
        return month

    def get_publisher(self, first_name: str, last_name: str) -> Person:
        people = self.directory.list_namesakes(first_name, last_name)
        if not people:
            raise SkippedRowError(SkipReason.UNKNOWN_PERSON)
        if len(people) > 1:
            raise SkippedRowError(SkipReason.AMBIGUOUS_NAME)
        if people[0].publisher_since is None:
            raise SkippedRowError(SkipReason.NOT_A_PUBLISHER)
        return people[0]

    def infer_category(
        self, record: Record, person: Person, month: str, *, has_hours: bool
    ) -> ReportCategory:
        """Use the row's own statement, then the enrolment in `month`, then what reporting hours implies."""
        if record.parse_flag(ImportField.IS_AUXILIARY):
            return ReportCategory.AUXILIARY
        if stated_category := record.parse_choice(ImportField.PIONEER, vocabulary.PIONEER_CATEGORIES):
            return stated_category
        enrolments = self.directory.enrolments_by_person_id[person.id]
        category = get_category(enrolments, month)
        if (
            category != ReportCategory.PUBLISHER
            or not has_hours
            or month < FIRST_MONTH_WITHOUT_PUBLISHER_HOURS
        ):
            return category
        current_category = get_category(enrolments, self.last_month)
        if self.has_auxiliary_column and current_category != ReportCategory.SPECIAL:
            return ReportCategory.REGULAR
        return current_category

    def parse_entry(self, record: Record, person: Person, month: str) -> ReportEntry:
        studies = record.parse_count(ImportField.STUDIES, MAX_STUDIES)
        hours = record.parse_count(ImportField.HOURS, MAX_HOURS)
        participated = record.parse_choice(ImportField.PARTICIPATED, vocabulary.BOOLEANS)
        has_activity = bool(studies or hours)
        if participated is None and hours is None and not has_activity:
            raise SkippedRowError(SkipReason.EMPTY_REPORT)
        if participated is False and has_activity:
            raise SkippedRowError(SkipReason.CONTRADICTORY_REPORT)
        return ReportEntry(
            person_id=person.id,
            month=month,
            category=self.infer_category(record, person, month, has_hours=bool(hours)),
            participated=participated or has_activity,
            studies=studies or 0,
            hours=hours,
            credit_hours=record.parse_count(ImportField.CREDIT_HOURS, MAX_HOURS),
            comment=record.parse_text(ImportField.COMMENT, MAX_COMMENT_LENGTH),
        )

    def apply_plan(self, write: Write) -> None:
        store_entries(write, self.entries, self.directory)
        record_audit_entry(write, AuditAction.REPORTS_IMPORTED, detail=str(len(self.entries)))
