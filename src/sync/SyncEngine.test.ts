import { generateDemoCongregation } from '../features/demo/demoCongregation';
import { DemoServer } from '../features/demo/DemoServer';
import { MUTATION_REGISTRY } from '../features/mutationRegistry';
import { updatePerson } from '../features/people/mutations';
import { createMemoryStorage } from '../testing/fakes/memoryStorage';
import { createApiError, createUnreliableApi, NETWORK_ERROR } from '../testing/fakes/unreliableApi';
import { buildRenaming } from '../testing/personEdits';
import { SyncEngine } from './SyncEngine';

const congregation = generateDemoCongregation();
const { elderId, publisherId } = congregation;

/** Returns a synced phone. `launch` starts the app again on the same storage. */
async function createPhone() {
  const server = new DemoServer(congregation);
  const storage = createMemoryStorage();
  const phone = {
    ...createUnreliableApi(server.createClient(elderId)),
    storage,
    onUnauthorized: jest.fn(),
    async launch(viewerId = elderId) {
      phone.engine?.stop();
      const onChange = snapshot => (phone.snapshot = snapshot);
      phone.engine = new SyncEngine({
        api: phone.client,
        storage,
        registry: MUTATION_REGISTRY,
        viewerId,
        onChange,
        onUnauthorized: phone.onUnauthorized,
      });
      await phone.engine.load();
    },
    async rename(firstName) {
      await phone.engine.submit(updatePerson, [buildRenaming(congregation.tables, publisherId, firstName)]);
      await jest.advanceTimersByTimeAsync(0);
    },
    getShownName: () => phone.snapshot.tables.people[publisherId]?.firstName,
    getServerName: () => server.tables.people[publisherId].firstName,
  };
  await phone.launch();
  await phone.engine.synchronize();
  return phone;
}

describe('queue', () => {
  it('shows an offline edit at once', async () => {
    const phone = await createPhone();
    phone.faults.error = NETWORK_ERROR;

    await phone.rename('Anna');

    expect([phone.getShownName(), phone.getServerName()]).toEqual(['Anna', 'Ana']);
  });

  it('replays offline edits in order after a restart', async () => {
    const phone = await createPhone();
    phone.faults.error = NETWORK_ERROR;
    await phone.rename('First');
    await phone.rename('Second');
    await phone.launch();
    phone.faults.error = undefined;

    await phone.engine.synchronize();

    expect([phone.getServerName(), phone.getAppliedCount(), phone.snapshot.mutations]).toEqual([
      'Second',
      2,
      [],
    ]);
  });

  it('applies an edit once when its response is lost and the app is killed', async () => {
    const phone = await createPhone();
    phone.faults.isResponseLost = true;
    await phone.rename('Anna');
    await phone.launch();
    phone.faults.isResponseLost = false;

    await phone.engine.synchronize();

    expect([phone.getAppliedCount(), phone.snapshot.mutations]).toEqual([1, []]);
  });

  it.each([429, 502, 503, 504])('retries by itself after a %i', async status => {
    const phone = await createPhone();
    phone.faults.mutationErrors = [createApiError(status, 'server_unavailable')];
    await phone.rename('Anna');

    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.getServerName()).toBe('Anna');
  });

  it('lists an edit as failed after the fifth 500', async () => {
    const phone = await createPhone();
    phone.faults.mutationErrors = Array(9).fill(createApiError(500, 'server_error'));
    await phone.rename('Anna');

    await jest.advanceTimersByTimeAsync(120_000);

    expect(phone.client.sendMutation).toHaveBeenCalledTimes(5);
    expect(phone.snapshot.mutations[0].error.code).toBe('server_error');
  });

  it("shows the server's version after a conflict, and keeps the input", async () => {
    const phone = await createPhone();
    phone.faults.mutationErrors = [createApiError(409, 'conflict')];

    await phone.rename('Anna');

    expect([phone.getShownName(), phone.snapshot.mutations[0].payload.values.firstName]).toEqual([
      'Ana',
      'Anna',
    ]);
  });

  it('sends later edits past a refused one', async () => {
    const phone = await createPhone();
    phone.faults.mutationErrors = [createApiError(422, 'invalid_request')];
    await phone.rename('Refused');

    await phone.rename('Anna');

    expect(phone.getServerName()).toBe('Anna');
  });

  it('refuses an edit that it cannot store', async () => {
    const phone = await createPhone();
    phone.storage.setMany = () => Promise.reject(new Error('The disk is full.'));

    await expect(phone.rename('Anna')).rejects.toMatchObject({ code: 'storage_full' });

    expect(phone.getShownName()).toBe('Ana');
  });

  it('holds back an online-only mutation while earlier edits are unsent', async () => {
    const phone = await createPhone();
    phone.faults.mutationErrors = [NETWORK_ERROR, NETWORK_ERROR];
    await phone.rename('Queued');

    const result = phone.engine.submitOnline(
      updatePerson,
      buildRenaming(congregation.tables, publisherId, 'Online'),
    );

    await expect(result).rejects.toMatchObject({ code: 'network_error' });
  });
});

describe('after a 401 with a full queue', () => {
  async function createRejectedPhone() {
    const phone = await createPhone();
    phone.faults.error = createApiError(401, 'session_expired');
    await phone.rename('First');
    await phone.rename('Second');
    phone.faults.error = undefined;
    return phone;
  }

  it('reports the ended session', async () => {
    expect((await createRejectedPhone()).onUnauthorized).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'session_expired' }),
    );
  });

  it('resumes for the same person', async () => {
    const phone = await createRejectedPhone();
    await phone.launch();

    await phone.engine.synchronize();

    expect(phone.getServerName()).toBe('Second');
  });

  it('leaves nothing for another person', async () => {
    const phone = await createRejectedPhone();

    await phone.launch(publisherId);

    expect(await phone.storage.getAllKeys()).toEqual([]);
  });
});

describe('cache', () => {
  it('renders from storage at launch, without a request', async () => {
    const phone = await createPhone();
    phone.faults.error = NETWORK_ERROR;

    await phone.launch();

    expect(phone.snapshot.tables).toEqual(congregation.tables);
  });

  it('keeps the identity of the tables when nothing changed', async () => {
    const phone = await createPhone();
    const { tables } = phone.snapshot;

    await phone.engine.synchronize();

    expect(phone.snapshot.tables).toBe(tables);
  });

  it('drops a corrupt cache but keeps the queue', async () => {
    const phone = await createPhone();
    phone.faults.error = NETWORK_ERROR;
    await phone.rename('Anna');
    await phone.storage.setMany({ 'cache/partition/people': '{"formatVersion":1,"val' });

    await phone.launch();

    expect([phone.snapshot.version, phone.snapshot.mutations.length]).toEqual([0, 1]);
  });

  it('stores later what did not fit into a full storage', async () => {
    const phone = await createPhone();
    const { setMany } = phone.storage;
    phone.storage.setMany = entries =>
      'queue' in entries ? setMany(entries) : Promise.reject(new Error('The disk is full.'));
    await phone.rename('Anna');
    phone.storage.setMany = setMany;
    await phone.engine.synchronize();

    await phone.launch();

    expect(phone.getShownName()).toBe('Anna');
  });
});
