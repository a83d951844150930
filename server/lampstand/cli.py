"""The operator's commands: `python -m lampstand.cli --help`."""

import json
import sys
from datetime import UTC, datetime

import typer
from pydantic import SecretStr, ValidationError
from sqlalchemy.exc import OperationalError

from lampstand.admin import commands as admin_commands
from lampstand.config import Settings
from lampstand.database import create_database_engine
from lampstand.jobs import run_periodic_job
from lampstand.main import create_app
from lampstand.migration import migrate_database
from lampstand.operations.logs import configure_logging
from lampstand.operations.restore import replace_epochs

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(admin_commands.cli)


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(Settings().database_url)


@cli.command("run-job")
def run_job() -> None:
    """Run the periodic job once. Exits with 1 if it failed for a congregation."""
    settings = Settings()
    configure_logging(settings.log_level)
    engine = create_database_engine(settings.database_url)
    if failure_count := run_periodic_job(engine, settings=settings, now=datetime.now(UTC)):
        sys.exit(f"The job failed for {failure_count} congregations.")


@cli.command("finish-restore")
def finish_restore() -> None:
    """After restoring a backup, make every phone replace its cache at its next sync."""
    congregation_count = replace_epochs(create_database_engine(Settings().database_url))
    typer.echo(f"Congregations whose phones will sync in full: {congregation_count}")


@cli.command("print-openapi")
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no database."""
    settings = Settings(database_url="postgresql://", secret_key=SecretStr("0" * 32))
    typer.echo(json.dumps(create_app(settings).openapi(), indent=2))


def main() -> None:
    """Run a command, and report a faulty configuration without a stack trace."""
    try:
        cli()
    except ValidationError as error:
        sys.exit("\n".join(f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()))
    except OperationalError as error:
        sys.exit(f"The database at DATABASE_URL is unavailable: {error.orig}")


if __name__ == "__main__":
    main()
