"""Base classes and constrained types for request and response models."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_YEAR_DISTANCE = 10
MAX_NAME_LENGTH = 100
MAX_COMMENT_LENGTH = 1000


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", allow_inf_nan=False)


class ResponseModel(BaseModel):
    """An allow-list: only the declared fields of a table row reach the client."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def declare_collection() -> Any:
    """Declare a list of synced records, which the response omits while it is empty."""
    return Field(default_factory=list, exclude_if=lambda records: not records)


def constrain_text(max_length: int, min_length: int = 0) -> StringConstraints:
    """Trim a string, limit its length, and reject NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def check_year(year: int) -> None:
    if abs(year - datetime.now(UTC).year) > MAX_YEAR_DISTANCE:
        raise ValueError(f"the year must be within {MAX_YEAR_DISTANCE} years of today")


def validate_date(day: date) -> date:
    check_year(day.year)
    return day


def validate_month(month: str) -> str:
    check_year(int(month[:4]))
    return month


Name = Annotated[str, constrain_text(MAX_NAME_LENGTH, min_length=1)]
OptionalName = Annotated[str, constrain_text(MAX_NAME_LENGTH)]
Title = Annotated[str, constrain_text(200)]
Comment = Annotated[str, constrain_text(MAX_COMMENT_LENGTH)]
NearDate = Annotated[date, AfterValidator(validate_date)]
Month = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{4}-(0[1-9]|1[0-2])$"), AfterValidator(validate_month)
]
# For a stored value, which ages past the limit of `Month`.
AnyMonth = Annotated[str, StringConstraints(pattern=r"^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$")]
LocalTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
# A UUID in a record of which a sync holds thousands. Leaving it unparsed halves the record's cost.
UuidText = Annotated[str, Field(json_schema_extra={"format": "uuid"})]
Language = Literal["en", "de", "es", "fr"]


class UploadedFile(RequestModel):
    name: Title
    base64: str = Field(max_length=6_700_000, pattern=r"^[A-Za-z0-9+/]*={0,2}$")
