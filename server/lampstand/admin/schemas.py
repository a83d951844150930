from typing import Literal

from pydantic import Field

from lampstand.people.models import Right, Role
from lampstand.schemas import RequestModel, ResponseModel

ExportFormat = Literal["json", "csv"]


class RoleInput(RequestModel):
    role: Role


class RightsInput(RequestModel):
    rights: list[Right] = Field(max_length=len(Right))


class AccessChange(ResponseModel):
    # Null if the person keeps their code.
    personal_code: str | None


class ExportInput(RequestModel):
    format: ExportFormat


class ExportFile(ResponseModel):
    # The table's name for CSV, and "all" for JSON.
    name: str
    row_count: int
    content: str


class Export(ResponseModel):
    files: list[ExportFile]
