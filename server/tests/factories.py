"""Builds test data. Each test gets a congregation of its own, so tests share a database but no rows."""

from contextlib import contextmanager
from datetime import UTC, datetime
from uuid import uuid4

from fastapi.encoders import jsonable_encoder
from fastapi.testclient import TestClient
from sqlmodel import Session, select

from lampstand.auth.secrets import encrypt_secret, generate_code, hash_code
from lampstand.auth.sessions import create_session
from lampstand.config import Settings
from lampstand.congregations.models import Congregation
from lampstand.main import create_app
from lampstand.migration import migrate_database
from lampstand.people.models import Person
from lampstand.sync.transaction import begin_write, commit_write
from lampstand.tables import Synced
from tests.databases import create_temporary_database

SECRET_KEY = "test" * 8


def create_client(database_url):
    settings = Settings(database_url=database_url, secret_key=SECRET_KEY, job_interval_seconds=0)
    return TestClient(create_app(settings))


@contextmanager
def open_client_on_new_database():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        with create_client(database_url) as client:
            yield client


class CongregationFactory:
    def __init__(self, client):
        self.client = client
        self.engine = client.app.state.engine
        self.settings = client.app.state.settings
        self.code = generate_code(6)
        self.id = uuid4()
        with Session(self.engine) as database:
            database.add(
                Congregation(
                    id=self.id,
                    name="Riverside",
                    code_hash=hash_code(self.settings, self.code),
                    encrypted_code=encrypt_secret(self.settings, self.code),
                    language="en",
                    time_zone="Europe/Berlin",
                    midweek_day=4,
                    midweek_time="19:00",
                    weekend_day=7,
                    weekend_time="10:00",
                    created_at=datetime.now(UTC),
                )
            )
            database.commit()
        with self.open_write() as write:
            write.save_row(write.congregation)

    @contextmanager
    def open_write(self):
        with Session(self.engine, expire_on_commit=False) as database:
            write = begin_write(
                database, settings=self.settings, now=datetime.now(UTC), congregation_id=self.id
            )
            yield write
            commit_write(write)

    def add_row(self, model, **values):
        row = model(congregation_id=self.id, **values)
        with self.open_write() as write:
            if isinstance(row, Synced):
                write.save_row(row)
            else:
                write.database.add(row)
        return row

    def add_person(self, **values):
        defaults = {"first_name": "Ana", "last_name": "Ribeiro", "publisher_since": "2020-01"}
        return self.add_row(Person, **(defaults | values))

    def list_rows(self, model, *conditions):
        with Session(self.engine) as database:
            return database.exec(select(model).where(model.congregation_id == self.id, *conditions)).all()

    def get_row(self, model, row_id):
        with Session(self.engine) as database:
            return database.get(model, row_id if model is Congregation else (self.id, row_id))

    def get_version(self):
        return self.get_row(Congregation, self.id).version

    def sign_in(self, person, is_mfa_passed=True):
        """Return a new device on which `person` is signed in."""
        with Session(self.engine) as database:
            token = create_session(
                database,
                person=person,
                device_id=str(uuid4()),
                now=datetime.now(UTC),
                is_mfa_passed=is_mfa_passed,
            )
            database.commit()
        return Device(self, person, token)


class Device:
    """Sends requests as the app does. `base_version` defaults to the congregation's current version."""

    def __init__(self, congregation, person, token):
        self.congregation = congregation
        self.person = person
        self.token = token

    def send(self, method, path, body=None, *, base_version=None, idempotency_key=None, params=None):
        headers = {"Authorization": f"Bearer {self.token}"}
        params = dict(params or {})
        if method != "GET":
            params["baseVersion"] = self.congregation.get_version() if base_version is None else base_version
        if idempotency_key:
            headers["Idempotency-Key"] = str(idempotency_key)
        return self.congregation.client.request(
            method, path, json=jsonable_encoder(body), params=params, headers=headers
        )

    def get(self, path, **params):
        return self.send("GET", path, params=params)

    def post(self, path, body=None, **options):
        return self.send("POST", path, body, **options)

    def put(self, path, body=None, **options):
        return self.send("PUT", path, body, **options)

    def delete(self, path, **options):
        return self.send("DELETE", path, **options)

    def sync(self, since=""):
        return self.get("/sync", since=since).raise_for_status().json()

    def list_records(self, collection):
        """Return the records of `collection` that a full sync gives this device."""
        partitions = self.sync()["partitions"].values()
        return [record for partition in partitions for record in partition.get(collection, [])]
