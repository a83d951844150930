from sqlmodel import col

from lampstand.notices.models import Notice
from lampstand.notices.service import delete_notice
from lampstand.sync.write import Write


def delete_expired_notices(write: Write) -> None:
    for notice in write.list_rows(Notice, col(Notice.expires_at) < write.today):
        delete_notice(write, notice)
