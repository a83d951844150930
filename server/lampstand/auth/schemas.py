from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from lampstand.people.models import Role
from lampstand.schemas import Name, RequestModel, ResponseModel, constrain_text

TypedCode = Annotated[str, constrain_text(40, min_length=1)]
TotpCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
Base64Url = Annotated[str, StringConstraints(pattern=r"^[0-9A-Za-z_-]+=*$", max_length=20_000)]


class SignInInput(RequestModel):
    congregation_code: TypedCode
    personal_code: TypedCode


class SignInResult(ResponseModel):
    token: str
    person_id: UUID
    role: Role
    # False for an admin, whose token reaches only the routes of the second step until that is passed.
    mfa_passed: bool
    is_totp_enrolled: bool
    has_passkey: bool


class PasskeyAssertion(RequestModel):
    credential_id: Base64Url
    client_data_json: Base64Url
    authenticator_data: Base64Url
    signature: Base64Url


class MfaInput(RequestModel):
    """Exactly one proof of the second factor."""

    code: TotpCode | None = None
    recovery_code: TypedCode | None = None
    passkey: PasskeyAssertion | None = None

    @model_validator(mode="after")
    def check_single_proof(self) -> Self:
        if [self.code, self.recovery_code, self.passkey].count(None) != 2:
            raise ValueError("exactly one of code, recoveryCode and passkey is required")
        return self


class TotpEnrolment(ResponseModel):
    # Base32, for typing into an authenticator app.
    secret: str
    uri: str


class TotpConfirmation(RequestModel):
    code: TotpCode


class RecoveryCodes(ResponseModel):
    recovery_codes: list[str]


class PasskeyChallenge(ResponseModel):
    """The values of WebAuthn's creation and request options that the server chooses."""

    challenge: str
    rp_id: str
    user_id: str
    user_name: str
    credential_ids: list[str]


class NewPasskey(RequestModel):
    name: Name
    client_data_json: Base64Url
    attestation_object: Base64Url


class PasskeyRecord(ResponseModel):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None


class SecondFactorStatus(ResponseModel):
    recovery_code_count: int
    # False while the server has no PASSKEY_DOMAIN.
    are_passkeys_enabled: bool
    passkeys: list[PasskeyRecord]
