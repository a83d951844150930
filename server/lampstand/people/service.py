from uuid import UUID

from sqlmodel import col, func, select

from lampstand.auth.context import CongregationContext
from lampstand.errors import ApiError
from lampstand.people.models import Group, Person
from lampstand.people.schemas import NewPerson, PersonInput
from lampstand.sync.write import RequestWrite

MAX_PERSON_COUNT = 1000


def check_person_limit(context: CongregationContext, *, added_count: int) -> None:
    query = select(func.count()).where(
        Person.congregation_id == context.congregation.id, ~col(Person.is_erased)
    )
    if context.database.exec(query).one() + added_count > MAX_PERSON_COUNT:
        message = f"A congregation holds at most {MAX_PERSON_COUNT} people."
        raise ApiError(422, "too_many_people", message, {"limit": MAX_PERSON_COUNT})


def check_group(context: CongregationContext, group_id: UUID | None) -> None:
    if group_id is not None:
        context.get_row(Group, group_id)


def create_person(write: RequestWrite, *, values: NewPerson) -> None:
    check_person_limit(write, added_count=1)
    check_group(write, values.group_id)
    write.create_row(Person(congregation_id=write.congregation.id, **values.model_dump()))


def update_person(write: RequestWrite, *, person_id: UUID, values: PersonInput) -> None:
    check_group(write, values.group_id)
    write.update_row(write.get_row(Person, person_id), values.model_dump())
