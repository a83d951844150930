from lampstand.auth.context import RequestContext
from lampstand.clock import format_month
from lampstand.shifts.models import ShiftRepeatRule, ShiftSignup, ShiftSlot
from lampstand.shifts.schemas import ShiftRepeatRuleRecord, ShiftSignupRecord, ShiftSlotRecord
from lampstand.sync.records import list_records, match_months
from lampstand.sync.sources import Partitions, PartitionSource, is_within_schedule_window


def load_shifts(context: RequestContext, partitions: Partitions) -> None:
    for slot in list_records(
        context, ShiftSlotRecord, ShiftSlot, match_months(ShiftSlot.date), suffixes=list(partitions)
    ):
        partitions[format_month(slot.date)].shift_slots.append(slot)
    for signup in list_records(
        context, ShiftSignupRecord, ShiftSignup, match_months(ShiftSignup.date), suffixes=list(partitions)
    ):
        partitions[format_month(signup.date)].shift_signups.append(signup)


def load_repeat_rules(context: RequestContext, partitions: Partitions) -> None:
    partitions[""].shift_repeat_rules = list_records(context, ShiftRepeatRuleRecord, ShiftRepeatRule)


SOURCES = [
    PartitionSource("shifts", load_shifts, is_within_schedule_window),
    PartitionSource("shift-repeat-rules", load_repeat_rules, lambda context, _suffix: context.is_elder),
]
