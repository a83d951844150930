import { ENUM_VALUES } from '../../api/metadata';
import type { Meeting } from '../../api/types';
import { addDays, getFirstDay, getLastDay, getMonth, getWeekStart, listWeekStarts } from '../../lib/dates';
import type { RootState } from '../../store/store';
import { createAppSelector, selectTables, selectToday } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { listMeetingAssignments } from './assignment';
import { listRangeMeetings } from './plan';
import { selectConflicts } from './selectors';

export interface MeetingSummary {
  /** The template's, if `status` is "notStarted". */
  meeting: Meeting;
  status: Meeting['status'] | 'notStarted';
  totalCount: number;
  openCount: number;
  /** The assignees who are away or double-booked. */
  conflictCount: number;
}

export const selectMonthSummaries = createAppSelector(
  [selectTables, selectConflicts, (_state: RootState, month: string) => month],
  (tables, conflicts, month): MeetingSummary[] =>
    listRangeMeetings(tables, listWeekStarts(getFirstDay(month), getLastDay(month)), ENUM_VALUES.MeetingKind)
      .filter(({ meeting }) => getMonth(meeting.date) === month)
      .map(({ meeting, template }) => {
        const assignments = listMeetingAssignments(meeting, tables.parts);
        return {
          meeting,
          status: template ? 'notStarted' : meeting.status,
          totalCount: assignments.length,
          openCount: assignments.filter(({ personId }) => personId === null).length,
          conflictCount: assignments.filter(({ key }) => conflicts.has(key)).length,
        };
      }),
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

export function listDrafts(tables: Tables, meetingIds: string[]): Meeting[] {
  return meetingIds.flatMap(id => tables.meetings[id] ?? []).filter(({ status }) => status === 'draft');
}
