"""The operator's commands for a congregation whose admins cannot sign in."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from uuid import UUID

import typer
from sqlmodel import Session

from lampstand.admin.guards import list_active_admins
from lampstand.admin.roles import reset_second_step
from lampstand.config import Settings
from lampstand.congregations.service import find_congregation
from lampstand.database import create_database_engine
from lampstand.sync.transaction import begin_write, commit_write
from lampstand.sync.write import Write

cli = typer.Typer()


@contextmanager
def open_write(congregation_code: str) -> Iterator[Write]:
    settings = Settings()
    with Session(create_database_engine(settings.database_url)) as database:
        congregation = find_congregation(database, settings, congregation_code)
        if congregation is None:
            raise typer.BadParameter("No congregation has this code.", param_hint="CONGREGATION_CODE")
        write = begin_write(
            database, settings=settings, now=datetime.now(UTC), congregation_id=congregation.id
        )
        yield write
        commit_write(write)


@cli.command("list-admins")
def list_admins(congregation_code: str) -> None:
    """Print the id, name and email address of each admin of a congregation."""
    with open_write(congregation_code) as write:
        for admin in list_active_admins(write):
            typer.echo(f"{admin.id}\t{admin.first_name} {admin.last_name}\t{admin.email}")


@cli.command("reset-second-step")
def reset_admin(congregation_code: str, person_id: UUID) -> None:
    """Delete an admin's second factors and sessions, and print their new personal code."""
    with open_write(congregation_code) as write:
        admins = {admin.id: admin for admin in list_active_admins(write)}
        if person_id not in admins:
            raise typer.BadParameter("No admin of the congregation has this id.", param_hint="PERSON_ID")
        personal_code = reset_second_step(write, admins[person_id])
    typer.echo(personal_code)
