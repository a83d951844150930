"""Finds the assignments that a write can have affected."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col

from lampstand.assignments.models import Decline, TargetType
from lampstand.congregations.models import Congregation
from lampstand.duties.models import Duty
from lampstand.notifications.models import NotificationSettings
from lampstand.people.models import Person
from lampstand.schedules.models import Meeting, Part
from lampstand.shifts.models import ShiftSignup, ShiftSlot
from lampstand.sync.write import Write


@dataclass(frozen=True)
class Scope:
    """The assignments of `target_ids`, or those of `person_ids`, or with neither, all."""

    target_ids: Mapping[TargetType, Collection[UUID]] | None = None
    person_ids: Collection[UUID] | None = None

    def get_target_ids(self, target_type: TargetType) -> Collection[UUID] | None:
        return None if self.target_ids is None else self.target_ids.get(target_type, ())


def list_affected_scopes(write: Write) -> list[Scope]:
    target_ids: dict[TargetType, set[UUID]] = defaultdict(set)
    person_ids = set()
    week_starts = set()
    for change in write.changes:
        match change.row:
            case Congregation() if change.affects("time_zone"):
                return [Scope()]
            case Person(id=person_id) if change.affects("active", "group_id"):
                person_ids.add(person_id)
            case NotificationSettings(id=person_id):
                person_ids.add(person_id)
            case Meeting() as meeting if change.affects("date", "time", "type", "status", "classroom_count"):
                week_starts.add(meeting.week_start)
            case Part(id=part_id):
                target_ids[TargetType.PART].add(part_id)
            case Duty(id=duty_id):
                target_ids[TargetType.DUTY].add(duty_id)
            case ShiftSlot(id=slot_id) | ShiftSignup(slot_id=slot_id):
                target_ids[TargetType.SHIFT].add(slot_id)
            case Decline() as decline:
                target_ids[decline.target_type].add(decline.target_id)
    if week_starts:
        target_ids[TargetType.PART].update(write.list_ids(Part, col(Part.week_start).in_(week_starts)))
        target_ids[TargetType.DUTY].update(write.list_ids(Duty, col(Duty.week_start).in_(week_starts)))
    scopes = [Scope(target_ids=target_ids)] if target_ids else []
    return [*scopes, Scope(person_ids=person_ids)] if person_ids else scopes
