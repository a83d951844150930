import { createMemoryStorage } from '../testing/fakes/memoryStorage';
import { PartitionCache } from './PartitionCache';

const PARTITIONS = {
  people: { people: [{ id: 'ana' }] },
  'reports:2026-10': { serviceReports: [{ id: 'october' }] },
  'reports:2026-12': { serviceReports: [{ id: 'december' }] },
  'territory-geometries:a': { territoryGeometries: [{ id: 'harbour' }] },
};

/** Returns the cache of a second launch, after `load`. */
async function launchCache() {
  jest.setSystemTime(Date.parse('2027-01-11T09:00:00Z'));
  const storage = createMemoryStorage();
  const syncedCache = new PartitionCache(storage, 'ana');
  syncedCache.applySync({ isFull: true, partitions: PARTITIONS, cursor: 'c1', congregationVersion: 7 });
  await syncedCache.persist();
  const cache = new PartitionCache(storage, 'ana');
  await cache.load();
  return { cache, storage, syncedTables: syncedCache.tables };
}

it('reads neither old reports nor geometries at launch', async () => {
  const { cache } = await launchCache();

  expect([Object.keys(cache.tables.serviceReports), cache.tables.territoryGeometries]).toEqual([
    ['december'],
    {},
  ]);
});

it('is partial until it has read the deferred partitions', async () => {
  const { cache } = await launchCache();
  const wasPartial = cache.isPartial;

  await cache.loadDeferred();

  expect([wasPartial, cache.isPartial]).toEqual([true, false]);
});

it('holds every synced record after reading the deferred partitions', async () => {
  const { cache, syncedTables } = await launchCache();

  await cache.loadDeferred();

  expect(cache.tables).toEqual(syncedTables);
});

it('drops the whole cache and its cursor when a deferred partition is corrupt', async () => {
  const { cache, storage } = await launchCache();
  await storage.setMany({ 'cache/partition/reports:2026-10': '{"formatVersion":1,"val' });

  await cache.loadDeferred();

  expect([cache.cursor, cache.tables.people, await storage.getAllKeys()]).toEqual(['', {}, []]);
});

it('keeps the stored cache when reading the deferred partitions fails', async () => {
  const { cache, storage } = await launchCache();
  const storedKeys = await storage.getAllKeys();
  storage.getMany = () => Promise.reject(new Error('The database is locked.'));

  await cache.loadDeferred();

  expect(await storage.getAllKeys()).toEqual(storedKeys);
});

it('needs a full sync when reading the deferred partitions fails', async () => {
  const { cache, storage } = await launchCache();
  storage.getMany = () => Promise.reject(new Error('The database is locked.'));

  await cache.loadDeferred();

  expect([cache.cursor, cache.tables.people]).toEqual(['', {}]);
});
