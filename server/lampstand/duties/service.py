from collections.abc import Sequence
from uuid import UUID

from lampstand.duties.models import Duty
from lampstand.duties.notifications import list_commitments, notify_changes, notify_differences
from lampstand.duties.schemas import DutyAssignment, DutyTiming, NewDuty
from lampstand.duties.validation import check_assignees, check_timing, check_weekly_limit
from lampstand.errors import NotFoundError
from lampstand.people.models import Person
from lampstand.sync.write import RequestWrite


def create_duties(write: RequestWrite, *, values: Sequence[NewDuty]) -> None:
    """Create the duties whose id is unused, so that two phones that start one week agree."""
    values_by_id = {duty_values.id: duty_values for duty_values in values}
    existing_duties = write.find_rows(Duty, values_by_id)
    duties = [
        Duty(congregation_id=write.congregation.id, **duty_values.model_dump())
        for duty_id, duty_values in values_by_id.items()
        if duty_id not in existing_duties
    ]
    check_weekly_limit(write, duties)
    check_assignees(write, duties)
    for duty in duties:
        check_timing(duty)
        write.save_row(duty)
        if duty.person_id is None and duty.group_id is None:
            # Creating an open duty must not conflict with an assignment that another phone made offline.
            duty.changed_version = 0
    notify_differences(write, before={}, after=list_commitments(write, duties))


def assign_duties(write: RequestWrite, *, assignments: Sequence[DutyAssignment]) -> None:
    duties_by_id = write.find_rows(Duty, (assignment.duty_id for assignment in assignments))
    duties = list(duties_by_id.values())
    # Loading them before the changes saves a flush.
    write.find_rows(Person, (assignment.person_id for assignment in assignments))
    with notify_changes(write, duties):
        for assignment in assignments:
            if assignment.duty_id not in duties_by_id:
                raise NotFoundError("Duty", assignment.duty_id)
            write.update_row(duties_by_id[assignment.duty_id], assignment.model_dump(exclude={"duty_id"}))
        check_assignees(write, duties)


def reschedule_duty(write: RequestWrite, *, duty_id: UUID, timing: DutyTiming) -> None:
    duty = write.get_row(Duty, duty_id)
    with notify_changes(write, [duty]):
        write.update_row(duty, timing.model_dump())
        check_timing(duty)


def delete_duty(write: RequestWrite, *, duty_id: UUID) -> None:
    duty = write.get_row(Duty, duty_id)
    write.check_conflict(duty)
    notify_differences(write, before=list_commitments(write, [duty]), after={})
    write.delete_row(duty)
