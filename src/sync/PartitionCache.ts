import { COLLECTION_NAMES } from '../api/metadata';
import type { Schemas } from '../api/types';
import { type Migrations, parseValue, readValue, serializeValue, writeValue } from '../lib/storedValue';
import type { KeyValueStorage } from '../platform/types';
import { isPartitionDeferred } from './deferredPartitions';
import { type Collections, createEmptyTables, rebuildTables, type Tables } from './tables';

const KEY_PREFIX = 'cache/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const MANIFEST_MIGRATIONS: Migrations = [];
const PARTITION_MIGRATIONS: Migrations = [];

interface Manifest {
  ownerId: string;
  cursor: string;
  version: number;
  syncedAt: number | null;
  partitionKeys: string[];
}

function getStorageKey(partitionKey: string): string {
  return `${KEY_PREFIX}partition/${partitionKey}`;
}

export async function deleteCache(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany((await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX)));
}

/** The last synced data of one person, in memory and under one storage key per partition. */
export class PartitionCache {
  tables: Tables = createEmptyTables();
  cursor = '';
  version = 0;
  syncedAt: number | null = null;

  private partitions: Record<string, Collections> = {};
  private storedPartitions: Record<string, Collections> = {};
  private deferredKeys: string[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly ownerId: string,
  ) {}

  /** True from `load` until `loadDeferred` has ended. Neither `applySync` nor `persist` may run meanwhile. */
  get isPartial(): boolean {
    return this.deferredKeys.length > 0;
  }

  /** Reads what the launch needs. A cache that is incomplete or someone else's is deleted, which gives a full sync. */
  async load(): Promise<void> {
    const manifest = await readValue<Manifest>(this.storage, MANIFEST_KEY, MANIFEST_MIGRATIONS);
    if (manifest?.ownerId !== this.ownerId) {
      return this.clear();
    }
    const now = Date.now();
    const partitions = await this.readPartitions(
      manifest.partitionKeys.filter(key => !isPartitionDeferred(key, now)),
    );
    if (!partitions) {
      return this.clear();
    }
    this.addStoredPartitions(partitions);
    this.deferredKeys = manifest.partitionKeys.filter(key => !(key in partitions));
    this.cursor = manifest.cursor;
    this.version = manifest.version;
    this.syncedAt = manifest.syncedAt;
  }

  /** If the storage fails, the stored cache is kept for the next launch, and the next sync is a full one. */
  async loadDeferred(): Promise<void> {
    try {
      const partitions = await this.readPartitions(this.deferredKeys);
      return partitions ? this.addStoredPartitions(partitions) : await this.clear();
    } catch {
      this.resetMemory();
    } finally {
      this.deferredKeys = [];
    }
  }

  applySync({ isFull, partitions, cursor, congregationVersion }: Schemas['SyncResponse']): void {
    if (isFull) {
      this.partitions = {};
      this.tables = createEmptyTables();
    }
    this.replacePartitions(partitions);
    this.cursor = cursor;
    this.version = congregationVersion;
    this.syncedAt = Date.now();
  }

  /** Stores the cursor last, so that it never describes partitions that were not stored. */
  async persist(): Promise<void> {
    const { partitions, storedPartitions, ownerId, cursor, version, syncedAt } = this;
    const changedEntries = Object.entries(partitions)
      .filter(([key, partition]) => storedPartitions[key] !== partition)
      .map(([key, partition]) => [getStorageKey(key), serializeValue(partition, PARTITION_MIGRATIONS)]);
    const removedKeys = Object.keys(storedPartitions).filter(key => !(key in partitions));
    const manifest: Manifest = { ownerId, cursor, version, syncedAt, partitionKeys: Object.keys(partitions) };

    await this.storage.setMany(Object.fromEntries(changedEntries));
    await writeValue(this.storage, MANIFEST_KEY, manifest, MANIFEST_MIGRATIONS);
    await this.storage.removeMany(removedKeys.map(getStorageKey));
    this.storedPartitions = partitions;
  }

  private resetMemory(): void {
    this.partitions = this.storedPartitions = {};
    this.tables = createEmptyTables();
    this.cursor = '';
    this.version = 0;
    this.syncedAt = null;
  }

  private async clear(): Promise<void> {
    this.resetMemory();
    await deleteCache(this.storage);
  }

  private addStoredPartitions(partitions: Record<string, Collections>): void {
    this.replacePartitions(partitions);
    this.storedPartitions = this.partitions;
  }

  /** Rebuilds only the tables that the old or new content of `partitions` has records for. */
  private replacePartitions(partitions: Record<string, Collections>): void {
    const changed = Object.entries(partitions).flatMap(([key, partition]) => [
      partition,
      this.partitions[key] ?? {},
    ]);
    const changedNames = COLLECTION_NAMES.filter(name => changed.some(partition => name in partition));
    this.partitions = { ...this.partitions, ...partitions };
    this.tables = rebuildTables(this.tables, Object.values(this.partitions), changedNames);
  }

  private async readPartitions(keys: string[]): Promise<Record<string, Collections> | undefined> {
    const texts = await this.storage.getMany(keys.map(getStorageKey));
    const entries = keys.map(key => [
      key,
      parseValue<Collections>(texts[getStorageKey(key)], PARTITION_MIGRATIONS),
    ]);
    return entries.every(([, partition]) => partition) ? Object.fromEntries(entries) : undefined;
  }
}
