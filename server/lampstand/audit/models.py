from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from lampstand.tables import CongregationRow, build_enum_type, declare_reference


class AuditAction(StrEnum):
    ROLE_CHANGED = "role_changed"
    RIGHTS_CHANGED = "rights_changed"
    CODE_ISSUED = "code_issued"
    PERSON_DEACTIVATED = "person_deactivated"
    PERSON_REACTIVATED = "person_reactivated"
    PERSON_ERASED = "person_erased"
    PEOPLE_IMPORTED = "people_imported"
    REPORTS_IMPORTED = "reports_imported"
    MONTH_LOCKED = "month_locked"
    MONTH_UNLOCKED = "month_unlocked"
    TOTP_ENROLLED = "totp_enrolled"
    MFA_RESET = "mfa_reset"
    RECOVERY_CODES_REPLACED = "recovery_codes_replaced"
    PASSKEY_ADDED = "passkey_added"
    PASSKEY_REMOVED = "passkey_removed"
    DATA_EXPORTED = "data_exported"


class AuditEntry(CongregationRow, table=True):
    __tablename__ = "audit_entries"

    action: AuditAction = Field(sa_type=build_enum_type(AuditAction))
    # Null for the operator's command line.
    author_id: UUID | None = declare_reference("people", nullable=True)
    person_id: UUID | None = declare_reference("people", nullable=True)
    # A role, a month or a count, never a name.
    detail: str = ""
    created_at: datetime
