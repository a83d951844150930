import pytest

from tests.shifts.builders import add_slot


@pytest.fixture
def slot(congregation):
    return add_slot(congregation)
