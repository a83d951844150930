"""Two congregations can use the same ids without affecting each other.

In addition, the `client` fixture fails any test in which a statement lacks a `congregation_id` condition.
"""

from uuid import uuid4

import pytest
from sqlalchemy import PrimaryKeyConstraint, UniqueConstraint
from sqlalchemy.exc import IntegrityError
from sqlmodel import SQLModel

from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import notify_people
from lampstand.people.models import Group, Role
from tests.reports.builders import send_report
from tests.schedules.builders import build_part_input, start_meeting
from tests.scoping import has_congregation_ids, is_scoped


@pytest.fixture
def other_admin(other_congregation):
    return other_congregation.sign_in(other_congregation.add_person(role=Role.ADMIN))


@pytest.fixture
def other_publisher(other_congregation, publisher):
    """Has the id of `publisher`."""
    person = other_congregation.add_person(id=publisher.person.id, first_name="Bea")
    return other_congregation.sign_in(person)


def test_only_token_hashes_are_unique_across_congregations():
    global_keys = {
        constraint.name
        for table in filter(has_congregation_ids, SQLModel.metadata.tables.values())
        for constraint in table.constraints
        if isinstance(constraint, PrimaryKeyConstraint | UniqueConstraint)
        and "congregation_id" not in constraint.columns
    }

    assert global_keys == {"uq_auth_sessions_token_hash", "uq_device_tokens_token_hash"}


def test_database_refuses_a_reference_to_another_congregation(congregation, other_congregation):
    group = other_congregation.add_row(Group, name="North")

    with pytest.raises(IntegrityError, match="fk_people_group_id"):
        congregation.add_person(group_id=group.id)


def test_week_starts_although_another_congregation_has_its_part_ids(elder, other_admin):
    part = build_part_input()
    start_meeting(other_admin, parts=[part | {"title": "Theirs"}])

    start_meeting(elder, parts=[part | {"title": "Ours"}])

    assert [record["title"] for record in elder.list_records("parts")] == ["Ours"]


def test_week_gets_a_duty_although_another_congregation_has_its_id(elder, other_admin):
    timing = {"weekStart": "2027-01-18", "meetingKinds": ["midweek"], "date": None, "time": None}
    duty = {"id": uuid4(), "personId": None, "groupId": None, **timing}
    other_admin.post("/duties", {"duties": [duty | {"type": "video"}]}).raise_for_status()

    elder.post("/duties", {"duties": [duty | {"type": "sound"}]}).raise_for_status()

    assert [record["type"] for record in elder.list_records("duties")] == ["sound"]


def test_people_with_one_id_each_send_a_report(publisher, other_publisher):
    send_report(other_publisher, studies=1).raise_for_status()
    send_report(publisher, studies=2).raise_for_status()

    assert [report["studies"] for report in other_publisher.list_records("serviceReports")] == [1]
    assert [report["studies"] for report in publisher.list_records("serviceReports")] == [2]


def test_people_with_one_id_do_not_share_notifications(congregation, publisher, other_publisher):
    with congregation.open_write() as write:
        notify_people(write, [publisher.person.id], NotificationType.REPORT_REMINDER, {"month": "2026-12"})
    token = uuid4().hex * 2
    other_publisher.put("/notifications/device-token", {"token": token}).raise_for_status()

    feed = congregation.client.get("/notifications/feed", headers={"Authorization": f"Bearer {token}"})

    assert feed.json()["notifications"] == []


def test_erasure_spares_the_person_with_the_same_id(publisher, other_publisher, other_admin):
    other_admin.post(f"/people/{other_publisher.person.id}/erasure").raise_for_status()

    assert [person["firstName"] for person in publisher.list_records("people")] == ["Ana"]


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT parts.congregation_id FROM parts WHERE parts.id = 1",
        "SELECT 1 FROM parts JOIN meetings ON meetings.id = parts.meeting_id WHERE parts.congregation_id = 1",
        "DELETE FROM passkeys WHERE passkeys.person_id = 1",
    ],
)
def test_statement_without_a_congregation_condition_is_detected(statement):
    assert not is_scoped(statement)
