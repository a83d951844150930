from datetime import UTC, date, datetime

import pytest

from lampstand.absences.models import Absence
from lampstand.notices.models import Notice, NoticeRead
from lampstand.notifications.models import Notification, NotificationSettings, NotificationType
from lampstand.people.models import Eligibility, Group, Role
from lampstand.reports.models import ReportCategory, ServiceReport
from tests.auth.support import add_person_with_code, enrol_totp
from tests.reports.builders import add_enrolment
from tests.schedules.builders import assign_person, publish_meetings, start_meeting
from tests.shifts.builders import add_signup, add_slot


def add_report(congregation, person):
    add_enrolment(congregation, person)
    congregation.add_row(
        ServiceReport,
        person_id=person.id,
        month="2026-12",
        counted_month="2026-12",
        category=ReportCategory.REGULAR,
        participated=True,
        hours=52,
        submitted_at=datetime.now(UTC),
    )


def add_notification_rows(congregation, person, author):
    now = datetime.now(UTC)
    notice = congregation.add_row(Notice, title="Cleaning", author_id=author.id, created_at=now)
    congregation.add_row(NoticeRead, notice_id=notice.id, person_id=person.id, read_at=now)
    congregation.add_row(NotificationSettings, id=person.id)
    congregation.add_row(
        Notification, person_id=person.id, type=NotificationType.NOTICE_POSTED, parameters={}, created_at=now
    )


@pytest.fixture
def member(congregation, admin):
    """A second admin with rows in the tables that hold personal data."""
    person = add_person_with_code(
        congregation,
        first_name="Łukasz",
        last_name="Żółć",
        phone="+49 30 23125001",
        email="lukasz@example.org",
        role=Role.ADMIN,
        eligibility=[Eligibility.BIBLE_READING],
    )
    enrol_totp(congregation.sign_in(person))
    congregation.add_row(Group, name="North", overseer_id=person.id)
    congregation.add_row(Absence, person_id=person.id, start_date=date(2027, 3, 1), end_date=date(2027, 3, 5))
    for day in (date(2026, 12, 5), date(2027, 2, 6)):
        add_signup(congregation, add_slot(congregation, date=day), person)
    add_report(congregation, person)
    add_notification_rows(congregation, person, admin.person)
    meeting = start_meeting(admin)
    assign_person(admin, meeting.part_ids["bible_reading"], person).raise_for_status()
    publish_meetings(admin, meeting)
    return person
