"""Runs the operator's commands in a shell, with the text that `docs/deployment.md` gives."""

import os
import re
import subprocess
import sys
from datetime import UTC, datetime
from pathlib import Path

import pytest

from lampstand.notices.models import Notice
from lampstand.people.models import Group, Role
from tests.auth.support import Visitor, add_person_with_code, enrol_totp
from tests.databases import create_temporary_database
from tests.factories import SECRET_KEY, create_client, open_client_on_new_database

SERVER_DIRECTORY = Path(__file__).parents[2]
GUIDE = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text()


def get_command(name):
    return re.search(rf"\| `(python -m lampstand\.cli {name}[^`]*)`", GUIDE)[1]


def get_script(first_word):
    return re.search(rf"```sh\n({first_word} .*?)```", GUIDE, re.DOTALL)[1]


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def client():
    """Has a database of its own, since the commands reach every congregation."""
    with open_client_on_new_database() as test_client:
        yield test_client


@pytest.fixture
def run_script(tmp_path):
    def run_in_shell(script, database_url, secret_key=SECRET_KEY):
        environment = os.environ | {
            "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
            "PYTHONPATH": str(SERVER_DIRECTORY),
            "DATABASE_URL": database_url,
            "SECRET_KEY": secret_key,
        }
        return subprocess.run(
            ["sh", "-ec", script], cwd=tmp_path, env=environment, capture_output=True, text=True
        )

    return run_in_shell


@pytest.fixture
def run_command(run_script, congregation):
    def run_for_congregation(name, *, code=congregation.code, person_id=None):
        command = (
            get_command(name).replace("<congregation code>", code).replace("<person id>", str(person_id))
        )
        return run_script(command, congregation.settings.database_url)

    return run_for_congregation


def test_migrate_prepares_an_empty_database(run_script, empty_database_url):
    run_script(get_command("migrate"), empty_database_url).check_returncode()

    with create_client(empty_database_url) as client:
        assert Visitor(client).sign_in("AAAAAA").json()["code"] == "invalid_codes"


def test_invalid_setting_is_named_without_its_value(run_script):
    result = run_script(get_command("migrate"), "postgresql:///unused", secret_key="changeme")

    assert re.fullmatch(r"SECRET_KEY: .* at least 32 .*\n", result.stderr)
    assert "changeme" not in result.stderr


def test_unavailable_database_is_reported_without_a_stack_trace(run_script, tmp_path):
    result = run_script(get_command("migrate"), f"postgresql:///missing?host={tmp_path}")

    assert result.returncode == 1
    assert result.stderr.startswith("The database at DATABASE_URL is unavailable")


def test_run_job_deletes_an_expired_notice(run_command, congregation):
    past = datetime(2020, 1, 1, tzinfo=UTC)
    author = congregation.add_person()
    congregation.add_row(
        Notice, title="Cleaning", author_id=author.id, created_at=past, expires_at=past.date()
    )

    run_command("run-job").check_returncode()

    assert congregation.list_rows(Notice) == []


def test_failed_job_exits_with_1_and_logs_no_data(run_command, congregation):
    with congregation.open_write() as write:
        write.congregation.time_zone = "Unknown/Zone"

    result = run_command("run-job")

    assert (result.returncode, "ZoneInfoNotFoundError" in result.stdout) == (1, True)
    assert "Unknown/Zone" not in result.stdout + result.stderr


def test_list_admins_prints_only_the_admins(run_command, admin, elder):
    assert run_command("list-admins").stdout == f"{admin.person.id}\tAna Ribeiro\t\n"


def test_unknown_congregation_code_is_named_as_the_cause(run_command):
    assert "No congregation has this code" in run_command("list-admins", code="ZZZZZZ").stderr


def test_reset_second_step_prints_a_code_with_which_the_admin_enrols_again(run_command, client, congregation):
    person = add_person_with_code(congregation, role=Role.ADMIN)
    enrol_totp(congregation.sign_in(person))

    personal_code = run_command("reset-second-step", person_id=person.id).stdout

    assert Visitor(client).sign_in(congregation.code, personal_code).json()["isTotpEnrolled"] is False


def test_phone_replaces_its_cache_after_a_restore(run_script, congregation, elder, empty_database_url):
    congregation.add_row(Group, name="Before the backup")
    run_script(get_script("pg_dump"), congregation.settings.database_url).check_returncode()
    congregation.add_row(Group, name="After the backup")
    cursor = elder.sync()["cursor"]

    run_script(get_script("pg_restore"), empty_database_url).check_returncode()

    with create_client(empty_database_url) as congregation.client:
        congregation.engine = congregation.client.app.state.engine
        # The restored database reaches the cursor's version again, with other data.
        congregation.add_person()
        response = elder.sync(cursor)
    assert response["isFull"]
    assert [group["name"] for group in response["partitions"]["people"]["groups"]] == ["Before the backup"]
