from datetime import UTC, date, datetime, time
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends


async def get_now() -> datetime:
    return datetime.now(UTC)


Now = Annotated[datetime, Depends(get_now)]


def format_month(day: date) -> str:
    return f"{day.year:04}-{day.month:02}"


def add_months(month: str, month_count: int) -> str:
    """Return the `YYYY-MM` month that lies `month_count` months after `month`."""
    year, month_index = divmod(int(month[:4]) * 12 + int(month[5:]) - 1 + month_count, 12)
    return f"{year:04}-{month_index + 1:02}"


def get_first_day(month: str) -> date:
    return date.fromisoformat(f"{month}-01")


def get_service_year_start(month: str) -> str:
    """Return the September with which the service year of `month` starts."""
    return add_months(month, -((int(month[5:]) - 9) % 12))


def convert_to_utc(day: date, local_time: str, time_zone: str) -> datetime:
    """Return the instant of the `HH:mm` wall-clock `local_time` on `day` in `time_zone`."""
    return datetime.combine(day, time.fromisoformat(local_time), ZoneInfo(time_zone)).astimezone(UTC)
