import type { ApiClient, Mutation } from '../api/client';
import { AppError, type ErrorInfo, getErrorInfo } from '../api/errors';
import { type ApiRequest, buildRequest } from '../api/request';
import { generateId } from '../lib/ids';
import type { KeyValueStorage } from '../platform/types';
import { checkDependencies } from './dependencies';
import { getDefinition, type MutationDefinition, type MutationRegistry } from './mutation';
import { isUnsent, MutationQueue, type QueuedMutation } from './MutationQueue';
import { PartitionCache } from './PartitionCache';
import { createTablePredictor, type PredictTables } from './prediction';
import type { Tables } from './tables';

const MAX_SERVER_ERROR_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** Statuses that say nothing about the mutation itself; 0 is no response. */
const TRANSIENT_STATUSES = [0, 401, 408, 426, 429, 502, 503, 504];

export interface SyncSnapshot {
  /** The synced data with the pending mutations applied. */
  tables: Tables;
  /** True after the launch, until the first cycle has read the cache's deferred partitions. */
  isPartial: boolean;
  version: number;
  syncedAt: number | null;
  mutations: QueuedMutation[];
  /** Why the last sync failed, or null if it succeeded. */
  syncError: ErrorInfo | null;
}

export interface SyncEngineOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  registry: MutationRegistry;
  viewerId: string;
  onChange: (snapshot: SyncSnapshot) => void;
  onUnauthorized: (error: ErrorInfo) => void;
}

