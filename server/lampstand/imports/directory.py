"""The congregation's people and pioneer enrolments, loaded once per import."""

from collections import defaultdict
from uuid import UUID

from sqlmodel import col

from lampstand.auth.context import CongregationContext
from lampstand.imports.text import build_key
from lampstand.people.models import Person
from lampstand.reports.models import PioneerEnrolment, ReportCategory

MONTHLY_GOALS = {ReportCategory.AUXILIARY: 30, ReportCategory.REGULAR: 50, ReportCategory.SPECIAL: 100}


def build_name_key(first_name: str, last_name: str) -> str:
    return build_key(first_name + last_name)


def build_enrolment(
    person: Person, category: ReportCategory, *, start_month: str, end_month: str | None
) -> PioneerEnrolment:
    return PioneerEnrolment(
        congregation_id=person.congregation_id,
        person_id=person.id,
        category=category,
        start_month=start_month,
        end_month=end_month,
        monthly_goal=MONTHLY_GOALS[category],
    )


class Directory:
    def __init__(self, context: CongregationContext) -> None:
        self.people_by_name_key: dict[str, list[Person]] = defaultdict(list)
        self.enrolments_by_person_id: dict[UUID, list[PioneerEnrolment]] = defaultdict(list)
        self.people_by_id = {
            person.id: person for person in context.list_rows(Person, ~col(Person.is_erased))
        }
        for person in self.people_by_id.values():
            self.people_by_name_key[build_name_key(person.first_name, person.last_name)].append(person)
        for enrolment in context.list_rows(PioneerEnrolment):
            self.enrolments_by_person_id[enrolment.person_id].append(enrolment)

    def list_namesakes(self, first_name: str, last_name: str) -> list[Person]:
        return self.people_by_name_key.get(build_name_key(first_name, last_name), [])
