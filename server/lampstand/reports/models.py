import datetime
from enum import StrEnum
from uuid import UUID, uuid5

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from lampstand.clock import format_month
from lampstand.schedules.models import MeetingKind
from lampstand.tables import SyncedRow, build_enum_type, declare_reference

MAX_STUDIES = 99
MAX_HOURS = 300
MAX_ATTENDANCE = 9999


class ReportCategory(StrEnum):
    PUBLISHER = "publisher"
    AUXILIARY = "auxiliary"
    REGULAR = "regular"
    SPECIAL = "special"


def derive_report_id(person_id: UUID, month: str) -> UUID:
    return uuid5(person_id, month)


def get_month_partition_key(month: str) -> str:
    return f"reports:{month}"


class ServiceReport(SyncedRow, table=True):
    __tablename__ = "service_reports"
    __table_args__ = (
        UniqueConstraint("congregation_id", "person_id", "month"),
        CheckConstraint(f"studies BETWEEN 0 AND {MAX_STUDIES}", name="studies"),
        CheckConstraint(f"hours BETWEEN 0 AND {MAX_HOURS}", name="hours"),
        CheckConstraint(f"credit_hours BETWEEN 0 AND {MAX_HOURS}", name="credit_hours"),
        CheckConstraint("counted_month >= month", name="counted_month"),
    )

    person_id: UUID = declare_reference("people")
    month: str
    # The month whose totals include the report. It is later than `month` if that was locked.
    counted_month: str
    # The person's category in `month`.
    category: ReportCategory = Field(sa_type=build_enum_type(ReportCategory))
    participated: bool
    studies: int = 0
    # Both count only while `category` is a pioneer category.
    hours: int | None = None
    credit_hours: int | None = None
    comment: str = ""
    # True if an elder filed it after its month had closed.
    is_late: bool = False
    submitted_at: datetime.datetime
    entered_by_id: UUID | None = declare_reference("people", nullable=True)

    def get_partition_key(self) -> str:
        # A month's partition holds everything that its totals count.
        return get_month_partition_key(self.counted_month)


class MonthLock(SyncedRow, table=True):
    """Exists while `month` is locked, and holds the totals that were passed on."""

    __tablename__ = "month_locks"
    __table_args__ = (UniqueConstraint("congregation_id", "month"),)

    month: str
    locked_at: datetime.datetime
    locked_by_id: UUID | None = declare_reference("people", nullable=True)
    active_publishers: int
    average_weekend_attendance: int | None
    publisher_reports: int
    publisher_studies: int
    auxiliary_reports: int
    auxiliary_hours: int
    auxiliary_studies: int
    regular_reports: int
    regular_hours: int
    regular_studies: int

    def get_partition_key(self) -> str:
        return get_month_partition_key(self.month)


class PioneerEnrolment(SyncedRow, table=True):
    __tablename__ = "pioneer_enrolments"
    __table_args__ = (
        CheckConstraint("category <> 'publisher'", name="category"),
        CheckConstraint("end_month >= start_month", name="months"),
        CheckConstraint(f"monthly_goal BETWEEN 1 AND {MAX_HOURS}", name="monthly_goal"),
    )

    person_id: UUID = declare_reference("people")
    category: ReportCategory = Field(sa_type=build_enum_type(ReportCategory))
    start_month: str
    # Inclusive. Null for a continuous enrolment.
    end_month: str | None = None
    # In hours.
    monthly_goal: int

    def includes_month(self, month: str) -> bool:
        return self.start_month <= month and (self.end_month is None or month <= self.end_month)

    def get_partition_key(self) -> str:
        return "pioneers"


class AttendanceCount(SyncedRow, table=True):
    __tablename__ = "attendance_counts"
    __table_args__ = (
        UniqueConstraint("congregation_id", "date", "kind"),
        CheckConstraint(f"in_person BETWEEN 0 AND {MAX_ATTENDANCE}", name="in_person"),
        CheckConstraint(f"online BETWEEN 0 AND {MAX_ATTENDANCE}", name="online"),
    )

    date: datetime.date
    kind: MeetingKind = Field(sa_type=build_enum_type(MeetingKind))
    in_person: int
    online: int

    def get_partition_key(self) -> str:
        return get_month_partition_key(format_month(self.date))


class ReportReminder(SyncedRow, table=True):
    """The day on which the congregation was last reminded. Its `id` is the congregation's."""

    __tablename__ = "report_reminders"

    sent_on: datetime.date

    def get_partition_key(self) -> str:
        return "report-reminder"
