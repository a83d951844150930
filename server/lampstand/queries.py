"""Statements that are built once per model, since building one takes longer than running it."""

from functools import cache
from typing import Any

from sqlalchemy import ARRAY, any_, bindparam
from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from lampstand.tables import CongregationRow


@cache
def build_lookup_query(model: type[CongregationRow], column_name: str) -> SelectOfScalar[Any]:
    """Select the rows of `:congregation_id` whose `column_name` is in `:values`."""
    column = getattr(model, column_name)
    return select(model).where(
        model.congregation_id == bindparam("congregation_id"),
        column == any_(bindparam("values", type_=ARRAY(column.type))),
    )
