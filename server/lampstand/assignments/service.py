from uuid import UUID

from lampstand.assignments.models import Decline, TargetType
from lampstand.assignments.schemas import DeclineInput
from lampstand.assignments.scope import Scope
from lampstand.assignments.upcoming import derive_assignment_id, list_upcoming_assignments
from lampstand.errors import ApiError, ForbiddenError, NotFoundError
from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import delete_notifications, list_elder_ids, notify_people
from lampstand.people.models import Right
from lampstand.sync.write import RequestWrite

TARGET_RIGHTS = {
    TargetType.PART: Right.SCHEDULES,
    TargetType.DUTY: Right.DUTIES,
    TargetType.SHIFT: Right.SHIFTS,
}


def decline_assignment(write: RequestWrite, *, values: DeclineInput) -> None:
    """Flag one of the caller's assignments and alert the elders. A repeat only replaces the reason."""
    assignment_id = derive_assignment_id(write.person.id, values.target_id, values.date)
    assignment = list_upcoming_assignments(write, Scope(person_ids=[write.person.id])).get(assignment_id)
    if assignment is None or assignment.is_draft:
        message = f"The caller has no upcoming assignment {values.target_id} on {values.date}."
        raise ApiError(409, "not_assigned", message)
    if existing := write.find_row(Decline, assignment_id):
        write.save_row(existing, {"reason": values.reason})
        return
    decline = Decline(
        id=assignment_id,
        congregation_id=write.congregation.id,
        person_id=write.person.id,
        target_type=assignment.target_type,
        created_at=write.now,
        **values.model_dump(),
    )
    write.save_row(decline)
    elder_ids = list_elder_ids(write, TARGET_RIGHTS[decline.target_type])
    notify_people(write, elder_ids, NotificationType.ASSIGNMENT_DECLINED, build_parameters(decline))


def build_parameters(decline: Decline) -> dict[str, str]:
    return {
        "targetType": decline.target_type,
        "targetId": str(decline.target_id),
        "date": str(decline.date),
        "personId": str(decline.person_id),
    }


def withdraw_decline(write: RequestWrite, *, decline_id: UUID) -> None:
    decline = write.get_row(Decline, decline_id)
    if decline.person_id != write.person.id:
        raise NotFoundError("Decline", decline_id)
    write.delete_row(decline)
    delete_notifications(write, NotificationType.ASSIGNMENT_DECLINED, build_parameters(decline))


def acknowledge_decline(write: RequestWrite, *, decline_id: UUID) -> None:
    decline = write.get_row(Decline, decline_id)
    right = TARGET_RIGHTS[decline.target_type]
    if not write.has_right(right):
        raise ForbiddenError(f"Acknowledging a declined {decline.target_type} requires the right {right}.")
    write.save_row(decline, {"is_acknowledged": True})
