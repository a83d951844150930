"""The history of public and outgoing talks, including the years that phones do not sync."""

from datetime import date

from sqlmodel import col, select

from lampstand.auth.context import CongregationContext
from lampstand.schedules.models import Meeting, MeetingType, Part, PartType
from lampstand.schedules.schemas import PartRecord, TalkPage, TalkRecord

PAGE_SIZE = 50


def list_talks(
    context: CongregationContext, *, before: date, outline_number: int | None, offset: int
) -> TalkPage:
    """Return a page of the talks at meetings held before the date `before`, newest first."""
    query = (
        select(col(Meeting.date), Part)
        .join_from(Part, Meeting)
        .where(
            Part.congregation_id == context.congregation.id,
            col(Part.type).in_([PartType.PUBLIC_TALK, PartType.OUTGOING_TALK]),
            col(Meeting.type).in_([MeetingType.REGULAR, MeetingType.CIRCUIT_VISIT]),
            Meeting.date < before,
        )
        .order_by(col(Meeting.date).desc(), col(Part.id))
    )
    if outline_number is not None:
        query = query.where(Part.outline_number == outline_number)
    rows = context.database.exec(query.offset(offset).limit(PAGE_SIZE + 1)).all()
    return TalkPage(
        talks=[TalkRecord(date=day, part=PartRecord.model_validate(part)) for day, part in rows[:PAGE_SIZE]],
        has_more=len(rows) > PAGE_SIZE,
    )
