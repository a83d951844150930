"""Assigning, working and returning a territory, each of which extends its history."""

from calendar import monthrange
from datetime import date
from uuid import UUID, uuid5

from sqlmodel import col, select

from lampstand.clock import add_months, format_month, get_first_day
from lampstand.errors import ApiError, ForbiddenError
from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import notify_people
from lampstand.people.eligibility import get_active_person
from lampstand.people.models import Right
from lampstand.sync.write import RequestWrite, Write
from lampstand.territories.models import (
    Territory,
    TerritoryAction,
    TerritoryEvent,
    get_geometry_partition_key,
)
from lampstand.territories.schemas import NewTerritoryEvent, TerritoryAssignment, TerritoryReturn

DEFAULT_DURATION_MONTHS = 4


def compute_default_due_date(assigned_at: date) -> date:
    first_day = get_first_day(add_months(format_month(assigned_at), DEFAULT_DURATION_MONTHS))
    return first_day.replace(day=min(assigned_at.day, monthrange(first_day.year, first_day.month)[1]))


def find_last_event(write: Write, territory: Territory) -> TerritoryEvent | None:
    query = select(TerritoryEvent).where(
        TerritoryEvent.congregation_id == territory.congregation_id,
        TerritoryEvent.territory_id == territory.id,
    )
    return write.database.exec(query.order_by(col(TerritoryEvent.sequence).desc()).limit(1)).first()


def append_event(
    write: Write, territory: Territory, action: TerritoryAction, *, event_id: UUID, at: date
) -> None:
    """Record `action` by the territory's current assignee."""
    if territory.assignee_id is None:
        raise ValueError(f"Territory {territory.id} has no assignee.")
    last_event = find_last_event(write, territory)
    if write.find_row(TerritoryEvent, event_id):
        raise ApiError(409, "already_exists", f"TerritoryEvent {event_id} already exists.")
    write.save_row(
        TerritoryEvent(
            id=event_id,
            congregation_id=write.congregation.id,
            territory_id=territory.id,
            person_id=territory.assignee_id,
            action=action,
            at=at,
            sequence=last_event.sequence + 1 if last_event else 1,
        )
    )


def set_assignment(
    write: Write, territory: Territory, *, assignee_id: UUID | None, at: date | None, due_at: date | None
) -> None:
    write.save_row(territory, {"assignee_id": assignee_id, "assigned_at": at, "due_at": due_at})
    # The assignee decides which publisher syncs the boundary.
    write.mark_changed(get_geometry_partition_key(territory.id))


def mark_worked(write: Write, territory: Territory, *, event_id: UUID, at: date) -> None:
    append_event(write, territory, TerritoryAction.WORKED, event_id=event_id, at=at)
    write.save_row(territory, {"last_worked_at": at})


def return_territory(write: Write, territory: Territory, *, event_id: UUID, at: date) -> None:
    append_event(write, territory, TerritoryAction.RETURNED, event_id=event_id, at=at)
    set_assignment(write, territory, assignee_id=None, at=None, due_at=None)


def assign_territory(write: RequestWrite, territory: Territory, *, values: TerritoryAssignment) -> None:
    write.check_conflict(territory)
    person = get_active_person(write, values.person_id)
    check_event_date(write, territory, at=values.at)
    if territory.assignee_id:
        return_territory(write, territory, event_id=uuid5(values.id, "returned"), at=values.at)
    due_at = values.due_at or compute_default_due_date(values.at)
    set_assignment(write, territory, assignee_id=person.id, at=values.at, due_at=due_at)
    append_event(write, territory, TerritoryAction.ASSIGNED, event_id=values.id, at=values.at)
    notify_people(write, [person.id], NotificationType.TERRITORY_ASSIGNED, {"territoryId": territory.id})


def check_event_date(write: Write, territory: Territory, *, at: date) -> None:
    if at > write.today:
        raise ApiError(422, "territory_date_in_future", f"at is {at}, which is after today.")
    last_event = find_last_event(write, territory)
    if last_event and at < last_event.at:
        message = f"at is {at}, which is before the territory's last event on {last_event.at}."
        raise ApiError(422, "territory_date_before_last_event", message)


def record_event(write: RequestWrite, *, territory_id: UUID, values: NewTerritoryEvent) -> None:
    """An assignee may mark their territory as worked and return it. The rest needs the right."""
    is_own_event = values.action != "assigned" and values.person_id == write.person.id
    if not is_own_event and not write.has_right(Right.TERRITORIES):
        raise ForbiddenError(f"The event requires the right {Right.TERRITORIES}.")
    territory = write.get_row(Territory, territory_id)
    if isinstance(values, TerritoryAssignment):
        assign_territory(write, territory, values=values)
        return
    if territory.assignee_id != values.person_id:
        message = f"The territory is not assigned to person {values.person_id}."
        raise ApiError(409, "territory_assignment_ended", message)
    check_event_date(write, territory, at=values.at)
    if isinstance(values, TerritoryReturn):
        if values.is_worked:
            mark_worked(write, territory, event_id=uuid5(values.id, "worked"), at=values.at)
        return_territory(write, territory, event_id=values.id, at=values.at)
    else:
        mark_worked(write, territory, event_id=values.id, at=values.at)


def change_due_date(write: RequestWrite, *, territory_id: UUID, due_at: date) -> None:
    territory = write.get_row(Territory, territory_id)
    if territory.assignee_id is None:
        raise ApiError(409, "territory_assignment_ended", "The territory is not assigned.")
    write.update_row(territory, {"due_at": due_at})
