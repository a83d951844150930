import type { Mutation } from '../api/client';
import { AppError, type ErrorInfo } from '../api/errors';
import { type Migrations, readValue, writeValue } from '../lib/storedValue';
import type { KeyValueStorage } from '../platform/types';

const QUEUE_KEY = 'queue';
const QUEUE_MIGRATIONS: Migrations = [];

export interface QueuedMutation extends Mutation {
  serverErrorCount: number;
  /** Set once the server has committed it. It stays applied until a sync includes it. */
  committedVersion?: number;
  /** Set once the server has refused it. It stays listed until the user retries or discards it. */
  error?: ErrorInfo;
}

interface StoredQueue {
  ownerId: string;
  mutations: QueuedMutation[];
}

type QueueChange = (mutations: QueuedMutation[]) => QueuedMutation[];

export function isUnsent(mutation: QueuedMutation): boolean {
  return mutation.committedVersion === undefined && !mutation.error;
}

export function deleteQueue(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([QUEUE_KEY]);
}

/** One person's edits, in the order in which they were made. */
export class MutationQueue {
  mutations: QueuedMutation[] = [];

  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly ownerId: string,
  ) {}

  async load(): Promise<void> {
    const stored = await readValue<StoredQueue>(this.storage, QUEUE_KEY, QUEUE_MIGRATIONS);
    if (stored?.ownerId === this.ownerId) {
      this.mutations = stored.mutations;
    } else {
      await deleteQueue(this.storage);
    }
  }

  /** Rejects, leaving the queue as it was, unless all of `added` are stored. */
  add(...added: Mutation[]): Promise<void> {
    return this.runExclusively(async () => {
      const mutations = [...this.mutations, ...added.map(mutation => ({ ...mutation, serverErrorCount: 0 }))];
      try {
        await this.persist(mutations);
      } catch (error) {
        throw new AppError('storage_full', `The queue could not be stored: ${error}`);
      }
      this.mutations = mutations;
    });
  }

  update(id: string, changes: Partial<QueuedMutation>): Promise<void> {
    return this.change(mutations =>
      mutations.map(mutation => (mutation.id === id ? { ...mutation, ...changes } : mutation)),
    );
  }

  remove(ids: string[]): Promise<void> {
    return this.change(mutations => mutations.filter(mutation => !ids.includes(mutation.id)));
  }

  /** A storage failure is harmless here: after a restart the mutation is sent again with the same key. */
  private change(applyChange: QueueChange): Promise<void> {
    return this.runExclusively(async () => {
      this.mutations = applyChange(this.mutations);
      await this.persist(this.mutations).catch(() => undefined);
    });
  }

  private persist(mutations: QueuedMutation[]): Promise<void> {
    return writeValue(this.storage, QUEUE_KEY, { ownerId: this.ownerId, mutations }, QUEUE_MIGRATIONS);
  }

  private runExclusively(operation: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(operation);
    this.lastWrite = result.catch(() => undefined);
    return result;
  }
}
