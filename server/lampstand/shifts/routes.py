from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lampstand.auth.access import Access
from lampstand.people.models import Right
from lampstand.shifts import signups, slots
from lampstand.shifts.schemas import NewShiftSignup, NewShiftSlot, ShiftSlotInput
from lampstand.sync.transaction import MemberWrite, WriteResult, authorize_write, commit_write
from lampstand.sync.write import RequestWrite

router = APIRouter(tags=["shifts"])

ShiftsWrite = Annotated[RequestWrite, authorize_write(Access(right=Right.SHIFTS))]
IncludesFollowing = Annotated[bool, Query(alias="includesFollowing")]


@router.post("/shifts")
def create_shift(write: ShiftsWrite, body: NewShiftSlot) -> WriteResult:
    slots.create_slots(write, values=body)
    return commit_write(write)


@router.put("/shifts/{slot_id}")
def update_shift(
    write: ShiftsWrite, slot_id: UUID, body: ShiftSlotInput, includes_following: IncludesFollowing = False
) -> WriteResult:
    slots.update_slots(write, slot_id=slot_id, values=body, includes_following=includes_following)
    return commit_write(write)


@router.delete("/shifts/{slot_id}")
def cancel_shift(
    write: ShiftsWrite, slot_id: UUID, includes_following: IncludesFollowing = False
) -> WriteResult:
    slots.cancel_slots(write, slot_id=slot_id, includes_following=includes_following)
    return commit_write(write)


@router.post("/shifts/{slot_id}/signups")
def add_signup(write: MemberWrite, slot_id: UUID, body: NewShiftSignup) -> WriteResult:
    signups.add_signup(write, slot_id=slot_id, person_id=body.person_id)
    return commit_write(write)


@router.delete("/shifts/{slot_id}/signups/{person_id}")
def remove_signup(write: MemberWrite, slot_id: UUID, person_id: UUID) -> WriteResult:
    signups.remove_signup(write, slot_id=slot_id, person_id=person_id)
    return commit_write(write)
