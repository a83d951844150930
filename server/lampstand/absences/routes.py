from uuid import UUID

from fastapi import APIRouter

from lampstand.absences import service
from lampstand.absences.schemas import AbsenceInput, NewAbsence
from lampstand.sync.transaction import MemberWrite, WriteResult, commit_write

router = APIRouter(tags=["absences"])


@router.post("/absences")
def create_absence(write: MemberWrite, body: NewAbsence) -> WriteResult:
    service.create_absence(write, values=body)
    return commit_write(write)


@router.put("/absences/{absence_id}")
def update_absence(write: MemberWrite, absence_id: UUID, body: AbsenceInput) -> WriteResult:
    service.update_absence(write, absence_id=absence_id, values=body)
    return commit_write(write)


@router.delete("/absences/{absence_id}")
def delete_absence(write: MemberWrite, absence_id: UUID) -> WriteResult:
    service.delete_absence(write, absence_id=absence_id)
    return commit_write(write)
