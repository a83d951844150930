from lampstand.clock import add_months, convert_to_utc
from lampstand.reports.locks import list_locked_months
from lampstand.reports.reminders import is_reminded_today, remind_missing_people
from lampstand.sync.write import Write

REMINDER_DAYS = (1, 5)
REMINDER_TIME = "09:00"


def send_automatic_reminders(write: Write) -> None:
    due_at = convert_to_utc(write.today, REMINDER_TIME, write.congregation.time_zone)
    if write.today.day not in REMINDER_DAYS or write.now < due_at or is_reminded_today(write):
        return
    month = add_months(write.current_month, -1)
    if month not in list_locked_months(write):
        remind_missing_people(write, month=month)
