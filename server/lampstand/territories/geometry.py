"""The rules for one boundary, and for a pair of them."""

from enum import StrEnum

from shapely import Polygon

from lampstand.errors import ApiError

MAX_VERTEX_COUNT = 1000
MAX_OVERLAP_RATIO = 0.05
# Keeps an overlap of exactly 5% from being refused for a rounding error.
RATIO_TOLERANCE = 1e-9

# [longitude, latitude] positions, of which the last repeats the first.
Ring = list[list[float]]


class Rejection(StrEnum):
    """Why a territory cannot be stored. Each value is also an error code."""

    NUMBER_MISSING = "territory_number_missing"
    NUMBER_TOO_LONG = "territory_number_too_long"
    NUMBER_TAKEN = "territory_number_taken"
    NOT_POLYGON = "territory_not_polygon"
    SEVERAL_RINGS = "territory_several_rings"
    INVALID_COORDINATES = "territory_invalid_coordinates"
    OPEN = "territory_open"
    SELF_INTERSECTING = "territory_self_intersecting"
    TOO_MANY_VERTICES = "territory_too_many_vertices"
    OVERLAP = "territory_overlap"


class RejectedTerritoryError(ApiError):
    def __init__(self, rejection: Rejection, message: str, *, other_number: str | None = None) -> None:
        super().__init__(422, rejection, message, {"otherNumber": other_number})
        self.rejection = rejection
        self.other_number = other_number


def build_polygon(ring: Ring) -> Polygon:
    """Return the polygon of `ring`, or raise if `ring` is not a simple closed boundary."""
    if len(ring) > MAX_VERTEX_COUNT + 1:
        message = f"The ring has {len(ring) - 1} vertices; the limit is {MAX_VERTEX_COUNT}."
        raise RejectedTerritoryError(Rejection.TOO_MANY_VERTICES, message)
    if not all(abs(longitude) <= 180 and abs(latitude) <= 90 for longitude, latitude in ring):
        message = "A longitude must be from -180 to 180, and a latitude from -90 to 90."
        raise RejectedTerritoryError(Rejection.INVALID_COORDINATES, message)
    if len(ring) < 4 or ring[0] != ring[-1]:
        message = "The ring needs at least 3 vertices, and its last position must equal its first."
        raise RejectedTerritoryError(Rejection.OPEN, message)
    polygon = Polygon(ring)
    if not polygon.is_valid or polygon.area == 0:
        raise RejectedTerritoryError(Rejection.SELF_INTERSECTING, "The ring crosses or retraces itself.")
    return polygon


def is_overlapping(first: Polygon, second: Polygon) -> bool:
    """Compare with the smaller polygon. A ratio of nearby areas needs no map projection."""
    ratio: float = first.intersection(second).area / min(first.area, second.area)
    return ratio > MAX_OVERLAP_RATIO + RATIO_TOLERANCE
