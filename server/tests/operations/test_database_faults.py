from uuid import uuid4

from tests.databases import terminate_connections
from tests.people.builders import build_person_input


def test_write_on_a_terminated_connection_is_a_503_and_its_retry_applies_once(client, congregation, elder):
    # The pool compares timestamps to find its stale connections, which the frozen clock defeats.
    client.app.state.engine.dispose()
    body, key, version = build_person_input(id=uuid4()), uuid4(), congregation.get_version()
    terminate_connections(client.app.state.engine.url.database)

    statuses = [
        elder.post("/people", body, idempotency_key=key, base_version=version).status_code for _ in range(3)
    ]

    assert statuses == [503, 200, 200]
    assert congregation.get_version() == version + 1
