from datetime import date

from lampstand.schedules.models import Meeting
from tests.schedules.builders import start_meeting

DETAILS = {
    "name": "Riverside",
    "language": "en",
    "timeZone": "Europe/Berlin",
    "midweekDay": 4,
    "midweekTime": "19:00",
    "weekendDay": 7,
    "weekendTime": "10:00",
}


def test_new_name_reaches_publishers(admin, publisher):
    admin.put("/congregation", DETAILS | {"name": "Lakeside"})

    assert publisher.list_records("congregations")[0]["name"] == "Lakeside"


def test_new_meeting_time_moves_only_future_meetings(congregation, admin):
    start_meeting(admin, "2027-01-04")
    start_meeting(admin, "2027-01-18")

    admin.put("/congregation", DETAILS | {"midweekDay": 2, "midweekTime": "19:30"})

    starts = sorted((meeting.date, meeting.time) for meeting in congregation.list_rows(Meeting))
    assert starts == [(date(2027, 1, 7), "19:00"), (date(2027, 1, 19), "19:30")]


def test_elder_cannot_change_the_details(elder):
    assert elder.put("/congregation", DETAILS).status_code == 403


def test_elder_cannot_delete_the_congregation(elder):
    assert elder.delete("/congregation").status_code == 403
