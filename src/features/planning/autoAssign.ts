import type { Tables } from '../../sync/tables';
import type { Assignment } from './assignment';
import { type Candidate, rankCandidates, type Suggestion, suggestCandidate, type WeekRange } from './ranking';
import { Roster } from './Roster';
import { findConflict } from './rules';

export interface AutoAssignScope {
  meetingIds?: string[];
  dutyIds?: string[];
}

export type OpenReason =
  'nobodyEligible' | 'noPartner' | 'needsStudent' | 'allAway' | 'allBusy' | 'allAwayOrBusy';

/** What auto-assign decided for one open assignment. */
export type Decision =
  | { assignment: Assignment; suggestion: Suggestion; openReason?: undefined }
  | { assignment: Assignment; suggestion?: undefined; openReason: OpenReason };

/** A student is chosen before their assistant, whose candidates depend on that choice. */
function getStudent(assignment: Assignment): Assignment | undefined {
  return assignment.eligibility === 'assistant' ? assignment.partner : undefined;
}

/** Week by week, fewest eligible people first. Prayers come last, since they combine with anything. */
function sortByDifficulty(roster: Roster, assignments: Assignment[]): Assignment[] {
  const countEligible = (assignment: Assignment): number =>
    roster.listEligible((getStudent(assignment) ?? assignment).eligibility).length;
  return [...assignments].sort(
    (first, second) =>
      first.weekIndex - second.weekIndex ||
      Number(first.eligibility === 'prayer') - Number(second.eligibility === 'prayer') ||
      countEligible(first) - countEligible(second) ||
      // The keys of a student and their assistant are adjacent, in that order.
      (first.key < second.key ? -1 : 1),
  );
}

function getOpenReason(roster: Roster, assignment: Assignment, ranking: Candidate[]): OpenReason {
  if (ranking.length === 0) {
    return roster.listEligible(assignment.eligibility).length === 0 ? 'nobodyEligible' : 'noPartner';
  }
  const awayCount = ranking.filter(({ conflict }) => conflict?.type === 'away').length;
  if (awayCount === 0) {
    return 'allBusy';
  }
  return awayCount === ranking.length ? 'allAway' : 'allAwayOrBusy';
}

class AutoAssigner {
  readonly decisions = new Map<Assignment, Decision>();

  constructor(
    private readonly roster: Roster,
    private readonly range: WeekRange,
  ) {}

  decide(assignment: Assignment): void {
    if (getStudent(assignment)?.personId === null) {
      this.decisions.set(assignment, { assignment, openReason: 'needsStudent' });
      return;
    }
    const ranking = rankCandidates(this.roster, assignment, this.range);
    const suggestion =
      suggestCandidate(this.roster, assignment, ranking) ?? this.freeCandidate(assignment, ranking);
    if (suggestion) {
      this.accept(assignment, suggestion);
    } else {
      this.decisions.set(assignment, {
        assignment,
        openReason: getOpenReason(this.roster, assignment, ranking),
      });
    }
  }

  private accept(assignment: Assignment, suggestion: Suggestion): void {
    this.roster.assign(assignment, suggestion.candidate.profile.id);
    this.decisions.set(assignment, { assignment, suggestion });
  }

  /** Frees a candidate who is busy with an earlier decision of this run, by giving that to someone else. */
  private freeCandidate(assignment: Assignment, ranking: Candidate[]): Suggestion | undefined {
    for (const candidate of ranking) {
      const { conflict, profile } = candidate;
      if (conflict?.type !== 'busy' || !this.decisions.has(conflict.assignment)) {
        continue;
      }
      const others = rankCandidates(this.roster, conflict.assignment, this.range).filter(
        other => other.profile !== profile,
      );
      const replacement = suggestCandidate(this.roster, conflict.assignment, others);
      if (replacement) {
        this.accept(conflict.assignment, replacement);
        if (!findConflict(this.roster, assignment, profile.id)) {
          return { candidate, reason: 'only' };
        }
      }
    }
    return undefined;
  }
}

/**
 * Decides every open assignment in `scope`, and returns the decisions in agenda order.
 * It does not change `tables`, and equal records give equal decisions in any order.
 */
export function autoAssign(tables: Tables, scope: AutoAssignScope): Decision[] {
  const roster = new Roster(tables);
  const scopeIds = new Set([...(scope.meetingIds ?? []), ...(scope.dutyIds ?? [])]);
  const openAssignments = roster.assignments.filter(
    ({ personId, source }) =>
      personId === null && scopeIds.has(source.kind === 'part' ? source.part.meetingId : source.duty.id),
  );
  const weekIndexes = openAssignments.map(({ weekIndex }) => weekIndex);
  const assigner = new AutoAssigner(roster, {
    first: Math.min(...weekIndexes),
    last: Math.max(...weekIndexes),
  });
  sortByDifficulty(roster, openAssignments).forEach(assignment => assigner.decide(assignment));
  return openAssignments.flatMap(assignment => assigner.decisions.get(assignment) ?? []);
}
