"""The one code path through which synced rows change."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from lampstand.auth.context import CongregationContext, RequestContext
from lampstand.errors import ApiError
from lampstand.tables import Synced, SyncedRow


@dataclass(frozen=True)
class RowChange:
    row: Synced
    # None if the row was inserted or deleted.
    field_names: frozenset[str] | None = None

    def affects(self, *field_names: str) -> bool:
        return self.field_names is None or not self.field_names.isdisjoint(field_names)


@dataclass(kw_only=True)
class Write(CongregationContext):
    """A transaction that holds the congregation's row lock and records what it changes."""

    changed_partition_keys: set[str] = field(default_factory=set)
    changes: list[RowChange] = field(default_factory=list)
    # The periodic job and the operator's commands have no author.
    author_id: UUID | None = None
    device_id: str = ""

    def mark_changed(self, partition_key: str) -> None:
        self.changed_partition_keys.add(partition_key)

    def get_change_columns(self) -> dict[str, object]:
        """Return the `Synced` columns of a row that this write changes."""
        return {
            "changed_version": self.congregation.version + 1,
            "changed_by_device_id": self.device_id,
            "changed_by_person_id": self.author_id,
        }

    def save_row(self, row: Synced, changes: Mapping[str, Any] | None = None) -> None:
        """Insert `row`, or apply `changes` to it, without a conflict check."""
        self.mark_changed(row.get_partition_key())
        if changes is None or row not in self.database:
            self.changes.append(RowChange(row))
        else:
            field_names = frozenset(name for name, value in changes.items() if getattr(row, name) != value)
            self.changes.append(RowChange(row, field_names))
        if changes:
            row.sqlmodel_update(dict(changes))
            self.mark_changed(row.get_partition_key())
        for name, value in self.get_change_columns().items():
            setattr(row, name, value)
        self.database.add(row)

    def delete_row(self, row: Synced) -> None:
        self.mark_changed(row.get_partition_key())
        self.changes.append(RowChange(row))
        self.database.delete(row)


@dataclass(kw_only=True)
class RequestWrite(Write, RequestContext):
    """A write that the signed-in `person` requested."""

    base_version: int
    idempotency_key: UUID | None

    def check_conflict(self, row: Synced) -> None:
        """Raise a 409 if another device changed `row` after the caller's `base_version`."""
        if row.changed_version > self.base_version and row.changed_by_device_id != self.device_id:
            message = f"{type(row).__name__} changed after baseVersion {self.base_version}."
            raise ApiError(409, "conflict", message, {"changedByPersonId": row.changed_by_person_id})

    def create_row(self, row: SyncedRow) -> None:
        """Insert `row`, whose id the client chose."""
        if self.find_row(type(row), row.id) is not None:
            raise ApiError(409, "already_exists", f"{type(row).__name__} {row.id} already exists.")
        self.save_row(row)

    def update_row(self, row: Synced, changes: Mapping[str, Any]) -> None:
        """Apply the caller's `changes` to `row`, unless another device changed it first."""
        self.check_conflict(row)
        self.save_row(row, changes)
