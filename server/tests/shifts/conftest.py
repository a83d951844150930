import pytest

from tests.shifts.slot_factories import add_slot


@pytest.fixture
def slot(congregation):
    return add_slot(congregation)
