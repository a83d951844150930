from datetime import UTC, datetime, timedelta

import pytest

from lampstand.jobs import run_periodic_job
from tests.auth.support import generate_totp
from tests.support import get_error

CONGREGATION = {
    "name": "Lakeside",
    "language": "de",
    "timeZone": "Europe/Vienna",
    "midweekDay": 3,
    "midweekTime": "19:15",
    "weekendDay": 7,
    "weekendTime": "10:00",
}
CREATOR = {"firstName": "Jonas", "lastName": "Berg", "email": "jonas@example.org"}


def create_congregation(visitor, congregation=None, creator=None):
    body = {"congregation": CONGREGATION | (congregation or {}), "creator": CREATOR | (creator or {})}
    return visitor.client.post("/congregations", json=body)


def enrol_creator(visitor, created):
    visitor.client.headers["Authorization"] = f"Bearer {created['session']['token']}"
    secret = visitor.client.post("/auth/totp/enrolment").json()["secret"]
    visitor.client.post("/auth/totp/confirmation", json={"code": generate_totp(secret)}).raise_for_status()


def run_job_after(client, clock, duration):
    clock.shift(duration)
    run_periodic_job(client.app.state.engine, settings=client.app.state.settings, now=datetime.now(UTC))


def test_creator_syncs_the_congregation_after_enrolling(visitor):
    created = create_congregation(visitor).json()

    enrol_creator(visitor, created)

    (record,) = visitor.client.get("/sync").json()["partitions"]["congregation"]["congregations"]
    assert record == CONGREGATION | {"id": record["id"], "code": created["congregationCode"]}


def test_creator_reports_from_the_previous_month(visitor):
    enrol_creator(visitor, create_congregation(visitor).json())

    (profile,) = visitor.client.get("/sync").json()["partitions"]["people"]["profiles"]
    assert profile["publisherSince"] == "2026-12"


def test_pending_congregation_is_deleted_after_an_hour(client, visitor, clock):
    created = create_congregation(visitor).json()

    run_job_after(client, clock, timedelta(minutes=61))

    assert visitor.sign_in(created["congregationCode"], created["personalCode"]).status_code == 401


def test_enrolled_congregation_is_kept(client, visitor, clock):
    created = create_congregation(visitor).json()
    enrol_creator(visitor, created)

    run_job_after(client, clock, timedelta(minutes=61))

    assert visitor.sign_in(created["congregationCode"], created["personalCode"]).json()["role"] == "admin"


def test_sixth_creation_within_an_hour_is_a_429(visitor):
    assert [create_congregation(visitor).status_code for _ in range(6)] == [200] * 5 + [429]


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"congregation": {"timeZone": "Europe/Atlantis"}}, "congregation.timeZone"),
        ({"congregation": {"midweekDay": 8}}, "congregation.midweekDay"),
        ({"creator": {"email": "jonas"}}, "creator.email"),
    ],
)
def test_invalid_value_is_a_422_that_names_the_field(visitor, values, field):
    assert create_congregation(visitor, **values).json()["details"]["fields"][0]["field"] == field


def test_recently_expired_session_outlives_the_cleanup(client, admin, clock):
    run_job_after(client, clock, timedelta(days=1))

    assert get_error(admin.get("/sync")) == (401, "session_expired")
