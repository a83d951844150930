from sqlmodel import col, or_

from lampstand.auth.context import RequestContext
from lampstand.notices.models import Notice, NoticeRead
from lampstand.notices.schemas import NoticeReadRecord, NoticeRecord
from lampstand.sync.sources import Partitions, PartitionSource, is_own_partition


def load_notices(context: RequestContext, partitions: Partitions) -> None:
    is_current = or_(col(Notice.expires_at).is_(None), col(Notice.expires_at) >= context.today)
    partitions[""].notices = [
        NoticeRecord.model_validate(notice) for notice in context.list_rows(Notice, is_current)
    ]


def load_notice_reads(context: RequestContext, partitions: Partitions) -> None:
    reads = context.list_rows(NoticeRead, NoticeRead.person_id == context.person.id)
    partitions[str(context.person.id)].notice_reads = [
        NoticeReadRecord.model_validate(read) for read in reads
    ]


SOURCES = [
    PartitionSource("notices", load_notices),
    PartitionSource("notifications", load_notice_reads, is_own_partition),
]
