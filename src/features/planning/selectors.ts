import type { Eligibility } from '../../api/types';
import { createAppSelector, selectTables } from '../../store/selectors';
import type { RootState } from '../../store/store';
import { Roster } from './Roster';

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
