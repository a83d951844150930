import type { Schemas } from '../api/types';
import type { Tables } from '../sync/tables';

/** Returns the payload of an `updatePerson` that changes only the first name. */
export function buildRenaming(
  tables: Tables,
  id: string,
  firstName: string,
): { id: string; values: Schemas['PersonInput'] } {
  const { lastName, groupId } = tables.people[id];
  const { gender, privileges, eligibility, householdId, publisherSince, phone, email } = tables.profiles[id];
  return {
    id,
    values: {
      firstName,
      lastName,
      groupId,
      gender,
      privileges,
      eligibility,
      householdId,
      publisherSince,
      phone,
      email,
    },
  };
}
