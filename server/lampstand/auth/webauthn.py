"""Verifies WebAuthn responses, for ES256 credentials whose attestation is not evaluated.

It follows sections 7.1 and 7.2 of the W3C Web Authentication specification.
"""

import base64
import hashlib
import io
import json
import struct
from collections.abc import Collection
from dataclasses import dataclass
from typing import Any

import cbor2
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
ATTESTED_CREDENTIAL_FLAG = 0x40

# Authenticator data starts with the RP ID's hash, the flags and the signature counter.
HEADER = struct.Struct(">32sBI")
# Attested credential data starts with the AAGUID and the length of the credential id.
CREDENTIAL_HEADER = struct.Struct(">16sH")
MAX_CREDENTIAL_ID_LENGTH = 1023

# COSE key labels, and their values for ES256: key type EC2, algorithm -7, curve P-256.
ES256_PARAMETERS = {1: 2, 3: -7, -1: 1}
X_LABEL, Y_LABEL = -2, -3


class WebAuthnError(ValueError):
    pass


@dataclass(frozen=True)
class Ceremony:
    """What a response must be bound to."""

    challenge: str
    rp_id: str
    origins: Collection[str]


@dataclass(frozen=True)
class Credential:
    credential_id: str
    public_key: bytes
    sign_count: int


def encode_base64url(data: bytes) -> str:
    return base64.urlsafe_b64encode(data).decode().rstrip("=")


def decode_base64url(text: str) -> bytes:
    try:
        return base64.urlsafe_b64decode(text + "==")
    except ValueError as error:
        raise WebAuthnError("A value is not base64url.") from error


def decode_cbor_map(data: bytes) -> dict[Any, Any]:
    """Decode the map at the start of `data`. Extension data may follow it."""
    try:
        value = cbor2.load(io.BytesIO(data))
    except cbor2.CBORDecodeError as error:
        raise WebAuthnError("A value is not CBOR.") from error
    if not isinstance(value, dict):
        raise WebAuthnError("A CBOR value is not a map.")
    return value


def load_public_key(point: bytes) -> ec.EllipticCurvePublicKey:
    try:
        return ec.EllipticCurvePublicKey.from_encoded_point(ec.SECP256R1(), point)
    except ValueError as error:
        raise WebAuthnError("The public key is not a P-256 point.") from error


def verify_client_data(client_data_json: bytes, ceremony: Ceremony, expected_type: str) -> None:
    try:
        client_data = json.loads(client_data_json)
    except (ValueError, RecursionError) as error:
        raise WebAuthnError("The client data is not JSON.") from error
    if not isinstance(client_data, dict) or client_data.get("type") != expected_type:
        raise WebAuthnError(f"The client data's type is not {expected_type}.")
    if client_data.get("challenge") != ceremony.challenge:
        raise WebAuthnError("The challenge does not match.")
    if str(client_data.get("origin")) not in ceremony.origins or client_data.get("crossOrigin"):
        raise WebAuthnError("The origin is not allowed.")


def verify_authenticator_data(authenticator_data: bytes, ceremony: Ceremony) -> tuple[int, int]:
    """Return the flags and the signature counter."""
    if len(authenticator_data) < HEADER.size:
        raise WebAuthnError("The authenticator data is truncated.")
    rp_id_hash, flags, sign_count = HEADER.unpack_from(authenticator_data)
    if rp_id_hash != hashlib.sha256(ceremony.rp_id.encode()).digest():
        raise WebAuthnError("The RP ID hash does not match.")
    if not flags & USER_PRESENT_FLAG:
        raise WebAuthnError("The user was not present.")
    if not flags & USER_VERIFIED_FLAG:
        raise WebAuthnError("The user was not verified.")
    return flags, sign_count


def parse_cose_key(data: bytes) -> bytes:
    """Return the uncompressed point of an ES256 key."""
    key = decode_cbor_map(data)
    if any(key.get(label) != value for label, value in ES256_PARAMETERS.items()):
        raise WebAuthnError("The public key's algorithm is not ES256.")
    x, y = key.get(X_LABEL), key.get(Y_LABEL)
    if not isinstance(x, bytes) or not isinstance(y, bytes):
        raise WebAuthnError("The public key has no coordinates.")
    point = b"\x04" + x + y
    load_public_key(point)
    return point


def verify_registration(
    ceremony: Ceremony, *, client_data_json: bytes, attestation_object: bytes
) -> Credential:
    verify_client_data(client_data_json, ceremony, "webauthn.create")
    attestation = decode_cbor_map(attestation_object)
    authenticator_data = attestation.get("authData")
    if attestation.get("fmt") != "none" or not isinstance(authenticator_data, bytes):
        raise WebAuthnError("The attestation's format is not none.")
    flags, sign_count = verify_authenticator_data(authenticator_data, ceremony)
    id_offset = HEADER.size + CREDENTIAL_HEADER.size
    if not flags & ATTESTED_CREDENTIAL_FLAG or len(authenticator_data) < id_offset:
        raise WebAuthnError("The authenticator data holds no credential.")
    _aaguid, id_length = CREDENTIAL_HEADER.unpack_from(authenticator_data, HEADER.size)
    if not 0 < id_length <= MAX_CREDENTIAL_ID_LENGTH:
        raise WebAuthnError(f"The credential id's length is not 1 to {MAX_CREDENTIAL_ID_LENGTH} bytes.")
    key_offset = id_offset + id_length
    return Credential(
        credential_id=encode_base64url(authenticator_data[id_offset:key_offset]),
        public_key=parse_cose_key(authenticator_data[key_offset:]),
        sign_count=sign_count,
    )


def verify_assertion(
    ceremony: Ceremony,
    credential: Credential,
    *,
    client_data_json: bytes,
    authenticator_data: bytes,
    signature: bytes,
) -> int:
    """Return the new signature counter."""
    verify_client_data(client_data_json, ceremony, "webauthn.get")
    _flags, sign_count = verify_authenticator_data(authenticator_data, ceremony)
    signed_data = authenticator_data + hashlib.sha256(client_data_json).digest()
    try:
        load_public_key(credential.public_key).verify(signature, signed_data, ec.ECDSA(SHA256()))
    except InvalidSignature as error:
        raise WebAuthnError("The signature is not valid.") from error
    # Synced passkeys always report 0. Any other counter that does not increase indicates a cloned key.
    if credential.sign_count and sign_count <= credential.sign_count:
        raise WebAuthnError("The signature counter did not increase.")
    return sign_count
