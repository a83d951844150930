from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from lampstand.audit.models import AuditAction
from lampstand.audit.service import record_audit_entry
from lampstand.auth import mfa, passkeys, second_factors, well_known
from lampstand.auth.access import Access, AdminRead
from lampstand.auth.anonymous import Anonymous
from lampstand.auth.recent_mfa import VerifiedAdminWrite
from lampstand.auth.schemas import (
    MfaInput,
    NewPasskey,
    PasskeyChallenge,
    PasskeyRecord,
    RecoveryCodes,
    SecondFactorStatus,
    SignInInput,
    SignInResult,
    TotpConfirmation,
    TotpEnrolment,
)
from lampstand.auth.sign_in import sign_in
from lampstand.people.models import Role
from lampstand.sync.transaction import AdminWrite, WriteResult, authorize_write, commit_write
from lampstand.sync.write import RequestWrite

router = APIRouter(tags=["auth"])
router.include_router(well_known.router)

SessionWrite = Annotated[RequestWrite, authorize_write(Access(allows_pending_mfa=True))]
MfaWrite = Annotated[RequestWrite, authorize_write(Access(role=Role.ADMIN, allows_pending_mfa=True))]


@router.post("/auth/sign-in")
def create_session(context: Anonymous, body: SignInInput) -> SignInResult:
    """Answers 401 for any wrong pair of codes, and 429 while the device or its network is blocked."""
    return sign_in(context, body)


@router.post("/auth/sign-out")
def delete_session(write: SessionWrite) -> WriteResult:
    write.database.delete(write.session)
    return commit_write(write)


@router.post("/auth/mfa")
def pass_second_step(write: MfaWrite, body: MfaInput) -> WriteResult:
    """Answers 403 for a wrong proof, and 423 from the fifth until the lock ends."""
    mfa.pass_second_step(write, body)
    return commit_write(write)


@router.get("/auth/second-factor")
def get_second_factor_status(context: AdminRead) -> SecondFactorStatus:
    return SecondFactorStatus(
        recovery_code_count=len(second_factors.get_own_second_factor(context).recovery_code_hashes),
        are_passkeys_enabled=bool(context.settings.passkey_domain),
        passkeys=[
            PasskeyRecord.model_validate(row) for row in passkeys.list_passkeys(context, context.person.id)
        ],
    )


@router.post("/auth/totp/enrolment")
def start_totp_enrolment(write: MfaWrite) -> TotpEnrolment:
    """Replacing an enrolled secret requires a recent second step."""
    enrolment = second_factors.start_totp_enrolment(write)
    commit_write(write)
    return enrolment


@router.post("/auth/totp/confirmation")
def confirm_totp_enrolment(write: MfaWrite, body: TotpConfirmation) -> RecoveryCodes:
    codes = second_factors.confirm_totp_enrolment(write, body.code)
    record_audit_entry(write, AuditAction.TOTP_ENROLLED, person_id=write.person.id)
    commit_write(write)
    return codes


@router.post("/auth/recovery-codes")
def replace_recovery_codes(write: VerifiedAdminWrite) -> RecoveryCodes:
    codes = second_factors.replace_recovery_codes(write, second_factors.get_own_second_factor(write))
    record_audit_entry(write, AuditAction.RECOVERY_CODES_REPLACED, person_id=write.person.id)
    commit_write(write)
    return codes


@router.post("/auth/passkey-challenges")
def issue_passkey_challenge(write: MfaWrite) -> PasskeyChallenge:
    challenge = passkeys.issue_challenge(write)
    commit_write(write)
    return challenge


@router.post("/auth/passkeys")
def add_passkey(write: VerifiedAdminWrite, body: NewPasskey) -> WriteResult:
    passkeys.add_passkey(write, body)
    return commit_write(write)


@router.delete("/auth/passkeys/{passkey_id}")
def remove_passkey(write: AdminWrite, passkey_id: UUID) -> WriteResult:
    passkeys.remove_passkey(write, passkey_id)
    return commit_write(write)
