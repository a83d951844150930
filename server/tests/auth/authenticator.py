"""A software authenticator whose responses can be changed in one property at a time."""

import hashlib
import json
import secrets
import struct

import cbor2
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256

from lampstand.auth.webauthn import encode_base64url

RP_ID = "lampstand.example"
ORIGIN = f"https://{RP_ID}"


def build_client_data(ceremony_type, challenge, changes):
    return json.dumps(
        {"type": ceremony_type, "challenge": challenge, "origin": ORIGIN} | (changes or {})
    ).encode()


def build_header(rp_id, flags, sign_count):
    return hashlib.sha256(rp_id.encode()).digest() + struct.pack(">BI", flags, sign_count)


def encode_fields(fields):
    names = {
        "client_data_json": "clientDataJson",
        "attestation_object": "attestationObject",
        "authenticator_data": "authenticatorData",
        "signature": "signature",
    }
    return {names[name]: encode_base64url(value) for name, value in fields.items()}


class Authenticator:
    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)

    def create_credential(
        self, challenge, *, client_data=None, rp_id=RP_ID, flags=0x45, key=None, fmt="none"
    ):
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)} | (key or {})
        credential = (
            bytes(16) + len(self.credential_id).to_bytes(2) + self.credential_id + cbor2.dumps(cose_key)
        )
        attestation = {"fmt": fmt, "attStmt": {}, "authData": build_header(rp_id, flags, 0) + credential}
        return {
            "client_data_json": build_client_data("webauthn.create", challenge, client_data),
            "attestation_object": cbor2.dumps(attestation),
        }

    def sign_challenge(self, challenge, *, client_data=None, rp_id=RP_ID, flags=0x05, sign_count=0):
        client_data_json = build_client_data("webauthn.get", challenge, client_data)
        authenticator_data = build_header(rp_id, flags, sign_count)
        signed_data = authenticator_data + hashlib.sha256(client_data_json).digest()
        return {
            "client_data_json": client_data_json,
            "authenticator_data": authenticator_data,
            "signature": self.private_key.sign(signed_data, ec.ECDSA(SHA256())),
        }
