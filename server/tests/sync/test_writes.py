from uuid import uuid4

from lampstand.people.models import Person
from tests.people.builders import build_person_input


def test_repeated_idempotency_key_is_applied_once(congregation, elder):
    body, key = build_person_input(id=uuid4()), uuid4()
    first_response = elder.post("/people", body, idempotency_key=key)

    second_response = elder.post("/people", body, idempotency_key=key)

    assert (
        second_response.json() == first_response.json() == {"congregationVersion": congregation.get_version()}
    )


def test_edit_conflicts_with_a_newer_edit_from_another_device(congregation, elder, admin):
    person = congregation.add_person()
    base_version = congregation.get_version()
    admin.put(f"/people/{person.id}", build_person_input(firstName="First"))

    response = elder.put(
        f"/people/{person.id}", build_person_input(firstName="Second"), base_version=base_version
    )

    assert response.status_code == 409
    assert congregation.get_row(Person, person.id).first_name == "First"


def test_consecutive_edits_from_one_device_do_not_conflict(congregation, elder):
    person = congregation.add_person()
    base_version = congregation.get_version()
    elder.put(f"/people/{person.id}", build_person_input(firstName="First"), base_version=base_version)

    response = elder.put(
        f"/people/{person.id}", build_person_input(firstName="Second"), base_version=base_version
    )

    assert response.status_code == 200


def test_oversize_body_is_a_413(elder):
    response = elder.post("/people", build_person_input(id=uuid4(), firstName="x" * 1_000_001))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
