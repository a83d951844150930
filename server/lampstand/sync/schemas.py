from lampstand.absences.schemas import AbsenceCollections
from lampstand.assignments.schemas import AssignmentCollections
from lampstand.congregations.schemas import CongregationCollections
from lampstand.duties.schemas import DutyCollections
from lampstand.notices.schemas import NoticeCollections
from lampstand.notifications.schemas import NotificationCollections
from lampstand.people.schemas import PeopleCollections
from lampstand.reports.schemas import ReportCollections
from lampstand.schedules.schemas import ScheduleCollections
from lampstand.schemas import ResponseModel
from lampstand.shifts.schemas import ShiftCollections
from lampstand.territories.schemas import TerritoryCollections


class Collections(
    AbsenceCollections,
    AssignmentCollections,
    CongregationCollections,
    DutyCollections,
    NoticeCollections,
    NotificationCollections,
    PeopleCollections,
    ReportCollections,
    ScheduleCollections,
    ShiftCollections,
    TerritoryCollections,
):
    """The content of one partition. Every record has an `id` that is unique in its collection."""


class SyncResponse(ResponseModel):
    cursor: str
    congregation_version: int
    # True if `partitions` replaces the whole cache.
    is_full: bool
    partitions: dict[str, Collections]
