"""Conflict detection by field, so that one elder can retitle a part while another assigns it."""

from collections.abc import Mapping
from typing import Any

from lampstand.errors import ApiError
from lampstand.schedules.models import MergeableRow
from lampstand.sync.write import RequestWrite


def check_field_conflict(write: RequestWrite, row: MergeableRow, field_name: str) -> None:
    """Raise a 409 if another device changed the field after the caller's `base_version`."""
    last_edit = row.field_edits.get(field_name)
    if last_edit and last_edit["version"] > write.base_version and last_edit["device_id"] != write.device_id:
        message = f"{type(row).__name__}.{field_name} changed after baseVersion {write.base_version}."
        raise ApiError(409, "conflict", message, {"changedByPersonId": row.changed_by_person_id})


def check_deletion_conflict(write: RequestWrite, row: MergeableRow) -> None:
    """Raise a 409 if deleting `row` would discard anything that the caller has not seen."""
    write.check_conflict(row)
    for field_name in row.field_edits:
        check_field_conflict(write, row, field_name)


def record_field_edit(write: RequestWrite, row: MergeableRow, field_name: str) -> None:
    """Record that `write` changes the field, unless that is a conflict."""
    check_field_conflict(write, row, field_name)
    edit = {"version": write.congregation.version + 1, "device_id": write.device_id}
    row.field_edits = row.field_edits | {field_name: edit}


def merge_fields(write: RequestWrite, row: MergeableRow, values: Mapping[str, Any]) -> set[str]:
    """Apply the `values` that differ from those of `row`, and return their field names."""
    changes = {name: value for name, value in values.items() if getattr(row, name) != value}
    for field_name in changes:
        record_field_edit(write, row, field_name)
    if changes:
        write.save_row(row, changes)
    return set(changes)
