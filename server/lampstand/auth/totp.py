"""Time-based one-time passwords (RFC 6238) with the parameters that every authenticator app supports."""

import base64
import hmac
import secrets
from datetime import datetime

from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.twofactor.totp import TOTP

STEP_SECONDS = 30


def generate_totp_secret() -> str:
    return base64.b32encode(secrets.token_bytes(20)).decode()


def create_totp(secret: str) -> TOTP:
    return TOTP(base64.b32decode(secret), 6, SHA1(), STEP_SECONDS)


def find_totp_step(secret: str, code: str, now: datetime) -> int | None:
    """Return the time step that `code` belongs to, allowing one step of clock drift in each direction."""
    totp = create_totp(secret)
    current_step = int(now.timestamp()) // STEP_SECONDS
    for step in (current_step + 1, current_step, current_step - 1):
        if hmac.compare_digest(totp.generate(step * STEP_SECONDS), code.encode()):
            return step
    return None
