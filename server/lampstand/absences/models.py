import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint

from lampstand.tables import SyncedRow, declare_reference


class Absence(SyncedRow, table=True):
    """The days, both ends included, on which a person takes no assignments."""

    __tablename__ = "absences"
    __table_args__ = (CheckConstraint("start_date <= end_date", name="date_order"),)

    person_id: UUID = declare_reference("people")
    start_date: datetime.date
    end_date: datetime.date
    note: str = ""

    def get_partition_key(self) -> str:
        return "absences"
