import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine, make_url
from sqlmodel import Session, create_engine

from lampstand.errors import ApiError

# Just below the 15 seconds after which the app gives up on a request.
CONNECTION_TIMEOUT_SECONDS = 13


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    # `hide_parameters` keeps personal data out of logged exceptions.
    return create_engine(url, pool_size=pool_size, max_overflow=2, hide_parameters=True)


async def open_database_session(request: Request) -> AsyncIterator[Session]:
    """Yield one session per request; whatever the request does not commit is rolled back.

    Requests wait for a connection on the event loop. Waiting in worker threads would starve the
    requests that hold a connection and need a thread to finish.
    """
    semaphore: asyncio.Semaphore = request.app.state.connection_semaphore
    try:
        async with asyncio.timeout(CONNECTION_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        raise ApiError(503, "server_unavailable", "No database connection became available.") from None
    database = Session(request.app.state.engine, expire_on_commit=False)
    try:
        yield database
    finally:
        try:
            if database.in_transaction():
                await run_in_threadpool(database.close)
            else:
                # A commit has already returned the connection, so closing does not block.
                database.close()
        finally:
            semaphore.release()


Database = Annotated[Session, Depends(open_database_session, scope="function")]
