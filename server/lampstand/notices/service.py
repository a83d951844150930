from uuid import UUID, uuid5

from sqlmodel import func, select

from lampstand.errors import ApiError
from lampstand.notices.models import Notice, NoticeRead
from lampstand.notices.schemas import NewNotice, NoticeInput
from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import delete_notifications, notify_everyone
from lampstand.notifications.service import mark_notifications_read
from lampstand.sync.write import RequestWrite, Write

MAX_NOTICE_COUNT = 200


def check_expiry(write: Write, values: NoticeInput) -> None:
    if values.expires_at is not None and values.expires_at < write.today:
        raise ApiError(422, "expiry_in_past", f"expiresAt {values.expires_at} is before {write.today}.")


def check_notice_limit(write: Write) -> None:
    query = select(func.count()).where(Notice.congregation_id == write.congregation.id)
    if write.database.exec(query).one() >= MAX_NOTICE_COUNT:
        message = f"A congregation holds at most {MAX_NOTICE_COUNT} notices."
        raise ApiError(422, "too_many_notices", message, {"limit": MAX_NOTICE_COUNT})


def post_notice(write: RequestWrite, *, values: NewNotice) -> None:
    check_expiry(write, values)
    check_notice_limit(write)
    write.create_row(
        Notice(
            congregation_id=write.congregation.id,
            author_id=write.person.id,
            created_at=write.now,
            **values.model_dump(),
        )
    )
    notify_everyone(write, NotificationType.NOTICE_POSTED, {"noticeId": values.id})


def update_notice(write: RequestWrite, *, notice_id: UUID, values: NoticeInput) -> None:
    check_expiry(write, values)
    write.update_row(write.get_row(Notice, notice_id), values.model_dump())


def delete_notice(write: Write, notice: Notice) -> None:
    for read in write.list_rows(NoticeRead, NoticeRead.notice_id == notice.id):
        write.delete_row(read)
    delete_notifications(write, NotificationType.NOTICE_POSTED, {"noticeId": str(notice.id)})
    write.delete_row(notice)


def mark_notice_read(write: RequestWrite, *, notice_id: UUID) -> None:
    """Mark the notice and its notification. A notice deleted while the phone was offline is ignored."""
    read_id = uuid5(notice_id, str(write.person.id))
    if write.find_row(Notice, notice_id) is None or write.find_row(NoticeRead, read_id):
        return
    write.save_row(
        NoticeRead(
            id=read_id,
            congregation_id=write.congregation.id,
            person_id=write.person.id,
            notice_id=notice_id,
            read_at=write.now,
        )
    )
    mark_notifications_read(
        write, lambda notification: notification.parameters.get("noticeId") == str(notice_id)
    )
