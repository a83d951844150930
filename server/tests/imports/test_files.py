import io
import struct
import tracemalloc
import zipfile

import pytest

from lampstand.archives import MAX_UNPACKED_BYTES
from lampstand.imports.sheets import MAX_ROW_COUNT
from tests.imports.builders import build_workbook, get_preview, list_names, list_outcomes, send_preview

CLEAN_FILE = "First name,Last name\nRenée,Böhm\nJoão,Peña\n"
EXPECTED_NAMES = [("Renée", "Böhm"), ("João", "Peña")]
SHEET_PATH = "xl/worksheets/sheet1.xml"

EQUIVALENT_FILES = {
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "crlf": CLEAN_FILE.replace("\n", "\r\n"),
    "cr": CLEAN_FILE.replace("\n", "\r"),
    "utf-8-bom": CLEAN_FILE.encode("utf-8-sig"),
    "utf-16": CLEAN_FILE.encode("utf-16"),
    "cp1252": CLEAN_FILE.encode("cp1252"),
    "decomposed-accents": CLEAN_FILE.replace("é", "e\u0301"),
    "title": "Publishers, spring 2027\n\n" + CLEAN_FILE.replace(",", ";"),
    "separator-hint": "sep=;\n" + CLEAN_FILE.replace(",", ";"),
    "empty-rows": CLEAN_FILE.replace("\n", "\n,\n\n"),
    "repeated-header": CLEAN_FILE.replace("João", "First name,Last name\nJoão"),
    "padding": CLEAN_FILE.replace(",", "\u00a0 , "),
    "header-case": CLEAN_FILE.replace("First name,Last name", "FIRST_NAME,lastName"),
    "german": "Name;Vorname\nBöhm;Renée\nPeña;João\n",
    "spanish": "Nombre;Apellidos\nRenée;Böhm\nJoão;Peña\n",
    "full-names": 'Name\nRenée Böhm\n"Peña, João"\n',
    "xlsx": build_workbook(People=[["Our list"], [], ["First name", "Last name"], *EXPECTED_NAMES]),
    "xlsx-second-sheet": build_workbook(Notes=[["Draft"]], People=[["Vorname", "Name"], *EXPECTED_NAMES]),
}


def replace_sheet_xml(edit_xml):
    output = io.BytesIO()
    source = zipfile.ZipFile(io.BytesIO(build_workbook(People=[["Name"], ["Renée Böhm"]])))
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target:
        for path in source.namelist():
            target.writestr(path, edit_xml(source.read(path)) if path == SHEET_PATH else source.read(path))
    return output.getvalue()


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_file_gives_the_same_people_as_a_clean_one(elder, content):
    assert list_names(get_preview(elder, content)) == EXPECTED_NAMES


def test_short_utf8_file_with_two_alphabets_is_not_read_as_cp1252(elder):
    preview = get_preview(elder, "Name;Vorname\nИван;Inés;\n")

    assert list_names(preview) == [("Inés", "Иван")]


REJECTED_FILES = {
    "empty": (b"\n,,\n", "import_empty_file"),
    "binary": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00\x00\x81", "import_unsupported_file"),
    "truncated-xlsx": (build_workbook(People=[["Name"]])[:500], "import_unsupported_file"),
    "too-many-rows": ("Name\n" + "Ana Ribeiro\n" * MAX_ROW_COUNT, "import_too_large"),
    "zip-bomb": (replace_sheet_xml(lambda xml: xml + b" " * MAX_UNPACKED_BYTES), "import_too_large"),
    "distant-row": (
        replace_sheet_xml(lambda xml: xml.replace(b'r="2"', b'r="9999999999"')),
        "import_too_large",
    ),
    "xml-entities": (
        replace_sheet_xml(lambda xml: b'<!DOCTYPE x [<!ENTITY a "b">]>' + xml),
        "import_unsupported_file",
    ),
}


@pytest.mark.parametrize(("content", "expected_code"), REJECTED_FILES.values(), ids=REJECTED_FILES)
def test_unusable_file_is_a_422_that_names_the_cause(elder, content, expected_code):
    response = send_preview(elder, content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_zip_bomb_that_understates_its_size_is_not_inflated(elder):
    true_size = 2 * MAX_UNPACKED_BYTES
    bomb = replace_sheet_xml(lambda xml: xml.ljust(true_size))
    content = bomb.replace(struct.pack("<I", true_size), struct.pack("<I", 1000))

    tracemalloc.start()
    response = send_preview(elder, content)
    peak_bytes = tracemalloc.get_traced_memory()[1]
    tracemalloc.stop()

    assert response.json()["code"] == "import_unsupported_file"
    assert peak_bytes < MAX_UNPACKED_BYTES


def test_unclosed_quote_names_its_row(elder):
    response = send_preview(elder, 'First name,Last name\nAna,Ribeiro\n"Renée,Böhm\nJoão,Peña\n')

    assert response.json()["details"] == {"row": 3}


def test_row_with_a_stray_delimiter_is_skipped(elder):
    preview = get_preview(elder, "First name,Last name\nRenée,Marie,Böhm\nJoão,Peña\n")

    assert list_outcomes(preview) == ["extra_cells", "new"]


def test_unknown_headers_leave_the_name_fields_missing(elder):
    preview = get_preview(elder, "Imię,Nazwisko\nMaja,Wójcik\n")

    assert preview["missingFields"] == ["first_name", "last_name"]


def test_overrides_map_a_file_without_a_header(elder):
    overrides = [{"index": 0, "field": "last_name"}, {"index": 1, "field": "first_name"}]

    preview = get_preview(elder, "Böhm,Renée\nPeña,João\n", hasHeader=False, overrides=overrides)

    assert list_names(preview) == EXPECTED_NAMES


def test_override_ignores_a_detected_column(elder):
    preview = get_preview(elder, "Name,Status\nRenée Böhm,Married\n", overrides=[{"index": 1, "field": None}])

    assert list_outcomes(preview) == ["new"]


def test_sheet_name_selects_another_sheet(elder):
    content = build_workbook(East=[["Name"], ["Renée Böhm"]], West=[["Name"], ["João Peña"]])

    assert list_names(get_preview(elder, content, sheetName="West")) == [("João", "Peña")]
