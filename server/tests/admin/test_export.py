import csv
import io
import json
import re
from datetime import date

import pytest

from lampstand.absences.models import Absence
from lampstand.admin.export import INTERNAL_COLUMNS, SECRET_COLUMNS, list_exported_tables
from tests.auth.support import add_person_with_code


def export_files(admin, export_format):
    files = admin.post("/exports", {"format": export_format}).raise_for_status().json()["files"]
    return {file["name"]: file["content"] for file in files}


def export_csv_rows(admin, table_name):
    return list(csv.DictReader(io.StringIO(export_files(admin, "csv")[table_name].removeprefix("\ufeff"))))


def test_json_holds_only_the_own_congregation(congregation, other_congregation, admin):
    congregation.add_person(last_name="Żółć")
    other_congregation.add_person(last_name="Other")

    tables = json.loads(export_files(admin, "json")["all"])["tables"]

    assert sorted(person["last_name"] for person in tables["people"]) == ["Ribeiro", "Żółć"]
    assert [row["id"] for row in tables["congregations"]] == [str(congregation.id)]


@pytest.mark.parametrize("export_format", ["json", "csv"])
def test_export_holds_no_code(congregation, admin, export_format):
    person = add_person_with_code(congregation)

    content = "".join(export_files(admin, export_format).values())

    assert person.personal_code_hash not in content
    assert congregation.code not in content


def test_no_exported_column_is_named_like_a_secret():
    names = {column.name for table in list_exported_tables() for column in table.columns}

    exported_names = names - SECRET_COLUMNS - INTERNAL_COLUMNS

    assert [name for name in exported_names if re.search("hash|secret|token|encrypted|code|key", name)] == []


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_keeps_a_formula_as_text(congregation, admin, name):
    congregation.add_person(first_name=name)

    assert f"'{name}" in [row["first_name"] for row in export_csv_rows(admin, "people")]


@pytest.mark.parametrize("phone", ["01711234567", "1" * 16, "1E5", "3/4", "1.50"])
def test_csv_keeps_digits_that_a_spreadsheet_would_convert_as_text(congregation, admin, phone):
    congregation.add_person(phone=phone)

    assert f"'{phone}" in [row["phone"] for row in export_csv_rows(admin, "people")]


def test_csv_leaves_a_month_unchanged(admin):
    assert export_csv_rows(admin, "people")[0]["publisher_since"] == "2020-01"


def test_csv_keeps_quotes_commas_and_line_breaks(congregation, admin):
    congregation.add_person(last_name='O"Neil,\n& Co')

    assert 'O"Neil,\n& Co' in [row["last_name"] for row in export_csv_rows(admin, "people")]


def test_csv_names_the_person_to_whom_a_row_refers(congregation, admin):
    congregation.add_row(
        Absence, person_id=admin.person.id, start_date=date(2027, 2, 1), end_date=date(2027, 2, 3)
    )

    assert export_csv_rows(admin, "absences")[0]["person_name"] == "Ana Ribeiro"


def test_export_is_audited(admin):
    export_files(admin, "csv")

    assert admin.get("/audit-entries").json()["entries"][0]["action"] == "data_exported"


def test_elder_cannot_export(elder):
    assert elder.post("/exports", {"format": "json"}).status_code == 403
