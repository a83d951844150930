from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from lampstand.tables import Synced


class Congregation(Synced, table=True):
    __tablename__ = "congregations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    code_hash: str = Field(unique=True)
    encrypted_code: str
    language: str
    time_zone: str
    # Days are ISO weekdays: 1 is Monday.
    midweek_day: int
    midweek_time: str
    weekend_day: int
    weekend_time: str
    created_at: datetime
    # True until the first admin has enrolled a second factor.
    is_pending: bool = False
    # Every write increments it.
    version: int = 0
    # A restore replaces it, which invalidates every sync cursor.
    epoch: UUID = Field(default_factory=uuid4)

    def get_partition_key(self) -> str:
        return "congregation"
