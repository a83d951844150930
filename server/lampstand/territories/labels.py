"""Finds a territory's number and name among the properties of an imported shape."""

import html
import re
import unicodedata
from typing import Any

MAX_LABEL_LENGTH = 100
NUMBER_KEYS = ("territorynumber", "number", "gebietsnummer", "nummer", "numero", "no", "nr", "ref")
NAME_KEYS = ("territoryname", "name", "title", "nombre", "nom")
DESCRIPTION_KEYS = ("description", "locality", "area")

# "10A", "B-12", "Territory 14" or "14 - Mill Lane", but not "5th Avenue".
NUMBERED_NAME = re.compile(
    r"(?:(?:territory|gebiet|territorio|territoire)\s*#?)?"
    r"(?P<number>(?:[a-z]{1,3}-?)?\d+(?:[-./]\d+)*[a-z]?)(?:[\s:.,\u2013-]+(?P<name>.*))?",
    re.IGNORECASE,
)


def normalize_key(key: str) -> str:
    return re.sub(r"[^a-z]", "", unicodedata.normalize("NFD", key).lower())


def format_value(value: Any) -> str:
    """Return `value` as one line that PostgreSQL can store."""
    if isinstance(value, bool) or not isinstance(value, str | int | float):
        return ""
    # GIS tools export whole numbers as 14.0.
    text = str(int(value) if isinstance(value, float) and value.is_integer() else value)
    storable_text = re.sub("[\x00-\x08\x0e-\x1f\ud800-\udfff]", "", unicodedata.normalize("NFC", text))
    return " ".join(storable_text.split())


def remove_markup(description: str) -> str:
    return format_value(html.unescape(re.sub(r"<[^<>]*>", " ", description)))


def extract_labels(properties: dict[str, Any]) -> tuple[str, str]:
    """Return the number, which is empty if there is none, and the name."""
    values = {normalize_key(key): text for key, value in properties.items() if (text := format_value(value))}
    number, name, description = (
        next((values[key] for key in keys if key in values), "")
        for keys in (NUMBER_KEYS, NAME_KEYS, DESCRIPTION_KEYS)
    )
    match = NUMBERED_NAME.fullmatch(name[:MAX_LABEL_LENGTH])
    if match and number in ("", match["number"]):
        number, name = match["number"], match["name"]
    name = name or remove_markup(description) or number
    return number[:MAX_LABEL_LENGTH], name[:MAX_LABEL_LENGTH].strip()
