from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, UniqueConstraint
from sqlmodel import Field

from lampstand.tables import SyncedRow, build_enum_type, declare_reference

MAX_PERSON_COUNT = 1000


class Role(StrEnum):
    ADMIN = "admin"
    ELDER = "elder"
    PUBLISHER = "publisher"


class Right(StrEnum):
    """An area that an elder may manage."""

    SCHEDULES = "schedules"
    DUTIES = "duties"
    SHIFTS = "shifts"
    TERRITORIES = "territories"
    REPORTS = "reports"
    PEOPLE = "people"
    NOTICES = "notices"


class Gender(StrEnum):
    MALE = "male"
    FEMALE = "female"


class Privilege(StrEnum):
    """An appointment in the congregation. Unlike `Role`, it grants no access."""

    ELDER = "elder"
    MINISTERIAL_SERVANT = "ministerial_servant"
    UNBAPTIZED_PUBLISHER = "unbaptized_publisher"


class Eligibility(StrEnum):
    """A kind of assignment that a person may be given."""

    MIDWEEK_CHAIRMAN = "midweek_chairman"
    COUNSELOR = "counselor"
    PRAYER = "prayer"
    TREASURES_TALK = "treasures_talk"
    SPIRITUAL_GEMS = "spiritual_gems"
    BIBLE_READING = "bible_reading"
    STARTING_CONVERSATION = "starting_conversation"
    FOLLOWING_UP = "following_up"
    MAKING_DISCIPLES = "making_disciples"
    EXPLAINING_BELIEFS = "explaining_beliefs"
    STUDENT_TALK = "student_talk"
    ASSISTANT = "assistant"
    MINISTRY_DISCUSSION = "ministry_discussion"
    LIVING_PART = "living_part"
    LOCAL_NEEDS = "local_needs"
    BIBLE_STUDY_CONDUCTOR = "bible_study_conductor"
    BIBLE_STUDY_READER = "bible_study_reader"
    WEEKEND_CHAIRMAN = "weekend_chairman"
    PUBLIC_TALK = "public_talk"
    OUTGOING_TALK = "outgoing_talk"
    WATCHTOWER_CONDUCTOR = "watchtower_conductor"
    WATCHTOWER_READER = "watchtower_reader"
    ATTENDANT = "attendant"
    SOUND = "sound"
    MICROPHONE = "microphone"
    PLATFORM = "platform"
    VIDEO = "video"
    CLEANING = "cleaning"
    FIELD_SERVICE_CONDUCTOR = "field_service_conductor"


class Person(SyncedRow, table=True):
    __tablename__ = "people"
    __table_args__ = (UniqueConstraint("congregation_id", "personal_code_hash"),)

    first_name: str
    last_name: str
    gender: Gender | None = Field(default=None, sa_type=build_enum_type(Gender))
    role: Role = Field(default=Role.PUBLISHER, sa_type=build_enum_type(Role))
    rights: list[Right] = Field(default=list(Right), sa_type=ARRAY(build_enum_type(Right)))
    privileges: list[Privilege] = Field(default=[], sa_type=ARRAY(build_enum_type(Privilege)))
    eligibility: list[Eligibility] = Field(default=[], sa_type=ARRAY(build_enum_type(Eligibility)))
    group_id: UUID | None = declare_reference("groups", nullable=True)
    # People with the same value share a household.
    household_id: UUID | None = None
    # The first month for which a report is expected. Null for someone who is not a publisher.
    publisher_since: str | None = None
    phone: str = ""
    email: str = ""
    active: bool = True
    # True for the anonymous placeholder that an erasure leaves in the history.
    is_erased: bool = False
    personal_code_hash: str | None = None
    has_signed_in: bool = False

    @property
    def has_code(self) -> bool:
        return self.personal_code_hash is not None

    def has_right(self, right: Right) -> bool:
        return self.role == Role.ADMIN or (self.role == Role.ELDER and right in self.rights)

    def get_partition_key(self) -> str:
        return "people"


class Group(SyncedRow, table=True):
    __tablename__ = "groups"

    name: str
    # No foreign keys: they would form a cycle with `people.group_id`, and a person's row is never deleted.
    overseer_id: UUID | None = None
    assistant_id: UUID | None = None

    def get_partition_key(self) -> str:
        return "people"
