from datetime import date
from uuid import uuid4

import pytest

from lampstand.duties.models import Duty
from lampstand.people.models import Group, Person


@pytest.fixture
def group(congregation):
    return congregation.add_row(Group, name="North")


def build_group_input(**values):
    return {"name": "Harbour", "overseerId": None, "assistantId": None} | values


def test_overseer_moves_into_the_new_group(congregation, elder):
    group_id = uuid4()

    elder.post("/groups", build_group_input(id=group_id, overseerId=elder.person.id))

    assert congregation.get_row(Person, elder.person.id).group_id == group_id


def test_group_is_renamed(elder, group):
    elder.put(f"/groups/{group.id}", build_group_input())

    assert [record["name"] for record in elder.list_records("groups")] == ["Harbour"]


def test_name_of_another_group_is_refused(elder, group):
    assert (
        elder.post("/groups", build_group_input(id=uuid4(), name="NORTH")).json()["code"]
        == "group_name_taken"
    )


def test_one_person_cannot_hold_both_offices(elder, group):
    body = build_group_input(overseerId=elder.person.id, assistantId=elder.person.id)

    assert elder.put(f"/groups/{group.id}", body).status_code == 422


def test_outdated_rename_is_a_conflict(congregation, admin, elder, group):
    base_version = congregation.get_version()
    admin.put(f"/groups/{group.id}", build_group_input())

    response = elder.put(f"/groups/{group.id}", build_group_input(name="Docks"), base_version=base_version)

    assert response.status_code == 409


def test_several_people_move_at_once(congregation, elder, group):
    person_ids = [congregation.add_person().id for _ in range(3)]

    elder.post("/group-moves", {"personIds": person_ids, "groupId": group.id})

    assert len(congregation.list_rows(Person, Person.group_id == group.id)) == 3


def test_overseer_who_moves_out_leaves_the_office(congregation, elder, group):
    elder.put(f"/groups/{group.id}", build_group_input(overseerId=elder.person.id)).raise_for_status()

    elder.post("/group-moves", {"personIds": [elder.person.id], "groupId": None})

    assert congregation.get_row(Group, group.id).overseer_id is None


def test_members_of_a_deleted_group_become_ungrouped(congregation, elder, group):
    person = congregation.add_person(group_id=group.id)

    elder.delete(f"/groups/{group.id}")

    assert congregation.get_row(Person, person.id).group_id is None


def test_cleaning_of_a_deleted_group_syncs_as_open(congregation, elder, group):
    monday = date(2027, 1, 18)
    congregation.add_row(
        Duty, type="cleaning", week_start=monday, date=monday, time="10:00", group_id=group.id
    )
    cursor = elder.sync()["cursor"]

    elder.delete(f"/groups/{group.id}")

    assert elder.sync(cursor)["partitions"]["meetings:2027-01"]["duties"][0]["groupId"] is None


def test_publisher_cannot_delete_a_group(publisher, group):
    assert publisher.delete(f"/groups/{group.id}").status_code == 403
