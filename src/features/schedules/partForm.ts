/** The rules of the part form. */
import { ENUM_VALUES, FIELD_RULES } from '../../api/metadata';
import type { Meeting, MeetingKind, Part, PartType, Profile } from '../../api/types';
import { findRecord, type Table } from '../../sync/tables';
import { listPartAssignments } from '../planning/assignment';
import { canWorkTogether } from '../planning/rules';
import { listStoredPositions } from './edits';
import { PART_TYPES } from './partTypes';
import { getPositionId, getPositionPersonId, setPositionPersonId } from './positions';

/** The server also accepts 0 minutes, which only the counselor's part has. */
export const PART_RULES = {
  ...FIELD_RULES.PartInput,
  minutes: { ...FIELD_RULES.PartInput.minutes, minimum: 1, isRequired: true },
};

/** The counselor is not listed: that part comes with the classrooms. */
export function listSelectableTypes(kind: MeetingKind): PartType[] {
  return ENUM_VALUES.PartType.filter(
    type => type !== 'counselor' && (PART_TYPES[type].meetingKind ?? kind) === kind,
  );
}

export function hasOutline(type: PartType): boolean {
  return type === 'public_talk' || type === 'outgoing_talk';
}

export function canHaveVisitor(type: PartType, kind: MeetingKind): boolean {
  return (
    type === 'public_talk' || type === 'circuit_talk' || (type === 'song_and_prayer' && kind === 'weekend')
  );
}

export function clonePart(part: Part): Part {
  return { ...part, classrooms: part.classrooms.map(classroom => ({ ...classroom })) };
}

/** Returns `part` as `type`, without the values and people that the type does not allow. */
export function changePartType(meeting: Meeting, part: Part, type: PartType, profiles: Table<Profile>): Part {
  const isVisitorKept = canHaveVisitor(type, meeting.kind);
  const hasDefaultMinutes = part.minutes === PART_TYPES[part.type].defaultMinutes;
  const retyped: Part = {
    ...clonePart(part),
    type,
    minutes: hasDefaultMinutes ? PART_TYPES[type].defaultMinutes : part.minutes,
    songNumber: PART_TYPES[type].hasSong ? part.songNumber : null,
    outlineNumber: hasOutline(type) ? part.outlineNumber : null,
    speakerExternal: isVisitorKept ? part.speakerExternal : '',
    externalCongregation: '',
  };
  const assignments = listPartAssignments(meeting, retyped);
  for (const { room, field, personId } of listStoredPositions(part)) {
    const profile = findRecord(profiles, personId);
    const assignment = assignments.find(({ key }) => key === getPositionId(part.id, { room, field }));
    const student =
      field === 'assistantId' &&
      findRecord(profiles, getPositionPersonId(retyped, { room, field: 'assigneeId' }));
    const isAllowed =
      assignment &&
      profile?.eligibility.includes(assignment.eligibility) &&
      (!student || canWorkTogether(assignment, student, profile));
    if (personId && !isAllowed) {
      setPositionPersonId(retyped, { room, field }, null);
    }
  }
  return retyped;
}

/** Returns the part as the server will store it: trimmed, and with a visiting or a local speaker. */
export function normalizePart(part: Part): Part {
  const speakerExternal = part.speakerExternal.trim();
  const hasCongregation = Boolean(speakerExternal) || part.type === 'outgoing_talk';
  return {
    ...part,
    title: part.title.trim(),
    speakerExternal,
    externalCongregation: hasCongregation ? part.externalCongregation.trim() : '',
    assigneeId: speakerExternal ? null : part.assigneeId,
  };
}

const CLOSING_TYPES: PartType[] = ['bible_study', 'concluding_comments', 'circuit_talk'];

/** Returns the parts that a new part follows: those up to the end of its section, before the study. */
export function listPrecedingPartIds(parts: Part[], type: PartType): string[] {
  const { section } = PART_TYPES[type];
  const sectionEnd = parts
    .map(
      part =>
        section !== undefined &&
        PART_TYPES[part.type].section === section &&
        !CLOSING_TYPES.includes(part.type),
    )
    .lastIndexOf(true);
  const closingSongIndex = parts.map(part => part.type).lastIndexOf('song_and_prayer');
  const fallbackCount = closingSongIndex > 0 && type !== 'outgoing_talk' ? closingSongIndex : parts.length;
  return parts.slice(0, sectionEnd >= 0 ? sectionEnd + 1 : fallbackCount).map(part => part.id);
}
