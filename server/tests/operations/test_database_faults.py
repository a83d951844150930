import subprocess
from uuid import uuid4

from fastapi.testclient import TestClient

from lampstand.main import create_app
from lampstand.operations.restore import replace_epochs
from lampstand.people.models import Group
from tests.databases import create_temporary_database, execute_on_server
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


def test_phone_replaces_its_cache_after_a_restore(congregation, elder):
    congregation.add_row(Group, name="Before the backup")
    dump = subprocess.check_output(["pg_dump", "--format=custom", congregation.settings.database_url])
    congregation.add_row(Group, name="After the backup")
    cursor = elder.sync()["cursor"]

    with create_temporary_database() as restored_url:
        subprocess.run(["pg_restore", "--no-owner", "--dbname", restored_url], input=dump, check=True)
        app = create_app(congregation.settings.model_copy(update={"database_url": restored_url}))
        replace_epochs(app.state.engine)
        with TestClient(app) as congregation.client:
            congregation.engine = app.state.engine
            # The restored database reaches the cursor's version again, with other data.
            congregation.add_person()
            response = elder.sync(cursor)

    assert response["isFull"]
    assert [group["name"] for group in response["partitions"]["people"]["groups"]] == ["Before the backup"]
