from datetime import timedelta

import pytest

from lampstand.auth.models import Passkey
from lampstand.auth.webauthn import encode_base64url
from lampstand.people.models import Role
from tests.auth.authenticator import RP_ID, Authenticator, encode_fields
from tests.support import get_error

FINGERPRINT = ":".join(["AB"] * 32)


@pytest.fixture(autouse=True)
def settings(client, monkeypatch):
    settings = client.app.state.settings
    monkeypatch.setattr(settings, "passkey_domain", RP_ID)
    monkeypatch.setattr(settings, "apple_app_id", "TEAMID1234.app.lampstand")
    monkeypatch.setattr(settings, "android_certificate_fingerprints", [FINGERPRINT])
    return settings


@pytest.fixture
def authenticator(admin):
    authenticator = Authenticator()
    register_passkey(admin, authenticator).raise_for_status()
    return authenticator


def fetch_challenge(device):
    return device.post("/auth/passkey-challenges").json()["challenge"]


def register_passkey(device, authenticator):
    fields = encode_fields(authenticator.create_credential(fetch_challenge(device)))
    return device.post("/auth/passkeys", {"name": "Phone", **fields})


def build_proof(device, authenticator, **changes):
    fields = encode_fields(authenticator.sign_challenge(fetch_challenge(device), **changes))
    return {"passkey": {"credentialId": encode_base64url(authenticator.credential_id), **fields}}


def test_passkey_passes_the_second_step(pending_admin, authenticator):
    pending_admin.post("/auth/mfa", build_proof(pending_admin, authenticator))

    assert pending_admin.get("/sync").status_code == 200


def test_android_origin_follows_from_the_certificate_fingerprint(pending_admin, authenticator):
    origin = f"android:apk-key-hash:{encode_base64url(bytes([0xAB] * 32))}"

    proof = build_proof(pending_admin, authenticator, client_data={"origin": origin})

    assert pending_admin.post("/auth/mfa", proof).status_code == 200


def test_assertion_is_accepted_once(pending_admin, authenticator):
    proof = build_proof(pending_admin, authenticator)

    assert [pending_admin.post("/auth/mfa", proof).status_code for _ in range(2)] == [200, 403]


def test_challenge_expires_after_five_minutes(pending_admin, authenticator, clock):
    proof = build_proof(pending_admin, authenticator)

    clock.shift(timedelta(minutes=5))

    assert pending_admin.post("/auth/mfa", proof).status_code == 403


def test_challenge_of_another_session_is_rejected(admin, pending_admin, authenticator):
    assert pending_admin.post("/auth/mfa", build_proof(admin, authenticator)).status_code == 403


def test_passkey_of_another_admin_is_rejected(congregation, pending_admin):
    other_authenticator = Authenticator()
    register_passkey(
        congregation.sign_in(congregation.add_person(role=Role.ADMIN)), other_authenticator
    ).raise_for_status()

    assert pending_admin.post("/auth/mfa", build_proof(pending_admin, other_authenticator)).status_code == 403


def test_removed_passkey_is_rejected(admin, pending_admin, authenticator):
    (passkey,) = admin.get("/auth/second-factor").json()["passkeys"]

    admin.delete(f"/auth/passkeys/{passkey['id']}")

    assert pending_admin.post("/auth/mfa", build_proof(pending_admin, authenticator)).status_code == 403


def test_admin_cannot_remove_the_passkey_of_another(congregation, authenticator):
    other_admin = congregation.sign_in(congregation.add_person(role=Role.ADMIN))

    assert other_admin.delete(f"/auth/passkeys/{congregation.list_rows(Passkey)[0].id}").status_code == 404


def test_admin_of_another_congregation_cannot_remove_a_passkey(
    congregation, other_congregation, authenticator
):
    outsider = other_congregation.sign_in(other_congregation.add_person(role=Role.ADMIN))

    assert outsider.delete(f"/auth/passkeys/{congregation.list_rows(Passkey)[0].id}").status_code == 404


def test_registration_requires_the_second_step(pending_admin):
    assert get_error(register_passkey(pending_admin, Authenticator())) == (401, "mfa_required")


def test_credential_is_registered_once(admin, authenticator):
    assert get_error(register_passkey(admin, authenticator)) == (409, "passkey_exists")


def test_eleventh_passkey_is_refused(admin):
    assert [register_passkey(admin, Authenticator()).status_code for _ in range(11)] == [200] * 10 + [422]


def test_passkeys_are_off_without_a_domain(admin, settings):
    settings.passkey_domain = ""

    assert get_error(admin.post("/auth/passkey-challenges")) == (409, "passkeys_disabled")


def test_apple_association_names_the_app(client):
    response = client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["TEAMID1234.app.lampstand"]}}


def test_android_association_names_the_certificate(client):
    (statement,) = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == [FINGERPRINT]
