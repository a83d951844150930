"""Stores the parsed rows of a reports file."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import insert

from lampstand.clock import add_months
from lampstand.imports.directory import Directory, build_enrolment
from lampstand.people.models import Person
from lampstand.reports.models import (
    PioneerEnrolment,
    ReportCategory,
    ServiceReport,
    derive_report_id,
    get_month_partition_key,
)
from lampstand.sync.write import Write


@dataclass(frozen=True)
class ReportEntry:
    """The columns of a `ServiceReport` that a file provides."""

    person_id: UUID
    month: str
    category: ReportCategory
    participated: bool
    studies: int
    hours: int | None
    credit_hours: int | None
    comment: str


def insert_reports(write: Write, entries: Sequence[ReportEntry]) -> None:
    """Do the work of `write.save_row` in one statement. A model instance for each row takes seconds."""
    shared_values = {
        "congregation_id": write.congregation.id,
        "submitted_at": write.now,
        "entered_by_id": write.author_id,
        **write.get_change_columns(),
    }
    rows = [
        {"id": derive_report_id(entry.person_id, entry.month), "counted_month": entry.month, **vars(entry)}
        for entry in entries
    ]
    write.database.connection().execute(insert(ServiceReport).values(shared_values), rows)
    for month in {entry.month for entry in entries}:
        write.mark_changed(get_month_partition_key(month))


def enrol_pioneer(
    write: Write, person: Person, entry: ReportEntry, enrolments: list[PioneerEnrolment]
) -> None:
    """Cover the entry's month with one of `enrolments`, if possible by extending the next month's."""
    if any(enrolment.includes_month(entry.month) for enrolment in enrolments):
        return
    for enrolment in enrolments:
        if enrolment.category == entry.category and enrolment.start_month == add_months(entry.month, 1):
            write.save_row(enrolment, {"start_month": entry.month})
            return
    enrolments.append(build_enrolment(person, entry.category, start_month=entry.month, end_month=entry.month))
    write.save_row(enrolments[-1])


def store_entries(write: Write, entries: Sequence[ReportEntry], directory: Directory) -> None:
    if not entries:
        return
    insert_reports(write, entries)
    first_months = {}
    for entry in sorted(entries, key=lambda entry: entry.month, reverse=True):
        first_months[entry.person_id] = entry.month
        if entry.category != ReportCategory.PUBLISHER:
            person = directory.people_by_id[entry.person_id]
            enrol_pioneer(write, person, entry, directory.enrolments_by_person_id[person.id])
    for person_id, first_month in first_months.items():
        person = directory.people_by_id[person_id]
        if person.publisher_since and first_month < person.publisher_since:
            write.save_row(person, {"publisher_since": first_month})
