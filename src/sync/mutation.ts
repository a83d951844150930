import type { Mutation } from '../api/client';
import type { ApiRequest } from '../api/request';
import type { Locale } from '../i18n';
import type { Tables } from './tables';

export interface MutationContext {
  /** The person who made the edit. */
  viewerId: string;
  /** When the edit was made, as an ISO timestamp. */
  createdAt: string;
}

/** One kind of edit. Queues store `type` and the payload, so changing either needs a queue migration. */
export interface MutationDefinition<Payload> {
  type: string;
  buildRequest(payload: Payload): ApiRequest;
  /** Predicts the edited records on an Immer draft. Must be idempotent and tolerate missing records. */
  apply(tables: Tables, payload: Payload, context: MutationContext): void;
  /** The records that screens mark as waiting to be sent. */
  getRecordIds(payload: Payload): string[];
  /** The records that the edit relies on. It is not sent while the queue holds a refused edit to one of them. */
  listDependencyIds?(payload: Payload, tables: Tables): string[];
  /** What the user entered, in their words, for the list of unsent and failed edits. */
  describe(payload: Payload, locale: Locale, tables: Tables): string;
  /** The server's version of the same thing, shown beside it after a conflict. */
  describeCurrent?(payload: Payload, locale: Locale, tables: Tables): string | undefined;
}

export type MutationRegistry = ReadonlyMap<string, MutationDefinition<unknown>>;

export function getDefinition(registry: MutationRegistry, type: string): MutationDefinition<unknown> {
  const definition = registry.get(type);
  if (!definition) {
    throw new Error(`The mutation type "${type}" is not in the registry.`);
  }
  return definition;
}

export function applyMutation(
  tables: Tables,
  mutation: Mutation,
  registry: MutationRegistry,
  viewerId: string,
): void {
  const context = { viewerId, createdAt: new Date(mutation.createdAt).toISOString() };
  getDefinition(registry, mutation.type).apply(tables, mutation.payload, context);
}
