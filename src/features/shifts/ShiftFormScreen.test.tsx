import { screen } from '@testing-library/react-native';

import type { Tables } from '../../sync/tables';
import { pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';
import { getSaturdayShift, SATURDAY } from '../../testing/shifts';

function listDatesAt(tables: Tables, location: string): string[] {
  return Object.values(tables.shiftSlots)
    .filter(slot => slot.location === location)
    .map(slot => slot.date);
}

it('creates thirteen weeks of a weekly shift', async () => {
  const { server } = await renderScreen('ShiftForm', { date: SATURDAY });

  await typeInto('Location', ' Town Hall ');
  await pressControl('switch', /Repeat every week/);
  await pressButton('Save');

  const dates = listDatesAt(server.tables, 'Town Hall');
  expect([dates.length, dates[0], dates[12]]).toEqual([13, SATURDAY, '2027-04-10']);
});

it('changes the following slots, but not the earlier ones', async () => {
  const { server } = await renderScreen('ShiftForm', { slotId: getSaturdayShift('10:00').slot.id });

  await typeInto('Location', 'Town Hall');
  await pressControl('switch', /Also change all following/);
  await pressButton('Save');

  const dates = listDatesAt(server.tables, 'Town Hall');
  expect([dates.length, dates[0]]).toEqual([9, SATURDAY]);
});

it('refuses a capacity below the signups', async () => {
  await renderScreen('ShiftForm', { slotId: getSaturdayShift('10:00').slot.id });

  await typeInto('Spots', '1');
  await pressButton('Save');

  expect(screen.getByText('2 people are signed up. Remove someone first.')).toBeVisible();
});

it('refuses an end before the start', async () => {
  await renderScreen('ShiftForm', {});

  await pressButton(/^End/);
  await typeInto('Picker', '09:00');
  await pressButton('Save');

  expect(screen.getByText('The end must be after the start.')).toBeVisible();
});

it('applies the default times of another kind', async () => {
  await renderScreen('ShiftForm', {});

  await pressButton(/^Type/);
  await pressControl('radio', 'Meeting for field service');

  expect(screen.getByRole('button', { name: 'Start: 09:30' })).toBeVisible();
});

it('keeps a typed capacity when the kind changes', async () => {
  await renderScreen('ShiftForm', {});
  await typeInto('Spots', '12');

  await pressButton(/^Type/);
  await pressControl('radio', 'Meeting for field service');

  expect(screen.getByLabelText('Spots')).toHaveDisplayValue('12');
});

it('denies a publisher access', async () => {
  await renderScreen('ShiftForm', {}, { viewer: 'publisher' });

  expect(screen.getByText('You don’t have access')).toBeVisible();
});
