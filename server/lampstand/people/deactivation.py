from lampstand.admin.guards import check_not_last_admin
from lampstand.audit.models import AuditAction
from lampstand.audit.service import record_audit_entry
from lampstand.auth.sessions import end_sessions
from lampstand.duties import release as duties
from lampstand.groups.membership import vacate_group_offices
from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import list_elder_ids, notify_people
from lampstand.people.models import Person
from lampstand.schedules import release as schedules
from lampstand.shifts import release as shifts
from lampstand.sync.write import RequestWrite, Write
from lampstand.territories import release as territories

RELEASING_AREAS = (schedules, duties, shifts, territories)


def deactivate_person(write: RequestWrite, person: Person) -> None:
    """Revoke the access of `person`, release their future assignments, and alert the elders."""
    if not person.active:
        return
    check_not_last_admin(write, person)
    write.save_row(person, {"active": False, "personal_code_hash": None, "has_signed_in": False})
    end_sessions(write, person.id)
    vacate_group_offices(write, {person.id})
    released_count = sum(area.release_person(write, person.id) for area in RELEASING_AREAS)
    notify_people(
        write,
        list_elder_ids(write),
        NotificationType.PERSON_DEACTIVATED,
        {"personId": person.id, "count": released_count},
    )
    record_audit_entry(write, AuditAction.PERSON_DEACTIVATED, person_id=person.id)


def reactivate_person(write: Write, person: Person) -> None:
    if not person.active:
        write.save_row(person, {"active": True})
        record_audit_entry(write, AuditAction.PERSON_REACTIVATED, person_id=person.id)
