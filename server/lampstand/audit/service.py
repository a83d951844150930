from uuid import UUID

from lampstand.audit.models import AuditAction, AuditEntry
from lampstand.sync.write import Write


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
