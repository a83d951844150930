from datetime import UTC, datetime

import pytest
import time_machine

from lampstand.people.models import Role
from tests.databases import record_statements
from tests.factories import CongregationFactory, open_client_on_new_database
from tests.scoping import list_unscoped_statements

# A Monday, 10:00 in Berlin.
NOW = datetime(2027, 1, 11, 9, tzinfo=UTC)


@pytest.fixture(scope="session")
def shared_client():
    with open_client_on_new_database() as test_client:
        yield test_client


@pytest.fixture
def client(shared_client):
    """Fails the test if it caused a statement that could reach the rows of another congregation."""
    with record_statements(shared_client.app.state.engine) as statements:
        yield shared_client
    assert list_unscoped_statements(statements) == []


@pytest.fixture(autouse=True)
def clock():
    """Freezes the time at NOW; `clock.shift(timedelta(...))` and `clock.move_to(...)` change it."""
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def congregation(client):
    return CongregationFactory(client)


@pytest.fixture
def other_congregation(client):
    return CongregationFactory(client)


@pytest.fixture
def admin(congregation):
    return congregation.sign_in(congregation.add_person(role=Role.ADMIN))


@pytest.fixture
def elder(congregation):
    return congregation.sign_in(congregation.add_person(role=Role.ELDER))


@pytest.fixture
def publisher(congregation):
    return congregation.sign_in(congregation.add_person())
