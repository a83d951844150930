import pytest

from tests.auth.support import Visitor, enrol_totp


@pytest.fixture
def visitor(client):
    return Visitor(client)


@pytest.fixture
def recovery_codes(admin):
    return enrol_totp(admin)


@pytest.fixture
def pending_admin(congregation, admin, recovery_codes):
    """A second device of the enrolled `admin`, which has not passed the second step."""
    return congregation.sign_in(admin.person, is_mfa_passed=False)
