"""Statements that are built once per model, since building one takes longer than running it."""

from functools import cache
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Text, any_, bindparam, literal_column
from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from lampstand.schemas import ResponseModel
from lampstand.tables import CongregationRow


@cache
def build_lookup_query(model: type[CongregationRow], column_name: str) -> SelectOfScalar[Any]:
    """Select the rows of `:congregation_id` whose `column_name` is in `:values`."""
    column = getattr(model, column_name)
    return select(model).where(
        model.congregation_id == bindparam("congregation_id"),
        column == any_(bindparam("values", type_=ARRAY(column.type))),
    )


@cache
def build_record_query(
    record_model: type[ResponseModel], model: type[CongregationRow]
) -> SelectOfScalar[str]:
    """Select the rows of `:congregation_id` as one JSON array, with only the fields of `record_model`."""
    columns = ", ".join(f'"{name}" AS "{info.alias}"' for name, info in record_model.model_fields.items())
    records = literal_column(
        f"coalesce(json_agg((SELECT record FROM (SELECT {columns}) record)), '[]')::text", Text
    )
    return select(records).where(model.congregation_id == bindparam("congregation_id"))


@cache
def build_list_adapter(record_model: type[ResponseModel]) -> TypeAdapter[list[Any]]:
    return TypeAdapter(list[record_model])  # type: ignore[valid-type]
