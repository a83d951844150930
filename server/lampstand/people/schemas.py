from typing import Annotated
from uuid import UUID

from pydantic import Field

from lampstand.people.models import MAX_PERSON_COUNT, Eligibility, Gender, Privilege, Right, Role
from lampstand.schemas import (
    AnyMonth,
    Name,
    OptionalName,
    RequestModel,
    ResponseModel,
    UuidText,
    constrain_text,
    declare_collection,
)

MAX_PHONE_LENGTH = 40

PersonIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_PERSON_COUNT)]
EligibilityList = Annotated[list[Eligibility], Field(max_length=len(Eligibility))]


class PersonInput(RequestModel):
    first_name: Name
    last_name: Name
    gender: Gender | None
    privileges: list[Privilege] = Field(max_length=len(Privilege))
    eligibility: EligibilityList
    group_id: UUID | None
    household_id: UUID | None
    publisher_since: AnyMonth | None
    phone: Annotated[str, constrain_text(MAX_PHONE_LENGTH)]
    email: OptionalName


class NewPerson(PersonInput):
    id: UUID


class EligibilityChange(RequestModel):
    person_id: UUID
    added: EligibilityList
    removed: EligibilityList


class EligibilityChanges(RequestModel):
    changes: list[EligibilityChange] = Field(min_length=1, max_length=MAX_PERSON_COUNT)


class PersonalCodeRequest(RequestModel):
    person_ids: PersonIds


class PersonalCodes(ResponseModel):
    congregation_version: int
    codes_by_person_id: dict[UUID, str]


class PersonRecord(ResponseModel):
    """What every member of the congregation sees of a person."""

    id: UuidText
    first_name: str
    last_name: str
    group_id: UuidText | None
    active: bool
    is_erased: bool


class ProfileRecord(ResponseModel):
    """What only elders, and the person with this `id`, see of that person."""

    id: UUID
    gender: Gender | None
    role: Role
    rights: list[Right]
    privileges: list[Privilege]
    eligibility: list[Eligibility]
    household_id: UUID | None
    publisher_since: str | None
    phone: str
    email: str
    has_code: bool
    has_signed_in: bool


class GroupRecord(ResponseModel):
    id: UUID
    name: str
    overseer_id: UUID | None
    assistant_id: UUID | None


class PeopleCollections(ResponseModel):
    people: list[PersonRecord] = declare_collection()
    profiles: list[ProfileRecord] = declare_collection()
    groups: list[GroupRecord] = declare_collection()
