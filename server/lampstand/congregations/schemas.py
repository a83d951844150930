from uuid import UUID

from lampstand.schemas import Language, ResponseModel, declare_collection


class CongregationRecord(ResponseModel):
    id: UUID
    name: str
    # Null unless the caller hands out codes.
    code: str | None
    language: Language
    time_zone: str
    midweek_day: int
    midweek_time: str
    weekend_day: int
    weekend_time: str


class CongregationCollections(ResponseModel):
    congregations: list[CongregationRecord] = declare_collection()
