from fastapi import APIRouter
from sqlmodel import select

from lampstand.database import Database

router = APIRouter(tags=["operations"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Succeed while the process is running."""


@router.get("/ready", status_code=204)
def check_readiness(database: Database) -> None:
    """Succeed while the database answers; 503 otherwise."""
    database.exec(select(1))
