from datetime import UTC, datetime

import pytest
from sqlalchemy import select
from sqlmodel import SQLModel

from lampstand.reports.models import MonthLock
from tests.support import get_error


def find_tables_holding(congregation, value):
    """Return the tables in which a row of `congregation` holds `value` in any column."""
    table_names = set()
    with congregation.engine.connect() as connection:
        for table in SQLModel.metadata.tables.values():
            owner_column = table.columns.get("congregation_id", table.columns.get("id"))
            query = (
                select(table)
                if owner_column is None
                else select(table).where(owner_column == congregation.id)
            )
            if any(str(value) in str(row) for row in connection.execute(query)):
                table_names.add(table.name)
    return table_names


def erase_person(admin, person):
    return admin.post(f"/people/{person.id}/erasure")


@pytest.mark.parametrize("field", ["first_name", "last_name", "phone", "email", "personal_code_hash"])
def test_no_table_holds_an_erased_value(congregation, admin, member, field):
    assert find_tables_holding(congregation, getattr(member, field)) == {"people"}

    erase_person(admin, member)

    assert find_tables_holding(congregation, getattr(member, field)) == set()


def test_only_the_placeholder_and_the_logs_refer_to_an_erased_person(congregation, admin, member):
    erase_person(admin, member)

    # `partition_versions` names the emptied partitions of the person.
    assert find_tables_holding(congregation, member.id) == {"people", "audit_entries", "partition_versions"}


def test_locked_totals_stand_after_an_erasure(congregation, admin, member):
    totals = {name: 0 for name in MonthLock.model_fields if name.endswith(("_reports", "_hours", "_studies"))}
    totals |= {
        "active_publishers": 1,
        "average_weekend_attendance": 80,
        "regular_reports": 1,
        "regular_hours": 52,
    }
    congregation.add_row(MonthLock, month="2026-12", locked_at=datetime.now(UTC), **totals)

    erase_person(admin, member)

    assert admin.list_records("serviceReports") == []
    assert congregation.list_rows(MonthLock)[0].model_dump(include=set(totals)) == totals


def test_erasure_reaches_a_phone_that_synced_before(admin, elder, member):
    cursor = elder.sync()["cursor"]

    erase_person(admin, member)

    partitions = elder.sync(cursor)["partitions"]
    assert "Żółć" not in str(partitions["people"])
    assert "serviceReports" not in partitions["reports:2026-12"]


def test_erased_person_cannot_be_reactivated(admin, member):
    erase_person(admin, member)

    assert admin.delete(f"/people/{member.id}/deactivation").status_code == 404


def test_last_admin_cannot_be_erased(admin):
    assert get_error(erase_person(admin, admin.person)) == (422, "last_admin")


def test_elder_cannot_erase(elder, publisher):
    assert erase_person(elder, publisher.person).status_code == 403


def test_deleted_congregation_leaves_no_row(congregation, admin, member):
    admin.delete("/congregation").raise_for_status()

    assert find_tables_holding(congregation, congregation.id) == set()


def test_deletion_leaves_other_congregations(admin, other_congregation):
    other_device = other_congregation.sign_in(other_congregation.add_person())

    admin.delete("/congregation").raise_for_status()

    assert other_device.get("/sync").status_code == 200
