import datetime
from uuid import UUID

from lampstand.notifications.models import PersonalRow
from lampstand.tables import SyncedRow, declare_reference


class Notice(SyncedRow, table=True):
    __tablename__ = "notices"

    title: str
    body: str = ""
    pinned: bool = False
    # The last day on which the notice is shown, in the congregation's time zone.
    expires_at: datetime.date | None = None
    author_id: UUID = declare_reference("people")
    created_at: datetime.datetime

    def get_partition_key(self) -> str:
        return "notices"


class NoticeRead(PersonalRow, table=True):
    """Its id is `uuid5(notice_id, person_id)`."""

    __tablename__ = "notice_reads"

    notice_id: UUID = declare_reference("notices")
    read_at: datetime.datetime
