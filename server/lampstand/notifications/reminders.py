from collections.abc import Sequence
from datetime import datetime, timedelta

from lampstand.assignments.upcoming import Assignment
from lampstand.clock import convert_to_utc
from lampstand.notifications.models import DEFAULT_REMINDER_HOURS, NotificationSettings, Reminder
from lampstand.sync.write import Write


def update_reminders(
    write: Write, *, assignments: Sequence[Assignment], reminders: Sequence[Reminder]
) -> None:
    """Replace `reminders` with one for each of `assignments`, writing only the rows that differ."""
    settings = write.find_rows(NotificationSettings, (assignment.person_id for assignment in assignments))
    lead_hours = {person_id: row.reminder_hours for person_id, row in settings.items()}
    unmatched_reminders = {reminder.id: reminder for reminder in reminders}
    for assignment in assignments:
        reminder = unmatched_reminders.pop(assignment.id, None)
        starts_at = convert_to_utc(assignment.date, assignment.time, write.congregation.time_zone)
        fire_at = starts_at - timedelta(hours=lead_hours.get(assignment.person_id, DEFAULT_REMINDER_HOURS))
        if fire_at > write.now:
            values = {"subject": assignment.subject, "time": assignment.time, "fire_at": fire_at}
            if reminder is None:
                write.save_row(build_reminder(write, assignment, fire_at))
            elif any(getattr(reminder, name) != value for name, value in values.items()):
                write.save_row(reminder, values)
        elif reminder and (reminder.fire_at > write.now or reminder.time != assignment.time):
            # A reminder that has fired stays in the in-app list for as long as it is correct.
            write.delete_row(reminder)
    for reminder in unmatched_reminders.values():
        write.delete_row(reminder)


def build_reminder(write: Write, assignment: Assignment, fire_at: datetime) -> Reminder:
    return Reminder(
        id=assignment.id,
        congregation_id=write.congregation.id,
        person_id=assignment.person_id,
        target_type=assignment.target_type,
        target_id=assignment.target.id,
        subject=assignment.subject,
        date=assignment.date,
        time=assignment.time,
        fire_at=fire_at,
    )
