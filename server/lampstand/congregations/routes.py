from fastapi import APIRouter

from lampstand.auth.anonymous import Anonymous
from lampstand.auth.recent_mfa import VerifiedAdminWrite
from lampstand.congregations import service
from lampstand.congregations.schemas import CongregationInput, CreatedCongregation, NewCongregation
from lampstand.sync.transaction import AdminWrite, WriteResult, commit_write

router = APIRouter(tags=["congregations"])


@router.post("/congregations")
def create_congregation(context: Anonymous, body: NewCongregation) -> CreatedCongregation:
    return service.create_congregation(context, body)


@router.put("/congregation")
def update_congregation(write: AdminWrite, body: CongregationInput) -> WriteResult:
    service.update_congregation(write, body)
    return commit_write(write)


@router.delete("/congregation", status_code=204)
def delete_congregation(write: VerifiedAdminWrite) -> None:
    """Delete the congregation. The foreign keys cascade to every row that belongs to it."""
    write.database.delete(write.congregation)
    write.database.commit()
