from datetime import datetime, timedelta

from sqlmodel import Session, col, delete

from lampstand.sync.models import AppliedWrite

# A phone can hold an unconfirmed write for longer than its session lasts.
IDEMPOTENCY_KEY_LIFETIME = timedelta(days=365)


def delete_expired_rows(database: Session, now: datetime) -> None:
    database.exec(delete(AppliedWrite).where(col(AppliedWrite.created_at) < now - IDEMPOTENCY_KEY_LIFETIME))
