from collections import Counter
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlmodel import col

from lampstand.errors import ApiError
from lampstand.notifications.models import NotificationType
from lampstand.people.eligibility import get_active_person, get_eligible_person
from lampstand.people.models import Eligibility
from lampstand.shifts.models import ShiftKind, ShiftRepeatRule, ShiftSignup, ShiftSlot
from lampstand.shifts.notifications import notify_assignee, notify_participants
from lampstand.shifts.repeats import MAX_REPEAT_RULE_COUNT, PLANNED_WEEK_COUNT, build_occurrence
from lampstand.shifts.schemas import NewShiftSlot, ShiftSlotInput
from lampstand.sync.write import RequestWrite


def check_conductor(write: RequestWrite, *, kind: ShiftKind, conductor_id: UUID | None) -> None:
    if conductor_id and kind == ShiftKind.FIELD_SERVICE_MEETING:
        get_eligible_person(write, conductor_id, Eligibility.FIELD_SERVICE_CONDUCTOR)
    elif conductor_id:
        get_active_person(write, conductor_id)


def create_series(write: RequestWrite, *, values: NewShiftSlot) -> list[ShiftSlot]:
    """Store the repeat rule and return its first slots."""
    if len(write.list_rows(ShiftRepeatRule)) >= MAX_REPEAT_RULE_COUNT:
        message = f"A congregation holds at most {MAX_REPEAT_RULE_COUNT} repeat rules."
        raise ApiError(422, "too_many_weekly_shifts", message, {"limit": MAX_REPEAT_RULE_COUNT})
    rule = ShiftRepeatRule(
        congregation_id=write.congregation.id,
        first_date=values.date,
        occurrence_count=PLANNED_WEEK_COUNT,
        **values.model_dump(exclude={"date", "repeats_weekly"}),
    )
    write.create_row(rule)
    return [build_occurrence(rule, index) for index in range(PLANNED_WEEK_COUNT)]


def create_slots(write: RequestWrite, *, values: NewShiftSlot) -> None:
    check_conductor(write, kind=values.kind, conductor_id=values.conductor_id)
    if values.repeats_weekly:
        slots = create_series(write, values=values)
    else:
        slots = [
            ShiftSlot(congregation_id=write.congregation.id, **values.model_dump(exclude={"repeats_weekly"}))
        ]
    for slot in slots:
        write.create_row(slot)
    notify_assignee(write, slots[0], values.conductor_id, NotificationType.ASSIGNMENT_ADDED)


def get_affected_rows(
    write: RequestWrite, slot: ShiftSlot, *, includes_following: bool
) -> tuple[list[ShiftSlot], Sequence[ShiftSignup], ShiftRepeatRule | None]:
    """Return the slots that an edit of `slot` reaches, in date order, with their signups and their rule."""
    slots, rule = [slot], None
    if includes_following and slot.repeat_rule_id:
        series = write.list_rows(
            ShiftSlot, ShiftSlot.repeat_rule_id == slot.repeat_rule_id, ShiftSlot.date >= slot.date
        )
        slots = sorted(series, key=lambda row: row.date)
        rule = write.find_row(ShiftRepeatRule, slot.repeat_rule_id)
    signups = write.list_rows(ShiftSignup, col(ShiftSignup.slot_id).in_([row.id for row in slots]))
    return slots, signups, rule


def get_changed_values(slot: ShiftSlot, values: ShiftSlotInput) -> dict[str, Any]:
    """Return only what differs from `slot`, so that following slots keep their own conductor or location."""
    fields = {name for name, value in values if name != "date" and value != getattr(slot, name)}
    # One time alone could end another slot before it starts.
    if fields & {"start_time", "end_time"}:
        fields |= {"start_time", "end_time"}
    return values.model_dump(include=fields)


def check_capacity(slots: list[ShiftSlot], signups: Sequence[ShiftSignup], *, capacity: int) -> None:
    signup_counts = Counter(signup.slot_id for signup in signups)
    for slot in slots:
        if signup_counts[slot.id] > capacity:
            message = f"Slot {slot.id} has {signup_counts[slot.id]} signups, more than capacity {capacity}."
            raise ApiError(422, "capacity_below_signups", message, {"signupCount": signup_counts[slot.id]})


def update_slots(
    write: RequestWrite, *, slot_id: UUID, values: ShiftSlotInput, includes_following: bool
) -> None:
    slot = write.get_row(ShiftSlot, slot_id)
    write.check_conflict(slot)
    slots, signups, rule = get_affected_rows(write, slot, includes_following=includes_following)
    changes = get_changed_values(slot, values)
    date_offset = values.date - slot.date
    if "capacity" in changes:
        check_capacity(slots, signups, capacity=values.capacity)
    if "conductor_id" in changes:
        check_conductor(write, kind=slot.kind, conductor_id=values.conductor_id)
        # Reversed, so that each conductor maps to the first of their slots.
        for conductor_id, first_slot in {row.conductor_id: row for row in reversed(slots)}.items():
            if conductor_id != values.conductor_id:
                notify_assignee(write, first_slot, conductor_id, NotificationType.ASSIGNMENT_REMOVED)

    for row in slots:
        write.save_row(row, changes | {"date": row.date + date_offset})
    if date_offset:
        for signup in signups:
            write.save_row(signup, {"date": signup.date + date_offset})
    if rule:
        write.save_row(rule, changes | {"first_date": rule.first_date + date_offset})

    if "conductor_id" in changes:
        notify_assignee(write, slot, values.conductor_id, NotificationType.ASSIGNMENT_ADDED)
    if date_offset or changes.keys() & {"location", "start_time"}:
        notify_participants(write, slots, signups, NotificationType.SHIFT_CHANGED)


def cancel_slots(write: RequestWrite, *, slot_id: UUID, includes_following: bool) -> None:
    slot = write.get_row(ShiftSlot, slot_id)
    write.check_conflict(slot)
    slots, signups, rule = get_affected_rows(write, slot, includes_following=includes_following)
    notify_participants(write, slots, signups, NotificationType.SHIFT_CANCELLED)
    for signup in signups:
        write.delete_row(signup)
    # Without this flush, the foreign key's cascade could delete the signups first.
    write.database.flush()
    for row in slots:
        write.delete_row(row)
    if rule:
        write.delete_row(rule)
