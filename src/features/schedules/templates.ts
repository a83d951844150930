import type { Congregation, Meeting, MeetingKind, Part, PartType } from '../../api/types';
import { addDays } from '../../lib/dates';
import { deriveId } from '../../lib/ids';
import { PART_TYPES } from './partTypes';

const TEMPLATES: Record<MeetingKind, PartType[]> = {
  midweek: [
    'song_and_prayer',
    'opening_comments',
    'treasures_talk',
    'spiritual_gems',
    'bible_reading',
    'starting_conversation',
    'following_up',
    'making_disciples',
    'song',
    'living_part',
    'bible_study',
    'concluding_comments',
    'song_and_prayer',
  ],
  weekend: ['weekend_opening', 'public_talk', 'song', 'watchtower_study', 'song_and_prayer'],
};

export interface MeetingWithParts {
  meeting: Meeting;
  parts: Part[];
}

export type MeetingValues = Pick<
  Meeting,
  'date' | 'time' | 'type' | 'noMeetingReason' | 'bibleReading' | 'classroomCount'
>;

/** Returns the fields of a meeting that an elder edits. */
export function getMeetingValues(meeting: Meeting): MeetingValues {
  const { date, time, type, noMeetingReason, bibleReading, classroomCount } = meeting;
  return { date, time, type, noMeetingReason, bibleReading, classroomCount };
}

export function getMeetingId(congregationId: string, weekStart: string, kind: MeetingKind): string {
  return deriveId(congregationId, `meeting:${weekStart}:${kind}`);
}

/** Returns the congregation's usual date and time for a meeting. */
export function getDefaultStart(
  congregation: Congregation,
  weekStart: string,
  kind: MeetingKind,
): Pick<Meeting, 'date' | 'time'> {
  return { date: addDays(weekStart, congregation[`${kind}Day`] - 1), time: congregation[`${kind}Time`] };
}

export function buildPart(meeting: Pick<Meeting, 'id' | 'weekStart'>, id: string, type: PartType): Part {
  return {
    id,
    weekStart: meeting.weekStart,
    meetingId: meeting.id,
    type,
    title: '',
    minutes: PART_TYPES[type].defaultMinutes,
    songNumber: null,
    outlineNumber: null,
    assigneeId: null,
    assistantId: null,
    classrooms: [],
    speakerExternal: '',
    externalCongregation: '',
  };
}

/** Returns a draft whose ids are the same on every phone. */
export function buildMeetingFromTemplate(
  congregation: Congregation,
  weekStart: string,
  kind: MeetingKind,
): MeetingWithParts {
  const id = getMeetingId(congregation.id, weekStart, kind);
  const parts = TEMPLATES[kind].map((type, index) =>
    buildPart({ id, weekStart }, deriveId(id, `part:${index}`), type),
  );
  const meeting: Meeting = {
    id,
    weekStart,
    kind,
    ...getDefaultStart(congregation, weekStart, kind),
    type: 'regular',
    status: 'draft',
    noMeetingReason: '',
    bibleReading: '',
    classroomCount: 0,
    partOrder: parts.map(part => part.id),
  };
  return { meeting, parts };
}
