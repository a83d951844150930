from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class PartitionVersion(SQLModel, table=True):
    """The congregation version at which a partition last changed."""

    __tablename__ = "partition_versions"

    congregation_id: UUID = Field(foreign_key="congregations.id", ondelete="CASCADE", primary_key=True)
    key: str = Field(primary_key=True)
    version: int


class AppliedWrite(SQLModel, table=True):
    """The outcome of a committed write, which a repeated request receives again."""

    __tablename__ = "applied_writes"

    congregation_id: UUID = Field(foreign_key="congregations.id", ondelete="CASCADE", primary_key=True)
    idempotency_key: UUID = Field(primary_key=True)
    version: int
    created_at: datetime = Field(index=True)
