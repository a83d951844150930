from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from lampstand.auth.access import Access
from lampstand.people import service
from lampstand.people.models import Right
from lampstand.people.schemas import NewPerson, PersonInput
from lampstand.sync.transaction import WriteResult, authorize_write, commit_write
from lampstand.sync.write import RequestWrite

router = APIRouter(tags=["people"])

PeopleWrite = Annotated[RequestWrite, authorize_write(Access(right=Right.PEOPLE))]


@router.post("/people")
def create_person(write: PeopleWrite, body: NewPerson) -> WriteResult:
    service.create_person(write, values=body)
    return commit_write(write)


@router.put("/people/{person_id}")
def update_person(write: PeopleWrite, person_id: UUID, body: PersonInput) -> WriteResult:
    service.update_person(write, person_id=person_id, values=body)
    return commit_write(write)
