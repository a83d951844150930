"""A preview and its confirmation run the same planning, so the server keeps no uploaded file."""

from lampstand.auth.context import RequestContext
from lampstand.errors import ApiError
from lampstand.imports.headers import HEADERS_BY_KIND
from lampstand.imports.months import detect_column_order, is_ambiguous
from lampstand.imports.people import PeopleImport
from lampstand.imports.reports import ReportImport
from lampstand.imports.schemas import ColumnField, ImportField, ImportKind, ImportPreview, ImportRequest
from lampstand.imports.sheets import read_sheets
from lampstand.imports.table import build_table
from lampstand.sync.write import RequestWrite


def list_missing_fields(kind: ImportKind, fields: set[ColumnField]) -> list[ImportField]:
    required_fields = (
        [] if ImportField.FULL_NAME in fields else [ImportField.FIRST_NAME, ImportField.LAST_NAME]
    )
    if kind == ImportKind.REPORTS:
        required_fields.append(ImportField.MONTH)
        if ImportField.HOURS not in fields:
            required_fields.append(ImportField.PARTICIPATED)
    return [field for field in required_fields if field not in fields]


def plan_import(
    context: RequestContext, kind: ImportKind, request: ImportRequest
) -> tuple[ImportPreview, PeopleImport | ReportImport | None]:
    """Return the preview, and the plan unless the user must first complete `request.options`."""
    sheets = read_sheets(request.file)
    table = build_table(kind, sheets, request.options)
    preview = ImportPreview(
        sheet_names=[sheet.name for sheet in sheets],
        sheet_name=table.sheet_name,
        is_header_recognized=table.is_header_recognized,
        columns=table.columns,
        available_fields=list(HEADERS_BY_KIND[kind]),
        missing_fields=list_missing_fields(kind, table.fields),
        ambiguous_date=None,
        rows=[],
        new_group_names=[],
    )
    if preview.missing_fields:
        return preview, None
    if kind == ImportKind.PEOPLE:
        people_import = PeopleImport(context, table.records)
        preview.rows = people_import.rows
        preview.new_group_names = [group.name for group in people_import.new_groups]
        return preview, people_import

    dates = [text for record in table.records for text in record.list_texts(ImportField.MONTH)]
    detected_order = detect_column_order(dates)
    if detected_order is None:
        preview.ambiguous_date = next(filter(is_ambiguous, dates), None)
    if preview.ambiguous_date and request.options.date_order is None:
        return preview, None
    report_import = ReportImport(context, table, detected_order or request.options.date_order)
    preview.rows = report_import.rows
    return preview, report_import


def run_import(write: RequestWrite, kind: ImportKind, request: ImportRequest) -> None:
    preview, plan = plan_import(write, kind, request)
    if plan is None:
        cause = (
            f"no column holds {preview.missing_fields[0]}" if preview.missing_fields else "dateOrder is null"
        )
        raise ApiError(422, "import_incomplete", f"The options are incomplete: {cause}.")
    plan.apply_plan(write)
