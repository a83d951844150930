"""Finds the table in a file, and maps its columns to fields."""

import re
from collections import defaultdict
from dataclasses import dataclass

from lampstand.imports.headers import FIELDS_BY_HEADER_KEY
from lampstand.imports.records import Record, clean_cell
from lampstand.imports.schemas import ColumnField, ImportColumn, ImportField, ImportKind, ImportOptions
from lampstand.imports.sheets import Sheet, SheetRow
from lampstand.imports.text import build_key

HEADER_SEARCH_ROW_COUNT = 30
MAX_SHOWN_LENGTH = 60
NAME_FIELDS = {ImportField.FIRST_NAME, ImportField.LAST_NAME, ImportField.FULL_NAME}
PARENTHESIZED_NOTE = re.compile(r"\([^()]*\)")


@dataclass(frozen=True)
class Table:
    sheet_name: str
    is_header_recognized: bool
    columns: list[ImportColumn]
    records: list[Record]

    @property
    def fields(self) -> set[ColumnField]:
        return {column.field for column in self.columns if column.field}


def detect_fields(kind: ImportKind, headers: list[str]) -> list[ColumnField | None]:
    keys = (build_key(PARENTHESIZED_NOTE.sub("", header[:MAX_SHOWN_LENGTH])) for header in headers)
    fields = [FIELDS_BY_HEADER_KEY[kind].get(key) for key in keys]
    # Beside one part of the name, "Name", "Nom" or "Nombre" is the other part. Beside both, it is redundant.
    missing_parts = [part for part in (ImportField.FIRST_NAME, ImportField.LAST_NAME) if part not in fields]
    if len(missing_parts) < 2:
        replacement = next(iter(missing_parts), None)
        return [replacement if field == ImportField.FULL_NAME else field for field in fields]
    return fields


def score_header(kind: ImportKind, row: SheetRow) -> int:
    """Return the number of fields that `row` names, or 0 if it names no name column."""
    fields = set(detect_fields(kind, row.cells)) - {None}
    return len(fields) if fields & NAME_FIELDS else 0


def find_header(kind: ImportKind, sheet: Sheet) -> SheetRow:
    """Return the row that names the most fields; failing that, the first with more cells than a title."""
    return max(
        sheet.rows[:HEADER_SEARCH_ROW_COUNT],
        key=lambda row: (score_header(kind, row), sum(map(bool, row.cells)) > 1),
    )


def get_cell(row: SheetRow, index: int) -> str:
    return row.cells[index] if index < len(row.cells) else ""


def build_record(row: SheetRow, columns: list[ImportColumn], *, width: int) -> Record:
    cells = defaultdict(list)
    for column in columns:
        if column.field and (text := clean_cell(get_cell(row, column.index))):
            cells[column.field].append(text)
    return Record(number=row.number, cells=dict(cells), has_extra_cells=any(row.cells[width:]))


def build_table(kind: ImportKind, sheets: list[Sheet], options: ImportOptions) -> Table:
    sheet = max(
        sheets,
        key=lambda sheet: (sheet.name == options.sheet_name, score_header(kind, find_header(kind, sheet))),
    )
    first_row = find_header(kind, sheet)
    width = len(first_row.cells)
    headers = first_row.cells if options.has_header else [""] * width
    # Lists that were laid out for printing repeat their header on each page.
    rows = [row for row in sheet.rows if row.number >= first_row.number and row.cells != headers]
    fields = dict(enumerate(detect_fields(kind, headers)))
    fields.update({override.index: override.field for override in options.overrides})
    columns = []
    for index, header in enumerate(headers):
        example = next(filter(None, (get_cell(row, index) for row in rows)), "")
        if header or example:
            columns.append(
                ImportColumn(
                    index=index,
                    header=header[:MAX_SHOWN_LENGTH],
                    example=" ".join(example[:MAX_SHOWN_LENGTH].split()),
                    field=fields[index],
                )
            )
    return Table(
        sheet_name=sheet.name,
        is_header_recognized=score_header(kind, first_row) > 0,
        columns=columns,
        records=[build_record(row, columns, width=width) for row in rows],
    )
