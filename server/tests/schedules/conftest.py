import pytest

from lampstand.people.models import Eligibility, Gender
from tests.schedules.builders import publish_meetings, start_meeting


@pytest.fixture
def draft(elder):
    return start_meeting(elder)


@pytest.fixture
def published(elder, draft):
    publish_meetings(elder, draft)
    return draft


@pytest.fixture
def add_candidate(congregation):
    """Adds a person who is eligible for everything."""

    def add_person(**values):
        return congregation.add_person(**({"eligibility": list(Eligibility), "gender": Gender.MALE} | values))

    return add_person
