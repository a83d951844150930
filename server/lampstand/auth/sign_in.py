from sqlmodel import Session, col, select

from lampstand.auth.anonymous import AnonymousContext
from lampstand.auth.passkeys import list_passkeys
from lampstand.auth.rate_limits import SIGN_IN_LIMIT, RateLimiter
from lampstand.auth.schemas import SignInInput, SignInResult
from lampstand.auth.second_factors import find_second_factor
from lampstand.auth.secrets import hash_code
from lampstand.auth.sessions import create_session
from lampstand.config import Settings
from lampstand.congregations.models import Congregation
from lampstand.errors import ApiError
from lampstand.people.models import Person, Role
from lampstand.sync.transaction import begin_write, commit_write
from lampstand.sync.write import Write


def find_person_by_codes(database: Session, settings: Settings, codes: SignInInput) -> Person | None:
    return database.exec(
        select(Person)
        .join(Congregation, col(Congregation.id) == Person.congregation_id)
        .where(
            Congregation.code_hash == hash_code(settings, codes.congregation_code),
            Person.personal_code_hash == hash_code(settings, codes.personal_code),
            col(Person.active),
        )
        .execution_options(populate_existing=True)
    ).first()


def start_session(write: Write, person: Person, *, device_id: str) -> SignInResult:
    if not person.has_signed_in:
        # The flag is not an edit, so it must not put an elder's open form into conflict.
        person.has_signed_in = True
        write.mark_changed(person.get_partition_key())
    return SignInResult(
        token=create_session(write.database, person=person, device_id=device_id, now=write.now),
        person_id=person.id,
        role=person.role,
        mfa_passed=person.role != Role.ADMIN,
        is_totp_enrolled=find_second_factor(write, person.id) is not None,
        has_passkey=bool(write.settings.passkey_domain and list_passkeys(write, person.id)),
    )


def sign_in(context: AnonymousContext, codes: SignInInput) -> SignInResult:
    database, settings = context.database, context.settings
    limiter = RateLimiter(context, SIGN_IN_LIMIT)
    limiter.check_not_blocked()
    if person := find_person_by_codes(database, settings, codes):
        write = begin_write(
            database, settings=settings, now=context.now, congregation_id=person.congregation_id
        )
        # A code reset or a promotion can commit while this request waits for the congregation's lock.
        if find_person_by_codes(database, settings, codes):
            result = start_session(write, person, device_id=context.device_id)
            commit_write(write)
            return result
    limiter.record_attempt()
    database.commit()
    raise ApiError(401, "invalid_codes", "congregationCode and personalCode match no active person.")
