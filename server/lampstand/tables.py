"""Base classes and column helpers for table models."""

from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Enum, ForeignKey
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


def declare_reference(column: str, *, nullable: bool = False) -> Any:
    """Declare a foreign key that is checked at commit, so that a write can save rows in any order."""
    foreign_key = ForeignKey(
        column, ondelete="SET NULL" if nullable else "CASCADE", deferrable=True, initially="DEFERRED"
    )
    if nullable:
        return Field(default=None, index=True, sa_column_args=[foreign_key])
    return Field(index=True, sa_column_args=[foreign_key])


class CongregationRow(SQLModel):
    """A row that belongs to one congregation and is deleted with it."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    congregation_id: UUID = Field(foreign_key="congregations.id", ondelete="CASCADE", index=True)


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
