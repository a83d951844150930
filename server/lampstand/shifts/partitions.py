from sqlmodel import func

from lampstand.auth.context import RequestContext
from lampstand.clock import format_month
from lampstand.shifts.models import ShiftRepeatRule, ShiftSignup, ShiftSlot
from lampstand.shifts.schemas import ShiftRepeatRuleRecord, ShiftSignupRecord, ShiftSlotRecord
from lampstand.sync.sources import Partitions, PartitionSource, is_within_schedule_window


def load_shifts(context: RequestContext, partitions: Partitions) -> None:
    for slot in context.list_records(
        ShiftSlotRecord, ShiftSlot, func.to_char(ShiftSlot.date, "YYYY-MM").in_(partitions)
    ):
        partitions[format_month(slot.date)].shift_slots.append(slot)
    for signup in context.list_records(
        ShiftSignupRecord, ShiftSignup, func.to_char(ShiftSignup.date, "YYYY-MM").in_(partitions)
    ):
        partitions[format_month(signup.date)].shift_signups.append(signup)


def load_repeat_rules(context: RequestContext, partitions: Partitions) -> None:
    partitions[""].shift_repeat_rules = context.list_records(ShiftRepeatRuleRecord, ShiftRepeatRule)


SOURCES = [
    PartitionSource("shifts", load_shifts, is_within_schedule_window),
    PartitionSource("shift-repeat-rules", load_repeat_rules, lambda context, _suffix: context.is_elder),
]
