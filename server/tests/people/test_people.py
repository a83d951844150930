from uuid import uuid4

from lampstand.people.models import Group, Person, Right, Role
from tests.people.builders import build_person_input


def test_created_person_is_synced(elder):
    elder.post("/people", build_person_input(id=uuid4()))

    assert "Żółć" in [person["lastName"] for person in elder.list_records("people")]


def test_blank_name_is_a_422_that_names_the_field(elder):
    response = elder.post("/people", build_person_input(id=uuid4(), firstName="  "))

    assert response.status_code == 422
    assert response.json()["details"]["fields"][0]["field"] == "firstName"


def test_elder_without_the_people_right_cannot_add_a_person(congregation):
    elder = congregation.sign_in(congregation.add_person(role=Role.ELDER, rights=[Right.SCHEDULES]))

    assert elder.post("/people", build_person_input(id=uuid4())).status_code == 403


def test_group_of_another_congregation_is_a_404(elder, other_congregation):
    group = other_congregation.add_row(Group, name="North")

    assert elder.post("/people", build_person_input(id=uuid4(), groupId=group.id)).status_code == 404


def test_publisher_syncs_only_their_own_profile(congregation, publisher):
    congregation.add_person(phone="+49 30 23125001")

    assert [profile["id"] for profile in publisher.list_records("profiles")] == [str(publisher.person.id)]


def test_eligibility_changes_by_two_elders_are_both_kept(congregation, admin, elder):
    person = congregation.add_person(eligibility=["sound"])
    first_change = {"personId": person.id, "added": ["prayer"], "removed": []}
    second_change = {"personId": person.id, "added": ["video"], "removed": ["sound"]}

    admin.post("/eligibility-changes", {"changes": [first_change]}, base_version=0)
    elder.post("/eligibility-changes", {"changes": [second_change]}, base_version=0)

    assert congregation.get_row(Person, person.id).eligibility == ["prayer", "video"]


def test_erased_person_cannot_be_edited(congregation, elder):
    person = congregation.add_person(active=False, is_erased=True)

    assert elder.put(f"/people/{person.id}", build_person_input()).status_code == 404
