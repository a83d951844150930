"""Keeps declines and reminders in step with assignments. `commit_write` calls it for every write."""

from collections.abc import Sequence
from itertools import chain

from lampstand.assignments.models import Decline
from lampstand.assignments.scope import Scope, list_affected_scopes
from lampstand.assignments.upcoming import list_upcoming_assignments
from lampstand.auth.context import RowT
from lampstand.notifications.models import Reminder
from lampstand.notifications.reminders import update_reminders
from lampstand.sync.write import Write


def list_scope_rows(write: Write, model: type[RowT], scope: Scope) -> Sequence[RowT]:
    if scope.target_ids is not None:
        return write.list_rows_by(model, "target_id", list(chain(*scope.target_ids.values())))
    if scope.person_ids is not None:
        return write.list_rows_by(model, "person_id", scope.person_ids)
    return write.list_rows(model)


def reconcile_assignments(write: Write) -> None:
    for scope in list_affected_scopes(write):
        assignments = list_upcoming_assignments(write, scope)
        for decline in list_scope_rows(write, Decline, scope):
            # A declined assignment is removed from `assignments`, so that it gets no reminder.
            if assignments.pop(decline.id, None) is None:
                write.delete_row(decline)
        update_reminders(
            write,
            assignments=[assignment for assignment in assignments.values() if not assignment.is_draft],
            reminders=list_scope_rows(write, Reminder, scope),
        )
