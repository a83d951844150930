import { v4, v5 } from 'uuid';

export function generateId(): string {
  return v4();
}

/**
 * Returns the id of a record that has a natural key, so that two phones that create it offline
 * agree. It equals Python's `uuid5(parent_id, key)`.
 */
export function deriveId(parentId: string, key: string): string {
  return v5(key, parentId);
}
