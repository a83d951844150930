from uuid import UUID

from sqlmodel import col, func, select

from lampstand.auth.context import CongregationContext, RequestContext
from lampstand.errors import ApiError
from lampstand.groups.membership import check_group, move_people
from lampstand.people.codes import issue_personal_codes
from lampstand.people.eligibility import get_active_person
from lampstand.people.lookup import get_people, get_person
from lampstand.people.models import MAX_PERSON_COUNT, Eligibility, Person, Role
from lampstand.people.schemas import EligibilityChange, NewPerson, PersonInput
from lampstand.sync.write import RequestWrite


def check_person_limit(context: CongregationContext, *, added_count: int) -> None:
    query = select(func.count()).where(
        Person.congregation_id == context.congregation.id, ~col(Person.is_erased)
    )
    if context.database.exec(query).one() + added_count > MAX_PERSON_COUNT:
        message = f"A congregation holds at most {MAX_PERSON_COUNT} people."
        raise ApiError(422, "too_many_people", message, {"limit": MAX_PERSON_COUNT})


def check_can_manage_access(context: RequestContext, person: Person) -> None:
    """An elder who held another elder's code could sign in with that elder's rights."""
    if person.role != Role.PUBLISHER and not context.is_admin:
        message = f"Only an admin manages the access of person {person.id}, whose role is {person.role}."
        raise ApiError(403, "admin_required", message, {"personId": person.id})


def create_person(write: RequestWrite, *, values: NewPerson) -> None:
    check_person_limit(write, added_count=1)
    check_group(write, values.group_id)
    write.create_row(Person(congregation_id=write.congregation.id, **values.model_dump()))


def update_person(write: RequestWrite, *, person_id: UUID, values: PersonInput) -> None:
    person = get_person(write, person_id)
    write.update_row(person, values.model_dump(exclude={"group_id"}))
    move_people(write, [person], group_id=values.group_id)


def change_eligibility(write: RequestWrite, *, changes: list[EligibilityChange]) -> None:
    """Apply `changes` without a conflict check, since each names only the values that it adds or removes."""
    people = {person.id: person for person in get_people(write, [change.person_id for change in changes])}
    for change in changes:
        person = people[change.person_id]
        values = {*person.eligibility, *change.added} - set(change.removed)
        write.save_row(person, {"eligibility": [value for value in Eligibility if value in values]})


def issue_codes(write: RequestWrite, *, person_ids: list[UUID]) -> dict[UUID, str]:
    people = get_people(write, person_ids)
    for person in people:
        check_can_manage_access(write, get_active_person(write, person.id))
    return issue_personal_codes(write, people)
