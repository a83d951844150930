from datetime import date, timedelta
from uuid import uuid5

from lampstand.shifts.models import ShiftRepeatRule, ShiftSlot

# A new series starts with this many slots, and the periodic job keeps this many weeks ahead.
PLANNED_WEEK_COUNT = 13
MAX_REPEAT_RULE_COUNT = 100

TEMPLATE_FIELDS = {
    "congregation_id",
    "kind",
    "location",
    "start_time",
    "end_time",
    "capacity",
    "conductor_id",
}


def get_occurrence_date(rule: ShiftRepeatRule, index: int) -> date:
    return rule.first_date + timedelta(weeks=index)


def count_occurrences_before(rule: ShiftRepeatRule, day: date) -> int:
    return max(0, ((day - rule.first_date).days + 6) // 7)


def build_occurrence(rule: ShiftRepeatRule, index: int) -> ShiftSlot:
    return ShiftSlot(
        id=uuid5(rule.id, str(index)),
        date=get_occurrence_date(rule, index),
        repeat_rule_id=rule.id,
        **rule.model_dump(include=TEMPLATE_FIELDS),
    )
