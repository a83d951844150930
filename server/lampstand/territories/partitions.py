"""Elders sync every territory. A publisher syncs those they hold, with their own events."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, String, bindparam, cast
from sqlmodel import col, func, select

from lampstand.auth.context import RequestContext
from lampstand.sync.records import ANY_SUFFIX, list_records, match_caller
from lampstand.sync.sources import Partitions, PartitionSource
from lampstand.territories.models import Territory, TerritoryEvent, TerritoryGeometry, get_bucket
from lampstand.territories.schemas import TerritoryEventRecord, TerritoryGeometryRecord, TerritoryRecord

HELD_TERRITORY_IDS = select(Territory.id).where(
    Territory.congregation_id == bindparam("congregation_id"), match_caller(Territory.assignee_id)
)


@cache
def match_visible_territories(territory_id_column: UUID, *, is_elder: bool) -> ColumnElement[bool]:
    is_in_buckets = func.right(cast(territory_id_column, String), 1) == ANY_SUFFIX
    return is_in_buckets if is_elder else is_in_buckets & col(territory_id_column).in_(HELD_TERRITORY_IDS)


def load_territories(context: RequestContext, partitions: Partitions) -> None:
    is_visible = context.is_elder or match_caller(Territory.assignee_id)
    partitions[""].territories = list_records(context, TerritoryRecord, Territory, is_visible)


def load_geometries(context: RequestContext, partitions: Partitions) -> None:
    is_visible = match_visible_territories(TerritoryGeometry.id, is_elder=context.is_elder)
    for geometry in list_records(
        context, TerritoryGeometryRecord, TerritoryGeometry, is_visible, suffixes=list(partitions)
    ):
        partitions[get_bucket(geometry.id)].territory_geometries.append(geometry)


def load_events(context: RequestContext, partitions: Partitions) -> None:
    for event in list_records(
        context,
        TerritoryEventRecord,
        TerritoryEvent,
        match_visible_territories(TerritoryEvent.territory_id, is_elder=context.is_elder),
        context.is_elder or match_caller(TerritoryEvent.person_id),
        suffixes=list(partitions),
    ):
        partitions[get_bucket(event.territory_id)].territory_events.append(event)


SOURCES = [
    PartitionSource("territories", load_territories),
    PartitionSource("territory-geometries", load_geometries),
    PartitionSource("territory-events", load_events),
]
