from datetime import datetime, timedelta

from sqlmodel import Session, col, delete

from lampstand.auth.models import AuthSession, RateLimitCounter
from lampstand.auth.rate_limits import WINDOW
from lampstand.congregations.models import Congregation

# While its row exists, a phone learns that its session expired, not that it was revoked, and keeps its cache.
EXPIRED_SESSION_RETENTION = timedelta(days=30)
PENDING_CONGREGATION_LIFETIME = timedelta(hours=1)


def delete_expired_rows(database: Session, now: datetime) -> None:
    database.exec(delete(AuthSession).where(col(AuthSession.expires_at) < now - EXPIRED_SESSION_RETENTION))
    database.exec(delete(RateLimitCounter).where(col(RateLimitCounter.updated_at) < now - WINDOW))
    database.exec(
        delete(Congregation).where(
            col(Congregation.is_pending), col(Congregation.created_at) < now - PENDING_CONGREGATION_LIFETIME
        )
    )
