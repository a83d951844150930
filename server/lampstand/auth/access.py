"""Authentication of the bearer token, and the role and right that a route declares."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from lampstand.auth.context import RequestContext
from lampstand.auth.models import AuthSession
from lampstand.auth.secrets import hash_token
from lampstand.clock import Now
from lampstand.config import Settings
from lampstand.congregations.models import Congregation
from lampstand.database import Database
from lampstand.errors import ApiError, ForbiddenError
from lampstand.people.models import Person, Right, Role

ROLE_RANKS = {Role.PUBLISHER: 0, Role.ELDER: 1, Role.ADMIN: 2}

CALLER_QUERY = (
    select(AuthSession, Person, Congregation)
    .join_from(AuthSession, Person)
    .join(Congregation, col(Congregation.id) == AuthSession.congregation_id)
    .where(AuthSession.token_hash == bindparam("token_hash"))
)

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


@dataclass(frozen=True)
class Access:
    """What a route requires of its caller."""

    role: Role = Role.PUBLISHER
    right: Right | None = None
    # True only for the routes with which an admin passes the second step.
    allows_pending_mfa: bool = False


def get_token_hash(credentials: Credentials) -> str:
    if credentials is None:
        raise ApiError(401, "session_revoked", "The Authorization header has no bearer token.")
    return hash_token(credentials.credentials)


def authorize_caller(
    database: Session, *, settings: Settings, now: datetime, token_hash: str, access: Access
) -> RequestContext:
    row = database.exec(CALLER_QUERY, params={"token_hash": token_hash}).first()
    if row is None or not row[1].active:
        raise ApiError(401, "session_revoked", "The token belongs to no session.")
    session, person, congregation = row
    if session.expires_at <= now:
        raise ApiError(401, "session_expired", "The session has expired.")
    if person.role == Role.ADMIN and session.mfa_passed_at is None and not access.allows_pending_mfa:
        raise ApiError(401, "mfa_required", "The session has not passed the second step.")
    if ROLE_RANKS[person.role] < ROLE_RANKS[access.role]:
        raise ForbiddenError(f"The route requires the role {access.role}.")
    if access.right is not None and not person.has_right(access.right):
        raise ForbiddenError(f"The route requires the right {access.right}.")
    return RequestContext(
        database=database,
        settings=settings,
        now=now,
        congregation=congregation,
        person=person,
        session=session,
    )


def authorize_read(access: Access) -> Any:
    """Return the dependency of a route that reads: a `RequestContext` on one database snapshot."""

    def begin_read(
        request: Request, database: Database, credentials: Credentials, now: Now
    ) -> Iterator[RequestContext]:
        token_hash = get_token_hash(credentials)
        database.connection(
            execution_options={"isolation_level": "REPEATABLE READ", "postgresql_readonly": True}
        )
        settings = request.app.state.settings
        yield authorize_caller(database, settings=settings, now=now, token_hash=token_hash, access=access)
        # After a rollback, psycopg would discard the connection's prepared statements.
        database.commit()

    return Depends(begin_read, scope="function")


MemberRead = Annotated[RequestContext, authorize_read(Access())]
ElderRead = Annotated[RequestContext, authorize_read(Access(role=Role.ELDER))]
AdminRead = Annotated[RequestContext, authorize_read(Access(role=Role.ADMIN))]
