from datetime import timedelta
from uuid import uuid4

import pytest

from lampstand.notifications.models import Notification
from lampstand.people.models import Role
from tests.auth.support import generate_totp
from tests.support import get_error


def submit_code(device, code):
    return device.post("/auth/mfa", {"code": code})


def fail_second_step(device, attempt_count):
    return [submit_code(device, "000000").status_code for _ in range(attempt_count)]


def start_enrolment(device):
    return device.post("/auth/totp/enrolment").json()["secret"]


def confirm_enrolment(device, secret):
    return device.post("/auth/totp/confirmation", {"code": generate_totp(secret)})


def test_current_code_opens_the_session(pending_admin):
    submit_code(pending_admin, generate_totp())

    assert pending_admin.get("/sync").status_code == 200


@pytest.mark.parametrize(("offset_seconds", "status_code"), [(-60, 403), (-30, 200), (30, 200), (60, 403)])
def test_one_step_of_clock_drift_is_allowed(pending_admin, offset_seconds, status_code):
    assert submit_code(pending_admin, generate_totp(offset_seconds=offset_seconds)).status_code == status_code


def test_code_is_accepted_once(admin, pending_admin):
    submit_code(admin, generate_totp()).raise_for_status()

    assert get_error(submit_code(pending_admin, generate_totp())) == (403, "totp_reused")


def test_fifth_failure_returns_423(pending_admin):
    assert fail_second_step(pending_admin, 5) == [403, 403, 403, 403, 423]


def test_lock_refuses_the_right_code_on_a_new_session(congregation, pending_admin):
    fail_second_step(pending_admin, 5)
    new_device = congregation.sign_in(pending_admin.person, is_mfa_passed=False)

    assert get_error(submit_code(new_device, generate_totp())) == (423, "mfa_locked")


def test_lock_ends_after_fifteen_minutes(pending_admin, clock):
    fail_second_step(pending_admin, 5)

    clock.shift(timedelta(minutes=15))

    assert submit_code(pending_admin, generate_totp()).status_code == 200


def test_lock_notifies_every_admin(congregation, pending_admin, elder):
    other_admin = congregation.add_person(role=Role.ADMIN)

    fail_second_step(pending_admin, 5)

    recipient_ids = {notification.person_id for notification in congregation.list_rows(Notification)}
    assert recipient_ids == {pending_admin.person.id, other_admin.id}


def test_success_resets_the_failure_count(pending_admin):
    fail_second_step(pending_admin, 4)

    submit_code(pending_admin, generate_totp())

    assert fail_second_step(pending_admin, 1) == [403]


def test_repeated_failure_with_one_idempotency_key_fails_again(pending_admin):
    key = uuid4()
    pending_admin.post("/auth/mfa", {"code": "000000"}, idempotency_key=key)

    assert pending_admin.post("/auth/mfa", {"code": "000000"}, idempotency_key=key).status_code == 403


def test_wrong_code_leaves_a_signed_in_admin_signed_in(admin, recovery_codes):
    fail_second_step(admin, 5)

    assert admin.get("/sync").status_code == 200


def test_recovery_code_is_accepted_once(pending_admin, recovery_codes):
    body = {"recoveryCode": recovery_codes[0].lower()}

    assert [pending_admin.post("/auth/mfa", body).status_code for _ in range(2)] == [200, 403]


@pytest.mark.parametrize("body", [{}, {"code": "123456", "recoveryCode": "A"}, {"code": "12345"}])
def test_anything_but_one_well_formed_proof_is_a_422(pending_admin, body):
    assert pending_admin.post("/auth/mfa", body).status_code == 422


def test_new_recovery_codes_replace_the_old_ones(admin, recovery_codes):
    new_codes = admin.post("/auth/recovery-codes").json()["recoveryCodes"]

    assert admin.post("/auth/mfa", {"recoveryCode": recovery_codes[0]}).status_code == 403
    assert admin.post("/auth/mfa", {"recoveryCode": new_codes[9]}).status_code == 200


def test_admin_without_a_second_factor_enrols_at_sign_in(congregation):
    device = congregation.sign_in(congregation.add_person(role=Role.ADMIN), is_mfa_passed=False)

    confirm_enrolment(device, start_enrolment(device))

    assert device.get("/auth/second-factor").json()["recoveryCodeCount"] == 10


def test_enrolment_refuses_a_code_of_another_secret(admin):
    start_enrolment(admin)

    response = admin.post("/auth/totp/confirmation", {"code": generate_totp()})

    assert get_error(response) == (422, "totp_mismatch")


def test_personal_code_alone_cannot_replace_the_secret(pending_admin):
    assert get_error(pending_admin.post("/auth/totp/enrolment")) == (403, "mfa_not_recent")


def test_enrolment_is_void_once_another_session_has_enrolled(congregation, admin):
    other_device = congregation.sign_in(admin.person, is_mfa_passed=False)
    other_secret = start_enrolment(other_device)

    confirm_enrolment(admin, start_enrolment(admin))

    assert confirm_enrolment(other_device, other_secret).status_code == 409


def test_replaced_secret_stops_working(admin, recovery_codes, clock):
    confirm_enrolment(admin, start_enrolment(admin))

    clock.shift(timedelta(minutes=1))

    assert get_error(submit_code(admin, generate_totp())) == (403, "mfa_invalid")
