import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';
import { addPerson } from './testing/workloads';

it('lists an eligible person who has had nothing', async () => {
  await renderScreen('Workload', undefined, {
    arrange: tables => addPerson(tables, 'Aaron', { eligibility: ['sound'] }),
  });

  await pressControl('radio', /^Had nothing/);

  expect(screen.getByText('Aaron')).toBeOnTheScreen();
  expect(screen.queryByText('Daniel Okafor')).toBeNull();
});

it('opens the assignments of a person', async () => {
  await renderScreen('Workload');

  await typeInto('Search', 'daniel okafor');
  await pressButton(/Daniel Okafor/);

  expect(screen.getByText(/^\d+ assignments$/)).toBeOnTheScreen();
});

it('denies a publisher', async () => {
  await renderScreen('Workload', undefined, { viewer: 'publisher' });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});
