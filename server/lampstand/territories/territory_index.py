from uuid import UUID

from shapely import Polygon, STRtree
from sqlmodel import col, select

from lampstand.auth.context import CongregationContext
from lampstand.errors import ApiError
from lampstand.territories.geometry import (
    MAX_OVERLAP_RATIO,
    RejectedTerritoryError,
    Rejection,
    Ring,
    build_polygon,
    is_overlapping,
)
from lampstand.territories.models import Territory, TerritoryGeometry

MAX_TERRITORY_COUNT = 2000
MAX_TOTAL_VERTEX_COUNT = 200_000


class TerritoryIndex:
    """A congregation's numbers and boundaries, against which new territories are checked one by one."""

    def __init__(self, context: CongregationContext, *, excluded_id: UUID | None = None) -> None:
        self.polygons: list[Polygon] = []
        self.numbers: list[str] = []
        self.numbers_by_lower_case: dict[str, str] = {}
        self.vertex_count = 0
        query = (
            select(Territory.number, TerritoryGeometry.polygon)
            .join(TerritoryGeometry, col(TerritoryGeometry.id) == Territory.id)
            .where(
                Territory.congregation_id == context.congregation.id,
                TerritoryGeometry.congregation_id == context.congregation.id,
                Territory.id != excluded_id,
            )
        )
        for number, polygon in context.database.exec(query):
            self.append_polygon(number, Polygon(polygon["coordinates"][0]))

    def add_territory(self, number: str, ring: Ring) -> None:
        """Raise a `RejectedTerritoryError` for a fault of this territory, and an `ApiError` at a limit."""
        if other_number := self.numbers_by_lower_case.get(number.lower()):
            message = f"The number {other_number} is already in use."
            raise RejectedTerritoryError(Rejection.NUMBER_TAKEN, message, other_number=other_number)
        polygon = build_polygon(ring)
        self.check_overlap(polygon)
        self.append_polygon(number, polygon)
        self.check_limits()

    def append_polygon(self, number: str, polygon: Polygon) -> None:
        self.polygons.append(polygon)
        self.numbers.append(number)
        self.numbers_by_lower_case[number.lower()] = number
        self.vertex_count += len(polygon.exterior.coords) - 1

    def check_overlap(self, polygon: Polygon) -> None:
        for index in STRtree(self.polygons).query(polygon):
            if is_overlapping(polygon, self.polygons[index]):
                other_number = self.numbers[index]
                message = (
                    f"The polygon overlaps territory {other_number} by more than {MAX_OVERLAP_RATIO:.0%}."
                )
                raise RejectedTerritoryError(Rejection.OVERLAP, message, other_number=other_number)

    def check_limits(self) -> None:
        if len(self.polygons) > MAX_TERRITORY_COUNT:
            message = f"A congregation holds at most {MAX_TERRITORY_COUNT} territories."
            raise ApiError(422, "too_many_territories", message, {"limit": MAX_TERRITORY_COUNT})
        if self.vertex_count > MAX_TOTAL_VERTEX_COUNT:
            message = f"A congregation's territories have at most {MAX_TOTAL_VERTEX_COUNT} vertices in all."
            raise ApiError(422, "too_many_vertices", message, {"limit": MAX_TOTAL_VERTEX_COUNT})
