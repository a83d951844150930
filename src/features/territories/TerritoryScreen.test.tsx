import { screen } from '@testing-library/react-native';

import { getTestCongregation, pressButton, renderScreen, typeInto } from '../../testing/renderScreen';
import { findTerritory } from '../../testing/territories';

const territoryId = findTerritory(getTestCongregation().tables, '14').id;

it('states how long a territory is overdue', async () => {
  await renderScreen('Territory', { territoryId });

  expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
});

it('lists earlier assignments in the history', async () => {
  await renderScreen('Territory', { territoryId });

  expect(screen.getAllByText(/^Assigned to /)).toHaveLength(3);
});

it('marks a territory as worked', async () => {
  const { server } = await renderScreen('Territory', { territoryId });

  await pressButton('Mark worked');
  await pressButton('Save');

  expect(server.tables.territories[territoryId].lastWorkedAt).toBe('2027-01-11');
});

it('refuses a completion before the assignment', async () => {
  await renderScreen('Territory', { territoryId });

  await pressButton('Mark worked');
  await pressButton(/^Completed on/);
  await typeInto('Picker', '2026-01-01');
  await pressButton('Save');

  expect(screen.getByText(/^Choose 10 September 2026 or later/)).toBeOnTheScreen();
});

it('changes the due date', async () => {
  const { server } = await renderScreen('Territory', { territoryId });

  await pressButton('More actions');
  await pressButton('Change due date');
  await typeInto('Picker', '2027-03-01');

  expect(server.tables.territories[territoryId].dueAt).toBe('2027-03-01');
});

it('deletes a territory after confirmation', async () => {
  const { server } = await renderScreen('Territory', { territoryId });

  await pressButton('More actions');
  await pressButton('Delete territory');
  await pressButton('Delete');

  expect(server.tables.territories[territoryId]).toBeUndefined();
});

it('is unavailable to a publisher who does not hold the territory', async () => {
  await renderScreen('Territory', { territoryId }, { viewer: 'publisher' });

  expect(screen.getByRole('heading', { name: 'No longer here' })).toBeOnTheScreen();
});
