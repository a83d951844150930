"""Exports every table of a congregation, so that a table added later is included without a change here."""

import csv
import io
import json
import re
from collections.abc import Mapping
from typing import Any

from pydantic_core import to_jsonable_python
from sqlalchemy import Table, select
from sqlmodel import SQLModel

from lampstand.admin.schemas import ExportFile, ExportFormat
from lampstand.auth.context import CongregationContext
from lampstand.tables import Synced

SECRET_TABLES = {"auth_sessions", "device_tokens", "passkeys", "rate_limit_counters", "second_factors"}
SECRET_COLUMNS = {"code_hash", "encrypted_code", "personal_code_hash"}
INTERNAL_TABLES = {"applied_writes", "partition_versions", "reminders", "report_reminders"}
INTERNAL_COLUMNS = {
    *Synced.model_fields,
    "congregation_id",
    "epoch",
    "is_pending",
    "version",
}

# A spreadsheet evaluates a cell that starts with one of these.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
# A spreadsheet converts these to a number or a date: 007, 16 or more digits, 1E5, 3/4. Months are exempt.
CONVERTED_TEXT = re.compile(r"0\d+|\d{16,}|\d+[eE]\d+|(?!\d{4}-\d{2}$)\d+[./-]\d+")
# Without it, Excel reads UTF-8 as the system's code page.
BYTE_ORDER_MARK = "\ufeff"

Rows = list[dict[str, Any]]


def list_exported_tables() -> list[Table]:
    tables = SQLModel.metadata.tables
    return [tables[name] for name in sorted(tables.keys() - SECRET_TABLES - INTERNAL_TABLES)]


def load_rows(context: CongregationContext, table: Table) -> Rows:
    columns = [column for column in table.columns if column.name not in SECRET_COLUMNS | INTERNAL_COLUMNS]
    owner_column = table.columns["id" if table.name == "congregations" else "congregation_id"]
    result = context.database.connection().execute(
        select(*columns).where(owner_column == context.congregation.id)
    )
    rows: Rows = to_jsonable_python([dict(row) for row in result.mappings()])
    return rows


def format_cell(value: Any) -> Any:
    if isinstance(value, str):
        needs_protection = value.startswith(FORMULA_PREFIXES) or CONVERTED_TEXT.fullmatch(value)
        return f"'{value}" if needs_protection else value
    if isinstance(value, bool | list | dict):
        return json.dumps(value, ensure_ascii=False)
    return value


def format_csv(table: Table, rows: Rows, names_by_person_id: Mapping[str, str]) -> str:
    """Beside each column that refers to a person, add one with the name, which a reader cannot look up."""
    person_columns = sorted(
        column.name for column in table.columns if column.info.get("referenced_table") == "people"
    )
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow([*rows[0], *(f"{column.removesuffix('_id')}_name" for column in person_columns)])
    for row in rows:
        names = [names_by_person_id.get(row[column]) for column in person_columns]
        writer.writerow(map(format_cell, [*row.values(), *names]))
    return BYTE_ORDER_MARK + output.getvalue()


def build_export_files(context: CongregationContext, export_format: ExportFormat) -> list[ExportFile]:
    """Return one JSON file, or one CSV file for each table that has rows."""
    tables = list_exported_tables()
    rows_by_table = {table.name: load_rows(context, table) for table in tables}
    if export_format == "json":
        document = {"exported_at": context.now.isoformat(), "tables": rows_by_table}
        row_count = sum(map(len, rows_by_table.values()))
        return [ExportFile(name="all", row_count=row_count, content=json.dumps(document, ensure_ascii=False))]
    names = {row["id"]: f"{row['first_name']} {row['last_name']}".strip() for row in rows_by_table["people"]}
    return [
        ExportFile(name=table.name, row_count=len(rows), content=format_csv(table, rows, names))
        for table in tables
        if (rows := rows_by_table[table.name])
    ]
