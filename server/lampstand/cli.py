"""The operator's commands: `python -m lampstand.cli --help`."""

import json
from datetime import UTC, datetime

import typer
from pydantic import SecretStr

from lampstand.admin import commands as admin_commands
from lampstand.config import Settings
from lampstand.database import create_database_engine
from lampstand.jobs import run_periodic_job
from lampstand.main import create_app
from lampstand.migration import migrate_database
from lampstand.operations.restore import replace_epochs

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_show_locals=False)
cli.add_typer(admin_commands.cli)


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(Settings().database_url)


@cli.command("run-job")
def run_job() -> None:
    """Run the periodic job once."""
    settings = Settings()
    run_periodic_job(create_database_engine(settings.database_url), settings=settings, now=datetime.now(UTC))


@cli.command("finish-restore")
def finish_restore() -> None:
    """After restoring a backup, make every phone replace its cache at its next sync."""
    replace_epochs(create_database_engine(Settings().database_url))


@cli.command("print-openapi")
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no database."""
    settings = Settings(database_url="postgresql://", secret_key=SecretStr("0" * 32))
    typer.echo(json.dumps(create_app(settings).openapi(), indent=2))


if __name__ == "__main__":
    cli()
