"""The start and the commit of a write."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Header, Query, Request
from fastapi.responses import JSONResponse
from sqlalchemy import bindparam, insert, text
from sqlalchemy.orm.attributes import set_committed_value
from sqlmodel import Session, col, select

from lampstand.assignments.reconciliation import reconcile_assignments
from lampstand.auth.access import Access, Credentials, authorize_caller, get_token_hash
from lampstand.auth.context import CongregationContext
from lampstand.auth.models import AuthSession
from lampstand.clock import Now
from lampstand.config import Settings
from lampstand.congregations.models import Congregation
from lampstand.database import Database
from lampstand.people.models import Role
from lampstand.schemas import ResponseModel
from lampstand.sync.models import AppliedWrite
from lampstand.sync.write import RequestWrite, Write

LOCK_QUERY = (
    select(Congregation.id)
    .join(AuthSession, col(AuthSession.congregation_id) == Congregation.id)
    .where(AuthSession.token_hash == bindparam("token_hash"))
    .with_for_update(of=Congregation, key_share=True)
)

VERSIONS_UPDATE = text("""
    WITH congregation AS (UPDATE congregations SET version = :version WHERE id = :congregation_id)
    INSERT INTO partition_versions (congregation_id, key, version)
    SELECT :congregation_id, unnest(CAST(:keys AS text[])), :version
    ON CONFLICT (congregation_id, key) DO UPDATE SET version = excluded.version
""")

APPLIED_VERSION_QUERY = select(AppliedWrite.version).where(
    AppliedWrite.congregation_id == bindparam("congregation_id"),
    AppliedWrite.idempotency_key == bindparam("key"),
)
APPLIED_WRITE_INSERT = insert(AppliedWrite)


class WriteResult(ResponseModel):
    congregation_version: int


class RepeatedWriteError(Exception):
    """Ends a request whose `Idempotency-Key` has already been committed."""

    def __init__(self, version: int) -> None:
        self.version = version


async def handle_repeated_write(_request: Request, error: RepeatedWriteError) -> JSONResponse:
    return JSONResponse({"congregationVersion": error.version})


def check_not_repeated(context: CongregationContext, idempotency_key: UUID) -> None:
    parameters = {"congregation_id": context.congregation.id, "key": idempotency_key}
    version = context.database.connection().scalar(APPLIED_VERSION_QUERY, parameters)
    if version is not None:
        raise RepeatedWriteError(version)


def authorize_write(access: Access) -> Any:
    """Return the dependency of a route that writes: a `RequestWrite`, to be ended by `commit_write`."""

    def begin_request_write(
        request: Request,
        database: Database,
        credentials: Credentials,
        now: Now,
        base_version: Annotated[int, Query(alias="baseVersion", ge=0, le=2**31 - 1)] = 0,
        idempotency_key: Annotated[UUID | None, Header()] = None,
    ) -> RequestWrite:
        token_hash = get_token_hash(credentials)
        # The lock precedes authorization, so that the caller's role is read after any concurrent write.
        database.connection().execute(LOCK_QUERY, {"token_hash": token_hash})
        settings = request.app.state.settings
        context = authorize_caller(database, settings=settings, now=now, token_hash=token_hash, access=access)
        if idempotency_key:
            check_not_repeated(context, idempotency_key)
        return RequestWrite(
            **vars(context),
            author_id=context.person.id,
            device_id=context.session.device_id,
            base_version=base_version,
            idempotency_key=idempotency_key,
        )

    return Depends(begin_request_write)


def begin_write(database: Session, *, settings: Settings, now: datetime, congregation_id: UUID) -> Write:
    """Start a write that no signed-in person requested."""
    congregation = database.get_one(
        Congregation, congregation_id, with_for_update={"key_share": True}, populate_existing=True
    )
    return Write(database=database, settings=settings, now=now, congregation=congregation)


def publish_changes(write: Write) -> None:
    """Increment the congregation's version and set it on the partitions that `write` changed."""
    version = write.congregation.version + 1
    parameters = {
        "congregation_id": write.congregation.id,
        "keys": list(write.changed_partition_keys),
        "version": version,
    }
    write.database.connection().execute(VERSIONS_UPDATE, parameters)
    set_committed_value(write.congregation, "version", version)


def record_applied_write(write: RequestWrite) -> None:
    values = {
        "congregation_id": write.congregation.id,
        "idempotency_key": write.idempotency_key,
        "version": write.congregation.version,
        "created_at": write.now,
    }
    write.database.connection().execute(APPLIED_WRITE_INSERT, values)


def commit_write(write: Write) -> WriteResult:
    if write.changed_partition_keys:
        reconcile_assignments(write)
        publish_changes(write)
    if isinstance(write, RequestWrite) and write.idempotency_key:
        record_applied_write(write)
    write.database.commit()
    return WriteResult(congregation_version=write.congregation.version)


MemberWrite = Annotated[RequestWrite, authorize_write(Access())]
ElderWrite = Annotated[RequestWrite, authorize_write(Access(role=Role.ELDER))]
AdminWrite = Annotated[RequestWrite, authorize_write(Access(role=Role.ADMIN))]
