import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { type ApiClient, createHttpClient, type WriteResult } from '../../../src/api/client';
import type { ApiRequest } from '../../../src/api/request';
import { MUTATION_REGISTRY } from '../../../src/features/mutationRegistry';
import type { KeyValueStorage } from '../../../src/platform/types';
import { SyncEngine, type SyncSnapshot } from '../../../src/sync/SyncEngine';
import type { Tables } from '../../../src/sync/tables';
import { createMemoryStorage } from '../../../src/testing/fakes/memoryStorage';
import { API_URL } from '../../support/ports';

export interface ClientOptions {
  token: string;
  personId: string;
  /** The time that the dev server assumes for this client's requests. The default is the real time. */
  now?: string;
  apiUrl?: string;
  storage?: KeyValueStorage;
}

function createApi({ token, now, apiUrl = API_URL }: ClientOptions): ApiClient {
  // An axios instance copies the global defaults when it is created.
  axios.defaults.headers.common['X-Dev-Now'] = now;
  try {
    return createHttpClient({ apiUrl, deviceId: randomUUID(), token });
  } finally {
    delete axios.defaults.headers.common['X-Dev-Now'];
  }
}

/** The app's HTTP client, sync engine, cache and queue, without its screens. */
export class Client {
  readonly api: ApiClient;
  readonly engine: SyncEngine;
  readonly storage: KeyValueStorage;
  /** Set by `open`. */
  snapshot!: SyncSnapshot;

  private constructor(readonly options: ClientOptions) {
    this.api = createApi(options);
    this.storage = options.storage ?? createMemoryStorage();
    this.engine = new SyncEngine({
      api: this.api,
      storage: this.storage,
      registry: MUTATION_REGISTRY,
      viewerId: options.personId,
      onChange: snapshot => (this.snapshot = snapshot),
      onUnauthorized: () => undefined,
    });
  }

  static async open(options: ClientOptions): Promise<Client> {
    const client = new Client(options);
    await client.engine.load();
    await client.synchronize();
    return client;
  }

  /** Sends the queue and syncs incrementally. Rejects if that fails. */
  async synchronize(): Promise<Tables> {
    await this.engine.synchronize();
    if (this.snapshot.syncError) {
      this.engine.stop();
      throw new Error(`The sync failed with ${JSON.stringify(this.snapshot.syncError)}.`);
    }
    return this.snapshot.tables;
  }

  /** Returns what the same person receives on a phone with an empty cache. */
  async fetchFreshTables(): Promise<Tables> {
    return (await Client.open({ ...this.options, storage: undefined })).snapshot.tables;
  }

  /** Sends `request` as a write that is based on the last sync, bypassing the queue. */
  sendWrite(request: ApiRequest): Promise<WriteResult> {
    const baseVersion = this.snapshot.version;
    return this.api.sendMutation(request, {
      id: randomUUID(),
      type: '',
      payload: null,
      baseVersion,
      createdAt: 0,
    });
  }
}
