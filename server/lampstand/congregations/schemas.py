from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from lampstand.auth.schemas import SignInResult
from lampstand.schemas import (
    Language,
    LocalTime,
    Name,
    RequestModel,
    ResponseModel,
    declare_collection,
)

EMAIL_PATTERN = r"^[^@\s\x00]+@[^@\s\x00]+\.[^@\s\x00]+$"


@cache
def list_time_zones() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError("the time zone must be an IANA name, such as Europe/Berlin")
    return time_zone


class CongregationInput(RequestModel):
    name: Name
    language: Language
    time_zone: Annotated[Name, AfterValidator(validate_time_zone)]
    midweek_day: int = Field(ge=1, le=7)
    midweek_time: LocalTime
    weekend_day: int = Field(ge=1, le=7)
    weekend_time: LocalTime


class CreatorInput(RequestModel):
    first_name: Name
    last_name: Name
    email: str = Field(min_length=1, max_length=100, pattern=EMAIL_PATTERN)


class NewCongregation(RequestModel):
    congregation: CongregationInput
    creator: CreatorInput


class CreatedCongregation(ResponseModel):
    congregation_code: str
    personal_code: str
    session: SignInResult


class CongregationRecord(ResponseModel):
    id: UUID
    name: str
    # Null unless the caller hands out codes.
    code: str | None
    language: Language
    time_zone: str
    midweek_day: int
    midweek_time: str
    weekend_day: int
    weekend_time: str


class CongregationCollections(ResponseModel):
    congregations: list[CongregationRecord] = declare_collection()
