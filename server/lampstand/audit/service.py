from uuid import UUID

from sqlmodel import col, select, tuple_

from lampstand.audit.models import AuditAction, AuditEntry
from lampstand.audit.schemas import AuditEntryRecord, AuditPage
from lampstand.auth.context import CongregationContext
from lampstand.sync.write import Write

PAGE_SIZE = 50


def record_audit_entry(
    write: Write, action: AuditAction, *, person_id: UUID | None = None, detail: str = ""
) -> None:
    write.database.add(
        AuditEntry(
            congregation_id=write.congregation.id,
            action=action,
            author_id=write.author_id,
            person_id=person_id,
            detail=detail,
            created_at=write.now,
        )
    )


def load_audit_page(context: CongregationContext, *, before_id: UUID | None) -> AuditPage:
    query = (
        select(AuditEntry)
        .where(AuditEntry.congregation_id == context.congregation.id)
        .order_by(col(AuditEntry.created_at).desc(), col(AuditEntry.id).desc())
        .limit(PAGE_SIZE + 1)
    )
    if before_id:
        last_entry = context.get_row(AuditEntry, before_id)
        query = query.where(
            tuple_(AuditEntry.created_at, AuditEntry.id) < (last_entry.created_at, last_entry.id)
        )
    entries = [AuditEntryRecord.model_validate(entry) for entry in context.database.exec(query)]
    return AuditPage(entries=entries[:PAGE_SIZE], has_more=len(entries) > PAGE_SIZE)
