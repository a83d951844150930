"""An edit sends the same number of SQL statements in a small and in a large congregation."""

from datetime import date, timedelta

import pytest

from lampstand.people.models import Eligibility, Role
from lampstand.schedules.models import Part
from tests.databases import record_statements
from tests.factories import CongregationFactory
from tests.reports.builders import build_report_body, send_report
from tests.schedules.builders import assign_person, publish_meetings, start_meeting


def populate_congregation(congregation, person_count):
    """Give each of `person_count` people a report and a published part. Return an elder's device."""
    elder = congregation.sign_in(
        congregation.add_person(role=Role.ELDER, eligibility=[Eligibility.TREASURES_TALK])
    )
    for index in range(person_count):
        person = congregation.add_person(role=Role.ELDER, eligibility=[Eligibility.TREASURES_TALK])
        elder.post("/reports", build_report_body(person)).raise_for_status()
        meeting = start_meeting(elder, str(date(2027, 1, 11) + timedelta(weeks=index)))
        assign_person(elder, meeting.part_ids["treasures_talk"], person).raise_for_status()
        publish_meetings(elder, meeting)
    return elder


def reassign_part(elder, part_id):
    return assign_person(elder, part_id, elder.person)


def submit_report(elder, _part_id):
    return send_report(elder)


def count_statements(client, send_edit, person_count):
    congregation = CongregationFactory(client)
    elder = populate_congregation(congregation, person_count)
    (part, *_) = congregation.list_rows(
        Part, Part.week_start == date(2027, 1, 11), Part.type == "treasures_talk"
    )
    with record_statements(congregation.engine) as statements:
        send_edit(elder, part.id).raise_for_status()
    return len(statements)


@pytest.mark.parametrize("send_edit", [reassign_part, submit_report])
def test_query_count_does_not_depend_on_the_size_of_the_congregation(client, send_edit):
    assert count_statements(client, send_edit, 12) == count_statements(client, send_edit, 1)
