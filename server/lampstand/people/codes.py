"""Personal codes. Only their hashes are stored, so a code is readable once, when it is issued."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from lampstand.audit.models import AuditAction
from lampstand.audit.service import record_audit_entry
from lampstand.auth.models import AuthSession
from lampstand.auth.secrets import PERSONAL_CODE_LENGTH, generate_code, hash_code
from lampstand.people.models import Person
from lampstand.sync.write import RequestWrite, Write


def generate_unused_code(write: Write, used_hashes: set[str | None]) -> str:
    while True:
        code = generate_code(PERSONAL_CODE_LENGTH)
        if hash_code(write.settings, code) not in used_hashes:
            return code


def issue_personal_codes(write: Write, people: Sequence[Person]) -> dict[UUID, str]:
    """Replace the codes of `people` and end their sessions. Return the new codes by person id."""
    hash_query = select(Person.personal_code_hash).where(Person.congregation_id == write.congregation.id)
    used_hashes = set(write.database.exec(hash_query))
    codes = {}
    for person in people:
        codes[person.id] = generate_unused_code(write, used_hashes)
        code_hash = hash_code(write.settings, codes[person.id])
        used_hashes.add(code_hash)
        is_author = person.id == write.author_id
        write.save_row(person, {"personal_code_hash": code_hash, "has_signed_in": is_author})
        record_audit_entry(write, AuditAction.CODE_ISSUED, person_id=person.id)

    conditions: list[ColumnElement[bool]] = [col(AuthSession.person_id).in_(codes)]
    if isinstance(write, RequestWrite):
        # The requesting session survives; otherwise its app would sign out before it shows the new code.
        conditions.append(col(AuthSession.id) != write.session.id)
    write.delete_unsynced_rows(AuthSession, *conditions)
    return codes


def issue_personal_code(write: Write, person: Person) -> str:
    return issue_personal_codes(write, [person])[person.id]
