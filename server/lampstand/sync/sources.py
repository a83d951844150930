"""How a domain package contributes records to `GET /sync`."""

from collections.abc import Callable
from dataclasses import dataclass

from lampstand.auth.context import RequestContext
from lampstand.clock import add_months, get_service_year_start
from lampstand.sync.schemas import Collections

# The partitions to fill, by the suffix of their key: "2027-01" for "meetings:2027-01", "" for "people".
Partitions = dict[str, Collections]


@dataclass(frozen=True)
class PartitionSource:
    """Fills the partitions whose key starts with `prefix` with the records that the caller may see."""

    prefix: str
    load: Callable[[RequestContext, Partitions], None]
    is_visible: Callable[[RequestContext, str], bool] = lambda _context, _suffix: True


def is_within_service_years(context: RequestContext, month: str) -> bool:
    """Return whether `month` is in the previous service year or later."""
    return month >= add_months(get_service_year_start(context.current_month), -12)


def is_within_schedule_window(context: RequestContext, month: str) -> bool:
    """Elders sync schedules from the previous service year on, publishers from last month on."""
    if context.is_elder:
        return is_within_service_years(context, month)
    return month >= add_months(context.current_month, -1)


def is_own_partition(context: RequestContext, person_id: str) -> bool:
    return person_id == str(context.person.id)
