from enum import StrEnum

from pydantic import Field

from lampstand.people.models import Eligibility
from lampstand.reports.models import ReportCategory
from lampstand.schemas import RequestModel, ResponseModel, Title, UploadedFile


class ImportKind(StrEnum):
    PEOPLE = "people"
    REPORTS = "reports"


class ImportField(StrEnum):
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    FULL_NAME = "full_name"
    GENDER = "gender"
    PHONE = "phone"
    EMAIL = "email"
    HOUSEHOLD = "household"
    GROUP = "group"
    GROUP_OVERSEER = "group_overseer"
    GROUP_OFFICE = "group_office"
    PRIVILEGE = "privilege"
    IS_ELDER = "is_elder"
    IS_SERVANT = "is_servant"
    PIONEER = "pioneer"
    IS_AUXILIARY = "is_auxiliary"
    HAS_LEFT = "has_left"
    MONTH = "month"
    PARTICIPATED = "participated"
    STUDIES = "studies"
    HOURS = "hours"
    CREDIT_HOURS = "credit_hours"
    COMMENT = "comment"


# What a column holds. An `Eligibility` column holds yes or no.
ColumnField = ImportField | Eligibility


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class RowStatus(StrEnum):
    NEW = "new"
    MATCHED = "matched"
    SKIPPED = "skipped"


class SkipReason(StrEnum):
    MISSING_NAME = "missing_name"
    MISSING_MONTH = "missing_month"
    INVALID_VALUE = "invalid_value"
    EXTRA_CELLS = "extra_cells"
    HAS_LEFT = "has_left"
    DUPLICATE_ROW = "duplicate_row"
    AMBIGUOUS_NAME = "ambiguous_name"
    DIFFERENT_DETAILS = "different_details"
    DEACTIVATED = "deactivated"
    UNKNOWN_PERSON = "unknown_person"
    NOT_A_PUBLISHER = "not_a_publisher"
    MONTH_LOCKED = "month_locked"
    MONTH_OUT_OF_RANGE = "month_out_of_range"
    EMPTY_REPORT = "empty_report"
    CONTRADICTORY_REPORT = "contradictory_report"


class ColumnOverride(RequestModel):
    index: int = Field(ge=0, le=1000)
    # Null ignores the column.
    field: ColumnField | None


class ImportOptions(RequestModel):
    """The user's corrections to what is detected. Null keeps the detected value."""

    sheet_name: Title | None
    has_header: bool
    overrides: list[ColumnOverride] = Field(max_length=1000)
    date_order: DateOrder | None


class ImportRequest(RequestModel):
    file: UploadedFile
    options: ImportOptions


class ImportColumn(ResponseModel):
    index: int
    header: str
    example: str
    field: ColumnField | None


class ImportRow(ResponseModel):
    number: int
    status: RowStatus
    first_name: str = ""
    last_name: str = ""
    group_name: str = ""
    month: str | None = None
    category: ReportCategory | None = None
    reason: SkipReason | None = None
    # The cell that `reason` refers to; for a duplicate, `value` is the earlier row's number.
    field: ColumnField | None = None
    value: str = ""


class ImportPreview(ResponseModel):
    sheet_names: list[str]
    sheet_name: str
    is_header_recognized: bool
    columns: list[ImportColumn]
    available_fields: list[ColumnField]
    # While a required field has no column, `rows` is empty.
    missing_fields: list[ImportField]
    # A date such as 01/02/2026. Unless `dateOrder` is given, `rows` is empty.
    ambiguous_date: str | None
    rows: list[ImportRow]
    new_group_names: list[str]
