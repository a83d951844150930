import { screen } from '@testing-library/react-native';

import {
  getTestCongregation,
  pressButton,
  pressControl,
  renderScreen,
  typeInto,
} from '../../testing/renderScreen';
import { addWeekendAbsence, getSaturdayShift } from '../../testing/shifts';

const getParams = (startTime: string) => ({ slotId: getSaturdayShift(startTime).slot.id });

it('lets an elder add a person', async () => {
  await renderScreen('Shift', getParams('12:00'));

  await pressButton(/Add someone/);
  await typeInto('Search', 'Ana Rib');
  await pressControl('radio', 'Ana Ribeiro');

  expect(screen.getByText('1 of 3 signed up')).toBeVisible();
});

it('shows an elder who is away on the date of the shift', async () => {
  await renderScreen('Shift', getParams('12:00'), {
    arrange: tables => addWeekendAbsence(tables, getTestCongregation().publisherId),
  });

  await pressButton(/Add someone/);
  await typeInto('Search', 'Ana Rib');

  expect(screen.getByText('Away 16–17 January')).toBeVisible();
});

it('lets an elder remove a person', async () => {
  await renderScreen('Shift', getParams('07:30'));

  await pressButton('Remove: Ana Ribeiro');

  expect(screen.getByText('1 of 2 signed up')).toBeVisible();
});

it('gives a publisher no way to manage the shift', async () => {
  await renderScreen('Shift', getParams('10:00'), { viewer: 'publisher' });

  expect(screen.getByText('Daniel Okafor')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Edit|Cancel|Remove|Add someone/ })).toBeNull();
});

it('offers "Can’t do it" instead of Withdraw in the last two hours', async () => {
  jest.setSystemTime(Date.parse('2027-01-16T05:00:00Z'));

  await renderScreen('Shift', getParams('07:30'), { viewer: 'publisher' });

  expect(screen.getByRole('button', { name: /^Can’t do it/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Withdraw/ })).toBeNull();
});

it('withdraws a decline', async () => {
  jest.setSystemTime(Date.parse('2027-01-16T05:00:00Z'));
  await renderScreen('Shift', getParams('07:30'), { viewer: 'publisher' });
  await pressButton(/^Can’t do it/);
  await pressButton('Tell the elders');

  await pressButton(/^I can do it after all/);

  expect(screen.queryByText('Declined · elders told')).toBeNull();
});

it.each([
  ['Cancel this shift', 10],
  ['Cancel this and all following', 2],
])('leaves part of the series after "%s"', async (label, expectedCount) => {
  const { repeatRuleId } = getSaturdayShift('10:00').slot;
  const { server } = await renderScreen('Shift', getParams('10:00'));

  await pressButton('Cancel shift');
  await pressButton(label);

  expect(
    Object.values(server.tables.shiftSlots).filter(slot => slot.repeatRuleId === repeatRuleId),
  ).toHaveLength(expectedCount);
});

it('says when the shift no longer exists', async () => {
  await renderScreen('Shift', { slotId: 'deleted' });

  expect(screen.getByText('No longer here')).toBeVisible();
});

it('marks a person who has declined', async () => {
  const { slot, signups } = getSaturdayShift('07:30');
  const { tables } = getTestCongregation();
  const [template] = Object.values(tables.declines);
  const decline = {
    ...template,
    targetType: 'shift' as const,
    targetId: slot.id,
    date: slot.date,
    personId: signups[0].personId,
  };

  await renderScreen(
    'Shift',
    { slotId: slot.id },
    { arrange: draft => (draft.declines[decline.id] = decline) },
  );

  expect(screen.getByText('Can’t do it')).toBeVisible();
});
