import type { Schemas } from '../api/types';
import { getPersonInput } from '../features/people/personForm';
import type { Tables } from '../sync/tables';

/** Returns the payload of an `updatePerson` that changes only the first name. */
export function buildRenaming(
  tables: Tables,
  id: string,
  firstName: string,
): { id: string; values: Schemas['PersonInput'] } {
  return { id, values: getPersonInput({ ...tables.people[id], ...tables.profiles[id], firstName }) };
}
