import { createNextState } from '@reduxjs/toolkit';

import type { Mutation } from '../api/client';
import { AppError } from '../api/errors';
import { applyMutation, getDefinition, type MutationRegistry } from './mutation';
import type { QueuedMutation } from './MutationQueue';
import type { Tables } from './tables';

const FAILED_DEPENDENCY_STATUS = 424;

interface DependencyContext {
  /** The predicted tables, which exclude refused mutations. */
  tables: Tables;
  registry: MutationRegistry;
  viewerId: string;
}

/** True if `mutation` relies on a record that `refused` would have created, changed or deleted. */
function dependsOn(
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

/** Throws if `mutation` depends on one of `earlierMutations` that the server has refused. */
export function checkDependencies(
  mutation: Mutation,
  earlierMutations: QueuedMutation[],
  context: DependencyContext,
): void {
  const refused = earlierMutations.find(earlier => earlier.error && dependsOn(mutation, earlier, context));
  if (refused) {
    const message = `Mutation ${mutation.type} depends on the refused mutation ${refused.id}.`;
    throw new AppError('dependency_failed', message, { status: FAILED_DEPENDENCY_STATUS });
  }
}
