"""One data row, and the parsing of its cells."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from typing import TypeVar

from lampstand.imports.schemas import ColumnField, ImportField, ImportRow, RowStatus, SkipReason
from lampstand.imports.text import build_key, fold_text
from lampstand.imports.vocabulary import BOOLEANS, PLACEHOLDERS
from lampstand.schemas import MAX_NAME_LENGTH

ValueT = TypeVar("ValueT")

MAX_SHOWN_VALUE_LENGTH = 40
WHOLE_NUMBER = re.compile(r"([0-9]{1,9})(?:[.,]0{1,2})?")
# Spreadsheets protect text from conversion with a leading apostrophe, or as the formula ="text".
PROTECTED_TEXT = re.compile(r"""'(?=[-+=@0-9])(.*)|="(.*)\"""", re.DOTALL)


class SkippedRowError(Exception):
    """Excludes one row from the import. The preview shows `reason`."""

    def __init__(self, reason: SkipReason, field: ColumnField | None = None, value: str = "") -> None:
        self.details = {"reason": reason, "field": field, "value": value[:MAX_SHOWN_VALUE_LENGTH]}


def clean_cell(cell: str) -> str:
    """Return the text of `cell` on one line, or an empty string for a placeholder."""
    text = " ".join(cell.split())
    if text in PLACEHOLDERS:
        return ""
    match = PROTECTED_TEXT.fullmatch(text)
    return match[1] or match[2] if match else text


def split_full_name(full_name: str) -> tuple[str, str]:
    """Split "Last, First" at the comma, and "First Last" before the last word or a particle such as "van"."""
    if "," in full_name:
        last_name, first_name = full_name.split(",", maxsplit=1)
        return first_name.strip(), last_name.strip()
    words = full_name.split()
    index = next((index for index, word in enumerate(words) if index > 0 and word.islower()), len(words) - 1)
    return " ".join(words[:index]), " ".join(words[index:])


@dataclass(frozen=True)
class Record:
    number: int
    # The non-empty results of `clean_cell`. Several columns can map to one field.
    cells: dict[ColumnField, list[str]]
    # True if the row is wider than the header, as after an unquoted delimiter that shifts the cells.
    has_extra_cells: bool

    def list_texts(self, field: ColumnField) -> list[str]:
        return self.cells.get(field, [])

    def parse_text(self, field: ColumnField, max_length: int = MAX_NAME_LENGTH) -> str:
        text = next(iter(self.list_texts(field)), "")
        if len(text) > max_length:
            raise SkippedRowError(SkipReason.INVALID_VALUE, field, text)
        return text

    def parse_choices(self, field: ColumnField, values_by_key: Mapping[str, ValueT]) -> list[ValueT]:
        values = []
        for text in self.list_texts(field):
            if (key := build_key(text)) not in values_by_key:
                raise SkippedRowError(SkipReason.INVALID_VALUE, field, text)
            values.append(values_by_key[key])
        return values

    def parse_choice(self, field: ColumnField, values_by_key: Mapping[str, ValueT]) -> ValueT | None:
        return next(iter(self.parse_choices(field, values_by_key)), None)

    def parse_flag(self, field: ColumnField) -> bool:
        return any(self.parse_choices(field, BOOLEANS))

    def parse_count(self, field: ColumnField, maximum: int) -> int | None:
        if not (text := self.parse_text(field)):
            return None
        match = WHOLE_NUMBER.fullmatch(fold_text(text))
        if match is None or int(match[1]) > maximum:
            raise SkippedRowError(SkipReason.INVALID_VALUE, field, text)
        return int(match[1])

    def get_name(self) -> tuple[str, str]:
        """Return the first and last name as written, without validation."""
        first_name, last_name, full_name = (
            next(iter(self.list_texts(field)), "")
            for field in (ImportField.FIRST_NAME, ImportField.LAST_NAME, ImportField.FULL_NAME)
        )
        return (
            split_full_name(full_name)
            if full_name and not (first_name and last_name)
            else (first_name, last_name)
        )

    def parse_name(self) -> tuple[str, str]:
        """Return the first and last name of a row that is well-formed."""
        if self.has_extra_cells:
            raise SkippedRowError(SkipReason.EXTRA_CELLS)
        name = self.get_name()
        for field, part in zip((ImportField.FIRST_NAME, ImportField.LAST_NAME), name, strict=True):
            if len(part) > MAX_NAME_LENGTH:
                raise SkippedRowError(SkipReason.INVALID_VALUE, field, part)
            if not any(character.isalpha() for character in part):
                raise SkippedRowError(SkipReason.MISSING_NAME)
        return name

    def build_preview_row(self, status: RowStatus, **details: object) -> ImportRow:
        first_name, last_name = (part[:MAX_NAME_LENGTH] for part in self.get_name())
        identity = {"number": self.number, "first_name": first_name, "last_name": last_name}
        return ImportRow.model_validate(identity | details | {"status": status})
