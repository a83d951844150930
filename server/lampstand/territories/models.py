from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from lampstand.tables import SyncedRow, build_enum_type, declare_reference


class TerritoryAction(StrEnum):
    ASSIGNED = "assigned"
    WORKED = "worked"
    RETURNED = "returned"


def get_bucket(territory_id: UUID) -> str:
    """Spread geometries and events over 16 partitions, so that each fits one storage value on a phone."""
    return territory_id.hex[-1]


def get_geometry_partition_key(territory_id: UUID) -> str:
    return f"territory-geometries:{get_bucket(territory_id)}"


class Territory(SyncedRow, table=True):
    """The status is not stored: it follows from `assignee_id`, `due_at` and today's date."""

    __tablename__ = "territories"
    __table_args__ = (
        UniqueConstraint("congregation_id", "number"),
        CheckConstraint("(assigned_at IS NULL) = (due_at IS NULL)", name="assignment_dates"),
    )

    number: str
    name: str
    assignee_id: UUID | None = declare_reference("people", nullable=True)
    assigned_at: date | None = None
    due_at: date | None = None
    last_worked_at: date | None = None

    def get_partition_key(self) -> str:
        return "territories"


class TerritoryGeometry(SyncedRow, table=True):
    """The boundary of the territory with the same `id`."""

    __tablename__ = "territory_geometries"

    # A GeoJSON Polygon with one ring.
    polygon: dict[str, Any] = Field(sa_type=JSONB)

    def get_partition_key(self) -> str:
        return get_geometry_partition_key(self.id)


class TerritoryEvent(SyncedRow, table=True):
    __tablename__ = "territory_events"
    __table_args__ = (UniqueConstraint("congregation_id", "territory_id", "sequence"),)

    territory_id: UUID = declare_reference("territories")
    # The assignee, also when an elder recorded the event.
    person_id: UUID = declare_reference("people")
    action: TerritoryAction = Field(sa_type=build_enum_type(TerritoryAction))
    at: date
    # Counts a territory's events from 1, which orders those of one day.
    sequence: int

    def get_partition_key(self) -> str:
        return f"territory-events:{get_bucket(self.territory_id)}"
