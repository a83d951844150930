from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from lampstand.schemas import Name, NearDate, RequestModel, ResponseModel, constrain_text, declare_collection
from lampstand.territories.geometry import MAX_VERTEX_COUNT, Rejection, Ring
from lampstand.territories.models import TerritoryAction

MAX_NUMBER_LENGTH = 12

Position = Annotated[
    list[Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]],
    Field(min_length=2, max_length=2, description="Longitude and latitude"),
]


class GeoJsonPolygon(BaseModel):
    type: Literal["Polygon"]
    coordinates: list[Annotated[list[Position], Field(max_length=MAX_VERTEX_COUNT + 1)]] = Field(
        min_length=1, max_length=1
    )

    @property
    def ring(self) -> Ring:
        return self.coordinates[0]


class TerritoryInput(RequestModel):
    number: Annotated[str, constrain_text(MAX_NUMBER_LENGTH, min_length=1)]
    name: Name
    polygon: GeoJsonPolygon


class NewTerritory(TerritoryInput):
    id: UUID


class TerritoryEventInput(RequestModel):
    id: UUID
    person_id: UUID
    at: NearDate


class TerritoryAssignment(TerritoryEventInput):
    """Assigning a territory that somebody holds also returns it."""

    action: Literal["assigned"]
    due_at: NearDate | None = None


class TerritoryWork(TerritoryEventInput):
    action: Literal["worked"]


class TerritoryReturn(TerritoryEventInput):
    action: Literal["returned"]
    is_worked: bool


NewTerritoryEvent = Annotated[
    TerritoryAssignment | TerritoryWork | TerritoryReturn, Field(discriminator="action")
]


class TerritoryDueDate(RequestModel):
    due_at: NearDate


class TerritoryImportItem(ResponseModel):
    """One shape of an imported file. It has a `polygon` if it is created, and a `rejection` otherwise."""

    number: str
    name: str
    polygon: GeoJsonPolygon | None
    rejection: Rejection | None
    other_number: str | None


class TerritoryImportPreview(ResponseModel):
    items: list[TerritoryImportItem]


class TerritoryRecord(ResponseModel):
    id: UUID
    number: str
    name: str
    assignee_id: UUID | None
    assigned_at: date | None
    due_at: date | None
    last_worked_at: date | None


class TerritoryGeometryRecord(ResponseModel):
    id: UUID
    polygon: GeoJsonPolygon


class TerritoryEventRecord(ResponseModel):
    id: UUID
    territory_id: UUID
    person_id: UUID
    action: TerritoryAction
    at: date
    sequence: int


class TerritoryCollections(ResponseModel):
    territories: list[TerritoryRecord] = declare_collection()
    territory_geometries: list[TerritoryGeometryRecord] = declare_collection()
    territory_events: list[TerritoryEventRecord] = declare_collection()
