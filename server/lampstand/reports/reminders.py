from sqlmodel import col, select

from lampstand.auth.context import CongregationContext
from lampstand.errors import ApiError
from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import notify_people
from lampstand.people.models import Person
from lampstand.reports.locks import check_month_is_open
from lampstand.reports.models import ReportReminder, ServiceReport
from lampstand.sync.write import Write


def is_reminded_today(context: CongregationContext) -> bool:
    reminder = context.find_row(ReportReminder, context.congregation.id)
    return reminder is not None and reminder.sent_on == context.today


def remind_missing_people(write: Write, *, month: str) -> None:
    check_month_is_open(write, month)
    if is_reminded_today(write):
        raise ApiError(409, "already_reminded", f"A reminder was already sent on {write.today}.")
    reporter_ids = select(ServiceReport.person_id).where(
        ServiceReport.congregation_id == write.congregation.id, ServiceReport.month == month
    )
    missing_people = write.list_rows(
        Person,
        col(Person.active).is_(True),
        col(Person.publisher_since) <= month,
        col(Person.id).not_in(reporter_ids),
    )
    missing_ids = [person.id for person in missing_people]
    notify_people(write, missing_ids, NotificationType.REPORT_REMINDER, {"month": month})
    congregation_id = write.congregation.id
    reminder = write.find_row(ReportReminder, congregation_id) or ReportReminder(
        id=congregation_id, congregation_id=congregation_id, sent_on=write.today
    )
    write.save_row(reminder, {"sent_on": write.today})
