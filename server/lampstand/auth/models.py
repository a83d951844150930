from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from lampstand.tables import CongregationRow, declare_reference


class AuthSession(CongregationRow, table=True):
    __tablename__ = "auth_sessions"

    token_hash: str = Field(unique=True)
    person_id: UUID = declare_reference("people.id")
    device_id: str
    # When the second step was last passed. Null for an admin who has not passed it, and for other roles.
    mfa_passed_at: datetime | None = None
    expires_at: datetime
