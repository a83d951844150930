from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col

from lampstand.auth.context import CongregationContext
from lampstand.errors import NotFoundError
from lampstand.people.models import Person


def get_people(context: CongregationContext, person_ids: Collection[UUID]) -> Sequence[Person]:
    """Load `person_ids` in one query. An unknown id, or that of an erased person, is a 404."""
    people = context.list_rows(Person, col(Person.id).in_(person_ids), ~col(Person.is_erased))
    if missing_ids := set(person_ids) - {person.id for person in people}:
        raise NotFoundError("Person", missing_ids.pop())
    return people


def get_person(context: CongregationContext, person_id: UUID) -> Person:
    return get_people(context, [person_id])[0]
