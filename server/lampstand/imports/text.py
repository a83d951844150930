import re
import unicodedata
from typing import TypeVar

ValueT = TypeVar("ValueT")

# Latin letters that Unicode normalization does not split into a base letter and an accent.
BASE_LETTERS = str.maketrans({"ł": "l", "ø": "o", "đ": "d", "æ": "ae", "œ": "oe", "ı": "i"})
ACCENTS = re.compile(r"[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    return ACCENTS.sub("", unicodedata.normalize("NFKD", text)).casefold().translate(BASE_LETTERS)


def build_key(text: str) -> str:
    """Return a comparison key that ignores case, accents, spaces and punctuation."""
    return "".join(character for character in fold_text(text) if unicodedata.category(character)[0] in "LMNS")


def index_spellings(spellings_by_value: dict[ValueT, str]) -> dict[str, ValueT]:
    """Invert a table of space-separated spellings into a look-up by `build_key`."""
    return {
        build_key(spelling): value
        for value, spellings in spellings_by_value.items()
        for spelling in spellings.split()
    }
