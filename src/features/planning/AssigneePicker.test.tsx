import { screen } from '@testing-library/react-native';

import type { Tables } from '../../sync/tables';
import { pressButton, renderScreen } from '../../testing/renderScreen';
import { addPerson, addWeeks, findPart } from './testing/workloads';

const WEEK_START = '2027-06-07';

/** Opens a draft in which only the Bible reading is open, and only Busy and Free are eligible for it. */
function renderDraft() {
  return renderScreen(
    'Schedules',
    { weekStart: WEEK_START },
    {
      arrange(tables) {
        Object.values(tables.profiles).forEach(profile => (profile.eligibility = []));
        ['Busy', 'Free'].forEach(id => addPerson(tables, id, { eligibility: ['bible_reading'] }));
        const [meetingId] = addWeeks(tables, 1, { firstWeekStart: WEEK_START }).meetingIds;
        const [gems, reading] = (['spiritual_gems', 'bible_reading'] as const).map(type =>
          findPart(tables, type, WEEK_START),
        );
        gems.assigneeId = 'Busy';
        tables.meetings[meetingId].partOrder = [gems.id, reading.id];
      },
    },
  );
}

function getReaderId(tables: Tables): string | null {
  return findPart(tables, 'bible_reading', WEEK_START).assigneeId;
}

it('says what a busy person already has', async () => {
  await renderDraft();

  await pressButton(/Assign someone/);

  expect(screen.getByText('Has Spiritual Gems at this meeting')).toBeOnTheScreen();
});

it.each([
  ['Assign anyway', 'Busy'],
  ['Cancel', null],
])('after "%s" on the double-booking warning, the reader is %s', async (answer, expectedId) => {
  const { server } = await renderDraft();
  await pressButton(/Assign someone/);

  await pressButton(/Has Spiritual Gems at this meeting/);
  await pressButton(answer);

  expect(getReaderId(server.tables)).toBe(expectedId);
});

it('opens the eligibility of the part that is being filled', async () => {
  await renderDraft();
  await pressButton(/^Spiritual Gems|^1. Spiritual Gems/);
  await pressButton(/^Busy/);
  expect(screen.getByText('Nobody is eligible')).toBeOnTheScreen();

  await pressButton('Choose who is eligible');

  expect(screen.getByRole('button', { name: /^Eligible for.*Spiritual Gems/ })).toBeOnTheScreen();
});

it('warns before publishing a double booking', async () => {
  await renderDraft();
  await pressButton(/Assign someone/);
  await pressButton(/Has Spiritual Gems at this meeting/);
  await pressButton('Assign anyway');

  await pressButton('Save and publish');

  expect(screen.getByText(/2 assignments are for someone who is away or booked twice/)).toBeOnTheScreen();
});

it('still offers to undo auto-assign after its result is closed', async () => {
  const { server } = await renderDraft();
  await pressButton('Auto-assign');
  await pressButton('Done');
  expect(getReaderId(server.tables)).toBe('Free');

  await pressButton('Undo');

  expect(getReaderId(server.tables)).toBeNull();
});
