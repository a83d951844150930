/** What a meeting's type and classrooms do to its parts. */
import type { Meeting, Part, PartType } from '../../api/types';
import type { Option } from '../../components/OptionSheet';
import type { Translate } from '../../i18n';
import { deriveId } from '../../lib/ids';
import { isMeetingHeld } from './agenda';
import { PART_TYPES } from './partTypes';
import { buildPart, getMeetingValues, type MeetingValues, type MeetingWithParts } from './templates';

const CIRCUIT_VISIT_STUDY_MINUTES = 30;
const CLASSROOM_COUNTS = [0, 1, 2];

export interface MeetingSettings extends MeetingValues {
  overseerName: string;
}

export function listClassroomOptions(t: Translate): Option<number>[] {
  return CLASSROOM_COUNTS.map(count => ({
    value: count,
    label:
      count === 0 ? t('schedules.settings.noClassroom') : t('schedules.settings.classroomCount', { count }),
  }));
}

function findCircuitTalk(parts: Part[]): Part | undefined {
  return parts.find(part => part.type === 'circuit_talk');
}

export function getSettings({ meeting, parts }: MeetingWithParts): MeetingSettings {
  return { ...getMeetingValues(meeting), overseerName: findCircuitTalk(parts)?.speakerExternal ?? '' };
}

/** Returns the type that a cancelled meeting had, which its parts still show. */
export function getHeldType(parts: Part[]): Meeting['type'] {
  return findCircuitTalk(parts) ? 'circuit_visit' : 'regular';
}

/** True for the types that apply to both meetings of a week. */
export function isWeekWideType(type: Meeting['type']): boolean {
  return type !== 'regular' && type !== 'cancelled';
}

/** Its id is the same on every phone. */
function buildDerivedPart(meeting: Meeting, type: PartType): Part {
  return buildPart(meeting, deriveId(meeting.id, `part:${type}`), type);
}

/** Inserts `part` before the last part of the first of `nextTypes` that occurs, or else at the end. */
function insertBefore(parts: Part[], part: Part, nextTypes: PartType[]): Part[] {
  const types = parts.map(({ type }) => type);
  const index = nextTypes.map(type => types.lastIndexOf(type)).find(found => found > 0) ?? parts.length;
  return [...parts.slice(0, index), part, ...parts.slice(index)];
}

function startCircuitVisit(meeting: Meeting, parts: Part[]): Part[] {
  const keptParts = parts
    .filter(part => part.type !== 'bible_study')
    .map(part =>
      part.type === 'watchtower_study'
        ? { ...part, minutes: CIRCUIT_VISIT_STUDY_MINUTES, assistantId: null }
        : part,
    );
  return insertBefore(keptParts, buildDerivedPart(meeting, 'circuit_talk'), ['song_and_prayer']);
}

function endCircuitVisit(meeting: Meeting, parts: Part[]): Part[] {
  const keptParts = parts
    .filter(part => part.type !== 'circuit_talk')
    .map(part =>
      part.type === 'watchtower_study' ? { ...part, minutes: PART_TYPES[part.type].defaultMinutes } : part,
    );
  return meeting.kind === 'midweek' && !parts.some(part => part.type === 'bible_study')
    ? insertBefore(keptParts, buildDerivedPart(meeting, 'bible_study'), [
        'concluding_comments',
        'song_and_prayer',
      ])
    : keptParts;
}

/** The overseer gives his own talk and the public talk. An empty `name` takes him off both. */
function setOverseer(parts: Part[], name: string): Part[] {
  return parts.map(part =>
    part.type === 'circuit_talk' || part.type === 'public_talk'
      ? { ...part, speakerExternal: name, externalCongregation: '', assigneeId: null }
      : part,
  );
}

/** Returns a copy with `changes` applied. A meeting that is not held keeps its parts as they are. */
export function applySettings(
  current: MeetingWithParts,
  changes: Partial<MeetingSettings>,
): MeetingWithParts {
  const { overseerName, ...values } = changes;
  const meeting = { ...current.meeting, ...values };
  const isCircuitVisit = meeting.type === 'circuit_visit';
  let { parts } = current;

  if (values.type && isMeetingHeld(meeting)) {
    meeting.noMeetingReason = '';
    if (meeting.type !== getHeldType(parts)) {
      const previousName = getSettings(current).overseerName;
      parts = isCircuitVisit
        ? startCircuitVisit(meeting, parts)
        : endCircuitVisit(meeting, previousName ? setOverseer(parts, '') : parts);
    }
  }
  if (isCircuitVisit) {
    meeting.classroomCount = 0;
    parts = overseerName === undefined ? parts : setOverseer(parts, overseerName);
  }
  if (meeting.classroomCount > 0 && !parts.some(part => part.type === 'counselor')) {
    parts = [...parts, buildDerivedPart(meeting, 'counselor')];
  }
  return { meeting: { ...meeting, partOrder: parts.map(part => part.id) }, parts };
}
