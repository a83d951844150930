"""Base classes and column helpers for table models.

Models declare `default=[]`, which Pydantic copies for each row. With `default_factory=list`, SQLModel
would inspect the factory's signature for each row, which takes longer than the rest of the constructor.
"""

from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Enum, ForeignKeyConstraint, Table, event
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store an enum as its string value, so that a new member needs no migration."""
    return Enum(
        enum_class, native_enum=False, length=40, values_callable=lambda members: list(map(str, members))
    )


def declare_reference(table_name: str, *, nullable: bool = False) -> Any:
    """Declare the id of a row of the same congregation in `table_name`; see `add_foreign_keys`."""
    column_options = {"info": {"referenced_table": table_name}}
    if nullable:
        return Field(default=None, index=True, sa_column_kwargs=column_options)
    return Field(index=True, sa_column_kwargs=column_options)


class CongregationRow(SQLModel):
    """A row that belongs to one congregation and is deleted with it.

    Clients choose ids, so an `id` is unique only within its congregation. Every key, join and
    condition must include `congregation_id`.
    """

    congregation_id: UUID = Field(foreign_key="congregations.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(default_factory=uuid4, primary_key=True)


@event.listens_for(CongregationRow, "after_mapper_constructed", propagate=True)
def add_foreign_keys(mapper: Any, _model: type[CongregationRow]) -> None:
    """Give each reference its two-column foreign key, which a `Field` cannot declare.

    The keys are checked at commit, so that a write can save rows in any order.
    """
    table: Table = mapper.local_table
    for column in table.columns:
        if referenced_table := column.info.get("referenced_table"):
            foreign_key = ForeignKeyConstraint(
                ["congregation_id", column.name],
                [f"{referenced_table}.congregation_id", f"{referenced_table}.id"],
                name=f"fk_{table.name}_{column.name}",
                ondelete=f"SET NULL ({column.name})" if column.nullable else "CASCADE",
                deferrable=True,
                initially="DEFERRED",
            )
            table.append_constraint(foreign_key)


class Synced(SQLModel):
    """A row that phones sync. Only `Write` changes it, and fills in these columns."""

    changed_version: int = 0
    changed_by_device_id: str = ""
    changed_by_person_id: UUID | None = None

    def get_partition_key(self) -> str:
        """Return the key of the sync partition that holds this row."""
        raise NotImplementedError


class SyncedRow(CongregationRow, Synced):
    pass
