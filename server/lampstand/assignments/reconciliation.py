"""Keeps declines and reminders in step with assignments. `commit_write` calls it for every write."""

from itertools import chain

from sqlalchemy import ColumnElement

from lampstand.assignments.models import Decline
from lampstand.assignments.scope import Scope, list_affected_scopes
from lampstand.assignments.upcoming import list_upcoming_assignments, match_ids
from lampstand.notifications.models import Reminder
from lampstand.notifications.reminders import update_reminders
from lampstand.sync.write import Write


def match_scope(model: type[Decline | Reminder], scope: Scope) -> list[ColumnElement[bool]]:
    target_ids = None if scope.target_ids is None else list(chain(*scope.target_ids.values()))
    return [*match_ids(model.person_id, scope.person_ids), *match_ids(model.target_id, target_ids)]


def reconcile_assignments(write: Write) -> None:
    for scope in list_affected_scopes(write):
        assignments = list_upcoming_assignments(write, scope)
        for decline in write.list_rows(Decline, *match_scope(Decline, scope)):
            # A declined assignment is removed from `assignments`, so that it gets no reminder.
            if assignments.pop(decline.id, None) is None:
                write.delete_row(decline)
        update_reminders(
            write,
            assignments=[assignment for assignment in assignments.values() if not assignment.is_draft],
            reminders=write.list_rows(Reminder, *match_scope(Reminder, scope)),
        )
