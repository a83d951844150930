import json
from uuid import uuid4

import pytest
from pydantic import ValidationError

from lampstand.config import Settings
from tests.factories import create_client


def test_health_needs_no_token(client):
    assert client.get("/health").status_code == 204


def test_readiness_is_a_503_without_a_database(tmp_path):
    client = create_client(f"postgresql:///missing?host={tmp_path}")

    assert client.get("/ready").status_code == 503


def test_settings_reject_a_short_secret_key():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql:///lampstand", secret_key="changeme")


@pytest.mark.parametrize(
    ("version", "expected_status"), [("0.10.9", 426), ("1.0", 204), ("1.0.0", 204), ("10.0.0", 204)]
)
def test_app_below_the_minimum_version_gets_a_426(client, version, expected_status):
    assert client.get("/health", headers={"X-App-Version": version}).status_code == expected_status


def test_request_log_holds_the_route_template_and_no_id(elder, capsys):
    elder.put(f"/people/{uuid4()}", {})

    entry = json.loads(capsys.readouterr().out)
    assert entry["route"] == "/people/{person_id}"
    assert set(entry) == {"event", "level", "timestamp", "method", "route", "status", "duration_ms"}


def test_exception_message_is_neither_logged_nor_returned(elder, monkeypatch, capsys):
    def raise_error(*_arguments, **_options):
        raise RuntimeError("Ana Ribeiro")

    monkeypatch.setattr("lampstand.sync.service.compute_scope", raise_error)

    response = elder.get("/sync")

    output = capsys.readouterr().out
    assert (response.status_code, "RuntimeError" in output) == (500, True)
    assert "Ribeiro" not in output + response.text
