from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import Session, col, delete, select
from sqlmodel.sql.expression import Select

from lampstand.auth.models import AuthSession
from lampstand.clock import format_month
from lampstand.config import Settings
from lampstand.congregations.models import Congregation
from lampstand.errors import NotFoundError
from lampstand.people.models import Person, Right, Role
from lampstand.schemas import ResponseModel
from lampstand.tables import CongregationRow

RowT = TypeVar("RowT", bound=CongregationRow)
RecordT = TypeVar("RecordT", bound=ResponseModel)


@cache
def build_record_query(record_model: type[ResponseModel], model: type[CongregationRow]) -> Select[Any]:
    columns = [getattr(model, name).label(field.alias) for name, field in record_model.model_fields.items()]
    query: Select[Any] = Select(*columns)
    return query.where(col(model.congregation_id) == bindparam("congregation_id"))


@dataclass(kw_only=True)
class CongregationContext:
    """One transaction, confined to one congregation."""

    database: Session
    settings: Settings
    now: datetime
    congregation: Congregation

    @property
    def today(self) -> date:
        return self.now.astimezone(ZoneInfo(self.congregation.time_zone)).date()

    @property
    def current_month(self) -> str:
        return format_month(self.today)

    def find_row(self, model: type[RowT], row_id: UUID) -> RowT | None:
        return self.database.get(model, (self.congregation.id, row_id))

    def get_row(self, model: type[RowT], row_id: UUID) -> RowT:
        row = self.find_row(model, row_id)
        if row is None:
            raise NotFoundError(model.__name__, row_id)
        return row

    def list_rows(self, model: type[RowT], *conditions: ColumnElement[bool] | bool) -> Sequence[RowT]:
        query = select(model).where(model.congregation_id == self.congregation.id, *conditions)
        return self.database.exec(query).all()

    def list_ids(self, model: type[RowT], *conditions: ColumnElement[bool] | bool) -> Sequence[UUID]:
        query = select(model.id).where(model.congregation_id == self.congregation.id, *conditions)
        return self.database.exec(query).all()

    def delete_unsynced_rows(self, model: type[RowT], *conditions: ColumnElement[bool]) -> None:
        """Delete in one statement. A row that phones sync needs `Write.delete_row`."""
        self.database.exec(
            delete(model).where(col(model.congregation_id) == self.congregation.id, *conditions)
        )

    def list_records(
        self, record_model: type[RecordT], model: type[RowT], *conditions: ColumnElement[bool] | bool
    ) -> list[RecordT]:
        """Read only the columns of `record_model`. Several times faster than converting `list_rows`."""
        query = build_record_query(record_model, model).where(*conditions)
        result = self.database.connection().execute(query, {"congregation_id": self.congregation.id})
        names = list(result.keys())
        return [record_model.model_validate(dict(zip(names, row, strict=True))) for row in result.all()]


@dataclass(kw_only=True)
class RequestContext(CongregationContext):
    """The transaction of a request by the signed-in `person`."""

    person: Person
    session: AuthSession

    @property
    def is_elder(self) -> bool:
        return self.person.role != Role.PUBLISHER

    @property
    def is_admin(self) -> bool:
        return self.person.role == Role.ADMIN

    def has_right(self, right: Right) -> bool:
        return self.person.has_right(right)
