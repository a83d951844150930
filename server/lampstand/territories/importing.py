from uuid import uuid4

from lampstand.auth.context import CongregationContext
from lampstand.schemas import UploadedFile
from lampstand.sync.write import Write
from lampstand.territories.file_formats import Shape, parse_shapes
from lampstand.territories.geometry import RejectedTerritoryError, Rejection, Ring
from lampstand.territories.labels import extract_labels
from lampstand.territories.schemas import MAX_NUMBER_LENGTH, GeoJsonPolygon, NewTerritory, TerritoryImportItem
from lampstand.territories.service import build_rows
from lampstand.territories.territory_index import TerritoryIndex


def extract_ring(shape: Shape) -> Ring:
    """Return the shape's only ring, without altitudes."""
    if not shape.rings:
        raise RejectedTerritoryError(Rejection.NOT_POLYGON, "The shape is not a polygon.")
    if len(shape.rings) > 1:
        raise RejectedTerritoryError(Rejection.SEVERAL_RINGS, "The shape has holes or several parts.")
    try:
        return [convert_position(position) for position in shape.rings[0]]
    except (TypeError, ValueError, OverflowError) as error:
        raise RejectedTerritoryError(Rejection.INVALID_COORDINATES, str(error)) from error


def convert_position(position: object) -> list[float]:
    # Decimal commas give four or more values, which must not pass as longitude and latitude.
    if not isinstance(position, list) or len(position) not in (2, 3):
        raise ValueError("A position must be a longitude, a latitude and an optional altitude.")
    return [float(position[0]), float(position[1])]


def check_number(number: str) -> None:
    if not number:
        raise RejectedTerritoryError(Rejection.NUMBER_MISSING, "The shape has no number.")
    if len(number) > MAX_NUMBER_LENGTH:
        message = f"The number exceeds {MAX_NUMBER_LENGTH} characters."
        raise RejectedTerritoryError(Rejection.NUMBER_TOO_LONG, message)


def plan_item(index: TerritoryIndex, shape: Shape) -> TerritoryImportItem:
    number, name = extract_labels(shape.properties)
    item = TerritoryImportItem(number=number, name=name, polygon=None, rejection=None, other_number=None)
    try:
        ring = extract_ring(shape)
        check_number(number)
        index.add_territory(number, ring)
        item.polygon = GeoJsonPolygon(type="Polygon", coordinates=[ring])
    except RejectedTerritoryError as error:
        item.rejection = error.rejection
        item.other_number = error.other_number
    return item


def plan_import(context: CongregationContext, *, file: UploadedFile) -> list[TerritoryImportItem]:
    """Check each shape against the stored territories and the accepted shapes before it."""
    shapes = parse_shapes(file.base64)
    index = TerritoryIndex(context)
    return [plan_item(index, shape) for shape in shapes]


def import_territories(write: Write, *, file: UploadedFile) -> None:
    for item in plan_import(write, file=file):
        if item.polygon:
            values = NewTerritory(id=uuid4(), number=item.number, name=item.name, polygon=item.polygon)
            for row in build_rows(write.congregation.id, values):
                write.save_row(row)
