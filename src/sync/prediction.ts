import { createNextState } from '@reduxjs/toolkit';

import type { Mutation } from '../api/client';
import { applyMutation, type MutationRegistry } from './mutation';
import type { Tables } from './tables';

export type PredictTables = (syncedTables: Tables, mutations: Mutation[]) => Tables;

/**
 * Returns a function that applies pending mutations to the synced tables. It continues from its
 * previous result where it can, so that unchanged tables keep their identity and render nothing.
 */
export function createTablePredictor(registry: MutationRegistry, viewerId: string): PredictTables {
  let previous: { syncedTables: Tables; mutations: Mutation[]; tables: Tables } | undefined;

  return (syncedTables, mutations) => {
    const start =
      previous?.syncedTables === syncedTables &&
      previous.mutations.every(({ id }, index) => id === mutations[index]?.id)
        ? previous
        : { tables: syncedTables, mutations: [] };
    const tables = createNextState(start.tables, draft => {
      mutations
        .slice(start.mutations.length)
        .forEach(mutation => applyMutation(draft, mutation, registry, viewerId));
    });
    previous = { syncedTables, mutations, tables };
    return tables;
  };
}
