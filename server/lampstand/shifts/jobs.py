from datetime import timedelta

from lampstand.shifts.models import ShiftRepeatRule, ShiftSlot
from lampstand.shifts.repeats import PLANNED_WEEK_COUNT, build_occurrence, count_occurrences_before
from lampstand.sync.write import Write


def extend_repeating_slots(write: Write) -> None:
    """Generate each rule's slots for the next `PLANNED_WEEK_COUNT` weeks, skipping weeks that have passed."""
    horizon = write.today + timedelta(weeks=PLANNED_WEEK_COUNT)
    for rule in write.list_rows(ShiftRepeatRule):
        first_index = max(rule.occurrence_count, count_occurrences_before(rule, write.today))
        occurrence_count = count_occurrences_before(rule, horizon)
        for index in range(first_index, occurrence_count):
            slot = build_occurrence(rule, index)
            # Clients choose slot ids, so a derived id can already be in use.
            if write.find_row(ShiftSlot, slot.id) is None:
                write.save_row(slot)
        if occurrence_count > rule.occurrence_count:
            write.save_row(rule, {"occurrence_count": occurrence_count})
