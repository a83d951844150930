from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col

from lampstand.auth.context import CongregationContext
from lampstand.auth.models import AuthSession
from lampstand.auth.secrets import generate_token, hash_token
from lampstand.people.models import Person, Role

SESSION_LIFETIMES = {
    Role.PUBLISHER: timedelta(days=90),
    Role.ELDER: timedelta(days=30),
    Role.ADMIN: timedelta(hours=12),
}


def create_session(
    database: Session, *, person: Person, device_id: str, now: datetime, is_mfa_passed: bool = False
) -> str:
    """Add a session for `person` and return its token, of which only the hash is stored."""
    token = generate_token()
    database.add(
        AuthSession(
            congregation_id=person.congregation_id,
            token_hash=hash_token(token),
            person_id=person.id,
            device_id=device_id,
            mfa_passed_at=now if is_mfa_passed else None,
            expires_at=now + SESSION_LIFETIMES[person.role],
        )
    )
    return token


def end_sessions(context: CongregationContext, person_id: UUID) -> None:
    context.delete_unsynced_rows(AuthSession, col(AuthSession.person_id) == person_id)
