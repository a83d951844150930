from uuid import UUID

from lampstand.sync.write import RequestWrite
from lampstand.territories.models import Territory, TerritoryEvent, TerritoryGeometry
from lampstand.territories.schemas import NewTerritory, TerritoryInput
from lampstand.territories.territory_index import TerritoryIndex


def build_rows(congregation_id: UUID, values: NewTerritory) -> tuple[Territory, TerritoryGeometry]:
    return (
        Territory(id=values.id, congregation_id=congregation_id, number=values.number, name=values.name),
        TerritoryGeometry(id=values.id, congregation_id=congregation_id, polygon=values.polygon.model_dump()),
    )


def create_territory(write: RequestWrite, *, values: NewTerritory) -> None:
    TerritoryIndex(write, excluded_id=values.id).add_territory(values.number, values.polygon.ring)
    for row in build_rows(write.congregation.id, values):
        write.create_row(row)


def update_territory(write: RequestWrite, *, territory_id: UUID, values: TerritoryInput) -> None:
    territory = write.get_row(Territory, territory_id)
    TerritoryIndex(write, excluded_id=territory_id).add_territory(values.number, values.polygon.ring)
    write.update_row(territory, {"number": values.number, "name": values.name})
    write.save_row(write.get_row(TerritoryGeometry, territory_id), {"polygon": values.polygon.model_dump()})


def delete_territory(write: RequestWrite, *, territory_id: UUID) -> None:
    territory = write.get_row(Territory, territory_id)
    write.check_conflict(territory)
    for event in write.list_rows(TerritoryEvent, TerritoryEvent.territory_id == territory_id):
        write.delete_row(event)
    write.delete_row(write.get_row(TerritoryGeometry, territory_id))
    write.delete_row(territory)
