from uuid import UUID

from fastapi import APIRouter

from lampstand.admin import erasure, roles
from lampstand.admin.export import build_export_files
from lampstand.admin.schemas import AccessChange, Export, ExportInput, RightsInput, RoleInput
from lampstand.audit.models import AuditAction
from lampstand.audit.service import record_audit_entry
from lampstand.auth.recent_mfa import VerifiedAdminWrite
from lampstand.people.eligibility import get_active_person
from lampstand.people.lookup import get_person
from lampstand.sync.transaction import AdminWrite, WriteResult, commit_write

router = APIRouter(tags=["admin"])


@router.put("/people/{person_id}/role")
def change_role(write: AdminWrite, person_id: UUID, body: RoleInput) -> AccessChange:
    """A promotion to admin requires a recent second step."""
    personal_code = roles.change_role(write, get_active_person(write, person_id), body.role)
    commit_write(write)
    return AccessChange(personal_code=personal_code)


@router.put("/people/{person_id}/rights")
def change_rights(write: AdminWrite, person_id: UUID, body: RightsInput) -> WriteResult:
    roles.change_rights(write, get_person(write, person_id), body.rights)
    return commit_write(write)


@router.post("/people/{person_id}/second-step-reset")
def reset_second_step(write: VerifiedAdminWrite, person_id: UUID) -> AccessChange:
    personal_code = roles.reset_second_step(write, get_active_person(write, person_id))
    commit_write(write)
    return AccessChange(personal_code=personal_code)


@router.post("/people/{person_id}/erasure")
def erase_person(write: VerifiedAdminWrite, person_id: UUID) -> WriteResult:
    erasure.erase_person(write, get_person(write, person_id))
    return commit_write(write)


@router.post("/exports")
def export_data(write: VerifiedAdminWrite, body: ExportInput) -> Export:
    record_audit_entry(write, AuditAction.DATA_EXPORTED, detail=body.format)
    files = build_export_files(write, body.format)
    commit_write(write)
    return Export(files=files)
