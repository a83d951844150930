"""Stores the output of the app's demo generator as a real congregation."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID, uuid4

from fastapi import APIRouter, Request
from pydantic.alias_generators import to_snake
from sqlmodel import SQLModel

from lampstand.auth.secrets import encrypt_secret, hash_code
from lampstand.auth.sessions import create_session
from lampstand.clock import Now
from lampstand.congregations.models import Congregation
from lampstand.database import Database
from lampstand.people.models import Person
from lampstand.schemas import RequestModel
from lampstand.sync.transaction import commit_write
from lampstand.sync.write import Write
from lampstand.tables import SyncedRow
from second_factors import add_totp_secret

# A collection is stored in the table of the same name, except these, which extend another collection's rows.
EXTENSION_COLLECTIONS = {"profiles": "people", "lockedTotals": "monthLocks"}

router = APIRouter(prefix="/dev")

Tables = dict[str, dict[str, dict[str, Any]]]


class Login(RequestModel):
    person_id: UUID
    personal_code: str
    totp_secret: str | None = None


class Seed(RequestModel):
    congregation_code: str
    logins: list[Login]
    tables: Tables


def convert_keys(record: dict[str, Any]) -> dict[str, Any]:
    """Convert the keys of `record`, and of the objects in its lists, to snake case."""
    return {
        to_snake(key): [convert_keys(item) if isinstance(item, dict) else item for item in value]
        if isinstance(value, list)
        else value
        for key, value in record.items()
    }


def list_table_models(base: type[SQLModel]) -> Iterator[type[SQLModel]]:
    for model in base.__subclasses__():
        if hasattr(model, "__table__"):
            yield model
        yield from list_table_models(model)


def build_rows(tables: Tables, congregation_id: UUID) -> Iterator[Any]:
    models = {str(model.__tablename__): model for model in list_table_models(SyncedRow)}
    for extension, collection in EXTENSION_COLLECTIONS.items():
        for record_id, record in tables.pop(extension).items():
            tables[collection][record_id] |= record
    for collection, records in tables.items():
        for record in records.values():
            model = models[to_snake(collection)]
            values = {key: value for key, value in convert_keys(record).items() if key in model.model_fields}
            yield model.model_validate(values | {"congregation_id": congregation_id})


@router.post("/congregations")
def seed_congregation(request: Request, database: Database, now: Now, seed: Seed) -> list[str]:
    """Return a session token for each login. A congregation that already exists is left as it is."""
    settings = request.app.state.settings
    (record,) = seed.tables.pop("congregations").values()
    if database.get(Congregation, UUID(record["id"])):
        return []
    code = seed.congregation_code
    secrets = {"code_hash": hash_code(settings, code), "encrypted_code": encrypt_secret(settings, code)}
    congregation = Congregation.model_validate(convert_keys(record) | secrets | {"created_at": now})
    write = Write(database=database, settings=settings, now=now, congregation=congregation)
    write.save_row(congregation)
    database.flush()
    rows = list(build_rows(seed.tables, congregation.id))
    people = {row.id: row for row in rows if isinstance(row, Person)}
    for person in people.values():
        # Someone who has signed in has a code, even though nobody knows it.
        write.save_row(person, {"personal_code_hash": uuid4().hex if person.has_signed_in else None})
    database.flush()
    for row in rows:
        write.save_row(row)
    tokens = []
    for login in seed.logins:
        person = people[login.person_id]
        person.personal_code_hash = hash_code(settings, login.personal_code)
        if login.totp_secret:
            add_totp_secret(write, person, login.totp_secret)
        tokens.append(
            create_session(database, person=person, device_id=str(uuid4()), now=now, is_mfa_passed=True)
        )
    commit_write(write)
    return tokens
