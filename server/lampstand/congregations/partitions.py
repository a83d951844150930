from lampstand.auth.context import RequestContext
from lampstand.auth.secrets import decrypt_secret
from lampstand.congregations.schemas import CongregationRecord
from lampstand.people.models import Right
from lampstand.sync.sources import Partitions, PartitionSource


def load_congregation(context: RequestContext, partitions: Partitions) -> None:
    congregation = context.congregation
    can_see_code = context.has_right(Right.PEOPLE)
    code = decrypt_secret(context.settings, congregation.encrypted_code) if can_see_code else None
    partitions[""].congregations.append(CongregationRecord(**congregation.model_dump(), code=code))


SOURCES = [PartitionSource("congregation", load_congregation)]
