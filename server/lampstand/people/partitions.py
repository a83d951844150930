from lampstand.auth.context import RequestContext
from lampstand.people.models import Group, Person
from lampstand.people.schemas import GroupRecord, PersonRecord, ProfileRecord
from lampstand.sync.records import list_records
from lampstand.sync.sources import Partitions, PartitionSource


def load_people(context: RequestContext, partitions: Partitions) -> None:
    partition = partitions[""]
    partition.people = list_records(context, PersonRecord, Person)
    profiled_people = context.list_rows(Person) if context.is_elder else [context.person]
    partition.profiles = [ProfileRecord.model_validate(person) for person in profiled_people]
    partition.groups = list_records(context, GroupRecord, Group)


SOURCES = [PartitionSource("people", load_people)]
