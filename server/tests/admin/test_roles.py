from datetime import timedelta

import pytest

from lampstand.auth.models import SecondFactor
from lampstand.people.models import Role
from tests.auth.support import Visitor, add_person_with_code, enrol_totp, generate_totp
from tests.support import get_error


@pytest.fixture
def other_admin(congregation):
    device = congregation.sign_in(add_person_with_code(congregation, role=Role.ADMIN))
    enrol_totp(device)
    return device


def change_role(admin, person, role):
    return admin.put(f"/people/{person.id}/role", {"role": role})


def test_promotion_replaces_the_code(client, congregation, admin):
    person = add_person_with_code(congregation)

    new_code = change_role(admin, person, "elder").json()["personalCode"]

    assert Visitor(client).sign_in(congregation.code).status_code == 401
    assert Visitor(client).sign_in(congregation.code, new_code).json()["role"] == "elder"


def test_role_change_ends_the_sessions(admin, elder):
    change_role(admin, elder.person, "publisher")

    assert elder.get("/sync").status_code == 401


def test_demoted_admin_keeps_the_code_and_loses_the_second_factor(client, congregation, admin, other_admin):
    change_role(admin, other_admin.person, "elder")

    assert Visitor(client).sign_in(congregation.code).json()["mfaPassed"] is True
    assert congregation.list_rows(SecondFactor) == []


def test_last_admin_cannot_be_demoted(admin):
    assert get_error(change_role(admin, admin.person, "elder")) == (422, "last_admin")


def test_elder_cannot_change_a_role(elder):
    assert change_role(elder, elder.person, "admin").status_code == 403


def test_person_of_another_congregation_is_a_404(admin, other_congregation):
    assert change_role(admin, other_congregation.add_person(), "elder").status_code == 404


def test_removed_right_applies_to_the_next_request(admin, elder, publisher):
    admin.put(f"/people/{elder.person.id}/rights", {"rights": ["schedules"]})

    assert elder.post(f"/people/{publisher.person.id}/deactivation").status_code == 403


def test_rights_of_a_publisher_cannot_be_set(admin, publisher):
    assert admin.put(f"/people/{publisher.person.id}/rights", {"rights": []}).status_code == 422


def test_reset_admin_enrols_again_with_a_new_code(client, congregation, admin, other_admin):
    new_code = admin.post(f"/people/{other_admin.person.id}/second-step-reset").json()["personalCode"]

    assert other_admin.get("/sync").status_code == 401
    assert Visitor(client).sign_in(congregation.code, new_code).json()["isTotpEnrolled"] is False


def test_admin_cannot_reset_their_own_second_step(admin):
    assert admin.post(f"/people/{admin.person.id}/second-step-reset").status_code == 422


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/exports", {"format": "json"}),
        ("POST", "/people/{id}/erasure", None),
        ("POST", "/people/{id}/second-step-reset", None),
        ("PUT", "/people/{elder_id}/role", {"role": "admin"}),
        ("POST", "/auth/recovery-codes", None),
        ("POST", "/auth/totp/enrolment", None),
        ("DELETE", "/congregation", None),
    ],
)
def test_sensitive_action_requires_the_second_step_again(
    admin, other_admin, elder, clock, method, path, body
):
    enrol_totp(admin)
    path = path.format(id=other_admin.person.id, elder_id=elder.person.id)
    clock.shift(timedelta(minutes=6))
    assert get_error(admin.send(method, path, body)) == (403, "mfa_not_recent")

    admin.post("/auth/mfa", {"code": generate_totp()})

    assert admin.send(method, path, body).is_success
