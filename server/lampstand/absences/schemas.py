import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from lampstand.schemas import NearDate, RequestModel, ResponseModel, Title, declare_collection


class AbsenceInput(RequestModel):
    start_date: NearDate
    end_date: NearDate
    note: Title

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError("endDate must not precede startDate")
        return self


class NewAbsence(AbsenceInput):
    id: UUID
    person_id: UUID


class AbsenceRecord(ResponseModel):
    id: UUID
    person_id: UUID
    start_date: datetime.date
    end_date: datetime.date
    note: str


class AbsenceCollections(ResponseModel):
    absences: list[AbsenceRecord] = declare_collection()
