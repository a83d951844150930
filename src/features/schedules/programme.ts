/** Merges a pasted programme into a meeting. */
import type { Meeting, Part } from '../../api/types';
import { checkRules } from '../../components/form/rules';
import type { Translate } from '../../i18n';
import { sortBy } from '../../lib/collections';
import { reuseParts } from './copying';
import { PART_RULES } from './partForm';
import { PART_TYPES, type Section } from './partTypes';
import { type Programme, PROGRAMME_SECTIONS, type ProgrammePart } from './programmeParser';
import type { MeetingWithParts } from './templates';

const MAX_PART_COUNT = 60;

/** The circuit overseer's talk takes the place of the study that the programme lists. */
export function isOmitted(meeting: Meeting, { type }: ProgrammePart): boolean {
  return meeting.type === 'circuit_visit' && type === 'bible_study';
}

/** Returns where the parts of a section that the meeting lacks belong. */
function findSectionIndex(parts: Part[], section: Section): number {
  const index = parts.findIndex(({ type }) =>
    section === 'living'
      ? type === 'concluding_comments' || type === 'circuit_talk'
      : type === 'song' || PART_TYPES[type].section === 'ministry' || PART_TYPES[type].section === 'living',
  );
  return index >= 0 ? index : parts.length;
}

function replaceSection(meeting: Meeting, parts: Part[], section: Section, pasted: ProgrammePart[]): Part[] {
  const oldParts = parts.filter(
    ({ type }) => PART_TYPES[type].isNumbered && PART_TYPES[type].section === section,
  );
  const result = parts.filter(part => !oldParts.includes(part));
  const index = oldParts.length > 0 ? parts.indexOf(oldParts[0]) : findSectionIndex(result, section);
  result.splice(index, 0, ...reuseParts(meeting, oldParts, pasted));
  return result;
}

function setSongs(parts: Part[], songNumbers: Programme['songNumbers']): Part[] {
  const prayers = parts.filter(({ type }) => type === 'song_and_prayer');
  const songs = [prayers[0], parts.find(({ type }) => type === 'song'), prayers.at(-1)];
  return parts.map(part => ({ ...part, songNumber: songNumbers[songs.indexOf(part)] ?? part.songNumber }));
}

/** Replaces the sections that `programme` covers. A part whose type recurs keeps its people. */
export function applyProgramme({ meeting, parts }: MeetingWithParts, programme: Programme): MeetingWithParts {
  let newParts = parts;
  for (const section of PROGRAMME_SECTIONS) {
    const pasted = programme.parts.filter(
      part => PART_TYPES[part.type].section === section && !isOmitted(meeting, part),
    );
    if (pasted.length > 0) {
      newParts = replaceSection(meeting, newParts, section, pasted);
    }
  }
  return {
    meeting: {
      ...meeting,
      bibleReading: programme.bibleReading.trim() || meeting.bibleReading,
      partOrder: newParts.map(part => part.id),
    },
    parts: setSongs(newParts, programme.songNumbers),
  };
}

/** Adds `part` after the last part of its section or an earlier one, and before the study. */
export function insertProgrammePart(parts: ProgrammePart[], part: ProgrammePart): ProgrammePart[] {
  const getRank = ({ type }: ProgrammePart): number =>
    type === 'bible_study'
      ? PROGRAMME_SECTIONS.length
      : PROGRAMME_SECTIONS.findIndex(section => section === PART_TYPES[type].section);
  return sortBy([...parts, part], getRank);
}

export function isValidPart({ title, minutes }: ProgrammePart, t: Translate): boolean {
  return !checkRules(title, PART_RULES.title, t) && !checkRules(minutes, PART_RULES.minutes, t);
}

/** Returns the message for what the server would refuse. */
export function findProgrammeError(
  current: MeetingWithParts,
  programme: Programme,
  t: Translate,
): string | undefined {
  if (applyProgramme(current, programme).parts.length > MAX_PART_COUNT) {
    return t('schedules.errors.too_many_parts', { limit: MAX_PART_COUNT });
  }
  return programme.parts.every(part => isValidPart(part, t)) ? undefined : t('common.validation.summary');
}
