"""Pages through the months that are too old to sync."""

from sqlmodel import col, select

from lampstand.auth.context import RequestContext
from lampstand.reports.partitions import load_months
from lampstand.reports.schemas import (
    MonthCollections,
    ReportHistoryPage,
)
from lampstand.sync.models import PartitionVersion

HISTORY_PAGE_MONTH_COUNT = 6


def load_history_page(context: RequestContext, *, before: str) -> ReportHistoryPage:
    """Return the latest months that precede `before` and hold data."""
    keys = context.database.exec(
        select(PartitionVersion.key)
        .where(
            PartitionVersion.congregation_id == context.congregation.id,
            col(PartitionVersion.key).startswith("reports:"),
            PartitionVersion.key < f"reports:{before}",
        )
        .order_by(col(PartitionVersion.key).desc())
        .limit(HISTORY_PAGE_MONTH_COUNT + 1)
    ).all()
    months = {key.removeprefix("reports:"): MonthCollections() for key in keys[:HISTORY_PAGE_MONTH_COUNT]}
    load_months(context, months)
    return ReportHistoryPage(months=months, next_before=min(months) if len(keys) > len(months) else None)
