from datetime import UTC, datetime
from uuid import uuid4

from fastapi.testclient import TestClient

from lampstand.auth.models import SecondFactor
from lampstand.auth.secrets import encrypt_secret, hash_code
from lampstand.auth.totp import create_totp

TOTP_SECRET = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ"
PERSONAL_CODE = "4TQ9HD20"
RECOVERY_CODES = ["AAAAA-22222", "BBBBB-33333"]


class Visitor:
    """A phone without a session. Each has a device id and, by default, a network of its own."""

    def __init__(self, client, network=None):
        self.network = network or str(uuid4())
        self.client = TestClient(client.app, client=(self.network, 1), headers={"X-Device-Id": str(uuid4())})

    def sign_in(self, congregation_code, personal_code=PERSONAL_CODE):
        body = {"congregationCode": congregation_code, "personalCode": personal_code}
        return self.client.post("/auth/sign-in", json=body)


def add_person_with_code(congregation, **values):
    return congregation.add_person(
        personal_code_hash=hash_code(congregation.settings, PERSONAL_CODE), **values
    )


def generate_totp(secret=TOTP_SECRET, offset_seconds=0):
    return create_totp(secret).generate(datetime.now(UTC).timestamp() + offset_seconds).decode()


def enrol_totp(device):
    """Give the person on `device` TOTP_SECRET, and return their recovery codes."""
    settings = device.congregation.settings
    device.congregation.add_row(
        SecondFactor,
        person_id=device.person.id,
        encrypted_totp_secret=encrypt_secret(settings, TOTP_SECRET),
        recovery_code_hashes=[hash_code(settings, code) for code in RECOVERY_CODES],
    )
    return RECOVERY_CODES
