from lampstand.assignments.models import Decline
from lampstand.assignments.schemas import DeclineRecord
from lampstand.auth.context import RequestContext
from lampstand.sync.sources import Partitions, PartitionSource


def load_declines(context: RequestContext, partitions: Partitions) -> None:
    conditions = [] if context.is_elder else [Decline.person_id == context.person.id]
    partitions[""].declines = context.list_records(DeclineRecord, Decline, *conditions)


SOURCES = [PartitionSource("declines", load_declines)]
