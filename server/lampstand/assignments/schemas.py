import datetime
from uuid import UUID

from lampstand.assignments.models import TargetType
from lampstand.schemas import Comment, NearDate, RequestModel, ResponseModel, declare_collection


class DeclineInput(RequestModel):
    target_id: UUID
    date: NearDate
    reason: Comment


class DeclineRecord(ResponseModel):
    id: UUID
    person_id: UUID
    target_type: TargetType
    target_id: UUID
    date: datetime.date
    reason: str
    is_acknowledged: bool
    created_at: datetime.datetime


class AssignmentCollections(ResponseModel):
    declines: list[DeclineRecord] = declare_collection()
