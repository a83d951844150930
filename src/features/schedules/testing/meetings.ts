import type { MeetingKind, Part, PartType } from '../../../api/types';
import { getCongregation } from '../../../store/selectors';
import type { Tables } from '../../../sync/tables';
import { getTestCongregation } from '../../../testing/renderScreen';
import { type Agenda, buildAgenda, listMeetingParts } from '../agenda';
import { buildMeetingFromTemplate, getMeetingId, type MeetingWithParts } from '../templates';

// Weeks of the test congregation.
export const CIRCUIT_VISIT_WEEK = '2026-11-09';
export const CURRENT_WEEK = '2027-01-11';
export const DRAFT_WEEK = '2027-02-08';
export const UNPLANNED_WEEK = '2027-02-15';

export function buildTemplate(kind: MeetingKind = 'midweek', weekStart = UNPLANNED_WEEK): MeetingWithParts {
  return buildMeetingFromTemplate(getCongregation(getTestCongregation().tables), weekStart, kind);
}

export function readMeeting(
  tables: Tables,
  weekStart: string,
  kind: MeetingKind = 'midweek',
): MeetingWithParts {
  const meeting = tables.meetings[getMeetingId(getCongregation(tables).id, weekStart, kind)];
  return { meeting, parts: listMeetingParts(meeting, tables.parts) };
}

export function getTestMeeting(weekStart: string, kind: MeetingKind = 'midweek'): MeetingWithParts {
  return readMeeting(getTestCongregation().tables, weekStart, kind);
}

export function getPart({ parts }: MeetingWithParts, type: PartType): Part {
  return parts.filter(part => part.type === type)[0];
}

export function listTypes({ parts }: MeetingWithParts): PartType[] {
  return parts.map(part => part.type);
}

export function toAgenda({ meeting, parts }: MeetingWithParts): Agenda {
  return buildAgenda(meeting, Object.fromEntries(parts.map(part => [part.id, part])));
}
