import { isDeepStrictEqual } from 'node:util';

import { COLLECTION_NAMES } from '../../../src/api/metadata';
import type { CollectionName, Tables } from '../../../src/sync/tables';

export interface Difference {
  collection: CollectionName;
  id: string;
  actual: unknown;
  expected: unknown;
}

/** JavaScript writes a whole second as `.000Z`, and Python as `Z`. */
function normalizeTimestamps(record: unknown): unknown {
  return record && JSON.parse(JSON.stringify(record).replaceAll('.000Z', 'Z'));
}

/** Lists the records that differ, which keeps a failure's output short. */
export function listDifferences(actualTables: Tables, expectedTables: Tables): Difference[] {
  return COLLECTION_NAMES.flatMap(collection =>
    Object.keys({ ...actualTables[collection], ...expectedTables[collection] })
      .filter(id => !isDeepStrictEqual(actualTables[collection][id], expectedTables[collection][id]))
      .map(id => ({
        collection,
        id,
        actual: normalizeTimestamps(actualTables[collection][id]),
        expected: normalizeTimestamps(expectedTables[collection][id]),
      }))
      .filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected)),
  );
}
