from lampstand.auth.context import RequestContext
from lampstand.people.models import Group, Person
from lampstand.people.schemas import GroupRecord, PersonRecord, ProfileRecord
from lampstand.sync.sources import Partitions, PartitionSource


def load_people(context: RequestContext, partitions: Partitions) -> None:
    people = context.list_rows(Person)
    visible_profiles = people if context.is_elder else [context.person]
    partition = partitions[""]
    partition.people = [PersonRecord.model_validate(person) for person in people]
    partition.profiles = [ProfileRecord.model_validate(person) for person in visible_profiles]
    partition.groups = [GroupRecord.model_validate(group) for group in context.list_rows(Group)]


SOURCES = [PartitionSource("people", load_people)]
