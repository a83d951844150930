import type { Duty, Eligibility, Meeting, Part } from '../../api/types';
import type { Translate } from '../../i18n';
import { countDaysBetween } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import type { Tables } from '../../sync/tables';
import { createOccurrenceLister, getMeetingKey, type Occurrence } from '../duties/dutyDates';
import { getDutyName } from '../duties/dutyTypes';
import { getRoomName, isMeetingHeld, listMeetingParts } from '../schedules/agenda';
import { PART_TYPES } from '../schedules/partTypes';
import { getPositionId, listPositions, type Position } from '../schedules/positions';

const EPOCH_MONDAY = '2001-01-01';

type AssignmentSource = { kind: 'part'; part: Part; position: Position } | { kind: 'duty'; duty: Duty };

/** One person's position in a part, or one duty. It is open while `personId` is null. */
export interface Assignment {
  key: string;
  source: AssignmentSource;
  eligibility: Eligibility;
  personId: string | null;
  /** Consecutive weeks have consecutive indexes. */
  weekIndex: number;
  /** In order, and never empty. A duty can have one for each meeting of its week. */
  dates: string[];
  /** The meetings that it occupies; none for cleaning. */
  meetingKeys: string[];
  /** True for the student and the assistant of a student part. */
  isStudentPart: boolean;
  /** The other position of the same part and room: the assistant, the reader, or the one whom they support. */
  partner?: Assignment;
}

function getWeekIndex(weekStart: string): number {
  return countDaysBetween(EPOCH_MONDAY, weekStart) / 7;
}

export function listPartAssignments(meeting: Meeting, part: Part): Assignment[] {
  const assignments: Assignment[] = [];
  for (const position of listPositions(meeting, part)) {
    const partner = position.field === 'assistantId' ? assignments.at(-1) : undefined;
    const assignment: Assignment = {
      key: getPositionId(part.id, position),
      source: { kind: 'part', part, position },
      eligibility: position.role.eligibility,
      personId: position.personId,
      weekIndex: getWeekIndex(meeting.weekStart),
      dates: [meeting.date],
      meetingKeys: [getMeetingKey(meeting.weekStart, meeting.kind)],
      isStudentPart: PART_TYPES[part.type].isStudentPart ?? false,
      partner,
    };
    if (partner) {
      partner.partner = assignment;
    }
    assignments.push(assignment);
  }
  return assignments;
}

/** A meeting that is not held has none. */
export function listMeetingAssignments(meeting: Meeting, parts: Tables['parts']): Assignment[] {
  return isMeetingHeld(meeting)
    ? listMeetingParts(meeting, parts).flatMap(part => listPartAssignments(meeting, part))
    : [];
}

/** Without an occurrence, as in an assembly week, the duty counts on the Monday of its week. */
export function buildDutyAssignment(duty: Duty, occurrences: Occurrence[]): Assignment {
  return {
    key: duty.id,
    source: { kind: 'duty', duty },
    eligibility: duty.type,
    personId: duty.personId,
    weekIndex: getWeekIndex(duty.weekStart),
    dates: occurrences.length > 0 ? occurrences.map(({ date }) => date) : [duty.weekStart],
    meetingKeys: occurrences.flatMap(({ meetingKind }) =>
      meetingKind ? getMeetingKey(duty.weekStart, meetingKind) : [],
    ),
    isStudentPart: false,
  };
}

/** Lists the open and filled assignments of everything that takes place, apart from a group's cleaning. */
export function listAssignments(tables: Tables): Assignment[] {
  const listOccurrences = createOccurrenceLister(tables);
  const partAssignments = Object.values(tables.meetings).flatMap(meeting =>
    listMeetingAssignments(meeting, tables.parts),
  );
  const dutyAssignments = Object.values(tables.duties).flatMap(duty => {
    const occurrences = duty.groupId ? [] : listOccurrences(duty);
    return occurrences.length > 0 ? buildDutyAssignment(duty, occurrences) : [];
  });
  return [...partAssignments, ...dutyAssignments];
}

/** Returns "Bible Reading", "Chairman" or "Following Up (Assistant)". */
export function getAssignmentTitle({ source }: Assignment, t: Translate): string {
  if (source.kind === 'duty') {
    return getDutyName(source.duty.type, t);
  }
  const { part, position } = source;
  const roleName = t(`schedules.roles.${position.role.name}`);
  const isNamedByRole = ['chairman', 'prayer', 'counselor'].includes(position.role.name);
  const name = isNamedByRole ? roleName : t(`schedules.partTypes.${part.type}`);
  const details = joinDetails([
    position.field === 'assistantId' && roleName,
    position.room > 0 && getRoomName(position.room, t),
  ]);
  // The title of a study or a student part does not tell what the person has to do.
  const title = (position.role.name === 'speaker' && part.title) || name;
  return details ? `${title} (${details})` : title;
}
