/** The hard rules: auto-assign never breaks them, and the picker filters or warns by them. */
import type { PartType, Profile } from '../../api/types';
import { findRecord } from '../../sync/tables';
import { type Absence, isAbsentOn } from '../absences/absences';
import type { Assignment } from './assignment';
import type { Roster } from './Roster';

const HOUSEHOLD_PART_TYPES: PartType[] = ['starting_conversation', 'explaining_beliefs'];

export type Conflict = { type: 'away'; absence: Absence } | { type: 'busy'; assignment: Assignment };

/** An assistant has the student's gender, or in two part types their household. An unknown gender passes. */
export function canWorkTogether(
  { source, isStudentPart }: Assignment,
  first: Profile,
  second: Profile,
): boolean {
  if (first.id === second.id) {
    return false;
  }
  if (!isStudentPart || !first.gender || !second.gender || first.gender === second.gender) {
    return true;
  }
  const isSameHousehold = first.householdId !== null && first.householdId === second.householdId;
  return isSameHousehold && source.kind === 'part' && HOUSEHOLD_PART_TYPES.includes(source.part.type);
}

/** Lists the active, eligible people who can work with the partner, if one is assigned. */
export function listPermitted(roster: Roster, assignment: Assignment): Profile[] {
  const pool = roster.listEligible(assignment.eligibility);
  const partner = findRecord(roster.profiles, assignment.partner?.personId);
  return partner ? pool.filter(profile => canWorkTogether(assignment, profile, partner)) : pool;
}

export function isAtSameMeeting(first: Assignment, second: Assignment): boolean {
  return (
    first.weekIndex === second.weekIndex && first.meetingKeys.some(key => second.meetingKeys.includes(key))
  );
}

/** A prayer combines with anything that takes place in the hall. */
function isDoubleBooking(first: Assignment, second: Assignment): boolean {
  if (first.weekIndex !== second.weekIndex || first.key === second.key) {
    return false;
  }
  const eligibilities = [first.eligibility, second.eligibility];
  if (first.eligibility === 'cleaning' && second.eligibility === 'cleaning') {
    return first.dates[0] === second.dates[0];
  }
  return (
    isAtSameMeeting(first, second) &&
    (!eligibilities.includes('prayer') || eligibilities.includes('outgoing_talk'))
  );
}

export function findConflict(roster: Roster, assignment: Assignment, personId: string): Conflict | undefined {
  const absence = roster
    .listAbsences(personId)
    .find(candidate => assignment.dates.some(date => isAbsentOn(candidate, date)));
  if (absence) {
    return { type: 'away', absence };
  }
  const other = roster.listPersonAssignments(personId).find(held => isDoubleBooking(assignment, held));
  return other && { type: 'busy', assignment: other };
}
