import type { Eligibility, MeetingKind, PartType } from '../../api/types';

export type Section = 'opening' | 'treasures' | 'ministry' | 'living' | 'publicTalk' | 'watchtower';

export type RoleName =
  'chairman' | 'counselor' | 'prayer' | 'speaker' | 'student' | 'assistant' | 'conductor' | 'reader';

export interface PartRole {
  name: RoleName;
  eligibility: Eligibility;
}

interface PartTypeInfo {
  /** Absent if the type occurs in both meetings. */
  meetingKind?: MeetingKind;
  /** Absent if the part takes the section of its neighbours. */
  section?: Section;
  defaultMinutes: number;
  assignee?: PartRole;
  assistant?: PartRole;
  isNumbered?: boolean;
  hasSong?: boolean;
  /** A student part is followed by a minute of counsel, and repeats in each auxiliary classroom. */
  isStudentPart?: boolean;
}

function defineTalk(section: Section, eligibility: Eligibility, defaultMinutes: number): PartTypeInfo {
  return {
    meetingKind: 'midweek',
    section,
    defaultMinutes,
    isNumbered: true,
    assignee: { name: 'speaker', eligibility },
  };
}

function defineStudentPart(section: Section, eligibility: Eligibility, defaultMinutes: number): PartTypeInfo {
  return {
    ...defineTalk(section, eligibility, defaultMinutes),
    isStudentPart: true,
    assignee: { name: 'student', eligibility },
  };
}

function defineDemonstration(eligibility: Eligibility, defaultMinutes: number): PartTypeInfo {
  return {
    ...defineStudentPart('ministry', eligibility, defaultMinutes),
    assistant: { name: 'assistant', eligibility: 'assistant' },
  };
}

export const PART_TYPES: Record<PartType, PartTypeInfo> = {
  song: { defaultMinutes: 5, hasSong: true },
  song_and_prayer: { defaultMinutes: 5, hasSong: true, assignee: { name: 'prayer', eligibility: 'prayer' } },
  opening_comments: {
    meetingKind: 'midweek',
    section: 'opening',
    defaultMinutes: 1,
    assignee: { name: 'chairman', eligibility: 'midweek_chairman' },
  },
  counselor: {
    meetingKind: 'midweek',
    defaultMinutes: 0,
    assignee: { name: 'counselor', eligibility: 'counselor' },
  },
  treasures_talk: defineTalk('treasures', 'treasures_talk', 10),
  spiritual_gems: defineTalk('treasures', 'spiritual_gems', 10),
  bible_reading: defineStudentPart('treasures', 'bible_reading', 4),
  starting_conversation: defineDemonstration('starting_conversation', 3),
  following_up: defineDemonstration('following_up', 4),
  making_disciples: defineDemonstration('making_disciples', 5),
  explaining_beliefs: defineDemonstration('explaining_beliefs', 5),
  explaining_beliefs_talk: defineStudentPart('ministry', 'student_talk', 5),
  student_talk: defineStudentPart('ministry', 'student_talk', 5),
  ministry_discussion: defineTalk('ministry', 'ministry_discussion', 7),
  living_part: defineTalk('living', 'living_part', 15),
  local_needs: defineTalk('living', 'local_needs', 15),
  bible_study: {
    meetingKind: 'midweek',
    section: 'living',
    defaultMinutes: 30,
    isNumbered: true,
    assignee: { name: 'conductor', eligibility: 'bible_study_conductor' },
    assistant: { name: 'reader', eligibility: 'bible_study_reader' },
  },
  concluding_comments: { meetingKind: 'midweek', section: 'living', defaultMinutes: 3 },
  circuit_talk: { defaultMinutes: 30 },
  weekend_opening: {
    meetingKind: 'weekend',
    section: 'opening',
    defaultMinutes: 5,
    hasSong: true,
    assignee: { name: 'chairman', eligibility: 'weekend_chairman' },
  },
  public_talk: {
    meetingKind: 'weekend',
    section: 'publicTalk',
    defaultMinutes: 30,
    assignee: { name: 'speaker', eligibility: 'public_talk' },
  },
  watchtower_study: {
    meetingKind: 'weekend',
    section: 'watchtower',
    defaultMinutes: 60,
    assignee: { name: 'conductor', eligibility: 'watchtower_conductor' },
    assistant: { name: 'reader', eligibility: 'watchtower_reader' },
  },
  outgoing_talk: {
    meetingKind: 'weekend',
    defaultMinutes: 30,
    assignee: { name: 'speaker', eligibility: 'outgoing_talk' },
  },
};
