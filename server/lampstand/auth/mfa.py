"""The second step of signing in, which sensitive actions repeat."""

from datetime import timedelta

from lampstand.admin.guards import list_active_admins
from lampstand.auth.models import SecondFactor
from lampstand.auth.passkeys import consume_passkey_assertion
from lampstand.auth.rate_limits import RetryLaterError
from lampstand.auth.schemas import MfaInput
from lampstand.auth.second_factors import get_own_second_factor
from lampstand.auth.secrets import decrypt_secret, hash_code
from lampstand.auth.totp import find_totp_step
from lampstand.errors import ApiError
from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import notify_people
from lampstand.sync.transaction import commit_write
from lampstand.sync.write import RequestWrite

MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)


def consume_totp_code(write: RequestWrite, factor: SecondFactor, code: str) -> bool:
    step = find_totp_step(decrypt_secret(write.settings, factor.encrypted_totp_secret), code, write.now)
    if step is None:
        return False
    if step <= factor.last_totp_step:
        raise ApiError(403, "totp_reused", "The time step of code has already been used.")
    factor.last_totp_step = step
    return True


def consume_recovery_code(write: RequestWrite, factor: SecondFactor, recovery_code: str) -> bool:
    code_hash = hash_code(write.settings, recovery_code)
    if code_hash not in factor.recovery_code_hashes:
        return False
    factor.recovery_code_hashes = [other for other in factor.recovery_code_hashes if other != code_hash]
    return True


def consume_proof(write: RequestWrite, factor: SecondFactor, proof: MfaInput) -> bool:
    if proof.code:
        return consume_totp_code(write, factor, proof.code)
    if proof.recovery_code:
        return consume_recovery_code(write, factor, proof.recovery_code)
    return proof.passkey is not None and consume_passkey_assertion(write, proof.passkey)


def record_failure(write: RequestWrite, factor: SecondFactor) -> ApiError:
    """Count a wrong proof, lock at the limit, and return the error for the response."""
    factor.failure_count += 1
    if remaining_count := MAX_FAILURE_COUNT - factor.failure_count:
        return ApiError(403, "mfa_invalid", "The proof is not valid.", {"count": remaining_count})
    factor.failure_count = 0
    factor.locked_until = write.now + LOCK_DURATION
    # The caller may not be the admin, so the admin is notified too, and not left out as the author.
    write.author_id = None
    admin_ids = [admin.id for admin in list_active_admins(write)]
    notify_people(write, admin_ids, NotificationType.MFA_LOCKED, {"personId": write.person.id})
    return RetryLaterError(423, "mfa_locked", retry_at=factor.locked_until, now=write.now)


def pass_second_step(write: RequestWrite, proof: MfaInput) -> None:
    factor = get_own_second_factor(write)
    if factor.locked_until and factor.locked_until > write.now:
        raise RetryLaterError(423, "mfa_locked", retry_at=factor.locked_until, now=write.now)
    if not consume_proof(write, factor, proof):
        error = record_failure(write, factor)
        # The failure is committed without the key, or a repeated request would be answered as a success.
        write.idempotency_key = None
        commit_write(write)
        raise error
    factor.failure_count = 0
    write.session.mfa_passed_at = write.now
