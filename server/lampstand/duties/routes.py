from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from lampstand.auth.access import Access
from lampstand.duties import service
from lampstand.duties.schemas import DutyAssignments, DutyTiming, NewDuties
from lampstand.people.models import Right
from lampstand.sync.transaction import WriteResult, authorize_write, commit_write
from lampstand.sync.write import RequestWrite

router = APIRouter(tags=["duties"])

DutiesWrite = Annotated[RequestWrite, authorize_write(Access(right=Right.DUTIES))]


@router.post("/duties")
def create_duties(write: DutiesWrite, body: NewDuties) -> WriteResult:
    service.create_duties(write, values=body.duties)
    return commit_write(write)


@router.post("/duties/assignments")
def assign_duties(write: DutiesWrite, body: DutyAssignments) -> WriteResult:
    service.assign_duties(write, assignments=body.assignments)
    return commit_write(write)


@router.put("/duties/{duty_id}")
def reschedule_duty(write: DutiesWrite, duty_id: UUID, body: DutyTiming) -> WriteResult:
    service.reschedule_duty(write, duty_id=duty_id, timing=body)
    return commit_write(write)


@router.delete("/duties/{duty_id}")
def delete_duty(write: DutiesWrite, duty_id: UUID) -> WriteResult:
    service.delete_duty(write, duty_id=duty_id)
    return commit_write(write)
