import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '../testing/renderScreen';

async function stepWeekAndLeave(): Promise<void> {
  await pressButton('Next week');
  await pressButton('Home');
}

it('keeps the selected week while another tab is open', async () => {
  await renderScreen('Schedules');
  await stepWeekAndLeave();

  await pressButton('Schedules');

  expect(screen.getByRole('heading', { name: '18–24 January' })).toBeOnTheScreen();
});

it('replaces the selected week when the same link is opened again', async () => {
  await renderScreen('Home');
  await pressButton(/Next meeting/);
  await stepWeekAndLeave();

  await pressButton(/Next meeting/);

  expect(screen.getByRole('heading', { name: '11–17 January' })).toBeOnTheScreen();
});
