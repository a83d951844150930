"""Reads the month from a date, however a spreadsheet spelled it."""

import re
from collections.abc import Iterable
from datetime import date, timedelta

from lampstand.clock import format_month
from lampstand.imports.schemas import DateOrder
from lampstand.imports.text import fold_text
from lampstand.imports.vocabulary import MONTH_NUMBERS

EXCEL_EPOCH = date(1899, 12, 30)
TIME_OF_DAY = re.compile(r"[ t]\d{1,2}:\d{2}.*")
SERIAL_NUMBER = re.compile(r"\d{5}")
COMPACT_DATE = re.compile(r"(\d{4})(\d{2})(?:\d{2})?")
YEAR_FIRST = re.compile(r"(?P<year>\d{4})[-/. ]+(?P<month>\d{1,2})(?:[-/. ]+\d{1,2})?")
MONTH_AND_YEAR = re.compile(r"(?P<month>\d{1,2})[-/. ]+(?P<year>\d{4})")
YEAR_LAST = re.compile(r"(\d{1,2})([-/.]) ?(\d{1,2})[-/.] ?(\d{4}|\d{2})")


def remove_time(text: str) -> str:
    return TIME_OF_DAY.sub("", fold_text(text))


def detect_order(text: str) -> DateOrder | None:
    """Return the only order in which a date such as 31/01/2026 or 1.2.2026 can be read."""
    match = YEAR_LAST.fullmatch(remove_time(text))
    if match and int(match[3]) > 12:
        return DateOrder.MONTH_FIRST
    return DateOrder.DAY_FIRST if match and (int(match[1]) > 12 or match[2] == ".") else None


def detect_column_order(texts: Iterable[str]) -> DateOrder | None:
    orders = {detect_order(text) for text in texts} - {None}
    return orders.pop() if len(orders) == 1 else None


def is_ambiguous(text: str) -> bool:
    match = YEAR_LAST.fullmatch(remove_time(text))
    return match is not None and int(match[1]) != int(match[3]) and detect_order(text) is None


def build_month(year: str, month: int) -> str | None:
    return f"{year if len(year) == 4 else f'20{year}'}-{month:02}" if 1 <= month <= 12 else None


def parse_named_month(text: str) -> str | None:
    """Read "September 2026", "1 Sep 2026" or "Sep-26", whose last number is the year."""
    # The last name wins, since the Spanish weekday "mar." can precede the month.
    months = [MONTH_NUMBERS[word] for word in re.findall(r"[a-z]+", text) if word in MONTH_NUMBERS]
    years = re.findall(r"\b\d{4}\b", text) or re.findall(r"\b\d{2}$", text)
    return build_month(years[0], months[-1]) if months and years else None


def parse_month(text: str, order: DateOrder | None) -> str | None:
    """Return the `YYYY-MM` month of `text`, or None. `order` applies if `text` allows both orders."""
    text = remove_time(text)
    if not text.isascii():
        return None
    if SERIAL_NUMBER.fullmatch(text):
        return format_month(EXCEL_EPOCH + timedelta(days=int(text)))
    if match := COMPACT_DATE.fullmatch(text):
        return build_month(match[1], int(match[2]))
    if match := YEAR_FIRST.fullmatch(text) or MONTH_AND_YEAR.fullmatch(text):
        return build_month(match["year"], int(match["month"]))
    if match := YEAR_LAST.fullmatch(text):
        is_month_first = (detect_order(text) or order) == DateOrder.MONTH_FIRST
        return build_month(match[4], int(match[1] if is_month_first else match[3]))
    return parse_named_month(text)