/** Sends the queued mutations in order, then pulls what changed. One such cycle runs at a time. */
export class SyncEngine {
  private readonly cache: PartitionCache;
  private readonly queue: MutationQueue;
  private readonly predictTables: PredictTables;
  private syncError: ErrorInfo | null = null;
  private runningCycle: Promise<void> = Promise.resolve();
  private nextCycle: Promise<void> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.cache = new PartitionCache(options.storage, options.viewerId);
    this.queue = new MutationQueue(options.storage, options.viewerId);
    this.predictTables = createTablePredictor(options.registry, options.viewerId);
  }

  async load(): Promise<void> {
    // An unreadable cache is replaced by the next sync.
    await Promise.all([this.cache.load().catch(() => undefined), this.queue.load()]);
    this.emitSnapshot();
  }

  /** After this call the engine starts no request, and a response that is under way is not stored. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once a cycle that started after this call has ended. Never rejects. */
  synchronize(): Promise<void> {
    this.nextCycle ??= this.runningCycle.then(() => {
      this.nextCycle = undefined;
      this.runningCycle = this.runCycle();
      return this.runningCycle;
    });
    return this.nextCycle;
  }

  /** Resolves once a mutation for each of `payloads` is stored and visible. They are sent in the background. */
  async submit<Payload>(
    definition: MutationDefinition<Payload>,
    payloads: Payload[],
    baseVersion?: number,
  ): Promise<void> {
    const mutations = payloads.map(payload => this.createMutation(definition.type, payload, baseVersion));
    mutations.forEach(mutation => this.checkDependencies(mutation, this.queue.mutations));
    await this.queue.add(...mutations);
    this.emitSnapshot();
    void this.synchronize();
  }

  /** Sends a mutation that must not wait in the queue. Rejects unless it and all earlier edits arrived. */
  async submitOnline<Payload>(
    definition: MutationDefinition<Payload>,
    payload: Payload,
    baseVersion?: number,
  ): Promise<void> {
    const mutation = this.createMutation(definition.type, payload, baseVersion);
    await this.sendAfterQueue(() =>
      this.options.api.sendMutation(definition.buildRequest(payload), mutation),
    );
  }

  /** Sends a request that needs a connection. After a write, it resolves once the result is synced. */
  send<Response>(request: ApiRequest<Response>): Promise<Response> {
    const sendRequest = (): Promise<Response> => this.options.api.send(request);
    return request.method === 'get' ? sendRequest() : this.sendAfterQueue(sendRequest);
  }

  /** Queues a refused mutation again, now based on the data that the user sees. */
  async retry(id: string): Promise<void> {
    const mutation = this.queue.mutations.find(queued => queued.id === id);
    if (mutation) {
      await this.queue.update(id, { error: undefined, serverErrorCount: 0, baseVersion: this.cache.version });
      this.emitSnapshot();
      void this.synchronize();
    }
  }

  async discard(id: string): Promise<void> {
    await this.queue.remove([id]);
    this.emitSnapshot();
  }

  private createMutation(type: string, payload: unknown, baseVersion = this.cache.version): Mutation {
    return { id: generateId(), type, payload, baseVersion, createdAt: Date.now() };
  }

  private checkDependencies(mutation: Mutation, earlierMutations: QueuedMutation[]): void {
    checkDependencies(mutation, earlierMutations, { ...this.options, tables: this.getTables() });
  }

  private async sendAfterQueue<Response>(sendRequest: () => Promise<Response>): Promise<Response> {
    if (this.queue.mutations.some(isUnsent)) {
      await this.synchronize();
    }
    if (this.queue.mutations.some(isUnsent)) {
      throw new AppError(this.syncError?.code ?? 'server_error', 'The queue holds unsent mutations.');
    }
    try {
      const response = await sendRequest();
      await this.synchronize();
      return response;
    } catch (error) {
      // A refusal often means that the cache is out of date.
      void this.synchronize();
      throw error;
    }
  }

  private async runCycle(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      await this.loadDeferred();
      await this.pushMutations();
      await this.pullChanges();
      this.syncError = null;
    } catch (error) {
      this.syncError = getErrorInfo(error);
    }
    if (this.isStopped) {
      return;
    }
    this.emitSnapshot();
    if (this.syncError?.status === 401) {
      this.options.onUnauthorized(this.syncError);
    } else if (this.syncError || this.queue.mutations.some(isUnsent)) {
      this.retryTimer = setTimeout(() => void this.synchronize(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }

  private async loadDeferred(): Promise<void> {
    if (this.cache.isPartial) {
      await this.cache.loadDeferred();
      this.emitSnapshot();
    }
  }

  /** Stops at the first mutation that has to be tried again, to keep the order. */
  private async pushMutations(): Promise<void> {
    let mutation = this.queue.mutations.find(isUnsent);
    while (mutation && !this.isStopped) {
      const outcome = await this.sendMutation(mutation);
      if (this.isStopped) {
        return;
      }
      await this.queue.update(mutation.id, outcome);
      mutation = outcome.serverErrorCount ? undefined : this.queue.mutations.find(isUnsent);
    }
  }

  private async sendMutation(mutation: QueuedMutation): Promise<Partial<QueuedMutation>> {
    const request = getDefinition(this.options.registry, mutation.type).buildRequest(mutation.payload);
    try {
      const { mutations } = this.queue;
      this.checkDependencies(mutation, mutations.slice(0, mutations.indexOf(mutation)));
      return {
        committedVersion: (await this.options.api.sendMutation(request, mutation)).congregationVersion,
      };
    } catch (thrown) {
      const error = getErrorInfo(thrown);
      if (TRANSIENT_STATUSES.includes(error.status)) {
        throw thrown;
      }
      const serverErrorCount = mutation.serverErrorCount + 1;
      return error.status >= 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT
        ? { serverErrorCount }
        : { error };
    }
  }

  private async pullChanges(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    // These were committed before the request below starts, so its response includes them.
    const committedIds = this.queue.mutations
      .filter(queued => queued.committedVersion !== undefined)
      .map(({ id }) => id);
    const response = await this.options.api.send(
      buildRequest('get', '/sync', { query: { since: this.cache.cursor } }),
    );
    if (this.isStopped) {
      return;
    }
    this.cache.applySync(response);
    // If storage is full, the app works from memory and the next sync stores the rest.
    await this.cache.persist().catch(() => undefined);
    if (committedIds.length > 0) {
      await this.queue.remove(committedIds);
    }
  }

  private getTables(): Tables {
    return this.predictTables(
      this.cache.tables,
      this.queue.mutations.filter(mutation => !mutation.error),
    );
  }

  private emitSnapshot(): void {
    const { mutations } = this.queue;
    const { isPartial, version, syncedAt } = this.cache;
    this.options.onChange({
      tables: this.getTables(),
      isPartial,
      version,
      syncedAt,
      mutations,
      syncError: this.syncError,
    });
  }
}
