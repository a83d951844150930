from collections import Counter
from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import col

from lampstand.auth.context import CongregationContext
from lampstand.duties.models import Duty, DutyType
from lampstand.errors import ApiError
from lampstand.people.eligibility import get_eligible_person
from lampstand.people.models import Eligibility, Group, Person

MAX_WEEKLY_DUTY_COUNT = 40


def check_timing(duty: Duty) -> None:
    if duty.type != DutyType.CLEANING:
        has_distinct_kinds = len(set(duty.meeting_kinds)) == len(duty.meeting_kinds) > 0
        if not has_distinct_kinds or duty.date or duty.time:
            message = f"A duty of type {duty.type} needs distinct meetingKinds, and no date or time."
            raise ApiError(422, "invalid_request", message)
    elif duty.meeting_kinds or duty.date is None or duty.time is None:
        raise ApiError(422, "invalid_request", "Cleaning needs a date and a time, and no meetingKinds.")
    elif not duty.week_start <= duty.date < duty.week_start + timedelta(weeks=1):
        raise ApiError(422, "duty_outside_week", f"date {duty.date} is not in the week of {duty.week_start}.")


def check_assignees(context: CongregationContext, duties: Sequence[Duty]) -> None:
    # Two queries load every row that the loop looks up.
    context.find_rows(Person, (duty.person_id for duty in duties))
    context.find_rows(Group, (duty.group_id for duty in duties))
    for duty in duties:
        if duty.person_id:
            get_eligible_person(context, duty.person_id, Eligibility(duty.type))
        if duty.group_id:
            if duty.type != DutyType.CLEANING:
                raise ApiError(422, "invalid_request", f"A duty of type {duty.type} takes no groupId.")
            context.get_row(Group, duty.group_id)


def check_weekly_limit(context: CongregationContext, new_duties: Sequence[Duty]) -> None:
    stored = context.list_rows(Duty, col(Duty.week_start).in_({duty.week_start for duty in new_duties}))
    counts = Counter(duty.week_start for duty in [*stored, *new_duties])
    if any(count > MAX_WEEKLY_DUTY_COUNT for count in counts.values()):
        message = f"A week holds at most {MAX_WEEKLY_DUTY_COUNT} duties."
        raise ApiError(422, "too_many_duties", message, {"limit": MAX_WEEKLY_DUTY_COUNT})
