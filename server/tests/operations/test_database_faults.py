from uuid import uuid4

from tests.databases import execute_on_server
from tests.people.test_people import build_person_input


def test_write_on_a_terminated_connection_is_a_503_and_its_retry_applies_once(client, congregation, elder):
    # The pool compares timestamps to find its stale connections, which the frozen clock defeats.
    client.app.state.engine.dispose()
    body, key, version = build_person_input(id=uuid4()), uuid4(), congregation.get_version()
    database_name = client.app.state.engine.url.database
    execute_on_server(
        f"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{database_name}'"
    )

    statuses = [
        elder.post("/people", body, idempotency_key=key, base_version=version).status_code for _ in range(3)
    ]

    assert statuses == [503, 200, 200]
    assert congregation.get_version() == version + 1
