import { screen } from '@testing-library/react-native';

import type { Tables } from '../../sync/tables';
import { getTestCongregation, pressButton, pressControl, renderScreen } from '../../testing/renderScreen';
import { listAssignments } from './assignment';
import { addAbsence } from './testing/workloads';

function countFilled(tables: Tables): number {
  return listAssignments(tables).filter(({ personId }) => personId).length;
}

async function openPlanner(): Promise<void> {
  await pressButton('More actions');
  await pressButton('Planner');
}

async function runAutoAssign(): Promise<void> {
  await pressButton('Plan weeks');
  await pressButton('Create and auto-assign');
}

it('opens on the month of the first unpublished week', async () => {
  await renderScreen('Planner');

  expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
});

it('creates nine weeks of drafts without assigning anyone', async () => {
  const { server } = await renderScreen('Planner');

  await pressButton('Plan weeks');
  await pressButton('Create without assigning');

  expect(Object.values(server.tables.meetings).filter(({ status }) => status === 'draft')).toHaveLength(18);
  expect(countFilled(server.tables)).toBe(countFilled(getTestCongregation().tables));
});

it('creates only the chosen kinds of meeting', async () => {
  const { server } = await renderScreen('Planner');

  await pressButton('Plan weeks');
  await pressControl('checkbox', 'Midweek');
  await pressButton('Create without assigning');

  const marchMeetings = Object.values(server.tables.meetings).filter(({ date }) =>
    date.startsWith('2027-03'),
  );
  expect(new Set(marchMeetings.map(({ kind }) => kind))).toEqual(new Set(['weekend']));
});

it('gives new midweek meetings the classrooms of the latest one', async () => {
  const { server } = await renderScreen('Planner', undefined, {
    arrange: tables =>
      Object.values(tables.meetings)
        .filter(({ date }) => date === '2027-02-11')
        .forEach(meeting => (meeting.classroomCount = 1)),
  });

  await pressButton('Plan weeks');
  await pressButton('Create without assigning');

  const marchAssignments = listAssignments(server.tables).filter(({ dates }) => dates[0] === '2027-03-04');
  expect(marchAssignments.filter(({ eligibility }) => eligibility === 'counselor')).toHaveLength(1);
});

it('names a missing eligibility once for all weeks', async () => {
  await renderScreen('Planner', undefined, {
    arrange: tables =>
      Object.values(tables.profiles).forEach(
        profile => (profile.eligibility = profile.eligibility.filter(value => value !== 'following_up')),
      ),
  });

  await runAutoAssign();

  expect(screen.getByText('Nobody is eligible for this assignment')).toBeOnTheScreen();
  expect(screen.queryByText('Still open')).not.toBeOnTheScreen();
});

it('opens the meeting of an assignment that stayed open', async () => {
  await renderScreen('Planner', undefined, {
    arrange: tables =>
      Object.keys(tables.people).forEach(id => addAbsence(tables, id, '2027-02-11', '2027-02-11')),
  });
  await runAutoAssign();

  await pressButton('Bible Reading');

  expect(screen.getByText('8–14 February')).toBeOnTheScreen();
});

it.each([
  ['when each chosen person was last used', /^Last used \d+ \w+ · \d+ weeks before$/],
  ['why it passed over a longer wait', 'Fewest assignments'],
])('says after auto-assign %s', async (_name, expectedText) => {
  await renderScreen('Planner');

  await runAutoAssign();

  expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
});

it('undoes the parts and duties of a range in one step', async () => {
  const { server } = await renderScreen('Planner');
  const initialCount = countFilled(server.tables);
  await runAutoAssign();
  expect(countFilled(server.tables)).toBeGreaterThan(initialCount);

  await pressButton('Undo');

  expect(countFilled(server.tables)).toBe(initialCount);
});

it('keeps the planned range while the user looks at one of its meetings', async () => {
  await renderScreen('Schedules');
  await openPlanner();
  await runAutoAssign();
  await pressButton('Close');

  await pressButton(/Thursday 18 February/);
  await openPlanner();

  expect(screen.getByRole('button', { name: 'Publish 18 drafts' })).toBeOnTheScreen();
});

it('flags a meeting whose assignees are away', async () => {
  await renderScreen('Planner', undefined, {
    arrange(tables) {
      const reading = listAssignments(tables).find(
        ({ dates, eligibility }) => dates[0] === '2027-02-04' && eligibility === 'bible_reading',
      )!;
      tables.absences = {
        trip: {
          id: 'trip',
          personId: reading.personId!,
          startDate: '2027-02-04',
          endDate: '2027-02-04',
          note: '',
        },
      };
    },
  });

  expect(screen.getByText('1 away or double-booked')).toBeOnTheScreen();
});

it('omits past meetings that nobody planned', async () => {
  await renderScreen('Planner', undefined, {
    arrange: tables => Object.assign(tables, { meetings: {}, parts: {} }),
  });

  expect(screen.getByText('0 of 6 meetings published')).toBeOnTheScreen();
});

it('denies a publisher', async () => {
  await renderScreen('Planner', undefined, { viewer: 'publisher' });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});
