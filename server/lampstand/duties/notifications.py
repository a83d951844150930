"""Who is told about a change to duties."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from lampstand.duties.models import Duty
from lampstand.groups.membership import list_member_ids
from lampstand.notifications.models import NotificationType
from lampstand.notifications.sending import notify_people
from lampstand.schedules.models import Meeting, MeetingKind, MeetingStatus
from lampstand.sync.write import Write


@dataclass(frozen=True)
class Commitment:
    """A duty as its assignees see it: the upcoming dates that are visible to them."""

    dates: list[date]
    time: str | None


# By person id and duty id.
Commitments = dict[tuple[UUID, UUID], Commitment]
# The dates of the published meetings that are held, by week and kind.
MeetingDates = dict[tuple[date, MeetingKind], date]


def load_meeting_dates(write: Write, duties: Sequence[Duty]) -> MeetingDates:
    return {
        (meeting.week_start, meeting.kind): meeting.date
        for meeting in write.list_rows_by(Meeting, "week_start", {duty.week_start for duty in duties})
        if meeting.status == MeetingStatus.PUBLISHED and meeting.is_held
    }


def list_commitments(
    write: Write, duties: Sequence[Duty], meeting_dates: MeetingDates | None = None
) -> Commitments:
    if meeting_dates is None:
        meeting_dates = load_meeting_dates(write, duties)
    member_ids = list_member_ids(write, {duty.group_id for duty in duties if duty.group_id})
    commitments = {}
    for duty in duties:
        dates = [duty.date, *(meeting_dates.get((duty.week_start, kind)) for kind in duty.meeting_kinds)]
        upcoming_dates = sorted(day for day in dates if day and day >= write.today)
        for person_id in [duty.person_id, *member_ids[duty.group_id]]:
            if person_id and upcoming_dates:
                commitments[person_id, duty.id] = Commitment(upcoming_dates, duty.time)
    return commitments


def notify_differences(write: Write, before: Commitments, after: Commitments) -> None:
    """Notify each affected person. Several added duties give that person one notification."""

    def notify_person(person_id: UUID, notification_type: NotificationType, duty_id: UUID, day: date) -> None:
        parameters: dict[str, str | UUID | date] = {"targetType": "duty", "targetId": duty_id, "date": day}
        notify_people(write, [person_id], notification_type, parameters)

    for (person_id, duty_id), previous in before.items():
        current = after.get((person_id, duty_id))
        if current is None:
            notify_person(person_id, NotificationType.ASSIGNMENT_REMOVED, duty_id, previous.dates[0])
        elif current != previous:
            notify_person(person_id, NotificationType.ASSIGNMENT_CHANGED, duty_id, current.dates[0])

    additions: dict[UUID, list[tuple[date, UUID]]] = defaultdict(list)
    for person_id, duty_id in after.keys() - before.keys():
        additions[person_id].append((after[person_id, duty_id].dates[0], duty_id))
    for person_id, added in additions.items():
        first_date, duty_id = min(added)
        if len(added) == 1:
            notify_person(person_id, NotificationType.ASSIGNMENT_ADDED, duty_id, first_date)
        else:
            summary: dict[str, int | date] = {"count": len(added), "date": first_date}
            notify_people(write, [person_id], NotificationType.ASSIGNMENTS_PUBLISHED, summary)


@contextmanager
def notify_changes(write: Write, duties: Sequence[Duty]) -> Iterator[None]:
    """Notify the people whom the block's changes to `duties` affect."""
    meeting_dates = load_meeting_dates(write, duties)
    before = list_commitments(write, duties, meeting_dates)
    yield
    notify_differences(write, before, list_commitments(write, duties, meeting_dates))
