import pytest

from lampstand.audit.models import AuditEntry
from lampstand.auth.secrets import hash_code
from lampstand.people.models import Person, Role


def issue_codes(device, *people):
    return device.post("/personal-codes", {"personIds": [person.id for person in people]})


def test_only_the_hash_of_a_code_is_stored(congregation, elder):
    person = congregation.add_person()

    code = issue_codes(elder, person).json()["codesByPersonId"][str(person.id)]

    assert congregation.get_row(Person, person.id).personal_code_hash == hash_code(
        congregation.settings, code
    )


def test_code_that_is_in_use_is_not_issued_again(congregation, elder, monkeypatch):
    candidates = iter(["AAAAAAAA", "AAAAAAAA", "BBBBBBBB"])
    monkeypatch.setattr("lampstand.people.codes.generate_code", lambda _length: next(candidates))

    response = issue_codes(elder, congregation.add_person(), congregation.add_person())

    assert sorted(response.json()["codesByPersonId"].values()) == ["AAAAAAAA", "BBBBBBBB"]


def test_reset_ends_the_sessions_of_the_person(elder, publisher):
    issue_codes(elder, publisher.person)

    assert publisher.get("/sync").status_code == 401


def test_own_reset_keeps_only_the_requesting_session(congregation, admin):
    other_device = congregation.sign_in(admin.person)

    issue_codes(admin, admin.person)

    assert (admin.get("/sync").status_code, other_device.get("/sync").status_code) == (200, 401)


def test_reset_is_audited(congregation, elder, publisher):
    issue_codes(elder, publisher.person)

    (entry,) = congregation.list_rows(AuditEntry)
    assert (entry.action, entry.person_id) == ("code_issued", publisher.person.id)


@pytest.mark.parametrize("role", [Role.ELDER, Role.ADMIN])
def test_elder_cannot_reset_the_code_of_an_elder_or_admin(congregation, elder, role):
    assert issue_codes(elder, congregation.add_person(role=role)).status_code == 403


def test_admin_resets_the_code_of_an_elder(admin, elder):
    assert issue_codes(admin, elder.person).status_code == 200


def test_refused_batch_replaces_no_code(congregation, elder, publisher):
    response = issue_codes(elder, publisher.person, congregation.add_person(active=False))

    assert response.json()["code"] == "person_inactive"
    assert publisher.get("/sync").status_code == 200


def test_person_of_another_congregation_is_a_404(elder, other_congregation):
    assert issue_codes(elder, other_congregation.add_person()).status_code == 404
