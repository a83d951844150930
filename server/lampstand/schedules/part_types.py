"""What each part type allows. The app's `partTypes.ts` predicts these rules to filter its lists."""

from dataclasses import dataclass

from lampstand.people.models import Eligibility
from lampstand.schedules.models import MeetingKind, PartType

MIDWEEK, WEEKEND = MeetingKind.MIDWEEK, MeetingKind.WEEKEND


@dataclass(frozen=True)
class PartRules:
    # None if the type occurs in both meetings.
    meeting_kind: MeetingKind | None = None
    assignee: Eligibility | None = None
    assistant: Eligibility | None = None
    repeats_in_classrooms: bool = False
    # True if a household member of the other gender may assist.
    allows_household_assistant: bool = False


def define_student_part(assignee: Eligibility) -> PartRules:
    return PartRules(MIDWEEK, assignee, repeats_in_classrooms=True)


def define_demonstration(assignee: Eligibility, *, allows_household_assistant: bool = False) -> PartRules:
    return PartRules(
        MIDWEEK,
        assignee,
        Eligibility.ASSISTANT,
        repeats_in_classrooms=True,
        allows_household_assistant=allows_household_assistant,
    )


PART_RULES = {
    PartType.SONG: PartRules(),
    PartType.SONG_AND_PRAYER: PartRules(assignee=Eligibility.PRAYER),
    PartType.OPENING_COMMENTS: PartRules(MIDWEEK, Eligibility.MIDWEEK_CHAIRMAN),
    PartType.COUNSELOR: PartRules(MIDWEEK, Eligibility.COUNSELOR, repeats_in_classrooms=True),
    PartType.TREASURES_TALK: PartRules(MIDWEEK, Eligibility.TREASURES_TALK),
    PartType.SPIRITUAL_GEMS: PartRules(MIDWEEK, Eligibility.SPIRITUAL_GEMS),
    PartType.BIBLE_READING: define_student_part(Eligibility.BIBLE_READING),
    PartType.STARTING_CONVERSATION: define_demonstration(
        Eligibility.STARTING_CONVERSATION, allows_household_assistant=True
    ),
    PartType.FOLLOWING_UP: define_demonstration(Eligibility.FOLLOWING_UP),
    PartType.MAKING_DISCIPLES: define_demonstration(Eligibility.MAKING_DISCIPLES),
    PartType.EXPLAINING_BELIEFS: define_demonstration(
        Eligibility.EXPLAINING_BELIEFS, allows_household_assistant=True
    ),
    PartType.EXPLAINING_BELIEFS_TALK: define_student_part(Eligibility.STUDENT_TALK),
    PartType.STUDENT_TALK: define_student_part(Eligibility.STUDENT_TALK),
    PartType.MINISTRY_DISCUSSION: PartRules(MIDWEEK, Eligibility.MINISTRY_DISCUSSION),
    PartType.LIVING_PART: PartRules(MIDWEEK, Eligibility.LIVING_PART),
    PartType.LOCAL_NEEDS: PartRules(MIDWEEK, Eligibility.LOCAL_NEEDS),
    PartType.BIBLE_STUDY: PartRules(
        MIDWEEK, Eligibility.BIBLE_STUDY_CONDUCTOR, Eligibility.BIBLE_STUDY_READER
    ),
    PartType.CONCLUDING_COMMENTS: PartRules(MIDWEEK),
    PartType.CIRCUIT_TALK: PartRules(),
    PartType.WEEKEND_OPENING: PartRules(WEEKEND, Eligibility.WEEKEND_CHAIRMAN),
    PartType.PUBLIC_TALK: PartRules(WEEKEND, Eligibility.PUBLIC_TALK),
    PartType.WATCHTOWER_STUDY: PartRules(
        WEEKEND, Eligibility.WATCHTOWER_CONDUCTOR, Eligibility.WATCHTOWER_READER
    ),
    PartType.OUTGOING_TALK: PartRules(WEEKEND, Eligibility.OUTGOING_TALK),
}
