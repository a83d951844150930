from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from lampstand.auth.access import Access
from lampstand.people import deactivation, service
from lampstand.people.lookup import get_person
from lampstand.people.models import Right
from lampstand.people.schemas import (
    EligibilityChanges,
    NewPerson,
    PersonalCodeRequest,
    PersonalCodes,
    PersonInput,
)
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


@router.post("/people/{person_id}/deactivation")
def deactivate_person(write: PeopleWrite, person_id: UUID) -> WriteResult:
    person = get_person(write, person_id)
    service.check_can_manage_access(write, person)
    deactivation.deactivate_person(write, person)
    return commit_write(write)


@router.delete("/people/{person_id}/deactivation")
def reactivate_person(write: PeopleWrite, person_id: UUID) -> WriteResult:
    person = get_person(write, person_id)
    service.check_can_manage_access(write, person)
    deactivation.reactivate_person(write, person)
    return commit_write(write)


@router.post("/eligibility-changes")
def change_eligibility(write: PeopleWrite, body: EligibilityChanges) -> WriteResult:
    service.change_eligibility(write, changes=body.changes)
    return commit_write(write)


@router.post("/personal-codes")
def issue_personal_codes(write: PeopleWrite, body: PersonalCodeRequest) -> PersonalCodes:
    codes = service.issue_codes(write, person_ids=body.person_ids)
    version = commit_write(write).congregation_version
    return PersonalCodes(congregation_version=version, codes_by_person_id=codes)
