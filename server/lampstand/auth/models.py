from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, DateTime, String, UniqueConstraint
from sqlmodel import Field, SQLModel

from lampstand.tables import CongregationRow, declare_reference


class AuthSession(CongregationRow, table=True):
    __tablename__ = "auth_sessions"

    token_hash: str = Field(unique=True)
    person_id: UUID = declare_reference("people")
    device_id: str
    # When the second step was last passed. Null for an admin who has not passed it, and for other roles.
    mfa_passed_at: datetime | None = None
    expires_at: datetime
    # The secret of a TOTP enrolment that this session has started but not confirmed.
    encrypted_totp_secret: str | None = None
    # The WebAuthn challenge that this session may answer once.
    passkey_challenge: str | None = None
    passkey_challenge_expires_at: datetime | None = None


class SecondFactor(CongregationRow, table=True):
    """An admin's confirmed TOTP secret, recovery codes and failed attempts."""

    __tablename__ = "second_factors"
    __table_args__ = (UniqueConstraint("congregation_id", "person_id"),)

    person_id: UUID = declare_reference("people")
    encrypted_totp_secret: str
    # A code of this or an earlier time step is refused, so that each code works once.
    last_totp_step: int = 0
    recovery_code_hashes: list[str] = Field(default=[], sa_type=ARRAY(String))
    failure_count: int = 0
    locked_until: datetime | None = None


class Passkey(CongregationRow, table=True):
    __tablename__ = "passkeys"
    __table_args__ = (UniqueConstraint("congregation_id", "credential_id"),)

    person_id: UUID = declare_reference("people")
    name: str
    # Base64url.
    credential_id: str
    # An uncompressed P-256 point.
    public_key: bytes
    sign_count: int = Field(sa_type=BigInteger)
    created_at: datetime
    last_used_at: datetime | None = None


class RateLimitCounter(SQLModel, table=True):
    """The recent attempts of one device or address, which belong to no congregation."""

    __tablename__ = "rate_limit_counters"

    # A keyed hash, so that the table holds no address.
    key: str = Field(primary_key=True)
    attempt_times: list[datetime] = Field(sa_type=ARRAY(DateTime(timezone=True)))
    blocked_until: datetime | None = None
    updated_at: datetime = Field(index=True)
