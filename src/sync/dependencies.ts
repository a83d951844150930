import { createNextState } from '@reduxjs/toolkit';

import type { Mutation } from '../api/client';
import { applyMutation, getDefinition, type MutationRegistry } from './mutation';
import type { Tables } from './tables';

interface DependencyContext {
  /** The predicted tables, which exclude refused mutations. */
  tables: Tables;
  registry: MutationRegistry;
  viewerId: string;
}

/** True if `mutation` relies on a record that `refused` would have created, changed or deleted. */
export function dependsOn(
  mutation: Mutation,
  refused: Mutation,
  { tables, registry, viewerId }: DependencyContext,
): boolean {
  const { listDependencyIds } = getDefinition(registry, mutation.type);
  // A mutation of the same type is an earlier attempt, which `mutation` replaces.
  if (!listDependencyIds || refused.type === mutation.type) {
    return false;
  }
  const intendedTables = createNextState(tables, draft => applyMutation(draft, refused, registry, viewerId));
  const dependencyIds = [tables, intendedTables].flatMap(version =>
    listDependencyIds(mutation.payload, version),
  );
  return getDefinition(registry, refused.type)
    .getRecordIds(refused.payload)
    .some(id => dependencyIds.includes(id));
}
