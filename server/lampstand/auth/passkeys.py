from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from lampstand.audit.models import AuditAction
from lampstand.audit.service import record_audit_entry
from lampstand.auth.context import CongregationContext
from lampstand.auth.models import Passkey
from lampstand.auth.schemas import NewPasskey, PasskeyAssertion, PasskeyChallenge
from lampstand.auth.secrets import generate_token
from lampstand.auth.webauthn import (
    Ceremony,
    Credential,
    WebAuthnError,
    decode_base64url,
    encode_base64url,
    verify_assertion,
    verify_registration,
)
from lampstand.config import Settings
from lampstand.errors import ApiError, NotFoundError
from lampstand.sync.write import RequestWrite

CHALLENGE_LIFETIME = timedelta(minutes=5)
MAX_PASSKEY_COUNT = 10


def list_passkeys(context: CongregationContext, person_id: UUID) -> Sequence[Passkey]:
    return sorted(context.list_rows(Passkey, Passkey.person_id == person_id), key=lambda row: row.created_at)


def list_allowed_origins(settings: Settings) -> list[str]:
    """iOS reports the domain as the origin, and Android the hash of the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{encode_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [f"https://{settings.passkey_domain}", *android_origins, *settings.passkey_origins]


def issue_challenge(write: RequestWrite) -> PasskeyChallenge:
    if not write.settings.passkey_domain:
        raise ApiError(409, "passkeys_disabled", "The server has no PASSKEY_DOMAIN.")
    write.session.passkey_challenge = generate_token()
    write.session.passkey_challenge_expires_at = write.now + CHALLENGE_LIFETIME
    return PasskeyChallenge(
        challenge=write.session.passkey_challenge,
        rp_id=write.settings.passkey_domain,
        user_id=encode_base64url(write.person.id.bytes),
        user_name=f"{write.person.first_name} {write.person.last_name} ({write.congregation.name})",
        credential_ids=[passkey.credential_id for passkey in list_passkeys(write, write.person.id)],
    )


def consume_challenge(write: RequestWrite) -> Ceremony:
    challenge, expires_at = write.session.passkey_challenge, write.session.passkey_challenge_expires_at
    if challenge is None or expires_at is None or expires_at <= write.now:
        raise WebAuthnError("The session has no current challenge.")
    write.session.passkey_challenge = None
    return Ceremony(challenge, write.settings.passkey_domain, list_allowed_origins(write.settings))


def add_passkey(write: RequestWrite, values: NewPasskey) -> None:
    if len(list_passkeys(write, write.person.id)) >= MAX_PASSKEY_COUNT:
        message = f"A person has at most {MAX_PASSKEY_COUNT} passkeys."
        raise ApiError(422, "too_many_passkeys", message, {"limit": MAX_PASSKEY_COUNT})
    try:
        credential = verify_registration(
            consume_challenge(write),
            client_data_json=decode_base64url(values.client_data_json),
            attestation_object=decode_base64url(values.attestation_object),
        )
    except WebAuthnError as error:
        raise ApiError(422, "passkey_failed", str(error)) from error
    if write.list_rows(Passkey, Passkey.credential_id == credential.credential_id):
        raise ApiError(409, "passkey_exists", "The credential id is already registered.")
    write.database.add(
        Passkey(
            congregation_id=write.congregation.id,
            person_id=write.person.id,
            name=values.name,
            created_at=write.now,
            **vars(credential),
        )
    )
    record_audit_entry(write, AuditAction.PASSKEY_ADDED, person_id=write.person.id)


def remove_passkey(write: RequestWrite, passkey_id: UUID) -> None:
    passkey = write.get_row(Passkey, passkey_id)
    if passkey.person_id != write.person.id:
        raise NotFoundError("Passkey", passkey_id)
    write.database.delete(passkey)
    record_audit_entry(write, AuditAction.PASSKEY_REMOVED, person_id=write.person.id)


def consume_passkey_assertion(write: RequestWrite, assertion: PasskeyAssertion) -> bool:
    """Return whether `assertion` answers the session's challenge with one of the caller's passkeys."""
    passkeys = {passkey.credential_id: passkey for passkey in list_passkeys(write, write.person.id)}
    passkey = passkeys.get(assertion.credential_id.rstrip("="))
    if passkey is None:
        return False
    try:
        passkey.sign_count = verify_assertion(
            consume_challenge(write),
            Credential(passkey.credential_id, passkey.public_key, passkey.sign_count),
            client_data_json=decode_base64url(assertion.client_data_json),
            authenticator_data=decode_base64url(assertion.authenticator_data),
            signature=decode_base64url(assertion.signature),
        )
    except WebAuthnError:
        return False
    passkey.last_used_at = write.now
    return True
