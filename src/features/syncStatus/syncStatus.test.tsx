import { act, screen } from '@testing-library/react-native';

import { createApiError, createUnreliableApi, NETWORK_ERROR } from '../../testing/fakes/unreliableApi';
import { buildRenaming } from '../../testing/personEdits';
import { flushUpdates, getTestCongregation, pressButton, renderScreen } from '../../testing/renderScreen';
import { updatePerson } from '../people/mutations';

type UnreliableApi = ReturnType<typeof createUnreliableApi>;

const { tables, publisherId, elderId } = getTestCongregation();

/** Opens the list of unsent edits after renaming Ana to Anna under `faults`. */
async function renderAfterEdit(faults: Partial<UnreliableApi['faults']>) {
  let api!: UnreliableApi;
  const result = await renderScreen('UnsentEdits', undefined, {
    wrapApi: client => (api = createUnreliableApi(client)).client,
  });
  Object.assign(api.faults, faults);
  await act(() => result.workspace.engine.submit(updatePerson, [buildRenaming(tables, publisherId, 'Anna')]));
  await flushUpdates();
  return result;
}

function buildConflict() {
  return { mutationErrors: [createApiError(409, 'conflict', { changedByPersonId: elderId })] };
}

it('shows no banner while the server accepts edits', async () => {
  await renderAfterEdit({});

  expect(screen.queryByText(/Last updated/)).toBeNull();
});

it('shows the time of the last update while offline', async () => {
  await renderAfterEdit({ error: NETWORK_ERROR });

  expect(screen.getByText(/^Offline · Last updated \d\d:\d\d$/)).toBeOnTheScreen();
});

it('counts the queued edits while offline', async () => {
  await renderAfterEdit({ error: NETWORK_ERROR });

  await pressButton('Back');

  expect(screen.getByRole('button', { name: '1 waiting' })).toBeOnTheScreen();
});

it('links from another screen to a refused edit', async () => {
  await renderAfterEdit(buildConflict());
  await pressButton('Back');

  await pressButton('Review');

  expect(screen.getByRole('heading', { name: 'Unsent edits' })).toBeOnTheScreen();
});

it('does not link the list of unsent edits to itself', async () => {
  await renderAfterEdit(buildConflict());

  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});

it('names who won a conflict', async () => {
  await renderAfterEdit(buildConflict());

  expect(screen.getByText('Daniel Okafor changed this first, and that version was kept.')).toBeOnTheScreen();
});

it('sends a refused edit again on "Use mine"', async () => {
  const { server } = await renderAfterEdit(buildConflict());

  await pressButton('Use mine');

  expect(server.tables.people[publisherId].firstName).toBe('Anna');
});

it('discards a refused edit after a confirmation', async () => {
  await renderAfterEdit(buildConflict());

  await pressButton('Discard');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Everything is saved' })).toBeOnTheScreen();
});

it('asks for an update when the server refuses the version', async () => {
  await renderAfterEdit({ error: createApiError(426, 'update_required') });

  expect(screen.getByRole('heading', { name: 'Time to update Lampstand' })).toBeOnTheScreen();
});

it('offers a retry when the first sync fails', async () => {
  await renderScreen('Home', undefined, { wrapApi: () => ({ send: () => Promise.reject(NETWORK_ERROR) }) });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
