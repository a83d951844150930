"""Runs the API for development and end-to-end tests, on a database of its own.

It adds what must never ship: a fixed secret, a route that seeds a congregation, and a clock that the
`X-Dev-Now` header sets.
"""

import os
import sys
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import psycopg
import typer
import uvicorn
from fastapi import FastAPI, Request
from pydantic import SecretStr
from sqlalchemy import make_url

from lampstand.clock import get_now
from lampstand.config import Settings
from lampstand.main import create_app, run_lifespan
from lampstand.migration import migrate_database
from seeding import router as seeding_router

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql:///postgres")
DEV_SECRET_KEY = Path(__file__).with_name("secret_key.txt").read_text().strip()

# `DROP DATABASE ... WITH (FORCE)` would fail while an autovacuum worker is connected.
TERMINATE_CONNECTIONS = (
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = %s AND usename = current_user"
)

CONNECTION_HELP = """Cannot use PostgreSQL at DATABASE_URL (default postgresql:///postgres): {error}
Start PostgreSQL, and give your role the right to create databases:
    sudo -u postgres createuser --createdb "$USER"
"""


def prepare_database(name: str, *, is_fresh: bool) -> str:
    """Create and migrate the database `name`, and return its address."""
    try:
        with psycopg.connect(SERVER_URL, autocommit=True) as connection:
            if is_fresh:
                connection.execute(TERMINATE_CONNECTIONS, [name])
                connection.execute(f"DROP DATABASE IF EXISTS {name}")
            if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
                connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    except psycopg.Error as error:
        sys.exit(CONNECTION_HELP.format(error=error))
    database_url = make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
    migrate_database(database_url)
    return database_url


async def get_header_time(request: Request) -> datetime:
    header = request.headers.get("X-Dev-Now")
    return datetime.fromisoformat(header) if header else datetime.now(UTC)


def create_dev_app(settings: Settings) -> FastAPI:
    """Wrap the API, so that a seed is not subject to its body limit."""
    api = create_app(settings)
    dev_app = FastAPI(lifespan=run_lifespan, openapi_url=None)
    dev_app.state = api.state
    dev_app.include_router(seeding_router)
    dev_app.mount("/", api)
    for app in (api, dev_app):
        app.dependency_overrides[get_now] = get_header_time
    return dev_app


def run_server(
    port: int = 8000,
    preview_port: int = 5173,
    for_tests: Annotated[bool, typer.Option(help="Start empty, and run no periodic job.")] = False,
) -> None:
    settings = Settings(
        database_url=prepare_database(
            f"lampstand_test_{port}" if for_tests else "lampstand_dev", is_fresh=for_tests
        ),
        secret_key=SecretStr(DEV_SECRET_KEY),
        job_interval_seconds=0 if for_tests else 300,
        log_level="warning",
        passkey_domain="localhost",
        passkey_origins=[f"http://localhost:{preview_port}"],
    )
    uvicorn.run(create_dev_app(settings), host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_server)
