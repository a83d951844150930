from sqlmodel import Session, select

from lampstand.auth.anonymous import AnonymousContext
from lampstand.auth.rate_limits import CREATION_LIMIT, RateLimiter
from lampstand.auth.secrets import (
    CONGREGATION_CODE_LENGTH,
    PERSONAL_CODE_LENGTH,
    encrypt_secret,
    generate_code,
    hash_code,
)
from lampstand.auth.sign_in import start_session
from lampstand.config import Settings
from lampstand.congregations.models import Congregation
from lampstand.congregations.schemas import CongregationInput, CreatedCongregation, NewCongregation
from lampstand.people.models import Gender, Person, Privilege, Role
from lampstand.reports.locks import get_first_report_month
from lampstand.schedules.defaults import apply_default_start
from lampstand.schedules.models import MeetingKind
from lampstand.sync.transaction import commit_write
from lampstand.sync.write import RequestWrite, Write


def find_congregation(database: Session, settings: Settings, code: str) -> Congregation | None:
    return database.exec(
        select(Congregation).where(Congregation.code_hash == hash_code(settings, code))
    ).first()


def generate_unused_code(database: Session, settings: Settings) -> str:
    code = generate_code(CONGREGATION_CODE_LENGTH)
    while find_congregation(database, settings, code):
        code = generate_code(CONGREGATION_CODE_LENGTH)
    return code


def create_congregation(context: AnonymousContext, values: NewCongregation) -> CreatedCongregation:
    """Create a congregation that stays pending until its admin has enrolled a second factor."""
    database, settings = context.database, context.settings
    limiter = RateLimiter(context, CREATION_LIMIT)
    limiter.check_not_blocked()
    limiter.record_attempt()

    congregation_code = generate_unused_code(database, settings)
    congregation = Congregation(
        **values.congregation.model_dump(),
        code_hash=hash_code(settings, congregation_code),
        encrypted_code=encrypt_secret(settings, congregation_code),
        created_at=context.now,
        is_pending=True,
    )
    write = Write(database=database, settings=settings, now=context.now, congregation=congregation)
    write.save_row(congregation)
    database.flush()

    personal_code = generate_code(PERSONAL_CODE_LENGTH)
    creator = Person(
        **values.creator.model_dump(),
        congregation_id=congregation.id,
        role=Role.ADMIN,
        gender=Gender.MALE,
        privileges=[Privilege.ELDER],
        publisher_since=get_first_report_month(write),
        personal_code_hash=hash_code(settings, personal_code),
    )
    write.save_row(creator)
    session = start_session(write, creator, device_id=context.device_id)
    commit_write(write)
    return CreatedCongregation(
        congregation_code=congregation_code, personal_code=personal_code, session=session
    )


def update_congregation(write: RequestWrite, values: CongregationInput) -> None:
    congregation = write.congregation
    previous_starts = {
        MeetingKind.MIDWEEK: (congregation.midweek_day, congregation.midweek_time),
        MeetingKind.WEEKEND: (congregation.weekend_day, congregation.weekend_time),
    }
    write.update_row(congregation, values.model_dump())
    for kind, (day, time) in previous_starts.items():
        apply_default_start(write, kind, previous_day=day, previous_time=time)
