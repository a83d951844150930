from lampstand.absences.service import erase_person_absences
from lampstand.audit.models import AuditAction
from lampstand.audit.service import record_audit_entry
from lampstand.auth.second_factors import delete_second_factors
from lampstand.notifications.erasure import erase_person_notifications
from lampstand.people.deactivation import deactivate_person
from lampstand.people.models import Person
from lampstand.reports.erasure import erase_person_reports
from lampstand.shifts.models import ShiftSignup
from lampstand.sync.write import RequestWrite


def erase_person(write: RequestWrite, person: Person) -> None:
    """Delete the person's data. Their row stays as an anonymous placeholder, to which the history refers."""
    deactivate_person(write, person)
    delete_second_factors(write, person.id)
    erase_person_reports(write, person.id)
    erase_person_notifications(write, person.id)
    erase_person_absences(write, person.id)
    for signup in write.list_rows(ShiftSignup, ShiftSignup.person_id == person.id):
        write.delete_row(signup)
    # Every column takes its default, so that a column added later is erased too.
    placeholder = Person(
        id=person.id,
        congregation_id=person.congregation_id,
        first_name="",
        last_name="",
        active=False,
        is_erased=True,
    )
    write.save_row(person, placeholder.model_dump())
    record_audit_entry(write, AuditAction.PERSON_ERASED, person_id=person.id)
