import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderScreen } from '../../testing/renderScreen';
import { addWeekendAbsence, getSaturdayShift, SATURDAY } from '../../testing/shifts';

it('opens on the next day that has shifts', async () => {
  await renderScreen('Ministry');

  expect(screen.getByRole('radio', { name: /^Tuesday 12 January/ })).toBeChecked();
});

it('disables sign-up when the slot is full', async () => {
  await renderScreen('Ministry', { date: SATURDAY });

  expect(screen.getByRole('button', { name: 'Full: 07:30–09:30, Central Station' })).toBeDisabled();
});

it('says that sign-up is closed for a shift that has started', async () => {
  await renderScreen('Ministry', { date: '2027-01-05' });

  expect(screen.getByText('Sign-up closed')).toBeVisible();
});

it('signs the viewer up', async () => {
  await renderScreen('Ministry', { date: '2027-01-15' }, { viewer: 'publisher' });

  await pressButton(/^Sign up: 14:00/);

  expect(screen.getByText('You · 1 spot left')).toBeVisible();
});

it('withdraws the viewer', async () => {
  await renderScreen('Ministry', { date: SATURDAY }, { viewer: 'publisher' });

  await pressButton(/^Withdraw: 07:30/);

  expect(screen.getByRole('button', { name: /^Sign up: 07:30/ })).toBeVisible();
});

it('undoes a withdrawal', async () => {
  await renderScreen('Ministry', { date: SATURDAY }, { viewer: 'publisher' });
  await pressButton(/^Withdraw: 07:30/);

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Withdraw: 07:30/ })).toBeVisible();
});

it('warns before a signup that overlaps another assignment', async () => {
  const slotId = getSaturdayShift('12:00').slot.id;
  await renderScreen(
    'Ministry',
    { date: SATURDAY },
    { viewer: 'publisher', arrange: tables => (tables.shiftSlots[slotId].startTime = '09:00') },
  );

  await pressButton(/^Sign up: 09:00/);

  expect(screen.getByText(/you already have: Public witnessing · 07:30–09:30/)).toBeVisible();
});

it('warns before a signup during an absence', async () => {
  await renderScreen('Ministry', { date: SATURDAY }, { viewer: 'publisher', arrange: addWeekendAbsence });

  await pressButton(/^Sign up: 12:00/);

  expect(screen.getByText('Your away dates include this day: 16–17 January')).toBeVisible();
});

it('keeps the selected day across a switch to the territories', async () => {
  await renderScreen('Ministry');
  await pressControl('radio', /^Friday 15 January/);

  await pressControl('tab', 'Territories');
  await pressControl('tab', 'Shifts');

  expect(screen.getByRole('radio', { name: /^Friday 15 January/ })).toBeChecked();
});

it('navigates from an empty day to the next shift', async () => {
  await renderScreen('Ministry', { date: '2027-01-14' });

  await pressButton('Next: Fri 15 Jan');

  expect(screen.getByText('University Library')).toBeVisible();
});

it('jumps to a day of the calendar', async () => {
  await renderScreen('Ministry');

  await pressButton('Calendar');
  await pressButton('Next month');
  await pressControl('radio', /^Friday 19 February/);

  expect(screen.getByText('15–21 February')).toBeVisible();
});

it('does not let a publisher add a shift', async () => {
  await renderScreen('Ministry', undefined, {
    viewer: 'publisher',
    arrange: tables => (tables.shiftSlots = {}),
  });

  expect(screen.getByText(/When the elders plan shifts/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add shift' })).toBeNull();
});

it('prints only the checked kinds', async () => {
  const { platform } = await renderScreen('Ministry');
  await pressButton('Print a month');

  await pressControl('checkbox', 'Public witnessing');
  await pressButton('Print');

  const [{ html }] = jest.mocked(platform.createPdf).mock.calls[0];
  expect(html).toContain('Kingdom Hall');
  expect(html).not.toContain('Market Square');
});
