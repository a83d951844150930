"""Generation, hashing and encryption of codes and tokens."""

import base64
import hashlib
import hmac
import secrets

from cryptography.fernet import Fernet

from lampstand.config import Settings

CODE_ALPHABET = "023456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CONGREGATION_CODE_LENGTH = 6
PERSONAL_CODE_LENGTH = 8


def derive_key(settings: Settings, purpose: str) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def hash_code(settings: Settings, code: str) -> str:
    """Return the keyed hash of `code`, ignoring case, spaces and hyphens, and reading O as 0."""
    normalized_code = "".join(code.upper().replace("-", "").replace("O", "0").split())
    return hmac.digest(derive_key(settings, "codes"), normalized_code.encode(), "sha256").hex()


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key(settings, "encryption")))


def encrypt_secret(settings: Settings, plaintext: str) -> str:
    return create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_secret(settings: Settings, ciphertext: str) -> str:
    return create_cipher(settings).decrypt(ciphertext).decode()
