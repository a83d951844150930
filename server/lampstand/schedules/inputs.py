"""Request bodies of the schedule routes."""

from datetime import date
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from lampstand.schedules.models import MeetingKind, MeetingType, PartType
from lampstand.schemas import LocalTime, NearDate, OptionalName, RequestModel, Title

MAX_PART_COUNT = 60
MAX_CLASSROOM_COUNT = 2
MAX_MEETING_COUNT = 120
MAX_POSITION_COUNT = 2 * (MAX_CLASSROOM_COUNT + 1)
MAX_ASSIGNMENT_COUNT = 5000


def validate_week_start(day: date) -> date:
    if day.isoweekday() != 1:
        raise ValueError("the date must be a Monday")
    return day


def declare_change() -> Any:
    """Declare a field that a request omits to keep its value. Read such models with `exclude_unset`."""
    return Field(default_factory=lambda: None)


WeekStart = Annotated[NearDate, AfterValidator(validate_week_start)]
Minutes = Annotated[int, Field(ge=0, le=120)]
CatalogNumber = Annotated[int, Field(ge=1, le=999)]
ClassroomCount = Annotated[int, Field(ge=0, le=MAX_CLASSROOM_COUNT)]
PartIds = Annotated[list[UUID], Field(max_length=MAX_PART_COUNT)]
PositionField = Literal["assigneeId", "assistantId"]


class PositionInput(RequestModel):
    """Room 0 is the main hall. A null `person_id` opens the position."""

    room: ClassroomCount
    field: PositionField
    person_id: UUID | None


class PositionAssignment(PositionInput):
    part_id: UUID


class PositionAssignments(RequestModel):
    assignments: list[PositionAssignment] = Field(max_length=MAX_ASSIGNMENT_COUNT)


class PartInput(RequestModel):
    id: UUID
    type: PartType
    title: Title
    minutes: Minutes
    song_number: CatalogNumber | None
    outline_number: CatalogNumber | None
    speaker_external: OptionalName
    external_congregation: OptionalName


class Placement(RequestModel):
    """Puts a part after the last of `preceding_part_ids` that still exists, or first if none does."""

    preceding_part_ids: PartIds


class AddedPart(PartInput, Placement):
    positions: list[PositionInput] = Field(max_length=MAX_POSITION_COUNT)


class NewPart(AddedPart):
    meeting_id: UUID


class MovedPart(Placement):
    id: UUID


class PartFieldChanges(RequestModel):
    type: PartType = declare_change()
    title: Title = declare_change()
    minutes: Minutes = declare_change()
    song_number: CatalogNumber | None = declare_change()
    outline_number: CatalogNumber | None = declare_change()
    speaker_external: OptionalName = declare_change()
    external_congregation: OptionalName = declare_change()


class PartEdit(RequestModel):
    changes: PartFieldChanges
    positions: list[PositionInput] = Field(max_length=MAX_POSITION_COUNT)


class EditedPart(PartEdit):
    id: UUID


class NewMeeting(RequestModel):
    week_start: WeekStart
    kind: MeetingKind
    date: NearDate
    time: LocalTime
    type: MeetingType
    no_meeting_reason: Title
    bible_reading: OptionalName
    classroom_count: ClassroomCount
    parts: list[PartInput] = Field(max_length=MAX_PART_COUNT)


class NewMeetings(RequestModel):
    meetings: list[NewMeeting] = Field(max_length=MAX_MEETING_COUNT)


class MeetingIds(RequestModel):
    meeting_ids: list[UUID] = Field(max_length=MAX_MEETING_COUNT)


class MeetingFieldChanges(RequestModel):
    date: NearDate = declare_change()
    time: LocalTime = declare_change()
    type: MeetingType = declare_change()
    no_meeting_reason: Title = declare_change()
    bible_reading: OptionalName = declare_change()
    classroom_count: ClassroomCount = declare_change()


class MeetingEdit(RequestModel):
    """Changes to a meeting and its parts, applied together in the order of these fields."""

    changes: MeetingFieldChanges
    deleted_part_ids: PartIds = Field(default_factory=list)
    edited_parts: list[EditedPart] = Field(default_factory=list, max_length=MAX_PART_COUNT)
    moved_parts: list[MovedPart] = Field(default_factory=list, max_length=MAX_PART_COUNT)
    added_parts: list[AddedPart] = Field(default_factory=list, max_length=MAX_PART_COUNT)
