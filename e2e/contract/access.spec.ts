import type { ApiRequest } from '../../src/api/request';
import type { Tables } from '../../src/sync/tables';
import { expect, test } from '../support/fixtures';
import { ALL_SAMPLES, prepareSample } from './samples';
import { dropHistory, openClients } from './support/congregation';
import { listDifferences } from './support/differences';
import { Random, UUID_PATTERN } from './support/Random';
import { getStatus } from './support/responses';
import { isRequestTo, ROUTES } from './support/routes';

/** A passkey needs an authenticator, so `server/tests/auth/test_passkeys.py` covers this route. */
const ROUTES_WITHOUT_SAMPLE = [{ method: 'delete', template: '/auth/passkeys/{passkey_id}' }];

/** The statuses of the writes for which an unused id is no 404, since an offline phone can name a deleted record. */
const UNUSED_ID_STATUSES: Record<string, number> = {
  'schedules/deletePart': 200,
  'schedules/deleteMeeting': 200,
  'notices/markRead': 200,
  'notifications/markRead': 200,
  'assignments/decline': 409,
};

function namesRecordOf(tables: Tables, request: ApiRequest): boolean {
  const ids = JSON.stringify(request).match(UUID_PATTERN) ?? [];
  return ids.some(id => Object.values(tables).some(table => id in table));
}

test("to another congregation's admin every id is unused, and their writes change nothing", async ({
  seed,
}) => {
  const [clients, { admin: outsider }] = await Promise.all([
    seed(dropHistory).then(openClients),
    seed(dropHistory).then(openClients),
  ]);
  const random = new Random(1);
  const sentRequests: ApiRequest[] = [];

  for (const sample of ALL_SAMPLES) {
    await test.step(sample.name, async () => {
      const { author, request } = await prepareSample(sample, clients, random);
      const { tables } = author.snapshot;
      await outsider.synchronize();

      const status = await getStatus(outsider.sendWrite(request));

      if (namesRecordOf(tables, request)) {
        expect.soft(status, sample.name).toBe(UNUSED_ID_STATUSES[sample.name] ?? 404);
      }
      expect.soft(listDifferences(await author.fetchFreshTables(), tables), sample.name).toEqual([]);
      // The author's success shows that the request was valid, and that the outsider has not occupied its ids.
      await author.sendWrite(request);
      sentRequests.push(request);
    });
  }

  const untestedRoutes = ROUTES.filter(
    route => route.template.includes('_id}') && !sentRequests.some(request => isRequestTo(route, request)),
  );
  expect(untestedRoutes).toEqual(ROUTES_WITHOUT_SAMPLE);
});

test('a publisher is refused every write for the congregation or for someone else', async ({ seed }) => {
  const clients = await openClients(await seed(dropHistory));
  const random = new Random(1);

  for (const sample of ALL_SAMPLES) {
    const { author, request } = await prepareSample(sample, clients, random);
    if (author !== clients.publisher) {
      expect.soft([403, 404], sample.name).toContain(await getStatus(clients.publisher.sendWrite(request)));
    }
    await author.sendWrite(request);
  }
});
