from sqlalchemy import bindparam
from sqlmodel import col, or_

from lampstand.auth.context import RequestContext
from lampstand.notices.models import Notice, NoticeRead
from lampstand.notices.schemas import NoticeReadRecord, NoticeRecord
from lampstand.sync.records import list_records, match_caller
from lampstand.sync.sources import Partitions, PartitionSource, is_own_partition

IS_CURRENT = or_(col(Notice.expires_at).is_(None), col(Notice.expires_at) >= bindparam("today"))


def load_notices(context: RequestContext, partitions: Partitions) -> None:
    partitions[""].notices = list_records(context, NoticeRecord, Notice, IS_CURRENT, today=context.today)


def load_notice_reads(context: RequestContext, partitions: Partitions) -> None:
    partitions[str(context.person.id)].notice_reads = list_records(
        context, NoticeReadRecord, NoticeRead, match_caller(NoticeRead.person_id)
    )


SOURCES = [
    PartitionSource("notices", load_notices),
    PartitionSource("notifications", load_notice_reads, is_own_partition),
]
