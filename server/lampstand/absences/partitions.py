from sqlmodel import col

from lampstand.absences.models import Absence
from lampstand.absences.schemas import AbsenceRecord
from lampstand.auth.context import RequestContext
from lampstand.clock import add_months, get_first_day
from lampstand.sync.sources import Partitions, PartitionSource


def load_absences(context: RequestContext, partitions: Partitions) -> None:
    """Load the absences that end last month or later: everyone's for an elder, else the caller's."""
    conditions = [col(Absence.end_date) >= get_first_day(add_months(context.current_month, -1))]
    if not context.is_elder:
        conditions.append(col(Absence.person_id) == context.person.id)
    partitions[""].absences = context.list_records(AbsenceRecord, Absence, *conditions)


SOURCES = [PartitionSource("absences", load_absences)]
