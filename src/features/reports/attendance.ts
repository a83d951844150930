import { ENUM_VALUES } from '../../api/metadata';
import type { MeetingKind } from '../../api/types';
import { sortBy, sumBy } from '../../lib/collections';
import { addDays, getFirstDay, getLastDay, getMonth, getWeekStart, listWeekStarts } from '../../lib/dates';
import { getCongregation } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { isMeetingHeld } from '../schedules/agenda';
import type { AttendanceCount } from './types';

export const MEETING_KINDS = ENUM_VALUES.MeetingKind;

export interface AttendanceSummary {
  meetingCount: number;
  total: number;
  /** Over the recorded meetings, rounded; null if there is none. */
  average: number | null;
}

export interface AttendanceEntry {
  date: string;
  kind: MeetingKind;
  count: AttendanceCount | undefined;
}

export function getAttendanceTotal(count: Pick<AttendanceCount, 'inPerson' | 'online'>): number {
  return count.inPerson + count.online;
}

export function summarizeAttendance(tables: Tables, months: string[], kind: MeetingKind): AttendanceSummary {
  const counts = Object.values(tables.attendanceCounts).filter(
    count => count.kind === kind && months.includes(getMonth(count.date)),
  );
  const total = sumBy(counts, getAttendanceTotal);
  return {
    meetingCount: counts.length,
    total,
    average: counts.length > 0 ? Math.round(total / counts.length) : null,
  };
}

/** The scheduled date, or the usual day of a week without a schedule. Undefined if it is cancelled. */
function findMeetingDate(tables: Tables, weekStart: string, kind: MeetingKind): string | undefined {
  const meeting = Object.values(tables.meetings).find(
    other => other.weekStart === weekStart && other.kind === kind,
  );
  if (!meeting) {
    return addDays(weekStart, getCongregation(tables)[`${kind}Day`] - 1);
  }
  return isMeetingHeld(meeting) ? meeting.date : undefined;
}

/** The meetings of `month` in date order, each with its count if one is recorded. */
export function listAttendanceEntries(tables: Tables, month: string): AttendanceEntry[] {
  const counts = Object.values(tables.attendanceCounts);
  const entries = listWeekStarts(getFirstDay(month), getLastDay(month)).flatMap(weekStart =>
    MEETING_KINDS.flatMap((kind): AttendanceEntry[] => {
      const recorded = counts.filter(count => count.kind === kind && getWeekStart(count.date) === weekStart);
      if (recorded.length > 0) {
        return recorded.map(count => ({ date: count.date, kind, count }));
      }
      const date = findMeetingDate(tables, weekStart, kind);
      return date ? [{ date, kind, count: undefined }] : [];
    }),
  );
  return sortBy(
    entries.filter(({ date }) => getMonth(date) === month),
    ({ date }) => date,
  );
}
