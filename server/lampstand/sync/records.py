"""Reads the records of a sync. Each statement is built once, since that takes longer than running it."""

from datetime import date
from functools import cache, lru_cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, ColumnElement, Text, any_, bindparam, func, literal_column
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from lampstand.auth.context import RequestContext
from lampstand.schemas import ResponseModel
from lampstand.tables import CongregationRow

RecordT = TypeVar("RecordT", bound=ResponseModel)
Condition = ColumnElement[bool] | bool

# The array parameter that holds the suffixes of the partitions to fill.
ANY_SUFFIX = any_(bindparam("suffixes", type_=ARRAY(Text)))


@cache
def match_caller(person_id_column: UUID | None) -> ColumnElement[bool]:
    return col(person_id_column) == bindparam("caller_id")


@cache
def match_months(date_column: date) -> ColumnElement[bool]:
    return func.to_char(date_column, "YYYY-MM") == ANY_SUFFIX


@lru_cache(maxsize=256)
def build_record_query(
    record_model: type[ResponseModel], model: type[CongregationRow], *conditions: Condition
) -> SelectOfScalar[str]:
    """Select one JSON array, which Pydantic parses without a Python loop."""
    columns = ", ".join(f'"{name}" AS "{info.alias}"' for name, info in record_model.model_fields.items())
    record = f"(SELECT record FROM (SELECT {columns}) record)"
    records = literal_column(f"coalesce(json_agg({record}), '[]')::text", Text)
    return select(records).where(model.congregation_id == bindparam("congregation_id"), *conditions)


@cache
def build_list_adapter(record_model: type[ResponseModel]) -> TypeAdapter[list[Any]]:
    return TypeAdapter(list[record_model])  # type: ignore[valid-type]


def list_records(
    context: RequestContext,
    record_model: type[RecordT],
    model: type[CongregationRow],
    *conditions: Condition,
    **parameters: object,
) -> list[RecordT]:
    """Read only the columns of `record_model`. `conditions` are constants, whose values are `parameters`."""
    query = build_record_query(record_model, model, *conditions)
    parameters |= {"congregation_id": context.congregation.id, "caller_id": context.person.id}
    records_json = context.database.connection().execute(query, parameters).scalar_one()
    return build_list_adapter(record_model).validate_json(records_json)
