import { createNextState } from '@reduxjs/toolkit';

import { MUTATION_REGISTRY } from '../../src/features/mutationRegistry';
import { getDefinition } from '../../src/sync/mutation';
import type { CollectionName, Tables } from '../../src/sync/tables';
import { expect, NOW, test } from '../support/fixtures';
import { MUTATION_SAMPLES, type PreparedSample, prepareSample } from './samples';
import type { Sample } from './samples/sample';
import { dropHistory, openClients } from './support/congregation';
import { listDifferences } from './support/differences';
import { Random } from './support/Random';

/** Any write can change these as a side effect. */
const DERIVED_COLLECTIONS: CollectionName[] = ['notifications', 'reminders', 'declines'];

async function checkReducer(sample: Sample, { author, request, payload }: PreparedSample): Promise<void> {
  const context = { viewerId: author.options.personId, createdAt: NOW };
  const applyReducer = (tables: Tables): Tables =>
    createNextState(tables, draft => {
      getDefinition(MUTATION_REGISTRY, sample.name).apply(draft, payload, context);
    });
  const original = author.snapshot.tables;
  const predicted = applyReducer(original);

  await author.sendWrite(request);
  const synced = await author.synchronize();

  const sideEffects = [...DERIVED_COLLECTIONS, ...(sample.sideEffects ?? [])];
  const mispredictions = listDifferences(predicted, synced).filter(
    ({ collection, id }) =>
      !sideEffects.includes(collection) || predicted[collection][id] !== original[collection][id],
  );
  expect.soft(listDifferences(predicted, original), `${sample.name} edits a record`).not.toEqual([]);
  expect.soft(mispredictions, `${sample.name} predicts the synced records`).toEqual([]);
  expect
    .soft(listDifferences(applyReducer(predicted), predicted), `${sample.name} is idempotent`)
    .toEqual([]);
  expect
    .soft(listDifferences(applyReducer(synced), synced), `${sample.name} leaves its synced result`)
    .toEqual([]);
}

test('every mutation has a sample', () => {
  expect(new Set(MUTATION_SAMPLES.map(({ name }) => name))).toEqual(new Set(MUTATION_REGISTRY.keys()));
});

test('each reducer is idempotent and predicts the records that the server then syncs', async ({ seed }) => {
  const clients = await openClients(await seed(dropHistory));
  const random = new Random(1);

  for (const sample of MUTATION_SAMPLES) {
    await test.step(sample.name, async () =>
      checkReducer(sample, await prepareSample(sample, clients, random)),
    );
  }
});
