"""Parses one row of a people file."""

import re
from dataclasses import dataclass, replace

from lampstand.imports import vocabulary
from lampstand.imports.records import Record, SkippedRowError, clean_cell
from lampstand.imports.schemas import ImportField, SkipReason
from lampstand.imports.text import build_key
from lampstand.people.models import Eligibility, Gender, Privilege
from lampstand.people.schemas import MAX_PHONE_LENGTH
from lampstand.reports.models import ReportCategory

# Excel shortens a long number to this form, and the digits are lost.
SCIENTIFIC_NOTATION = re.compile(r"\d[.,]\d+e\+\d+", re.IGNORECASE)
STATUS_SEPARATOR = re.compile(r"[,;/+&]")
PRIVILEGE_FLAGS = {
    ImportField.IS_ELDER: Privilege.ELDER,
    ImportField.IS_SERVANT: Privilege.MINISTERIAL_SERVANT,
}


@dataclass(frozen=True)
class PersonEntry:
    first_name: str
    last_name: str
    gender: Gender | None
    phone: str
    email: str
    # None if the row does not say.
    is_publisher: bool | None
    privileges: list[Privilege]
    eligibility: list[Eligibility]
    pioneer_category: ReportCategory | None
    # Equal for the members of one household; empty for none.
    household_key: str
    group_name: str
    # "overseer_id" or "assistant_id".
    group_office: str | None

    def has_same_details(self, other: "PersonEntry") -> bool:
        """Compare every field but the name."""
        return replace(self, first_name=other.first_name, last_name=other.last_name) == other


def detect_genders(records: list[Record]) -> dict[str, Gender]:
    """Return the gender spellings of a file. Beside "H" for "hombre", "M" is "mujer" and not "male"."""
    keys = {build_key(text) for record in records for text in record.list_texts(ImportField.GENDER)}
    is_spanish = "h" in keys and "f" not in keys
    return vocabulary.GENDERS | {"m": Gender.FEMALE} if is_spanish else vocabulary.GENDERS


def parse_statuses(record: Record) -> set[str]:
    """Combine the privilege, pioneer and yes-or-no columns. A cell can list several statuses."""
    texts = record.list_texts(ImportField.PRIVILEGE)
    parts = [clean_cell(part) for text in texts for part in STATUS_SEPARATOR.split(text)]
    split_record = replace(record, cells={ImportField.PRIVILEGE: list(filter(None, parts))})
    return {
        *split_record.parse_choices(ImportField.PRIVILEGE, vocabulary.STATUSES),
        *record.parse_choices(ImportField.PIONEER, vocabulary.PIONEER_CATEGORIES),
        *(privilege for field, privilege in PRIVILEGE_FLAGS.items() if record.parse_flag(field)),
        *([ReportCategory.AUXILIARY] if record.parse_flag(ImportField.IS_AUXILIARY) else []),
    }


def parse_phone(record: Record) -> str:
    phone = record.parse_text(ImportField.PHONE, MAX_PHONE_LENGTH)
    if SCIENTIFIC_NOTATION.fullmatch(phone):
        raise SkippedRowError(SkipReason.INVALID_VALUE, ImportField.PHONE, phone)
    return phone


def parse_person_entry(record: Record, genders: dict[str, Gender]) -> PersonEntry:
    first_name, last_name = record.parse_name()
    if record.parse_flag(ImportField.HAS_LEFT):
        raise SkippedRowError(SkipReason.HAS_LEFT)
    statuses = parse_statuses(record)
    privileges = [privilege for privilege in Privilege if privilege in statuses][:1]
    pioneer_category = next(
        (category for category in reversed(vocabulary.PIONEER_SPELLINGS) if category in statuses), None
    )
    is_publisher = None
    if privileges or pioneer_category:
        is_publisher = True
    elif record.list_texts(ImportField.PRIVILEGE):
        is_publisher = vocabulary.NOT_A_PUBLISHER not in statuses
    overseer_name = record.parse_text(ImportField.GROUP_OVERSEER)
    is_overseer = build_key(overseer_name) in (
        build_key(first_name + last_name),
        build_key(last_name + first_name),
    )
    group_office = record.parse_choice(ImportField.GROUP_OFFICE, vocabulary.GROUP_OFFICES)
    return PersonEntry(
        first_name=first_name,
        last_name=last_name,
        gender=record.parse_choice(ImportField.GENDER, genders),
        phone=parse_phone(record),
        email=record.parse_text(ImportField.EMAIL),
        is_publisher=is_publisher,
        privileges=privileges,
        eligibility=[value for value in Eligibility if record.parse_flag(value)],
        pioneer_category=pioneer_category,
        # NW Scheduler writes the family id 0 for someone without a household.
        household_key=build_key(record.parse_text(ImportField.HOUSEHOLD)).lstrip("0"),
        # Hourglass names a group only by its overseer.
        group_name=record.parse_text(ImportField.GROUP) or overseer_name,
        group_office="overseer_id" if is_overseer else group_office,
    )
