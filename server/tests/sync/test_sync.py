from datetime import timedelta

from lampstand.people.models import Person, Role


def test_sync_without_changes_returns_no_partition(publisher):
    response = publisher.sync(publisher.sync()["cursor"])

    assert (response["isFull"], response["partitions"]) == (False, {})


def test_sync_returns_only_the_changed_partition(congregation, publisher):
    cursor = publisher.sync()["cursor"]
    congregation.add_person()

    assert list(publisher.sync(cursor)["partitions"]) == ["people"]


def test_role_change_gives_a_full_sync(congregation, elder):
    cursor = elder.sync()["cursor"]
    with congregation.open_write() as write:
        write.save_row(write.get_row(Person, elder.person.id), {"role": Role.PUBLISHER})

    assert elder.sync(cursor)["isFull"]


def test_new_month_gives_a_full_sync(publisher, clock):
    cursor = publisher.sync()["cursor"]
    clock.shift(timedelta(days=21))

    assert publisher.sync(cursor)["isFull"]


def test_malformed_cursor_gives_a_full_sync(publisher):
    assert publisher.sync("not.a.cursor")["isFull"]
