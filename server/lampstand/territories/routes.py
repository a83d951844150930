from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from lampstand.auth.access import Access, authorize_read
from lampstand.auth.context import RequestContext
from lampstand.people.models import Right
from lampstand.schemas import UploadedFile
from lampstand.sync.transaction import MemberWrite, WriteResult, authorize_write, commit_write
from lampstand.sync.write import RequestWrite
from lampstand.territories import events, importing, service
from lampstand.territories.schemas import (
    NewTerritory,
    NewTerritoryEvent,
    TerritoryDueDate,
    TerritoryImportPreview,
    TerritoryInput,
)

router = APIRouter(tags=["territories"])

TerritoriesRead = Annotated[RequestContext, authorize_read(Access(right=Right.TERRITORIES))]
TerritoriesWrite = Annotated[RequestWrite, authorize_write(Access(right=Right.TERRITORIES))]


@router.post("/territories")
def create_territory(write: TerritoriesWrite, body: NewTerritory) -> WriteResult:
    service.create_territory(write, values=body)
    return commit_write(write)


@router.put("/territories/{territory_id}")
def update_territory(write: TerritoriesWrite, territory_id: UUID, body: TerritoryInput) -> WriteResult:
    service.update_territory(write, territory_id=territory_id, values=body)
    return commit_write(write)


@router.delete("/territories/{territory_id}")
def delete_territory(write: TerritoriesWrite, territory_id: UUID) -> WriteResult:
    service.delete_territory(write, territory_id=territory_id)
    return commit_write(write)


@router.post("/territories/{territory_id}/events")
def record_territory_event(write: MemberWrite, territory_id: UUID, body: NewTerritoryEvent) -> WriteResult:
    events.record_event(write, territory_id=territory_id, values=body)
    return commit_write(write)


@router.put("/territories/{territory_id}/due-date")
def change_territory_due_date(
    write: TerritoriesWrite, territory_id: UUID, body: TerritoryDueDate
) -> WriteResult:
    events.change_due_date(write, territory_id=territory_id, due_at=body.due_at)
    return commit_write(write)


@router.post("/imports/territories/preview")
def preview_territory_import(context: TerritoriesRead, body: UploadedFile) -> TerritoryImportPreview:
    return TerritoryImportPreview(items=importing.plan_import(context, file=body))


@router.post("/imports/territories")
def import_territories(write: TerritoriesWrite, body: UploadedFile) -> WriteResult:
    importing.import_territories(write, file=body)
    return commit_write(write)
