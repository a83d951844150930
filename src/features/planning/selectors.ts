import type { Eligibility } from '../../api/types';
import { createAppSelector, selectTables, selectToday } from '../../store/selectors';
import type { RootState } from '../../store/store';
import { Roster } from './Roster';
import { type Conflict, findConflict } from './rules';

/** Shared between screens, so it must not be assigned to. */
export const selectRoster = createAppSelector([selectTables], tables => new Roster(tables));

/** Returns the last date before `beforeDate` on which the person had an assignment with `eligibility`. */
export function selectLastUsedDate(
  state: RootState,
  personId: string,
  eligibility: Eligibility,
  beforeDate: string,
): string | undefined {
  return selectRoster(state)
    .listPersonAssignments(personId)
    .flatMap(assignment => (assignment.eligibility === eligibility ? assignment.dates : []))
    .filter(date => date < beforeDate)
    .sort()
    .at(-1);
}

/** The conflict of each upcoming assignment that has one, by the assignment's key. */
export const selectConflicts = createAppSelector([selectRoster, selectToday], (roster, today) => {
  const conflicts = new Map<string, Conflict>();
  for (const assignment of roster.assignments) {
    const { key, personId, dates } = assignment;
    const conflict =
      personId && dates.some(date => date >= today) && findConflict(roster, assignment, personId);
    if (conflict) {
      conflicts.set(key, conflict);
    }
  }
  return conflicts;
});

export interface Assignee {
  /** The id of the position or duty. */
  assignmentKey: string;
  /** The id of the part or duty. */
  targetId: string;
  personId: string | null;
}

export function selectAssigneeWarning(
  state: RootState,
  { assignmentKey, targetId, personId }: Assignee,
): Conflict['type'] | 'declined' | undefined {
  const hasDeclined = Object.values(selectTables(state).declines).some(
    decline => decline.targetId === targetId && decline.personId === personId,
  );
  return hasDeclined ? 'declined' : selectConflicts(state).get(assignmentKey)?.type;
}
