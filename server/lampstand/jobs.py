"""The periodic job. Every step is idempotent, so several workers can run it at once."""

import asyncio
from collections.abc import Callable
from datetime import datetime

import structlog
from sqlalchemy import Engine
from sqlmodel import Session, col, select

from lampstand.auth import jobs as auth
from lampstand.clock import get_now
from lampstand.config import Settings
from lampstand.congregations.models import Congregation
from lampstand.notices import jobs as notices
from lampstand.notifications import jobs as notifications
from lampstand.reports import jobs as reports
from lampstand.shifts import jobs as shifts
from lampstand.sync import jobs as sync
from lampstand.sync.transaction import begin_write, commit_write
from lampstand.sync.write import Write

logger = structlog.get_logger()

CONGREGATION_STEPS: list[Callable[[Write], None]] = [
    shifts.extend_repeating_slots,
    reports.send_automatic_reminders,
    notices.delete_expired_notices,
    notifications.delete_old_notifications,
]


def run_periodic_job(engine: Engine, *, settings: Settings, now: datetime) -> int:
    """Return the number of congregations for which the job failed."""
    with Session(engine) as database:
        auth.delete_expired_rows(database, now)
        sync.delete_expired_rows(database, now)
        database.commit()
        congregation_ids = database.exec(select(Congregation.id).where(~col(Congregation.is_pending))).all()
    failure_count = 0
    for congregation_id in congregation_ids:
        try:
            with Session(engine, expire_on_commit=False) as database:
                write = begin_write(database, settings=settings, now=now, congregation_id=congregation_id)
                for run_step in CONGREGATION_STEPS:
                    run_step(write)
                commit_write(write)
        except Exception:
            # One congregation's failure must not hold up the others.
            logger.exception("periodic_job_failed", congregation_id=str(congregation_id))
            failure_count += 1
    return failure_count


async def repeat_periodic_job(engine: Engine, *, settings: Settings) -> None:
    while settings.job_interval_seconds:
        try:
            await asyncio.to_thread(run_periodic_job, engine, settings=settings, now=await get_now())
        except Exception:
            logger.exception("periodic_job_failed")
        await asyncio.sleep(settings.job_interval_seconds)
