from uuid import UUID

from lampstand.auth.context import CongregationContext
from lampstand.errors import ApiError
from lampstand.people.models import Eligibility, Person


def get_active_person(context: CongregationContext, person_id: UUID) -> Person:
    person = context.get_row(Person, person_id)
    if not person.active:
        raise ApiError(422, "person_inactive", f"Person {person_id} is deactivated.", {"personId": person_id})
    return person


def get_eligible_person(context: CongregationContext, person_id: UUID, eligibility: Eligibility) -> Person:
    person = get_active_person(context, person_id)
    if eligibility not in person.eligibility:
        message = f"The eligibility of person {person_id} does not include {eligibility}."
        raise ApiError(422, "person_not_eligible", message, {"personId": person_id})
    return person
