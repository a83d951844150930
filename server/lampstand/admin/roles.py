"""Changes to what a person may access."""

from collections.abc import Collection

from lampstand.admin.guards import check_not_last_admin
from lampstand.audit.models import AuditAction
from lampstand.audit.service import record_audit_entry
from lampstand.auth.access import ROLE_RANKS
from lampstand.auth.second_factors import check_recent_mfa, delete_second_factors
from lampstand.auth.sessions import end_sessions
from lampstand.errors import ApiError
from lampstand.people.codes import issue_personal_code
from lampstand.people.models import Person, Right, Role
from lampstand.sync.write import RequestWrite, Write


def change_role(write: RequestWrite, person: Person, role: Role) -> str | None:
    """End the sessions of `person`. A promotion returns a new code, since any elder may know the old one."""
    if role == person.role:
        return None
    check_not_last_admin(write, person)
    if role == Role.ADMIN:
        check_recent_mfa(write)
    is_promotion = ROLE_RANKS[role] > ROLE_RANKS[person.role]
    write.save_row(person, {"role": role})
    record_audit_entry(write, AuditAction.ROLE_CHANGED, person_id=person.id, detail=role)
    delete_second_factors(write, person.id)
    end_sessions(write, person.id)
    return issue_personal_code(write, person) if is_promotion else None


def change_rights(write: RequestWrite, person: Person, rights: Collection[Right]) -> None:
    if person.role != Role.ELDER:
        raise ApiError(422, "invalid_request", f"Rights apply to the role elder, not to {person.role}.")
    ordered_rights = [right for right in Right if right in rights]
    write.update_row(person, {"rights": ordered_rights})
    record_audit_entry(
        write, AuditAction.RIGHTS_CHANGED, person_id=person.id, detail=",".join(ordered_rights)
    )


def reset_second_step(write: Write, person: Person) -> str:
    """Make an admin enrol again. Whoever holds the personal code can then enrol, so return a new one."""
    if person.role != Role.ADMIN or person.id == write.author_id:
        raise ApiError(422, "invalid_request", f"Person {person.id} is not another admin.")
    delete_second_factors(write, person.id)
    record_audit_entry(write, AuditAction.MFA_RESET, person_id=person.id)
    return issue_personal_code(write, person)
