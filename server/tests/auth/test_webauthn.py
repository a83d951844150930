from contextlib import suppress
from dataclasses import replace

import cbor2
import pytest
from hypothesis import given
from hypothesis import strategies as st

from lampstand.auth.webauthn import (
    Ceremony,
    WebAuthnError,
    decode_base64url,
    verify_assertion,
    verify_registration,
)
from tests.auth.authenticator import ORIGIN, RP_ID, Authenticator

CHALLENGE = "challenge"
CEREMONY = Ceremony(CHALLENGE, RP_ID, [ORIGIN])
AUTHENTICATOR = Authenticator()
REGISTRATION = AUTHENTICATOR.create_credential(CHALLENGE)
CREDENTIAL = verify_registration(CEREMONY, **REGISTRATION)

COMMON_REJECTIONS = [
    ({"client_data": {"type": "payment.get"}}, "type is not"),
    ({"client_data": {"challenge": "other"}}, "challenge does not match"),
    ({"client_data": {"origin": "https://other.example"}}, "origin is not allowed"),
    ({"client_data": {"crossOrigin": True}}, "origin is not allowed"),
    ({"rp_id": "other.example"}, "RP ID hash"),
    ({"flags": 0x44}, "not present"),
    ({"flags": 0x41}, "not verified"),
]


def test_registration_returns_the_credential_id():
    assert decode_base64url(CREDENTIAL.credential_id) == AUTHENTICATOR.credential_id


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        *COMMON_REJECTIONS,
        ({"fmt": "packed"}, "format is not none"),
        ({"flags": 0x05}, "holds no credential"),
        ({"key": {3: -257}}, "not ES256"),
        ({"key": {-2: None}}, "no coordinates"),
        ({"key": {-2: bytes(32)}}, "not a P-256 point"),
    ],
)
def test_registration_is_rejected(changes, message):
    with pytest.raises(WebAuthnError, match=message):
        verify_registration(CEREMONY, **AUTHENTICATOR.create_credential(CHALLENGE, **changes))


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"client_data_json": b"{"}, "not JSON"),
        ({"attestation_object": b"\xa1"}, "not CBOR"),
        ({"attestation_object": cbor2.dumps([])}, "not a map"),
        ({"attestation_object": cbor2.dumps({"fmt": "none", "authData": bytes(36)})}, "truncated"),
    ],
)
def test_malformed_registration_is_rejected(changes, message):
    with pytest.raises(WebAuthnError, match=message):
        verify_registration(CEREMONY, **(REGISTRATION | changes))


@pytest.mark.parametrize("length", [0, 1024])
def test_credential_id_of_invalid_length_is_rejected(length):
    authenticator = Authenticator()
    authenticator.credential_id = bytes(length)

    with pytest.raises(WebAuthnError, match="length"):
        verify_registration(CEREMONY, **authenticator.create_credential(CHALLENGE))


@given(st.integers(0, len(REGISTRATION["attestation_object"])), st.binary(max_size=8))
def test_corrupted_attestation_raises_no_other_error(offset, data):
    original = REGISTRATION["attestation_object"]
    corrupted = original[:offset] + data + original[offset + len(data) :]

    with suppress(WebAuthnError):
        assert verify_registration(CEREMONY, **(REGISTRATION | {"attestation_object": corrupted})).public_key


def test_value_that_is_not_base64url_is_rejected():
    with pytest.raises(WebAuthnError, match="base64url"):
        decode_base64url("A")


@pytest.mark.parametrize(("stored_count", "new_count"), [(0, 0), (0, 1), (4, 5)])
def test_assertion_returns_the_new_counter(stored_count, new_count):
    assertion = AUTHENTICATOR.sign_challenge(CHALLENGE, sign_count=new_count)

    assert verify_assertion(CEREMONY, replace(CREDENTIAL, sign_count=stored_count), **assertion) == new_count


@pytest.mark.parametrize(("changes", "message"), COMMON_REJECTIONS)
def test_assertion_is_rejected(changes, message):
    with pytest.raises(WebAuthnError, match=message):
        verify_assertion(CEREMONY, CREDENTIAL, **AUTHENTICATOR.sign_challenge(CHALLENGE, **changes))


def test_signature_of_another_key_is_rejected():
    with pytest.raises(WebAuthnError, match="signature is not valid"):
        verify_assertion(CEREMONY, CREDENTIAL, **Authenticator().sign_challenge(CHALLENGE))


@pytest.mark.parametrize("new_count", [0, 5])
def test_counter_that_does_not_increase_is_rejected(new_count):
    assertion = AUTHENTICATOR.sign_challenge(CHALLENGE, sign_count=new_count)

    with pytest.raises(WebAuthnError, match="did not increase"):
        verify_assertion(CEREMONY, replace(CREDENTIAL, sign_count=5), **assertion)
