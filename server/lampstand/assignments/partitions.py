from lampstand.assignments.models import Decline
from lampstand.assignments.schemas import DeclineRecord
from lampstand.auth.context import RequestContext
from lampstand.sync.records import list_records, match_caller
from lampstand.sync.sources import Partitions, PartitionSource


def load_declines(context: RequestContext, partitions: Partitions) -> None:
    is_visible = context.is_elder or match_caller(Decline.person_id)
    partitions[""].declines = list_records(context, DeclineRecord, Decline, is_visible)


SOURCES = [PartitionSource("declines", load_declines)]
