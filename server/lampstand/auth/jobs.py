from datetime import datetime

from sqlmodel import Session, col, delete

from lampstand.auth.models import AuthSession


def delete_expired_rows(database: Session, now: datetime) -> None:
    database.exec(delete(AuthSession).where(col(AuthSession.expires_at) < now))
