import datetime
from typing import Annotated
from uuid import UUID

from lampstand.schemas import NearDate, RequestModel, ResponseModel, constrain_text, declare_collection


class NoticeInput(RequestModel):
    title: Annotated[str, constrain_text(200, min_length=1)]
    body: Annotated[str, constrain_text(5000)]
    pinned: bool
    expires_at: NearDate | None


class NewNotice(NoticeInput):
    id: UUID


class NoticeRecord(ResponseModel):
    id: UUID
    title: str
    body: str
    pinned: bool
    expires_at: datetime.date | None
    author_id: UUID
    created_at: datetime.datetime


class NoticeReadRecord(ResponseModel):
    id: UUID
    notice_id: UUID
    person_id: UUID
    read_at: datetime.datetime


class NoticeCollections(ResponseModel):
    notices: list[NoticeRecord] = declare_collection()
    notice_reads: list[NoticeReadRecord] = declare_collection()
