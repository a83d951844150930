import type { Person, Profile } from '../../api/types';
import type { Locale } from '../../i18n';
import { getFullName, sortByName } from '../../lib/names';
import { createAppSelector } from '../../store/selectors';
import type { RootState } from '../../store/store';
import { findRecord, type Table, type Tables } from '../../sync/tables';

/** Returns "" for an open assignment, and a placeholder for someone whose data was erased. */
export function getPersonName(
  people: Table<Person>,
  personId: string | null | undefined,
  { t }: Locale,
): string {
  const person = findRecord(people, personId);
  if (person?.isErased) {
    return t('people.erasedName');
  }
  return person ? getFullName(person) : '';
}

/** Everyone, deactivated people included, by last name. */
export const selectSortedPeople = createAppSelector(
  [state => state.sync.tables.people, (_state: RootState, locale: Locale) => locale],
  (people, locale) =>
    sortByName(
      Object.values(people).filter(person => !person.isErased),
      locale.compareText,
    ),
);

export const selectActivePeople = createAppSelector([selectSortedPeople], people =>
  people.filter(person => person.active),
);

export const selectSortedGroups = createAppSelector(
  [state => state.sync.tables.groups, (_state: RootState, locale: Locale) => locale],
  (groups, locale) =>
    Object.values(groups).sort((first, second) => locale.compareText(first.name, second.name)),
);

/** A person with the details that only elders sync. */
export type Member = Person & Profile;

export function findMember(
  tables: Pick<Tables, 'people' | 'profiles'>,
  personId: string | null | undefined,
): Member | undefined {
  const person = findRecord(tables.people, personId);
  const profile = findRecord(tables.profiles, personId);
  return person && profile && !person.isErased ? { ...person, ...profile } : undefined;
}

export const selectMembers = createAppSelector(
  [selectSortedPeople, state => state.sync.tables.profiles],
  (people, profiles): Member[] =>
    people.flatMap(person => (person.id in profiles ? [{ ...person, ...profiles[person.id] }] : [])),
);

export const selectActiveMembers = createAppSelector([selectMembers], members =>
  members.filter(member => member.active),
);

/** Only an admin issues a code to, or deactivates, an elder or admin. */
export function canManageAccess(isAdmin: boolean, { role }: Profile): boolean {
  return isAdmin || role === 'publisher';
}
