"""Decides whether a row of a people file describes a stored person."""

import re
from collections.abc import Sequence

from lampstand.imports.person_entries import PersonEntry
from lampstand.imports.records import SkippedRowError
from lampstand.imports.schemas import ImportField, SkipReason
from lampstand.people.models import Person

# The last digits of a phone number are the same with and without its country code.
COMPARED_DIGIT_COUNT = 7


def build_contact_keys(contact: Person | PersonEntry) -> dict[ImportField, str]:
    """Return a comparison key for each contact detail that is not empty."""
    keys = {
        ImportField.PHONE: re.sub(r"\D", "", contact.phone)[-COMPARED_DIGIT_COUNT:],
        ImportField.EMAIL: contact.email.casefold(),
    }
    return {field: key for field, key in keys.items() if key}


def find_contradiction(entry: PersonEntry, person: Person) -> ImportField | None:
    """Return a field which suggests that `entry` is someone else.

    An equal email address outweighs a changed phone number, and the reverse.
    """
    if entry.gender and person.gender and entry.gender != person.gender:
        return ImportField.GENDER
    entry_keys, person_keys = build_contact_keys(entry), build_contact_keys(person)
    shared_fields = [field for field in entry_keys if field in person_keys]
    if any(entry_keys[field] == person_keys[field] for field in shared_fields):
        return None
    return next(iter(shared_fields), None)


def find_match(entry: PersonEntry, namesakes: Sequence[Person]) -> Person | None:
    """Return the one of `namesakes` whom `entry` describes, or None if there are no `namesakes`."""
    if not namesakes:
        return None
    candidates = [person for person in namesakes if find_contradiction(entry, person) is None]
    if not candidates:
        raise SkippedRowError(SkipReason.DIFFERENT_DETAILS, find_contradiction(entry, namesakes[0]))
    if len(candidates) > 1:
        raise SkippedRowError(SkipReason.AMBIGUOUS_NAME)
    if not candidates[0].active:
        raise SkippedRowError(SkipReason.DEACTIVATED)
    return candidates[0]
