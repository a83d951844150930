/** The ranking that the picker shows and auto-assign chooses from. */
import type { Profile } from '../../api/types';
import type { Assignment } from './assignment';
import type { Roster } from './Roster';
import { canWorkTogether, type Conflict, findConflict, isAtSameMeeting, listPermitted } from './rules';

/** Workload is counted this far before and after the weeks that are being planned. */
export const WORKLOAD_MARGIN_WEEKS = 8;
const PARTNER_ROTATION_WEEKS = 26;
const STUDENT_INTERVAL_WEEKS = 4;
/**
 * The extra workload that a use of the same eligibility counts for. Without it, where everyone has a part at
 * every meeting, the person with the lowest total would always get the assignment that is filled first.
 */
const REPETITION_WEIGHT = 0.3;
/** Stands for "never" in a comparison of waits. */
const UNLIMITED_WEEKS = Number.MAX_SAFE_INTEGER;

/** Week indexes, both included. */
export interface WeekRange {
  first: number;
  last: number;
}

export interface Candidate {
  profile: Profile;
  conflict?: Conflict;
  /** The person's closest assignment with the same eligibility, earlier or later. */
  lastUse?: Assignment;
  /** The closest part if a part is being filled, or else the closest duty. */
  closest?: Assignment;
  /** The parts in the workload range if a part is being filled, or else the duties. */
  sameKindCount: number;
  /** The assignments with the same eligibility in the workload range. */
  sameEligibilityCount: number;
  /** The parts and duties in the workload range. */
  totalCount: number;
  /** True if the person already has something at this meeting, even if it combines, as a prayer does. */
  isAtMeeting: boolean;
  hasRecentPartner: boolean;
  /** How much more often the person has had this role of a student part than the other role. */
  roleSurplus: number;
}

export function countWeeksApart(assignment: Assignment, other: Assignment | undefined): number {
  return other ? Math.abs(other.weekIndex - assignment.weekIndex) : UNLIMITED_WEEKS;
}

function getCloser(assignment: Assignment, current: Assignment | undefined, other: Assignment): Assignment {
  const difference = countWeeksApart(assignment, other) - countWeeksApart(assignment, current);
  return current && (difference > 0 || (difference === 0 && current.dates[0] < other.dates[0]))
    ? current
    : other;
}

function buildCandidate(
  roster: Roster,
  assignment: Assignment,
  profile: Profile,
  range: WeekRange,
): Candidate {
  const candidate: Candidate = {
    profile,
    conflict: findConflict(roster, assignment, profile.id),
    lastUse: undefined,
    closest: undefined,
    sameKindCount: 0,
    sameEligibilityCount: 0,
    totalCount: 0,
    isAtMeeting: false,
    hasRecentPartner: false,
    roleSurplus: 0,
  };
  const partnerId = assignment.partner?.personId;
  for (const held of roster.listPersonAssignments(profile.id)) {
    if (held.key === assignment.key) {
      continue;
    }
    const isSameKind = held.source.kind === assignment.source.kind;
    const isSameEligibility = held.eligibility === assignment.eligibility;
    if (isSameEligibility) {
      candidate.lastUse = getCloser(assignment, candidate.lastUse, held);
    }
    if (isSameKind) {
      candidate.closest = getCloser(assignment, candidate.closest, held);
    }
    if (
      held.weekIndex >= range.first - WORKLOAD_MARGIN_WEEKS &&
      held.weekIndex <= range.last + WORKLOAD_MARGIN_WEEKS
    ) {
      candidate.totalCount += 1;
      candidate.sameKindCount += Number(isSameKind);
      candidate.sameEligibilityCount += Number(isSameEligibility);
    }
    candidate.isAtMeeting ||= isAtSameMeeting(assignment, held);
    if (assignment.isStudentPart && assignment.partner && held.isStudentPart) {
      const isSameRole = (held.eligibility === 'assistant') === (assignment.eligibility === 'assistant');
      candidate.roleSurplus += isSameRole ? 1 : -1;
      candidate.hasRecentPartner ||=
        Boolean(partnerId) &&
        held.partner?.personId === partnerId &&
        countWeeksApart(assignment, held) <= PARTNER_ROTATION_WEEKS;
    }
  }
  return candidate;
}

