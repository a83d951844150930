import type { Tables } from '../../sync/tables';
import type { Assignment } from './assignment';
import { type Candidate, rankCandidates, type Suggestion, suggestCandidate, type WeekRange } from './ranking';
import { Roster } from './Roster';
import { findConflict, listPermitted } from './rules';

export interface AutoAssignScope {
  meetingIds?: string[];
  dutyIds?: string[];
}

type OpenReason = 'nobodyEligible' | 'noPartner' | 'needsStudent' | 'allAway' | 'allBusy' | 'allAwayOrBusy';

/** What auto-assign decided for one open assignment. */
export type Decision =
  | { assignment: Assignment; suggestion: Suggestion; openReason?: undefined }
  | { assignment: Assignment; suggestion?: undefined; openReason: OpenReason };

/** A student is chosen before their assistant, whose candidates depend on that choice. */
function getStudent(assignment: Assignment): Assignment | undefined {
  return assignment.eligibility === 'assistant' ? assignment.partner : undefined;
}

/**
 * A lower value is filled first, so a shortage leaves a duty open rather than a part. Demonstrations rank
 * with the duties, since the assistant rule keeps a pair from being freed. Prayers combine with anything.
 */
function getPriority({ source, eligibility, isStudentPart, partner }: Assignment): number {
  if (eligibility === 'prayer') {
    return 2;
  }
  return source.kind === 'duty' || (isStudentPart && partner) ? 1 : 0;
}

/** Week by week, then by priority, then fewest eligible people first. */
function sortByDifficulty(roster: Roster, assignments: Assignment[]): Assignment[] {
  const countEligible = (assignment: Assignment): number =>
    roster.listEligible((getStudent(assignment) ?? assignment).eligibility).length;
  return [...assignments].sort(
    (first, second) =>
      first.weekIndex - second.weekIndex ||
      getPriority(first) - getPriority(second) ||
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
    const suggestion = this.findSuggestion(assignment, ranking, new Set());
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

  /**
   * Returns a free candidate. If there is none, it searches for an augmenting path: it frees a candidate
   * by giving their earlier decision of this run to someone else, who may have to be freed in turn.
   */
  private findSuggestion(
    assignment: Assignment,
    ranking: Candidate[],
    visitedIds: Set<string>,
  ): Suggestion | undefined {
    const suggestion = suggestCandidate(this.roster, assignment, ranking);
    if (suggestion) {
      return suggestion;
    }
    for (const candidate of ranking) {
      const { conflict, profile } = candidate;
      if (
        conflict?.type !== 'busy' ||
        !this.decisions.has(conflict.assignment) ||
        visitedIds.has(profile.id)
      ) {
        continue;
      }
      visitedIds.add(profile.id);
      const others = rankCandidates(this.roster, conflict.assignment, this.range).filter(
        other => !visitedIds.has(other.profile.id),
      );
      const replacement = this.findSuggestion(conflict.assignment, others, visitedIds);
      if (replacement) {
        this.accept(conflict.assignment, replacement);
        // The path may have replaced the partner, which changes who is permitted.
        const isPermitted = listPermitted(this.roster, assignment).includes(profile);
        if (isPermitted && !findConflict(this.roster, assignment, profile.id)) {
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
