import type { Profile } from '../../api/types';

/** A person's privilege, or else whether they report ministry: the one choice that the form offers. */
export const STANDINGS = [
  'publisher',
  'unbaptized_publisher',
  'ministerial_servant',
  'elder',
  'student',
] as const;

export type Standing = (typeof STANDINGS)[number];

type StandingFields = Pick<Profile, 'privileges' | 'publisherSince'>;

export function getStanding({ privileges, publisherSince }: StandingFields): Standing {
  return privileges[0] ?? (publisherSince ? 'publisher' : 'student');
}

export function getStandingFields(standing: Standing, publisherSince: string): StandingFields {
  if (standing === 'student') {
    return { privileges: [], publisherSince: null };
  }
  return { privileges: standing === 'publisher' ? [] : [standing], publisherSince };
}
