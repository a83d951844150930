import { ENUM_VALUES } from '../../api/metadata';
import type { Meeting } from '../../api/types';
import { addDays, getFirstDay, getLastDay, getMonth, getWeekStart, listWeekStarts } from '../../lib/dates';
import type { RootState } from '../../store/store';
import { createAppSelector, selectTables, selectToday } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { selectSortedMeetings } from '../schedules/selectors';
import { listMeetingAssignments } from './assignment';
import { listRangeMeetings } from './plan';
import type { Conflict } from './rules';
import { selectConflicts } from './selectors';

interface AssignmentCounts {
  totalCount: number;
  openCount: number;
  /** The assignments whose person is away or double-booked. */
  conflictCount: number;
}

export interface MeetingSummary extends AssignmentCounts {
  /** The template's, if `status` is "notStarted". */
  meeting: Meeting;
  status: Meeting['status'] | 'notStarted';
}

export function countAssignments(
  meetings: Meeting[],
  tables: Tables,
  conflicts: Map<string, Conflict>,
): AssignmentCounts {
  const assignments = meetings.flatMap(meeting => listMeetingAssignments(meeting, tables.parts));
  return {
    totalCount: assignments.length,
    openCount: assignments.filter(({ personId }) => personId === null).length,
    conflictCount: assignments.filter(({ key }) => conflicts.has(key)).length,
  };
}

/** Omits past meetings that nobody planned. */
export const selectMonthSummaries = createAppSelector(
  [selectTables, selectConflicts, selectToday, (_state: RootState, month: string) => month],
  (tables, conflicts, today, month): MeetingSummary[] =>
    listRangeMeetings(tables, listWeekStarts(getFirstDay(month), getLastDay(month)), ENUM_VALUES.MeetingKind)
      .filter(
        ({ meeting, template }) => getMonth(meeting.date) === month && (!template || meeting.date >= today),
      )
      .map(({ meeting, template }) => ({
        meeting,
        status: template ? 'notStarted' : meeting.status,
        ...countAssignments([meeting], tables, conflicts),
      })),
);

/** The first week with an upcoming meeting that is missing or a draft. */
export const selectFirstUnpublishedWeek = createAppSelector([selectTables, selectToday], (tables, today) => {
  const isUnpublished = (weekStart: string): boolean =>
    listRangeMeetings(tables, [weekStart], ENUM_VALUES.MeetingKind).some(
      ({ meeting }) => meeting.status === 'draft' && meeting.date >= today,
    );
  let weekStart = getWeekStart(today);
  while (!isUnpublished(weekStart)) {
    weekStart = addDays(weekStart, 7);
  }
  return weekStart;
});

/** The classrooms of the latest regular midweek meeting, which new ones keep by default. */
export const selectLatestClassroomCount = createAppSelector(
  [selectSortedMeetings],
  meetings =>
    meetings.filter(({ kind, type }) => kind === 'midweek' && type === 'regular').at(-1)?.classroomCount ?? 0,
);

export function listDrafts(tables: Tables, meetingIds: string[]): Meeting[] {
  return meetingIds.flatMap(id => tables.meetings[id] ?? []).filter(({ status }) => status === 'draft');
}
