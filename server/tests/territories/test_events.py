import pytest

from lampstand.notifications.models import Notification
from lampstand.territories.release import release_person
from tests.territories.builders import add_territory, build_ring, post_event


@pytest.fixture
def territory_id(elder):
    return add_territory(elder)


@pytest.fixture
def held_id(elder, publisher, territory_id):
    """A territory that `publisher` has held since 1 December."""
    post_event(elder, territory_id, "assigned", publisher.person, at="2026-12-01").raise_for_status()
    return territory_id


def list_actions(device):
    events = sorted(device.list_records("territoryEvents"), key=lambda event: event["sequence"])
    return [event["action"] for event in events]


@pytest.mark.parametrize(
    ("at", "expected_due_at"), [("2027-01-11", "2027-05-11"), ("2026-10-31", "2027-02-28")]
)
def test_assignment_is_due_in_four_months_by_default(elder, territory_id, at, expected_due_at):
    post_event(elder, territory_id, "assigned", elder.person, at=at)

    assert elder.list_records("territories")[0]["dueAt"] == expected_due_at


def test_due_date_can_be_in_the_past(elder, territory_id):
    post_event(elder, territory_id, "assigned", elder.person, dueAt="2027-01-10")

    assert elder.list_records("territories")[0]["dueAt"] == "2027-01-10"


def test_assignee_is_notified(congregation, publisher, held_id):
    (notification,) = congregation.list_rows(Notification)

    assert (notification.person_id, notification.parameters) == (
        publisher.person.id,
        {"territoryId": str(held_id)},
    )


def test_reassignment_records_the_return_first(elder, held_id):
    post_event(elder, held_id, "assigned", elder.person)

    assert list_actions(elder) == ["assigned", "returned", "assigned"]


def test_stale_assignment_is_a_conflict(admin, held_id):
    assert post_event(admin, held_id, "assigned", admin.person, base_version=1).json()["code"] == "conflict"


def test_deactivated_person_cannot_be_assigned(congregation, elder, territory_id):
    response = post_event(elder, territory_id, "assigned", congregation.add_person(active=False))

    assert response.json()["code"] == "person_inactive"


def test_assignee_marks_the_territory_as_worked(publisher, held_id):
    post_event(publisher, held_id, "worked", publisher.person, at="2027-01-09")

    assert publisher.list_records("territories")[0]["lastWorkedAt"] == "2027-01-09"


def test_return_clears_the_assignment(elder, publisher, held_id):
    post_event(publisher, held_id, "returned", publisher.person, isWorked=False)

    (territory,) = elder.list_records("territories")
    assert [territory[field] for field in ("assigneeId", "assignedAt", "dueAt", "lastWorkedAt")] == [None] * 4


def test_return_of_a_worked_territory_records_both(elder, publisher, held_id):
    post_event(publisher, held_id, "returned", publisher.person, isWorked=True)

    assert list_actions(elder) == ["assigned", "worked", "returned"]


@pytest.mark.parametrize(
    ("at", "expected_code"),
    [("2027-01-12", "territory_date_in_future"), ("2026-11-30", "territory_date_before_last_event")],
)
def test_event_date_lies_between_the_last_event_and_today(publisher, held_id, at, expected_code):
    assert post_event(publisher, held_id, "worked", publisher.person, at=at).json()["code"] == expected_code


def test_publisher_cannot_assign(publisher, territory_id):
    assert post_event(publisher, territory_id, "assigned", publisher.person).status_code == 403


def test_publisher_cannot_record_an_event_for_someone_else(congregation, publisher, held_id):
    other_publisher = congregation.sign_in(congregation.add_person())

    assert post_event(other_publisher, held_id, "worked", publisher.person).status_code == 403


def test_previous_assignee_cannot_return_a_reassigned_territory(elder, publisher, held_id):
    post_event(elder, held_id, "assigned", elder.person)

    response = post_event(publisher, held_id, "returned", publisher.person, isWorked=False)

    assert response.json()["code"] == "territory_assignment_ended"


def test_due_date_changes_without_an_event(elder, held_id):
    elder.put(f"/territories/{held_id}/due-date", {"dueAt": "2027-06-30"})

    assert (elder.list_records("territories")[0]["dueAt"], list_actions(elder)) == (
        "2027-06-30",
        ["assigned"],
    )


def test_available_territory_has_no_due_date_to_change(elder, territory_id):
    assert elder.put(f"/territories/{territory_id}/due-date", {"dueAt": "2027-06-30"}).status_code == 409


@pytest.mark.parametrize("collection", ["territories", "territoryGeometries"])
def test_publisher_syncs_only_the_territories_they_hold(elder, publisher, held_id, collection):
    add_territory(elder, "15", build_ring(1))

    assert [record["id"] for record in publisher.list_records(collection)] == [str(held_id)]


def test_publisher_does_not_sync_previous_assignees(congregation, elder, held_id):
    next_assignee = congregation.sign_in(congregation.add_person())
    post_event(elder, held_id, "assigned", next_assignee.person)

    assert list_actions(next_assignee) == ["assigned"]


def test_incremental_sync_brings_the_boundary_of_a_new_assignment(elder, publisher, territory_id):
    cursor = publisher.sync()["cursor"]
    post_event(elder, territory_id, "assigned", publisher.person)

    partitions = publisher.sync(cursor)["partitions"]

    assert len(partitions[f"territory-geometries:{territory_id.hex[-1]}"]["territoryGeometries"]) == 1


@pytest.mark.usefixtures("held_id")
def test_releasing_a_person_returns_their_territories(congregation, elder, publisher):
    with congregation.open_write() as write:
        released_count = release_person(write, publisher.person.id)

    assert (released_count, list_actions(elder)) == (1, ["assigned", "returned"])
