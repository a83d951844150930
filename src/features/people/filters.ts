import { getMonth } from '../../lib/dates';
import { createAppSelector, selectToday } from '../../store/selectors';
import { includesMonth } from '../reports/pioneers';
import type { Member } from './selectors';

const PREDICATES = {
  all: () => true,
  brothers: member => member.gender === 'male',
  sisters: member => member.gender === 'female',
  elders: member => member.privileges.includes('elder'),
  servants: member => member.privileges.includes('ministerial_servant'),
  pioneers: (member, pioneerIds) => pioneerIds.has(member.id),
  ungrouped: member => member.groupId === null,
  notSignedIn: member => !member.hasSignedIn,
  deactivated: () => true,
} satisfies Record<string, (member: Member, pioneerIds: ReadonlySet<string>) => boolean>;

export type PeopleFilter = keyof typeof PREDICATES;

export const PEOPLE_FILTERS = Object.keys(PREDICATES) as PeopleFilter[];

/** Deactivated people appear under the filter of that name, and under no other. */
export function filterMembers(
  members: Member[],
  filter: PeopleFilter,
  pioneerIds: ReadonlySet<string>,
): Member[] {
  return members.filter(
    member => member.active !== (filter === 'deactivated') && PREDICATES[filter](member, pioneerIds),
  );
}

/** Those who are enrolled as pioneers this month. */
export const selectPioneerIds = createAppSelector(
  [state => state.sync.tables.pioneerEnrolments, selectToday],
  (enrolments, today) =>
    new Set(
      Object.values(enrolments)
        .filter(enrolment => includesMonth(enrolment, getMonth(today)))
        .map(enrolment => enrolment.personId),
    ),
);
