from uuid import UUID

from lampstand.absences.models import Absence
from lampstand.absences.schemas import AbsenceInput, NewAbsence
from lampstand.auth.context import RequestContext
from lampstand.errors import ApiError, ForbiddenError, NotFoundError
from lampstand.people.eligibility import get_active_person
from lampstand.sync.write import RequestWrite, Write

MAX_UPCOMING_ABSENCE_COUNT = 60


def can_manage_absences(context: RequestContext, person_id: UUID) -> bool:
    return context.is_elder or person_id == context.person.id


def get_absence(context: RequestContext, absence_id: UUID) -> Absence:
    """Return the absence. One that the caller cannot sync is a 404."""
    absence = context.get_row(Absence, absence_id)
    if not can_manage_absences(context, absence.person_id):
        raise NotFoundError("Absence", absence_id)
    return absence


def check_absence(context: RequestContext, absence_id: UUID, person_id: UUID, values: AbsenceInput) -> None:
    """Limit what one person can add to every elder's sync."""
    if values.end_date < context.today:
        raise ApiError(422, "absence_in_past", f"endDate {values.end_date} precedes {context.today}.")
    others = context.list_rows(
        Absence, Absence.person_id == person_id, Absence.end_date >= context.today, Absence.id != absence_id
    )
    if len(others) >= MAX_UPCOMING_ABSENCE_COUNT:
        message = f"A person has at most {MAX_UPCOMING_ABSENCE_COUNT} upcoming absences."
        raise ApiError(422, "too_many_absences", message, {"limit": MAX_UPCOMING_ABSENCE_COUNT})


def create_absence(write: RequestWrite, *, values: NewAbsence) -> None:
    if not can_manage_absences(write, values.person_id):
        raise ForbiddenError("Only an elder can create another person's absence.")
    get_active_person(write, values.person_id)
    check_absence(write, values.id, values.person_id, values)
    write.create_row(Absence(congregation_id=write.congregation.id, **values.model_dump()))


def update_absence(write: RequestWrite, *, absence_id: UUID, values: AbsenceInput) -> None:
    absence = get_absence(write, absence_id)
    check_absence(write, absence.id, absence.person_id, values)
    write.update_row(absence, values.model_dump())


def delete_absence(write: RequestWrite, *, absence_id: UUID) -> None:
    absence = get_absence(write, absence_id)
    write.check_conflict(absence)
    write.delete_row(absence)


def erase_person_absences(write: Write, person_id: UUID) -> None:
    for absence in write.list_rows(Absence, Absence.person_id == person_id):
        write.delete_row(absence)
