from pathlib import Path

import psycopg
import pytest
from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import inspect
from sqlmodel import SQLModel

from lampstand.migration import create_alembic_config, migrate_database
from tests.databases import create_temporary_database

REVISIONS = [
    script.revision for script in ScriptDirectory.from_config(create_alembic_config("")).walk_revisions()
]


def read_rows(database_url, columns_by_table):
    with psycopg.connect(database_url) as connection:
        return {
            table: sorted(map(repr, connection.execute(f"SELECT {columns} FROM {table}")))
            for table, columns in columns_by_table.items()
        }


def load_dump(database_url, revision):
    """Load the rows that were stored under `revision`, and return each table's quoted column list."""
    with psycopg.connect(database_url) as connection:
        connection.execute(Path(__file__).with_name(f"{revision}.sql").read_text())
        columns = connection.execute(
            "SELECT table_name, string_agg(quote_ident(column_name), ', ') FROM information_schema.columns"
            " WHERE table_schema = 'public' AND table_name != 'alembic_version' GROUP BY table_name"
        )
        return dict(columns.fetchall())


def test_migrations_build_the_schema_that_the_models_describe(client):
    config = create_alembic_config(client.app.state.settings.database_url)
    messages = []
    config.print_stdout = messages.append

    command.check(config)

    assert messages == ["No new upgrade operations detected."]


def test_migrations_build_the_primary_keys_of_the_models(client):
    """Alembic's check does not compare primary keys."""
    stored_keys = inspect(client.app.state.engine).get_multi_pk_constraint()

    for name, table in SQLModel.metadata.tables.items():
        assert stored_keys[None, name]["constrained_columns"] == table.primary_key.columns.keys(), name


@pytest.mark.parametrize("revision", REVISIONS)
def test_rows_stored_under_a_revision_survive_the_upgrade(revision):
    with create_temporary_database() as database_url:
        migrate_database(database_url, revision)
        columns_by_table = load_dump(database_url, revision)
        stored_rows = read_rows(database_url, columns_by_table)

        migrate_database(database_url)

        assert all(stored_rows.values()), "the dump must hold a row of every table"
        assert read_rows(database_url, columns_by_table) == stored_rows
