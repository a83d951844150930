/** Measures of a finished plan, computed from its decisions alone. */
import { groupBy } from '../../../lib/collections';
import type { Assignment } from '../assignment';
import type { Decision } from '../autoAssign';

export function listFilled(decisions: Decision[]): Assignment[] {
  return decisions.map(({ assignment }) => assignment).filter(({ personId }) => personId);
}

/** Returns how many more of `assignments` the most used of `personIds` has than the least used. */
export function computeSpread(assignments: Assignment[], personIds: string[]): number {
  const byPerson = groupBy(assignments, ({ personId }) => personId);
  const counts = personIds.map(id => byPerson.get(id)?.length ?? 0);
  return Math.max(...counts) - Math.min(...counts);
}

/** Lists the student and assistant of each demonstration, in an order that ignores their roles. */
export function listPairs(assignments: Assignment[]): string[] {
  return assignments
    .filter(({ eligibility }) => eligibility === 'assistant')
    .map(({ personId, partner }) => [personId, partner?.personId].sort().join());
}

/** Counts the student parts, as student or assistant, whose person also had one in the week before. */
export function countConsecutiveStudentParts(assignments: Assignment[]): number {
  const studentParts = assignments.filter(({ isStudentPart }) => isStudentPart);
  const keys = new Set(studentParts.map(({ personId, weekIndex }) => `${personId} ${weekIndex}`));
  return studentParts.filter(({ personId, weekIndex }) => keys.has(`${personId} ${weekIndex - 1}`)).length;
}

export function countNeverStudent(assignments: Assignment[], personIds: string[]): number {
  const students = assignments.filter(
    ({ isStudentPart, eligibility }) => isStudentPart && eligibility !== 'assistant',
  );
  const studentIds = new Set(students.map(({ personId }) => personId));
  return personIds.filter(id => !studentIds.has(id)).length;
}
