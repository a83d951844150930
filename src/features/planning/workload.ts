import type { Eligibility, Person } from '../../api/types';
import { groupBy, sortBy, sumBy } from '../../lib/collections';
import { preventLineBreaks } from '../../lib/text';
import type { Translate } from '../../i18n';
import type { Assignment } from './assignment';
import type { Roster } from './Roster';

const NAMED_KIND_COUNT = 2;

interface WorkloadFilter {
  fromDate: string;
  toDate: string;
  /** Null counts every part and duty. */
  eligibility: Eligibility | null;
}

export interface Workload {
  person: Person;
  /** In date order. */
  assignments: Assignment[];
}

/** Lists, most used first, those of `people` who had a matching assignment or are eligible for one. */
export function listWorkloads(roster: Roster, people: Person[], filter: WorkloadFilter): Workload[] {
  const { fromDate, toDate, eligibility } = filter;
  const isCounted = (value: Eligibility): boolean => eligibility === null || value === eligibility;
  const workloads = people.flatMap(person => {
    const assignments = roster
      .listPersonAssignments(person.id)
      .filter(
        assignment =>
          isCounted(assignment.eligibility) &&
          assignment.dates.some(date => date >= fromDate && date <= toDate),
      );
    const isEligible = roster.profiles[person.id]?.eligibility.some(isCounted);
    return isEligible || assignments.length > 0
      ? { person, assignments: sortBy(assignments, ({ dates }) => dates[0]) }
      : [];
  });
  return sortBy(workloads, ({ assignments }) => -assignments.length);
}

/** Returns "Prayer × 3 · Attendant × 2 · 4 more", most frequent first. */
export function describeWorkload({ assignments }: Workload, t: Translate): string {
  const groups = sortBy(
    groupBy(assignments, ({ eligibility }) => eligibility),
    ([, items]) => -items.length,
  );
  const texts = groups
    .slice(0, NAMED_KIND_COUNT)
    .map(
      ([eligibility, { length }]) =>
        t(`people.eligibility.${eligibility}`) + (length > 1 ? `\u00a0×\u00a0${length}` : ''),
    );
  const otherCount = sumBy(groups.slice(NAMED_KIND_COUNT), ([, items]) => items.length);
  return [
    ...texts,
    ...(otherCount > 0 ? [preventLineBreaks(t('planning.workload.more', { otherCount }))] : []),
  ].join(' · ');
}
