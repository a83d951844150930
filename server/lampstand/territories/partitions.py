"""Elders sync every territory. A publisher syncs those they hold, with their own events."""

from uuid import UUID

from sqlalchemy import ColumnElement, String, cast
from sqlalchemy.orm import Mapped
from sqlmodel import col, func, select

from lampstand.auth.context import RequestContext
from lampstand.sync.sources import Partitions, PartitionSource
from lampstand.territories.models import Territory, TerritoryEvent, TerritoryGeometry, get_bucket
from lampstand.territories.schemas import TerritoryEventRecord, TerritoryGeometryRecord, TerritoryRecord


def match_visible_territories(
    context: RequestContext, territory_id: Mapped[UUID], partitions: Partitions
) -> ColumnElement[bool]:
    is_in_buckets = func.right(cast(territory_id, String), 1).in_(partitions)
    if context.is_elder:
        return is_in_buckets
    return is_in_buckets & territory_id.in_(
        select(Territory.id).where(
            Territory.congregation_id == context.congregation.id, Territory.assignee_id == context.person.id
        )
    )


def load_territories(context: RequestContext, partitions: Partitions) -> None:
    partitions[""].territories = context.list_records(
        TerritoryRecord, Territory, context.is_elder or Territory.assignee_id == context.person.id
    )


def load_geometries(context: RequestContext, partitions: Partitions) -> None:
    is_visible = match_visible_territories(context, col(TerritoryGeometry.id), partitions)
    for geometry in context.list_records(TerritoryGeometryRecord, TerritoryGeometry, is_visible):
        partitions[get_bucket(geometry.id)].territory_geometries.append(geometry)


def load_events(context: RequestContext, partitions: Partitions) -> None:
    for event in context.list_records(
        TerritoryEventRecord,
        TerritoryEvent,
        match_visible_territories(context, col(TerritoryEvent.territory_id), partitions),
        context.is_elder or TerritoryEvent.person_id == context.person.id,
    ):
        partitions[get_bucket(event.territory_id)].territory_events.append(event)


SOURCES = [
    PartitionSource("territories", load_territories),
    PartitionSource("territory-geometries", load_geometries),
    PartitionSource("territory-events", load_events),
]
