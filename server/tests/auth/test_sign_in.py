from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from lampstand.auth.anonymous import get_network
from lampstand.auth.models import AuthSession
from lampstand.people.models import Person, Role
from tests.auth.support import Visitor, add_person_with_code
from tests.factories import Device
from tests.support import get_error


def fail_sign_in(visitor, attempt_count):
    return [visitor.sign_in("ZZZZZZ").status_code for _ in range(attempt_count)]


def open_device(visitor, congregation, **person_values):
    person = add_person_with_code(congregation, **person_values)
    return Device(congregation, person, visitor.sign_in(congregation.code).json()["token"])


def test_publisher_can_sync_after_signing_in(visitor, congregation):
    device = open_device(visitor, congregation)

    assert device.list_records("profiles")[0]["hasSignedIn"] is True


def test_codes_ignore_case_spaces_and_hyphens_and_read_o_as_zero(visitor, congregation):
    add_person_with_code(congregation)

    assert visitor.sign_in(congregation.code.lower(), "4tq9-hd 2o").status_code == 200


def test_wrong_congregation_code_and_wrong_personal_code_give_the_same_401(visitor, congregation):
    add_person_with_code(congregation)

    responses = [visitor.sign_in("ZZZZZZ"), visitor.sign_in(congregation.code, "ZZZZZZZZ")]

    assert get_error(responses[0]) == (401, "invalid_codes")
    assert responses[0].content == responses[1].content


def test_personal_code_does_not_open_another_congregation(visitor, congregation, other_congregation):
    add_person_with_code(congregation)

    assert visitor.sign_in(other_congregation.code).status_code == 401


def test_deactivated_person_cannot_sign_in(visitor, congregation):
    add_person_with_code(congregation, active=False)

    assert visitor.sign_in(congregation.code).status_code == 401


def test_sign_in_returns_429_after_ten_failures(visitor, congregation):
    add_person_with_code(congregation)
    assert fail_sign_in(visitor, 10) == [401] * 10

    response = visitor.sign_in(congregation.code)

    assert get_error(response) == (429, "too_many_attempts")
    assert response.headers["Retry-After"] == "900"


def test_block_ends_after_fifteen_minutes(visitor, congregation, clock):
    add_person_with_code(congregation)
    fail_sign_in(visitor, 10)

    clock.shift(timedelta(minutes=15))

    assert visitor.sign_in(congregation.code).status_code == 200


def test_failures_older_than_an_hour_do_not_count(visitor, clock):
    fail_sign_in(visitor, 9)

    clock.shift(timedelta(hours=1))

    assert fail_sign_in(visitor, 2) == [401, 401]


def test_blocked_device_does_not_block_its_network(client, visitor):
    fail_sign_in(visitor, 10)

    assert fail_sign_in(Visitor(client, visitor.network), 1) == [401]


def test_network_is_blocked_after_300_failures_from_changing_device_ids(client, visitor):
    for _ in range(30):
        fail_sign_in(Visitor(client, visitor.network), 10)

    assert fail_sign_in(visitor, 1) == [429]


def test_simultaneous_failures_all_count(visitor):
    with ThreadPoolExecutor(4) as executor:
        status_codes = list(executor.map(lambda _: visitor.sign_in("ZZZZZZ").status_code, range(16)))

    assert status_codes.count(401) == 10


def test_ipv6_addresses_of_one_subscriber_share_a_network():
    assert get_network("2001:db8:0:1::1") == get_network("2001:db8:0:1::2") != get_network("2001:db8:0:2::1")


def test_admin_token_reaches_no_data_before_the_second_step(visitor, congregation):
    device = open_device(visitor, congregation, role=Role.ADMIN)

    assert get_error(device.get("/sync")) == (401, "mfa_required")


@pytest.mark.parametrize(
    ("role", "lifetime"),
    [
        (Role.PUBLISHER, timedelta(days=90)),
        (Role.ELDER, timedelta(days=30)),
        (Role.ADMIN, timedelta(hours=12)),
    ],
)
def test_session_expires_after_the_lifetime_of_its_role(congregation, clock, role, lifetime):
    device = congregation.sign_in(congregation.add_person(role=role))
    clock.shift(lifetime - timedelta(seconds=1))
    assert device.get("/sync").status_code == 200

    clock.shift(timedelta(seconds=1))

    assert get_error(device.get("/sync")) == (401, "session_expired")


def test_sign_out_ends_only_this_session(congregation, publisher):
    other_device = congregation.sign_in(publisher.person)

    publisher.post("/auth/sign-out")

    assert get_error(publisher.get("/sync")) == (401, "session_revoked")
    assert other_device.get("/sync").status_code == 200


def test_token_is_not_stored(visitor, congregation):
    device = open_device(visitor, congregation)

    assert device.token not in congregation.list_rows(AuthSession)[0].model_dump_json()


def test_first_sign_in_causes_no_edit_conflict(visitor, congregation):
    person = open_device(visitor, congregation).person

    assert congregation.get_row(Person, person.id).changed_version == person.changed_version
