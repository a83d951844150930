import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';
import {
  CIRCUIT_VISIT_WEEK,
  CURRENT_WEEK,
  getPart,
  getTestMeeting,
  readMeeting,
  UNPLANNED_WEEK,
} from './testing/meetings';

async function chooseType(weekStart: string, typeName: string) {
  const { server } = await renderScreen('MeetingSettings', { weekStart, kind: 'midweek' });
  await pressButton(/^Type/);
  await pressControl('radio', typeName);
  return server;
}

it('requires a reason for a cancellation', async () => {
  await chooseType(CURRENT_WEEK, 'Cancelled');

  await pressButton('Save');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

it('cancels one meeting and leaves the weekend unchanged', async () => {
  const server = await chooseType(CURRENT_WEEK, 'Cancelled');

  await typeInto('Reason', 'Memorial');
  await pressButton('Save');

  expect(readMeeting(server.tables, CURRENT_WEEK).meeting).toMatchObject({
    type: 'cancelled',
    noMeetingReason: 'Memorial',
  });
  expect(readMeeting(server.tables, CURRENT_WEEK, 'weekend')).toEqual(
    getTestMeeting(CURRENT_WEEK, 'weekend'),
  );
});

it('marks both meetings of an unplanned week as an assembly', async () => {
  const server = await chooseType(UNPLANNED_WEEK, 'Assembly');

  await pressButton('Save');

  const meetings = Object.values(server.tables.meetings).filter(
    ({ weekStart }) => weekStart === UNPLANNED_WEEK,
  );
  expect(meetings.map(({ type }) => type)).toEqual(['assembly', 'assembly']);
});

it('requires the name of the circuit overseer, who gives the public talk', async () => {
  await chooseType(CURRENT_WEEK, 'Circuit overseer’s visit');

  await pressButton('Save');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

it('restores the study and its people when a circuit visit is undone', async () => {
  const server = await chooseType(CURRENT_WEEK, 'Circuit overseer’s visit');
  await typeInto('Circuit overseer’s name', 'Thomas Whitfield');

  await pressButton('Save');
  await pressButton('Undo');

  expect(readMeeting(server.tables, CURRENT_WEEK)).toEqual(getTestMeeting(CURRENT_WEEK));
});

it('gives a changed overseer’s name to both meetings of the visit', async () => {
  const { server } = await renderScreen('MeetingSettings', {
    weekStart: CIRCUIT_VISIT_WEEK,
    kind: 'midweek',
  });

  await typeInto('Circuit overseer’s name', 'Ivo Marić');
  await pressButton('Save');

  const weekend = readMeeting(server.tables, CIRCUIT_VISIT_WEEK, 'weekend');
  expect(getPart(weekend, 'public_talk').speakerExternal).toBe('Ivo Marić');
});