/** Lists everyone who may have `assignment`: longest wait first, then those who are busy, then those away. */
export function rankCandidates(
  roster: Roster,
  assignment: Assignment,
  range: WeekRange = { first: assignment.weekIndex, last: assignment.weekIndex },
): Candidate[] {
  const getConflictRank = ({ conflict }: Candidate): number =>
    conflict ? (conflict.type === 'busy' ? 1 : 2) : 0;
  return listPermitted(roster, assignment)
    .map(profile => buildCandidate(roster, assignment, profile, range))
    .sort(
      (first, second) =>
        getConflictRank(first) - getConflictRank(second) ||
        countWeeksApart(assignment, second.lastUse) - countWeeksApart(assignment, first.lastUse) ||
        first.totalCount - second.totalCount ||
        countWeeksApart(assignment, second.closest) - countWeeksApart(assignment, first.closest),
    );
}

type Criterion =
  | 'partnerAvailable'
  | 'freeAtMeeting'
  | 'noRecentPart'
  | 'newPartner'
  | 'variety'
  | 'fewest'
  | 'roleTurn'
  | 'longestWait';

export interface Suggestion {
  candidate: Candidate;
  /** The criterion that set the candidate apart from the top of the ranking, or "only" if nobody else is free. */
  reason: Criterion | 'only';
}

/** In order of importance. A lower cost is better. */
function listCriteria(
  roster: Roster,
  assignment: Assignment,
): [Criterion, (candidate: Candidate) => number][] {
  const { partner, isStudentPart, eligibility } = assignment;
  const getIntervalDeficit = ({ closest }: Candidate, weekCount: number): number =>
    isStudentPart ? Math.max(weekCount - countWeeksApart(assignment, closest), 0) : 0;
  const freePartners =
    partner?.personId === null
      ? roster.listEligible(partner.eligibility).filter(({ id }) => !findConflict(roster, partner, id))
      : undefined;
  const lacksPartner = ({ profile }: Candidate): boolean =>
    freePartners?.every(other => !canWorkTogether(assignment, profile, other)) ?? false;
  // Prayers are filled last and combine with any part, so they even out the totals instead of rotating.
  const isRotated = eligibility !== 'prayer';
  const repetitionWeight = isRotated && !isStudentPart ? REPETITION_WEIGHT : 0;
  return [
    ['partnerAvailable', candidate => Number(lacksPartner(candidate))],
    ['freeAtMeeting', ({ isAtMeeting }) => Number(isAtMeeting)],
    ['noRecentPart', candidate => getIntervalDeficit(candidate, 2)],
    ['newPartner', ({ hasRecentPartner }) => Number(hasRecentPartner)],
    // A reading or a student talk rotates through everyone; demonstrations then even out the totals.
    ['longestWait', ({ lastUse }) => (isStudentPart && !partner ? -countWeeksApart(assignment, lastUse) : 0)],
    ['variety', ({ lastUse }) => Number(isRotated && countWeeksApart(assignment, lastUse) <= 1)],
    [
      'fewest',
      ({ sameKindCount, sameEligibilityCount }) => sameKindCount + repetitionWeight * sameEligibilityCount,
    ],
    ['noRecentPart', candidate => getIntervalDeficit(candidate, STUDENT_INTERVAL_WEEKS)],
    ['roleTurn', ({ roleSurplus }) => Math.sign(roleSurplus)],
  ];
}

/** Returns the highest-ranked free candidate among those who best meet the fairness criteria. */
export function suggestCandidate(
  roster: Roster,
  assignment: Assignment,
  ranking: Candidate[],
): Suggestion | undefined {
  let remaining = ranking.filter(candidate => !candidate.conflict);
  if (remaining.length <= 1) {
    return remaining[0] && { candidate: remaining[0], reason: 'only' };
  }
  let reason: Criterion = 'longestWait';
  for (const [criterion, getCost] of listCriteria(roster, assignment)) {
    const costs = remaining.map(getCost);
    const lowestCost = Math.min(...costs);
    if (costs[0] > lowestCost) {
      reason = criterion;
    }
    remaining = remaining.filter((_, index) => costs[index] === lowestCost);
  }
  return { candidate: remaining[0], reason };
}
