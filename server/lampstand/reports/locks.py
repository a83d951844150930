from uuid import uuid5

from sqlmodel import col, func, or_, select

from lampstand.audit.models import AuditAction
from lampstand.audit.service import record_audit_entry
from lampstand.auth.context import CongregationContext
from lampstand.clock import add_months
from lampstand.errors import ApiError, NotFoundError
from lampstand.reports.models import MonthLock
from lampstand.reports.schemas import MonthTotals
from lampstand.sync.models import PartitionVersion
from lampstand.sync.write import RequestWrite


def list_locked_months(context: CongregationContext) -> set[str]:
    query = select(MonthLock.month).where(MonthLock.congregation_id == context.congregation.id)
    return set(context.database.exec(query))


def get_first_report_month(context: CongregationContext) -> str:
    """Return the month of a newly added publisher's first report: the previous month, until it is locked."""
    previous_month = add_months(context.current_month, -1)
    return context.current_month if previous_month in list_locked_months(context) else previous_month


def check_unlocked(context: CongregationContext, *months: str) -> None:
    if locks := context.list_rows_by(MonthLock, "month", months):
        raise ApiError(409, "month_locked", f"Month {locks[0].month} is locked.", {"month": locks[0].month})


def check_month_is_open(context: CongregationContext, month: str) -> None:
    """Raise unless `month` is the current or the previous month, and unlocked."""
    check_unlocked(context, month)
    if month not in (context.current_month, add_months(context.current_month, -1)):
        raise ApiError(422, "month_not_open", f"Month {month} is neither the current nor the previous month.")


def check_totals_are_current(write: RequestWrite) -> None:
    """Raise a 409 if anything that totals depend on changed after the caller's `base_version`."""
    query = select(func.max(PartitionVersion.version)).where(
        PartitionVersion.congregation_id == write.congregation.id,
        or_(PartitionVersion.key == "people", col(PartitionVersion.key).startswith("reports:")),
    )
    if write.database.exec(query).one() > write.base_version:
        message = f"People, attendance or reports changed after baseVersion {write.base_version}."
        raise ApiError(409, "totals_changed", message)


def lock_month(write: RequestWrite, *, month: str, totals: MonthTotals) -> None:
    if month > write.current_month:
        raise ApiError(422, "month_not_started", f"Month {month} is in the future.")
    check_unlocked(write, month)
    check_totals_are_current(write)
    write.save_row(
        MonthLock(
            id=uuid5(write.congregation.id, f"lock:{month}"),
            congregation_id=write.congregation.id,
            month=month,
            locked_at=write.now,
            locked_by_id=write.person.id,
            **totals.model_dump(),
        )
    )
    record_audit_entry(write, AuditAction.MONTH_LOCKED, detail=month)


def unlock_month(write: RequestWrite, *, month: str) -> None:
    locks = write.list_rows(MonthLock, MonthLock.month == month)
    if not locks:
        raise NotFoundError(MonthLock.__name__, month)
    write.delete_row(locks[0])
    record_audit_entry(write, AuditAction.MONTH_UNLOCKED, detail=month)
