import { screen } from '@testing-library/react-native';

import {
  getTestCongregation,
  pressButton,
  pressControl,
  renderScreen,
  typeInto,
} from '../../testing/renderScreen';
import { findTerritory } from '../../testing/territories';

const { tables, publisherId } = getTestCongregation();
const territoryId = findTerritory(tables, '14').id;

async function pickDate(label: RegExp, date: string) {
  await pressButton(label);
  await typeInto('Picker', date);
}

it('assigns a territory for four months', async () => {
  const { server } = await renderScreen('TerritoryAssignForm', { territoryId });

  await pressButton(/^Publisher/);
  await typeInto('Search', 'Ana Ribeiro');
  await pressControl('radio', /Ana Ribeiro/);
  await pressButton('Assign');

  expect(server.tables.territories[territoryId]).toMatchObject({
    assigneeId: publisherId,
    dueAt: '2027-05-11',
  });
});

it('moves the default due date with the date of the assignment', async () => {
  await renderScreen('TerritoryAssignForm', { territoryId });

  await pickDate(/^Assigned on/, '2026-10-31');

  expect(screen.getByRole('button', { name: 'Due on: Sun 28 February 2027' })).toBeOnTheScreen();
});

it('keeps a due date that the user picked', async () => {
  await renderScreen('TerritoryAssignForm', { territoryId });

  await pickDate(/^Due on/, '2027-06-30');
  await pickDate(/^Assigned on/, '2026-10-31');

  expect(screen.getByRole('button', { name: 'Due on: Wed 30 June 2027' })).toBeOnTheScreen();
});
