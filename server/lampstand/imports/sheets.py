"""Reads a CSV or XLSX file into rows of text, within fixed limits."""

import base64
import csv
import io
import math
import re
import unicodedata
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

import charset_normalizer
import openpyxl

from lampstand.archives import MAX_UNPACKED_BYTES, read_member
from lampstand.errors import ApiError
from lampstand.schemas import UploadedFile

MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 200
# Counts empty cells too: a tiny XLSX file can address billions of them.
MAX_CELL_COUNT = 2_000_000
DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_ROW_COUNT = 50
# In order of preference. cp1252 is the Windows code page of all four supported languages.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
ZIP_SIGNATURE = b"PK\x03\x04"
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")


@dataclass(frozen=True)
class SheetRow:
    # Starts at 1, as a spreadsheet shows it.
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Sheet:
    # Empty for a CSV file.
    name: str
    # Only the rows that have content.
    rows: list[SheetRow]


class UnsupportedFileError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "import_unsupported_file", "The file is neither CSV nor XLSX, or is damaged.")


class OversizedFileError(ApiError):
    def __init__(self, message: str) -> None:
        limits = {"rowLimit": MAX_ROW_COUNT, "columnLimit": MAX_COLUMN_COUNT}
        super().__init__(422, "import_too_large", message, limits)


def format_cell(value: object) -> str:
    if value is None:
        return ""
    text = str(int(value) if isinstance(value, float) and value.is_integer() else value)
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).strip()


class RowCollector:
    """Collects the rows of one file's sheets against shared limits."""

    def __init__(self) -> None:
        self.row_count = 0
        self.cell_count = 0

    def collect_rows(self, records: Iterable[Sequence[object]]) -> Iterator[SheetRow]:
        for number, record in enumerate(records, start=1):
            self.cell_count += len(record) + 1
            if self.cell_count > MAX_CELL_COUNT:
                raise OversizedFileError(f"The file has more than {MAX_CELL_COUNT} cells.")
            cells = [format_cell(value) for value in record]
            if any(cells):
                self.row_count += 1
                if self.row_count > MAX_ROW_COUNT or any(cells[MAX_COLUMN_COUNT:]):
                    raise OversizedFileError(
                        f"The file exceeds {MAX_ROW_COUNT} rows or {MAX_COLUMN_COUNT} columns."
                    )
                yield SheetRow(number, cells[:MAX_COLUMN_COUNT])


def count_separators(text: str, delimiter: str) -> int:
    """Return the median number of `delimiter` separators in the first records of `text`."""
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    counts = sorted(len(record) - 1 for record in islice(filter(None, reader), DELIMITER_SAMPLE_ROW_COUNT))
    return counts[len(counts) // 2] if counts else 0


def read_csv(content: bytes) -> Sheet:
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    # The library ranks by how much a text resembles prose, and so misreads short UTF-8 lists as cp1252.
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    text = str(match)
    if match is None or "\x00" in text:
        raise UnsupportedFileError
    rows: list[SheetRow] = []
    try:
        delimiter = max(DELIMITERS, key=lambda candidate: count_separators(text, candidate))
        # Without `strict`, an unclosed quote would silently merge all later rows into one cell.
        reader = csv.reader(
            io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
        )
        for row in RowCollector().collect_rows(reader):
            rows.append(row)
    except csv.Error as error:
        row_number = rows[-1].number + 1 if rows else 1
        raise ApiError(
            422, "import_malformed_csv", f"Row {row_number}: {error}.", {"row": row_number}
        ) from error
    return Sheet("", rows)


def unpack_archive(content: bytes) -> io.BytesIO:
    """Return an uncompressed copy of a ZIP archive, inflating no member beyond its declared size."""
    unpacked = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(content)) as source, zipfile.ZipFile(unpacked, "w") as target:
        if sum(member.file_size for member in source.infolist()) > MAX_UNPACKED_BYTES:
            raise OversizedFileError(f"The file unpacks to more than {MAX_UNPACKED_BYTES} bytes.")
        for member in source.infolist():
            target.writestr(member.filename, read_member(source, member))
    return unpacked


def read_workbook(content: bytes) -> Iterator[Sheet]:
    # openpyxl parses with defusedxml, which rejects entity expansion.
    workbook = openpyxl.load_workbook(unpack_archive(content), read_only=True, data_only=True)
    collector = RowCollector()
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state == "visible":
            # Some programs declare dimensions that are smaller or far larger than the content.
            worksheet.reset_dimensions()
            rows = list(collector.collect_rows(worksheet.iter_rows(values_only=True)))
            width = max((len(row.cells) for row in rows), default=0)
            for row in rows:
                row.cells.extend([""] * (width - len(row.cells)))
            yield Sheet(worksheet.title, rows)


def read_sheets(file: UploadedFile) -> list[Sheet]:
    """Return the non-empty sheets of `file`. The content decides the format, not the file name."""
    try:
        content = base64.b64decode(file.base64, validate=True)
        sheets = list(read_workbook(content)) if content.startswith(ZIP_SIGNATURE) else [read_csv(content)]
    except ApiError:
        raise
    # openpyxl documents no exception types; damaged files raise KeyError, TypeError, zlib.error and others.
    except Exception as error:
        raise UnsupportedFileError from error
    if not any(sheet.rows for sheet in sheets):
        raise ApiError(422, "import_empty_file", "The file has no rows.")
    return [sheet for sheet in sheets if sheet.rows]
