from collections.abc import Sequence

from sqlmodel import col

from lampstand.auth.context import CongregationContext
from lampstand.errors import ApiError
from lampstand.people.models import Person, Role


def list_active_admins(context: CongregationContext) -> Sequence[Person]:
    return context.list_rows(Person, Person.role == Role.ADMIN, col(Person.active).is_(True))


def check_not_last_admin(context: CongregationContext, person: Person) -> None:
    """Raise a 422 if `person` is the congregation's only active admin."""
    if [admin.id for admin in list_active_admins(context)] == [person.id]:
        raise ApiError(422, "last_admin", f"Person {person.id} is the only active admin.")
