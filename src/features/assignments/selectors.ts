import { sortBy } from '../../lib/collections';
import { getTimestamp } from '../../lib/dates';
import {
  createAppSelector,
  selectCongregation,
  selectHasRight,
  selectNow,
  selectTables,
  selectToday,
  selectViewerId,
} from '../../store/selectors';
import type { RootState } from '../../store/store';
import { type Decline, TARGET_RIGHTS } from './declines';
import { type Assignment, listPersonAssignments } from './personAssignments';

export interface OpenDecline {
  decline: Decline;
  assignment: Assignment;
}

const selectAssignmentsFromToday = createAppSelector(
  [selectTables, selectViewerId, selectToday],
  (tables, viewerId, today) =>
    listPersonAssignments(tables, viewerId, { fromDate: today }).filter(({ isDraft }) => !isDraft),
);

/** The viewer's published assignments that have not ended. A meeting can run late, so its parts stay all day. */
export const selectMyAssignments = createAppSelector(
  [selectAssignmentsFromToday, selectToday, selectNow, selectCongregation],
  (assignments, today, now, { timeZone }) =>
    assignments.filter(
      ({ targetType, date, endTime }) =>
        targetType !== 'shift' || date > today || getTimestamp(date, endTime, timeZone) > now,
    ),
);

export function selectMyDecline({ sync, viewerId }: RootState, assignment: Assignment): Decline | undefined {
  return Object.values(sync.tables.declines).find(
    ({ personId, targetId, date }) =>
      personId === viewerId && targetId === assignment.targetId && date === assignment.date,
  );
}

/** The declines that the viewer can act on and that nobody has resolved yet, in date order. */
export const selectOpenDeclines = createAppSelector(
  [
    selectTables,
    selectToday,
    state => selectHasRight(state, TARGET_RIGHTS.part),
    state => selectHasRight(state, TARGET_RIGHTS.duty),
    state => selectHasRight(state, TARGET_RIGHTS.shift),
  ],
  (tables, today, part, duty, shift): OpenDecline[] => {
    const canReassign = { part, duty, shift };
    const openDeclines = Object.values(tables.declines)
      .filter(decline => canReassign[decline.targetType] && !decline.isAcknowledged && decline.date >= today)
      .flatMap(decline => {
        const { personId, targetId, date } = decline;
        const assignment = listPersonAssignments(tables, personId, { fromDate: date, toDate: date }).find(
          candidate => candidate.targetId === targetId,
        );
        return assignment ? [{ decline, assignment }] : [];
      });
    return sortBy(openDeclines, ({ assignment }) => `${assignment.date} ${assignment.time}`);
  },
);
