import { COLLECTION_NAMES } from '../api/metadata';
import type { Schemas } from '../api/types';

/** The content of one sync partition. */
export type Collections = Schemas['Collections'];
export type CollectionName = keyof Collections;
export type RecordOf<Name extends CollectionName> = NonNullable<Collections[Name]>[number];
export type Table<Item> = Record<string, Item>;

/** Every synced record, by collection and id. */
export type Tables = { [Name in CollectionName]-?: Table<RecordOf<Name>> };

export function createEmptyTables(): Tables {
  return Object.fromEntries(COLLECTION_NAMES.map(name => [name, {}])) as Tables;
}

/** Rebuilds the collections in `names` from `partitions`. The others keep their identity. */
export function rebuildTables(
  tables: Tables,
  partitions: Collections[],
  names: readonly CollectionName[],
): Tables {
  const rebuiltTables = names.map(name => {
    const table: Table<{ id: string }> = {};
    partitions.forEach(partition => putRecords(table, partition[name] ?? []));
    // Immer would otherwise deep-freeze every record; it does not descend into a frozen object.
    return [name, Object.freeze(table)];
  });
  return names.length > 0 ? { ...tables, ...Object.fromEntries(rebuiltTables) } : tables;
}

export function findRecord<Item>(table: Table<Item>, id: string | null | undefined): Item | undefined {
  return id ? table[id] : undefined;
}

export function putRecords<Item extends { id: string }>(table: Table<Item>, records: NoInfer<Item>[]): void {
  for (const record of records) {
    table[record.id] = record;
  }
}

/** Does nothing if the record is gone, which happens when a sync deletes it under a pending edit. */
export function updateRecord<Item extends object>(
  table: Table<Item>,
  id: string,
  changes: Partial<NoInfer<Item>>,
): void {
  const record = table[id];
  if (record) {
    Object.assign(record, changes);
  }
}

export function deleteRecords<Item extends { id: string }>(
  table: Table<Item>,
  isMatch: (record: Item) => boolean,
): void {
  for (const record of Object.values(table).filter(isMatch)) {
    delete table[record.id];
  }
}
