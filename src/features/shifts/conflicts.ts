import type { ShiftSlot } from '../../api/types';
import type { Locale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import type { Tables } from '../../sync/tables';
import { type Absence, isAbsentOn } from '../absences/absences';
import { describeAssignment } from '../assignments/describeAssignment';
import { type Assignment, listPersonAssignments } from '../assignments/personAssignments';
import { buildAgenda } from '../schedules/agenda';

/** A slot that is not saved yet has no `id`. */
export type SlotTimes = Pick<ShiftSlot, 'date' | 'startTime' | 'endTime'> & { id?: string };

type Conflict = { type: 'absence'; absence: Absence } | { type: 'overlap'; assignment: Assignment };

export function findAbsence(
  absences: Tables['absences'],
  personId: string,
  date: string,
): Absence | undefined {
  return Object.values(absences).find(absence => absence.personId === personId && isAbsentOn(absence, date));
}

/** Someone with a part or duty attends the whole meeting, so the whole meeting counts. */
function isOverlapping(assignment: Assignment, slot: SlotTimes, parts: Tables['parts']): boolean {
  const { meeting } = assignment;
  const startTime = meeting?.time ?? assignment.time;
  const endTime = meeting ? buildAgenda(meeting, parts).endTime : assignment.endTime;
  const endsAfterMidnight = endTime <= startTime;
  return startTime < slot.endTime && (endsAfterMidnight || slot.startTime < endTime);
}

/** Returns the absence of `personId` on the date of `slot`, or else another assignment during it. */
export function findConflict(tables: Tables, personId: string, slot: SlotTimes): Conflict | undefined {
  const absence = findAbsence(tables.absences, personId, slot.date);
  if (absence) {
    return { type: 'absence', absence };
  }
  const assignment = listPersonAssignments(tables, personId, { fromDate: slot.date, toDate: slot.date }).find(
    candidate => candidate.targetId !== slot.id && isOverlapping(candidate, slot, tables.parts),
  );
  return assignment && { type: 'overlap', assignment };
}

/** Returns "6–20 February" or "Sound · 19:00 · Midweek meeting". */
export function describeConflict(conflict: Conflict, locale: Locale, tables: Tables): string {
  if (conflict.type === 'absence') {
    return locale.formatDateRange(conflict.absence.startDate, conflict.absence.endDate);
  }
  const { title, timeText, details } = describeAssignment(conflict.assignment, locale, tables);
  return joinDetails([title, timeText, details]);
}
