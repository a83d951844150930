"""Creates and drops throwaway databases on the PostgreSQL server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import event, make_url

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql:///postgres")


def execute_on_server(statement):
    with psycopg.connect(SERVER_URL, autocommit=True) as connection:
        connection.execute(statement)


def terminate_connections(database_name):
    """End the current role's connections to the database."""
    execute_on_server(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        f" WHERE datname = '{database_name}' AND usename = current_user"
    )


@contextmanager
def create_temporary_database():
    name = f"lampstand_test_{uuid4().hex[:12]}"
    execute_on_server(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        # `WITH (FORCE)` fails while an autovacuum worker is connected, which a plain drop stops.
        terminate_connections(name)
        execute_on_server(f"DROP DATABASE {name}")


@contextmanager
def record_statements(engine):
    """Yield a list that collects the SQL statements that `engine` executes within the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
