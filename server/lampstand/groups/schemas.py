from typing import Self
from uuid import UUID

from pydantic import model_validator

from lampstand.people.schemas import PersonIds
from lampstand.schemas import Name, RequestModel


class GroupInput(RequestModel):
    name: Name
    overseer_id: UUID | None
    assistant_id: UUID | None

    @model_validator(mode="after")
    def check_distinct_offices(self) -> Self:
        if self.overseer_id is not None and self.overseer_id == self.assistant_id:
            raise ValueError("overseerId and assistantId must differ")
        return self


class NewGroup(GroupInput):
    id: UUID


class GroupMove(RequestModel):
    person_ids: PersonIds
    # Null leaves the people without a group.
    group_id: UUID | None
