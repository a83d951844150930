import { screen } from '@testing-library/react-native';

import type { Tables } from '../../sync/tables';
import { pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';
import { addShift, getMeeting, resetSchedule, updatePart } from '../../testing/schedule';

function assignReading(tables: Tables, viewerId: string): void {
  resetSchedule(tables);
  updatePart(tables, 'bible_reading', { assigneeId: viewerId });
}

it('declines an assignment with a reason', async () => {
  const { server } = await renderScreen('MyAssignments', undefined, { arrange: assignReading });

  await pressButton(/^Can’t do it/);
  await typeInto('Reason (optional)', ' I am ill ');
  await pressButton('Tell the elders');

  expect(Object.values(server.tables.declines)).toEqual([expect.objectContaining({ reason: 'I am ill' })]);
});

it('declines an assignment with a suggested reason', async () => {
  const { server } = await renderScreen('MyAssignments', undefined, { arrange: assignReading });

  await pressButton(/^Can’t do it/);
  await pressControl('radio', 'I have to work');
  await pressButton('Tell the elders');

  expect(Object.values(server.tables.declines)).toMatchObject([{ reason: 'I have to work' }]);
});

it('hides the suggested reasons once a reason is typed', async () => {
  await renderScreen('MyAssignments', undefined, { arrange: assignReading });
  await pressButton(/^Can’t do it/);

  await typeInto('Reason (optional)', 'My car is broken');

  expect(screen.queryByRole('radio')).toBeNull();
});

it('marks a declined assignment', async () => {
  await renderScreen('MyAssignments', undefined, { arrange: assignReading });

  await pressButton(/^Can’t do it/);
  await pressButton('Tell the elders');

  expect(screen.getByText('Declined · elders told')).toBeOnTheScreen();
});

it('withdraws a decline', async () => {
  const { server } = await renderScreen('MyAssignments', undefined, { arrange: assignReading });
  await pressButton(/^Can’t do it/);
  await pressButton('Tell the elders');

  await pressButton(/^I can do it after all/);

  expect(server.tables.declines).toEqual({});
});

it("hides an elder's own draft assignment", async () => {
  await renderScreen('MyAssignments', undefined, {
    arrange(tables, viewerId) {
      assignReading(tables, viewerId);
      getMeeting(tables, 'midweek').status = 'draft';
    },
  });

  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
});

it('hides a shift that ended earlier today', async () => {
  await renderScreen('MyAssignments', undefined, {
    arrange(tables, viewerId) {
      resetSchedule(tables);
      addShift(tables, viewerId, { date: '2027-01-11', startTime: '07:00', endTime: '09:00' });
    },
  });

  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
});

it('shows the missing state for an assignment that was reassigned', async () => {
  await renderScreen('DeclineForm', { assignmentKey: 'reassigned' });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});
