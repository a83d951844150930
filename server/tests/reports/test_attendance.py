from tests.reports.builders import lock_month
from tests.support import get_error

PATH = "/attendance/2026-12-06/weekend"
COUNT = {"inPerson": 80, "online": 5}


def test_second_count_for_a_meeting_replaces_the_first(elder):
    elder.put(PATH, COUNT)
    elder.put(PATH, COUNT | {"inPerson": 81})

    assert [count["inPerson"] for count in elder.list_records("attendanceCounts")] == [81]


def test_count_can_be_deleted(elder):
    elder.put(PATH, COUNT).raise_for_status()

    elder.delete(PATH)

    assert elder.list_records("attendanceCounts") == []


def test_count_for_a_future_meeting_is_refused(elder):
    assert get_error(elder.put("/attendance/2027-01-14/midweek", COUNT)) == (422, "meeting_not_held")


def test_count_of_a_locked_month_cannot_change(elder):
    elder.put(PATH, COUNT)
    lock_month(elder).raise_for_status()

    assert get_error(elder.put(PATH, COUNT)) == get_error(elder.delete(PATH)) == (409, "month_locked")


def test_count_belongs_to_the_month_of_its_date_not_of_its_week(elder):
    lock_month(elder).raise_for_status()

    assert elder.put("/attendance/2027-01-03/weekend", COUNT).status_code == 200
