from datetime import UTC, datetime

from lampstand.audit.models import AuditAction, AuditEntry


def test_entry_names_the_author_the_person_and_the_role(admin, elder):
    admin.put(f"/people/{elder.person.id}/role", {"role": "publisher"})

    (entry,) = admin.get("/audit-entries").json()["entries"]

    assert (entry["action"], entry["detail"]) == ("role_changed", "publisher")
    assert (entry["authorId"], entry["personId"]) == (str(admin.person.id), str(elder.person.id))


def test_pages_hold_each_entry_of_one_instant_once(congregation, admin):
    for _ in range(60):
        congregation.add_row(AuditEntry, action=AuditAction.CODE_ISSUED, created_at=datetime.now(UTC))

    first_page = admin.get("/audit-entries").json()
    second_page = admin.get("/audit-entries", before=first_page["entries"][-1]["id"]).json()

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert len({entry["id"] for entry in first_page["entries"] + second_page["entries"]}) == 60


def test_page_after_an_entry_of_another_congregation_is_a_404(admin, other_congregation):
    entry = other_congregation.add_row(
        AuditEntry, action=AuditAction.CODE_ISSUED, created_at=datetime.now(UTC)
    )

    assert admin.get("/audit-entries", before=entry.id).status_code == 404


def test_elder_cannot_read_the_log(elder):
    assert elder.get("/audit-entries").status_code == 403
