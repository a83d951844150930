from sqlmodel import col, or_

from lampstand.auth.context import RequestContext
from lampstand.notices.models import Notice, NoticeRead
from lampstand.notices.schemas import NoticeReadRecord, NoticeRecord
from lampstand.sync.sources import Partitions, PartitionSource, is_own_partition


def load_notices(context: RequestContext, partitions: Partitions) -> None:
    is_current = or_(col(Notice.expires_at).is_(None), col(Notice.expires_at) >= context.today)
    partitions[""].notices = context.list_records(NoticeRecord, Notice, is_current)


def load_notice_reads(context: RequestContext, partitions: Partitions) -> None:
    partitions[str(context.person.id)].notice_reads = context.list_records(
        NoticeReadRecord, NoticeRead, NoticeRead.person_id == context.person.id
    )


SOURCES = [
    PartitionSource("notices", load_notices),
    PartitionSource("notifications", load_notice_reads, is_own_partition),
]
