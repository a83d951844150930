from uuid import UUID

from fastapi import APIRouter

from lampstand.groups import service
from lampstand.groups.membership import move_people
from lampstand.groups.schemas import GroupInput, GroupMove, NewGroup
from lampstand.people.lookup import get_people
from lampstand.people.routes import PeopleWrite
from lampstand.sync.transaction import WriteResult, commit_write

router = APIRouter(tags=["groups"])


@router.post("/groups")
def create_group(write: PeopleWrite, body: NewGroup) -> WriteResult:
    service.create_group(write, values=body)
    return commit_write(write)


@router.put("/groups/{group_id}")
def update_group(write: PeopleWrite, group_id: UUID, body: GroupInput) -> WriteResult:
    service.update_group(write, group_id=group_id, values=body)
    return commit_write(write)


@router.delete("/groups/{group_id}")
def delete_group(write: PeopleWrite, group_id: UUID) -> WriteResult:
    service.delete_group(write, group_id=group_id)
    return commit_write(write)


@router.post("/group-moves")
def move_group_members(write: PeopleWrite, body: GroupMove) -> WriteResult:
    move_people(write, get_people(write, body.person_ids), group_id=body.group_id)
    return commit_write(write)
