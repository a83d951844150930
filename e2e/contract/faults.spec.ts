import { randomBytes, randomUUID } from 'node:crypto';

import { expect, test as base } from '@playwright/test';

import { startUvicorn } from '../../dev/apiServers';
import { seedCongregation } from '../../dev/seed';
import { generateDemoCongregation } from '../../src/features/demo/demoCongregation';
import { postNotice } from '../../src/features/notices/mutations';
import { isUnsent } from '../../src/sync/MutationQueue';
import { keepOnlyAdmin } from '../support/people';
import { API_PORT, API_URL } from '../support/ports';
import { Client } from './support/Client';
import { type FaultProxy, startFaultProxy } from './support/proxy';

const TITLES = Array.from({ length: 8 }, (_item, index) => `Notice ${index}`);

interface Deployment {
  proxy: FaultProxy;
  /** An admin, who reaches the server through `proxy`. */
  client: Client;
  killServer: () => Promise<void>;
  restartServer: () => Promise<void>;
}

const test = base.extend<{ deployment: Deployment }>({
  // Runs the app as it is deployed, and therefore on the real clock.
  // eslint-disable-next-line no-empty-pattern
  deployment: async ({}, provide, { parallelIndex }) => {
    const congregation = generateDemoCongregation({ congregationId: randomUUID() });
    keepOnlyAdmin(congregation);
    const congregationCode = randomBytes(3).toString('hex');
    const [login] = await seedCongregation(API_URL, { tables: congregation.tables, congregationCode });
    const serverOptions = { port: API_PORT + 1 + parallelIndex, devServerPort: API_PORT };
    let server = await startUvicorn(serverOptions);
    const proxy = await startFaultProxy(serverOptions.port);
    const client = await Client.open({ ...login, apiUrl: proxy.url });
    await provide({
      proxy,
      client,
      killServer: () => server.stop('SIGKILL'),
      restartServer: async () => {
        server = await startUvicorn(serverOptions);
      },
    });
    client.engine.stop();
    proxy.close();
    await server.stop();
  },
});

async function queueNotices({ engine }: Client): Promise<void> {
  for (const title of TITLES) {
    await engine.submit(postNotice, [
      {
        id: randomUUID(),
        values: { title, body: '', pinned: false, expiresAt: null },
      },
    ]);
  }
}

/** Each applied write increments the version, and a repeated creation would be refused and stay queued. */
async function expectEachAppliedOnce(client: Client, initialVersion: number): Promise<void> {
  const { notices } = await client.fetchFreshTables();
  expect(client.snapshot.mutations).toEqual([]);
  expect(
    Object.values(notices)
      .map(({ title }) => title)
      .sort(),
  ).toEqual(TITLES);
  expect(client.snapshot.version).toBe(initialVersion + TITLES.length);
}

test('edits whose responses are lost after the commit are applied once', async ({
  deployment: { client, proxy },
}) => {
  const initialVersion = client.snapshot.version;
  let responseCount = 0;
  proxy.shouldDropResponse = () => responseCount < 2 * TITLES.length && (responseCount += 1) % 2 === 1;

  await queueNotices(client);
  for (let attempt = 0; attempt <= TITLES.length; attempt += 1) {
    await client.engine.synchronize();
  }

  expect(responseCount).toBe(2 * TITLES.length);
  await expectEachAppliedOnce(client, initialVersion);
});

test('a queue survives a server that is killed after a commit and restarted', async ({ deployment }) => {
  const { client, proxy, killServer, restartServer } = deployment;
  const initialVersion = client.snapshot.version;
  let responseCount = 0;
  const serverExit = new Promise<void>(resolve => {
    proxy.shouldDropResponse = () => {
      responseCount += 1;
      if (responseCount === 4) {
        resolve(killServer());
      }
      return responseCount === 4;
    };
  });

  await queueNotices(client);
  await serverExit;
  await client.engine.synchronize();
  expect(client.snapshot.mutations.filter(isUnsent)).toHaveLength(TITLES.length - 3);
  await restartServer();
  await client.synchronize();

  await expectEachAppliedOnce(client, initialVersion);
});
