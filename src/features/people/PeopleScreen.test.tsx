import { screen } from '@testing-library/react-native';

import { deleteRecords } from '../../sync/tables';
import { getTestCongregation, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';

const { publisherId } = getTestCongregation();

it('finds a name without its accents', async () => {
  await renderScreen('People');

  await typeInto(/^Search/, 'wojcik');

  expect(screen.getByText('Tomasz Wójcik')).toBeOnTheScreen();
});

it('narrows the list to a filter', async () => {
  await renderScreen('People');

  await pressControl('radio', 'Elders 7');

  expect(screen.getAllByRole('button', { name: /· Elder$/ })).toHaveLength(7);
});

it('lists a deactivated person only under that filter', async () => {
  await renderScreen('People', undefined, { arrange: tables => (tables.people[publisherId].active = false) });
  await typeInto(/^Search/, 'Ana Ribeiro');
  expect(screen.queryByText('Ana Ribeiro')).not.toBeOnTheScreen();

  await pressControl('radio', 'Deactivated 1');

  expect(screen.getByText('Ana Ribeiro')).toBeOnTheScreen();
});

it('offers the import to a new congregation', async () => {
  await renderScreen('People', undefined, {
    arrange: (tables, viewerId) => deleteRecords(tables.people, person => person.id !== viewerId),
  });

  expect(screen.getByRole('button', { name: 'Import people' })).toBeOnTheScreen();
});

it('is closed to a publisher', async () => {
  await renderScreen('People', undefined, { viewer: 'publisher' });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});
