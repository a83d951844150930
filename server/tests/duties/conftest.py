import pytest

from lampstand.people.models import Eligibility, Group
from tests.schedules.builders import publish_meetings, start_meeting


@pytest.fixture
def technician(congregation):
    return congregation.add_person(eligibility=[Eligibility.SOUND, Eligibility.CLEANING])


@pytest.fixture
def group(congregation):
    return congregation.add_row(Group, name="North")


@pytest.fixture
def published_midweek(elder):
    publish_meetings(elder, start_meeting(elder))
