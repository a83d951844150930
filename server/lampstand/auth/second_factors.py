"""Enrolment, replacement and removal of an admin's second factor."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col

from lampstand.auth.context import CongregationContext, RequestContext
from lampstand.auth.models import Passkey, SecondFactor
from lampstand.auth.schemas import RecoveryCodes, TotpEnrolment
from lampstand.auth.secrets import decrypt_secret, encrypt_secret, generate_code, hash_code
from lampstand.auth.totp import create_totp, find_totp_step, generate_totp_secret
from lampstand.errors import ApiError
from lampstand.sync.write import RequestWrite, Write

RECOVERY_CODE_COUNT = 10
RECENT_MFA_DURATION = timedelta(minutes=5)


def find_second_factor(context: CongregationContext, person_id: UUID) -> SecondFactor | None:
    return next(iter(context.list_rows(SecondFactor, SecondFactor.person_id == person_id)), None)


def get_own_second_factor(context: RequestContext) -> SecondFactor:
    factor = find_second_factor(context, context.person.id)
    if factor is None:
        raise ApiError(409, "totp_not_enrolled", "The caller has not enrolled a TOTP secret.")
    return factor


def check_recent_mfa(context: RequestContext) -> None:
    """Raise a 403, which leaves the session signed in, unless the second step was passed just now."""
    passed_at = context.session.mfa_passed_at
    if passed_at is None or context.now - passed_at > RECENT_MFA_DURATION:
        raise ApiError(
            403, "mfa_not_recent", f"POST /auth/mfa must have succeeded within {RECENT_MFA_DURATION}."
        )


def start_totp_enrolment(write: RequestWrite) -> TotpEnrolment:
    if find_second_factor(write, write.person.id):
        check_recent_mfa(write)
    secret = generate_totp_secret()
    write.session.encrypted_totp_secret = encrypt_secret(write.settings, secret)
    uri = create_totp(secret).get_provisioning_uri(write.congregation.name, "Lampstand")
    return TotpEnrolment(secret=secret, uri=uri)


def replace_recovery_codes(write: Write, factor: SecondFactor) -> RecoveryCodes:
    codes = [f"{generate_code(5)}-{generate_code(5)}" for _ in range(RECOVERY_CODE_COUNT)]
    factor.recovery_code_hashes = [hash_code(write.settings, code) for code in codes]
    return RecoveryCodes(recovery_codes=codes)


def confirm_totp_enrolment(write: RequestWrite, code: str) -> RecoveryCodes:
    """Store the session's pending secret, pass the second step, and activate a pending congregation."""
    session = write.session
    factor = find_second_factor(write, write.person.id)
    # The second condition holds if another session completed an enrolment after this one started.
    if session.encrypted_totp_secret is None or (factor and session.mfa_passed_at is None):
        raise ApiError(409, "totp_not_enrolled", "The session has no TOTP enrolment to confirm.")
    step = find_totp_step(decrypt_secret(write.settings, session.encrypted_totp_secret), code, write.now)
    if step is None:
        raise ApiError(422, "totp_mismatch", "code does not match the secret that is being enrolled.")
    factor = factor or SecondFactor(
        congregation_id=write.congregation.id, person_id=write.person.id, encrypted_totp_secret=""
    )
    factor.sqlmodel_update({"encrypted_totp_secret": session.encrypted_totp_secret, "last_totp_step": step})
    write.database.add(factor)
    session.encrypted_totp_secret = None
    session.mfa_passed_at = write.now
    write.congregation.is_pending = False
    return replace_recovery_codes(write, factor)


def delete_second_factors(write: Write, person_id: UUID) -> None:
    write.delete_unsynced_rows(SecondFactor, col(SecondFactor.person_id) == person_id)
    write.delete_unsynced_rows(Passkey, col(Passkey.person_id) == person_id)
