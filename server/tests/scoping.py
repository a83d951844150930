"""Finds SQL statements that could reach the rows of another congregation."""

import re

from sqlmodel import SQLModel

TABLE_REFERENCE = re.compile(r"\b(?:FROM|JOIN|UPDATE) (\w+)(?: AS (\w+))?")
# The periodic job deletes the expired sessions of all congregations at once.
GLOBAL_STATEMENT_PREFIX = "DELETE FROM auth_sessions WHERE auth_sessions.expires_at"


def has_congregation_ids(table):
    """Return whether the `id` of `table` is unique only within a congregation."""
    return {"congregation_id", "id"} <= set(table.columns.keys())


def is_scoped(statement):
    """Return whether `statement` compares the `congregation_id` of each such table that it names."""
    tables = SQLModel.metadata.tables
    columns = [
        f"{alias or name}.congregation_id"
        for name, alias in TABLE_REFERENCE.findall(statement)
        if name in tables and has_congregation_ids(tables[name])
    ]
    return all(f"{column} = " in statement or f" = {column}" in statement for column in columns)


def list_unscoped_statements(statements):
    return [
        statement
        for statement in set(statements)
        if not is_scoped(statement) and not statement.startswith(GLOBAL_STATEMENT_PREFIX)
    ]
