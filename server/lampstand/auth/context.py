from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, select

from lampstand.auth.models import AuthSession
from lampstand.clock import format_month
from lampstand.config import Settings
from lampstand.congregations.models import Congregation
from lampstand.errors import NotFoundError
from lampstand.people.models import Person, Right, Role
from lampstand.queries import build_lookup_query
from lampstand.tables import CongregationRow

RowT = TypeVar("RowT", bound=CongregationRow)


@dataclass(kw_only=True)
class CongregationContext:
    """One transaction, confined to one congregation."""

    database: Session
    settings: Settings
    now: datetime
    congregation: Congregation
    # The session references rows weakly. Holding them here lets a later lookup by id skip its query.
    loaded_rows: list[CongregationRow | None] = field(default_factory=list)

    @property
    def today(self) -> date:
        return self.now.astimezone(ZoneInfo(self.congregation.time_zone)).date()

    @property
    def current_month(self) -> str:
        return format_month(self.today)

    def find_row(self, model: type[RowT], row_id: UUID) -> RowT | None:
        row = self.database.get(model, (self.congregation.id, row_id))
        self.loaded_rows.append(row)
        return row

    def get_row(self, model: type[RowT], row_id: UUID) -> RowT:
        row = self.find_row(model, row_id)
        if row is None:
            raise NotFoundError(model.__name__, row_id)
        return row

    def list_rows(self, model: type[RowT], *conditions: ColumnElement[bool] | bool) -> Sequence[RowT]:
        query = select(model).where(model.congregation_id == self.congregation.id, *conditions)
        rows = self.database.exec(query).all()
        self.loaded_rows.extend(rows)
        return rows

    def list_rows_by(self, model: type[RowT], column_name: str, values: Collection[object]) -> Sequence[RowT]:
        """Return the rows whose `column_name` is in `values`. Faster than `list_rows` with `in_`."""
        if not values:
            return []
        parameters = {"congregation_id": self.congregation.id, "values": list(values)}
        rows = self.database.exec(build_lookup_query(model, column_name), params=parameters).all()
        self.loaded_rows.extend(rows)
        return rows

    def find_rows(self, model: type[RowT], row_ids: Iterable[UUID | None]) -> dict[UUID, RowT]:
        """Return the rows that exist, by id. One query reads those that are not loaded yet."""
        rows: dict[UUID, RowT] = {}
        missing_ids = []
        deleted_rows = self.database.deleted
        for row_id in set(filter(None, row_ids)):
            row = self.database.identity_map.get(Session.identity_key(model, (self.congregation.id, row_id)))
            if row is None:
                missing_ids.append(row_id)
            elif row not in deleted_rows:
                rows[row_id] = row
        return rows | {row.id: row for row in self.list_rows_by(model, "id", missing_ids)}

    def list_ids(self, model: type[RowT], *conditions: ColumnElement[bool] | bool) -> Sequence[UUID]:
        query = select(model.id).where(model.congregation_id == self.congregation.id, *conditions)
        return self.database.exec(query).all()

    def delete_unsynced_rows(self, model: type[RowT], *conditions: ColumnElement[bool]) -> None:
        """Delete in one statement. A row that phones sync needs `Write.delete_row`."""
        self.database.exec(
            delete(model).where(col(model.congregation_id) == self.congregation.id, *conditions)
        )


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
