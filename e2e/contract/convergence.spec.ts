import { buildRequest } from '../../src/api/request';
import { expect, type SeededCongregation, test } from '../support/fixtures';
import { ALL_SAMPLES, prepareSample } from './samples';
import type { Sample } from './samples/sample';
import { Client } from './support/Client';
import { type Clients, dropHistory, openClients } from './support/congregation';
import { listDifferences } from './support/differences';
import { NoCandidateError, Random } from './support/Random';
import { getStatus } from './support/responses';

const SEEDS = [1, 2];
const OBSERVERS = ['elder', 'publisher'] as const;

type Observer = (typeof OBSERVERS)[number];

/** Returns whether the server applied it. In a random order, earlier writes can make a sample invalid. */
async function trySample(sample: Sample, clients: Clients, random: Random): Promise<boolean> {
  try {
    const { author, request } = await prepareSample(sample, clients, random);
    return (await getStatus(author.sendWrite(request))) === 200;
  } catch (error) {
    if (error instanceof NoCandidateError) {
      return false;
    }
    throw error;
  }
}

/** Switches `observer` between elder and publisher. They sign in again, and keep their cache and cursor. */
async function toggleRole(
  congregation: SeededCongregation,
  clients: Clients,
  observer: Observer,
): Promise<boolean> {
  const login = congregation.logins[observer];
  const { profiles } = await clients.admin.synchronize();
  const role = profiles[login.personId].role === 'elder' ? 'publisher' : 'elder';
  const { personalCode } = await clients.admin.api.send(
    buildRequest('put', '/people/{person_id}/role', { path: { person_id: login.personId }, body: { role } }),
  );
  login.personalCode = personalCode ?? login.personalCode;
  const { api, options, storage } = clients[observer];
  const body = { congregationCode: congregation.code, personalCode: login.personalCode };
  const { token } = await api.send(buildRequest('post', '/auth/sign-in', { body }));
  clients[observer] = await Client.open({ ...options, token, storage });
  return true;
}

for (const randomSeed of SEEDS) {
  test(`incremental sync equals a fresh sync after random writes, seed ${randomSeed}`, async ({ seed }) => {
    const congregation = await seed(dropHistory);
    const clients = await openClients(congregation);
    const random = new Random(randomSeed);
    const sampleSteps = ALL_SAMPLES.map(sample => ({
      name: sample.name,
      run: () => trySample(sample, clients, random),
    }));
    const steps = random.shuffleItems(sampleSteps);
    // Each role changes back a few steps later, so that most steps have an elder and a publisher observing.
    for (const observer of OBSERVERS) {
      const roleStep = {
        name: `change the ${observer}'s role`,
        run: () => toggleRole(congregation, clients, observer),
      };
      const index = random.drawInteger(steps.length);
      steps.splice(index + 5, 0, roleStep);
      steps.splice(index, 0, roleStep);
    }
    let appliedCount = 0;

    for (const { name, run } of steps) {
      appliedCount += Number(await run());
      // An observer who skips a step receives several writes in one sync.
      for (const observer of OBSERVERS.filter(() => random.drawInteger(3) > 0)) {
        const client = clients[observer];
        const [incremental, fresh] = await Promise.all([client.synchronize(), client.fetchFreshTables()]);
        expect(listDifferences(incremental, fresh), `the ${observer} after ${name}`).toEqual([]);
      }
    }

    expect(appliedCount).toBeGreaterThan(steps.length * 0.75);
  });
}
