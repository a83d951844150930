from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from lampstand.auth.access import Access
from lampstand.notices import service
from lampstand.notices.models import Notice
from lampstand.notices.schemas import NewNotice, NoticeInput
from lampstand.people.models import Right
from lampstand.sync.transaction import MemberWrite, WriteResult, authorize_write, commit_write
from lampstand.sync.write import RequestWrite

router = APIRouter(tags=["notices"])

NoticesWrite = Annotated[RequestWrite, authorize_write(Access(right=Right.NOTICES))]


@router.post("/notices")
def post_notice(write: NoticesWrite, body: NewNotice) -> WriteResult:
    service.post_notice(write, values=body)
    return commit_write(write)


@router.put("/notices/{notice_id}")
def update_notice(write: NoticesWrite, notice_id: UUID, body: NoticeInput) -> WriteResult:
    service.update_notice(write, notice_id=notice_id, values=body)
    return commit_write(write)


@router.delete("/notices/{notice_id}")
def delete_notice(write: NoticesWrite, notice_id: UUID) -> WriteResult:
    notice = write.get_row(Notice, notice_id)
    write.check_conflict(notice)
    service.delete_notice(write, notice)
    return commit_write(write)


@router.put("/notices/{notice_id}/read")
def mark_notice_read(write: MemberWrite, notice_id: UUID) -> WriteResult:
    service.mark_notice_read(write, notice_id=notice_id)
    return commit_write(write)
