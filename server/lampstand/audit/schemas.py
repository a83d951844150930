from datetime import datetime
from uuid import UUID

from lampstand.audit.models import AuditAction
from lampstand.schemas import ResponseModel


class AuditEntryRecord(ResponseModel):
    id: UUID
    action: AuditAction
    author_id: UUID | None
    person_id: UUID | None
    detail: str
    created_at: datetime


class AuditPage(ResponseModel):
    entries: list[AuditEntryRecord]
    has_more: bool
