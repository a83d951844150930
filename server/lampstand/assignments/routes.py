from uuid import UUID

from fastapi import APIRouter

from lampstand.assignments import service
from lampstand.assignments.schemas import DeclineInput
from lampstand.sync.transaction import ElderWrite, MemberWrite, WriteResult, commit_write

router = APIRouter(tags=["assignments"])


@router.post("/declines")
def decline_assignment(write: MemberWrite, body: DeclineInput) -> WriteResult:
    service.decline_assignment(write, values=body)
    return commit_write(write)


@router.delete("/declines/{decline_id}")
def withdraw_decline(write: MemberWrite, decline_id: UUID) -> WriteResult:
    service.withdraw_decline(write, decline_id=decline_id)
    return commit_write(write)


@router.post("/declines/{decline_id}/acknowledgement")
def acknowledge_decline(write: ElderWrite, decline_id: UUID) -> WriteResult:
    service.acknowledge_decline(write, decline_id=decline_id)
    return commit_write(write)
