from uuid import UUID

from fastapi import APIRouter

from lampstand.audit import service
from lampstand.audit.schemas import AuditPage
from lampstand.auth.access import AdminRead

router = APIRouter(tags=["audit"])


@router.get("/audit-entries")
def list_audit_entries(context: AdminRead, before: UUID | None = None) -> AuditPage:
    """Return a page of entries, newest first, that starts after the entry with the id `before`."""
    return service.load_audit_page(context, before_id=before)
