import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '../../testing/renderScreen';

it('shows a publisher nothing that is for elders', async () => {
  await renderScreen('More', undefined, { viewer: 'publisher' });

  expect(screen.queryByText('For elders')).not.toBeOnTheScreen();
});

it('shows an elder only the areas that he manages', async () => {
  await renderScreen('More', undefined, {
    arrange: (tables, viewerId) =>
      Object.assign(tables.profiles[viewerId], { role: 'elder', rights: ['schedules'] }),
  });

  expect(screen.getByRole('button', { name: 'Planner' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'People' })).not.toBeOnTheScreen();
});

it('opens the Planner', async () => {
  await renderScreen('More');

  await pressButton('Planner');

  expect(screen.getByRole('button', { name: 'Plan weeks' })).toBeOnTheScreen();
});
