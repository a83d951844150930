import { act, screen } from '@testing-library/react-native';

import { setSnapshot } from '../store/store';
import { createEmptyTables, deleteRecords } from '../sync/tables';
import { flushUpdates, pressButton, renderScreen } from '../testing/renderScreen';

function updateSnapshot({ store }, changes) {
  act(() => void store.dispatch(setSnapshot({ ...store.getState().sync, ...changes })));
  return flushUpdates();
}

/** Leaves the store as it is right after a launch on 11 January 2027. */
function removeDeferredRecords(workspace) {
  const tables = { ...workspace.store.getState().sync.tables, territoryGeometries: {} };
  for (const name of ['serviceReports', 'monthLocks', 'lockedTotals', 'attendanceCounts']) {
    tables[name] = { ...tables[name] };
    deleteRecords(tables[name], ({ month, date }) => (month ?? date) < '2026-11');
  }
  return updateSnapshot(workspace, { tables, isPartial: true });
}

function listTexts() {
  return screen
    .getAllByText(/./)
    .map(({ props }) => [props.children].flat().filter(child => typeof child !== 'object'));
}

it.each(['Home', 'Schedules'])('shows the same %s without the deferred partitions', async name => {
  const { workspace } = await renderScreen(name);
  const expectedTexts = listTexts();

  await removeDeferredRecords(workspace);

  expect(listTexts()).toEqual(expectedTexts);
});

it('shows no totals from a partial cache', async () => {
  const { workspace } = await renderScreen('Home');
  await removeDeferredRecords(workspace);

  await pressButton('Reports');

  expect(screen.queryByRole('heading', { name: /^Totals/ })).toBeNull();
});

it('shows the totals once the cache is loaded', async () => {
  const { workspace } = await renderScreen('Home');
  const { tables } = workspace.store.getState().sync;
  await removeDeferredRecords(workspace);
  await pressButton('Reports');

  await updateSnapshot(workspace, { tables, isPartial: false });

  expect(screen.getByRole('heading', { name: /^Totals/ })).toBeOnTheScreen();
});

it('leaves Home for the first sync when the cache is dropped after the launch', async () => {
  const { workspace } = await renderScreen('Home');

  await updateSnapshot(workspace, { tables: createEmptyTables(), version: 0, syncedAt: null });

  expect(screen.getByText('Fetching your congregation…')).toBeOnTheScreen();
});
