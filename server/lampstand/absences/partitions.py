from sqlalchemy import bindparam
from sqlmodel import col

from lampstand.absences.models import Absence
from lampstand.absences.schemas import AbsenceRecord
from lampstand.auth.context import RequestContext
from lampstand.clock import add_months, get_first_day
from lampstand.sync.records import list_records, match_caller
from lampstand.sync.sources import Partitions, PartitionSource

IS_RECENT = col(Absence.end_date) >= bindparam("first_day")


def load_absences(context: RequestContext, partitions: Partitions) -> None:
    """Load the absences that end last month or later: everyone's for an elder, else the caller's."""
    is_visible = context.is_elder or match_caller(Absence.person_id)
    first_day = get_first_day(add_months(context.current_month, -1))
    partitions[""].absences = list_records(
        context, AbsenceRecord, Absence, is_visible, IS_RECENT, first_day=first_day
    )


SOURCES = [PartitionSource("absences", load_absences)]
