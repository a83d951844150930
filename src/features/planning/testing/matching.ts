/** How many assignments no planner could fill, as a reference for auto-assign. */
import { groupBy } from '../../../lib/collections';
import type { Tables } from '../../../sync/tables';
import type { Assignment } from '../assignment';
import { Roster } from '../Roster';
import { findConflict } from '../rules';

/** Counts what a maximum bipartite matching of `assignments` to free, eligible people leaves unmatched. */
function countUnmatched(roster: Roster, assignments: Assignment[]): number {
  const matches = new Map<string, Assignment>();

  function findAugmentingPath(assignment: Assignment, visitedIds: Set<string>): boolean {
    for (const { id } of roster.listEligible(assignment.eligibility)) {
      if (visitedIds.has(id) || findConflict(roster, assignment, id)) {
        continue;
      }
      visitedIds.add(id);
      const previous = matches.get(id);
      if (!previous || findAugmentingPath(previous, visitedIds)) {
        matches.set(id, assignment);
        return true;
      }
    }
    return false;
  }

  return assignments.filter(assignment => !findAugmentingPath(assignment, new Set())).length;
}

/**
 * Returns a lower bound on how many open assignments of `tables` must stay open. It ignores prayers and
 * the assistant rule, and counts only the worse meeting of each week, since one duty can cover both.
 */
export function countUnfillable(tables: Tables, firstDate: string): number {
  const roster = new Roster(tables);
  const open = roster.assignments.filter(
    ({ personId, eligibility, dates }) => !personId && eligibility !== 'prayer' && dates[0] >= firstDate,
  );
  let unfillableCount = 0;
  for (const week of groupBy(open, ({ weekIndex }) => weekIndex).values()) {
    const counts = [...new Set(week.flatMap(({ meetingKeys }) => meetingKeys))].map(key =>
      countUnmatched(
        roster,
        week.filter(({ meetingKeys }) => meetingKeys.includes(key)),
      ),
    );
    unfillableCount += Math.max(0, ...counts);
  }
  return unfillableCount;
}
