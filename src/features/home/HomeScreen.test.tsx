import { screen } from '@testing-library/react-native';

import { createEmptyTables, type Tables } from '../../sync/tables';
import { pressButton, renderScreen } from '../../testing/renderScreen';
import { addDuty, addShift, getMeeting, resetSchedule, updatePart } from '../../testing/schedule';

function renderWeek(arrange: (tables: Tables, viewerId: string) => unknown) {
  return renderScreen('Home', undefined, {
    arrange(tables, viewerId) {
      resetSchedule(tables);
      arrange(tables, viewerId);
    },
  });
}

it("names the viewer's part at the next meeting", async () => {
  await renderWeek((tables, viewerId) => updatePart(tables, 'spiritual_gems', { assigneeId: viewerId }));

  expect(screen.getByText('Thursday, 19:00')).toBeOnTheScreen();
  expect(screen.getByText('Life and Ministry · you have Spiritual Gems')).toBeOnTheScreen();
});

it("shows the title of the weekend's public talk", async () => {
  await renderWeek(tables => updatePart(tables, 'public_talk', { title: 'A Hope That Holds Firm' }));

  expect(screen.getByText('A Hope That Holds Firm')).toBeOnTheScreen();
});

it('skips a cancelled meeting and gives its reason', async () => {
  await renderWeek(tables =>
    Object.assign(getMeeting(tables, 'midweek'), { type: 'cancelled', noMeetingReason: 'Memorial' }),
  );

  expect(screen.getByText('Next meeting · in 6 days')).toBeOnTheScreen();
  expect(screen.getByText('Cancelled · Memorial')).toBeOnTheScreen();
});

it('gives the date of a cancelled meeting', async () => {
  await renderWeek(tables => (getMeeting(tables, 'midweek').type = 'cancelled'));

  expect(screen.getByText('Thu 14 Jan')).toBeOnTheScreen();
});

it("shows next week once Sunday's meeting has ended", async () => {
  jest.setSystemTime(Date.parse('2027-01-17T11:00:00Z'));

  await renderWeek(() => undefined);

  expect(screen.getByText('Next meeting · in 4 days')).toBeOnTheScreen();
});

it('shows only the next three assignments', async () => {
  await renderWeek((tables, personId) => {
    updatePart(tables, 'spiritual_gems', { assigneeId: personId });
    addDuty(tables, { personId, meetingKinds: ['midweek', 'weekend'] });
    addShift(tables, personId);
  });

  expect(screen.getByText('Public witnessing')).toBeOnTheScreen();
  expect(screen.queryByText('10:00 · Weekend meeting')).toBeNull();
});

it('shows an elder the counts', async () => {
  await renderScreen('Home');

  expect(screen.getByText('reports missing')).toBeOnTheScreen();
  expect(screen.getByText('territories overdue')).toBeOnTheScreen();
  expect(screen.getByText('1 declined assignment')).toBeOnTheScreen();
});

it('shows a publisher their open report', async () => {
  await renderScreen('Home', undefined, { viewer: 'publisher' });

  expect(screen.getByText('Your December report is open')).toBeOnTheScreen();
});

it('hides the counts from a publisher', async () => {
  await renderScreen('Home', undefined, { viewer: 'publisher' });

  expect(screen.queryByText(/missing|overdue|declined/)).toBeNull();
});

it.each([
  [/Next meeting/, 'Schedules'],
  [/reports missing/, 'Reports'],
  [/territories overdue/, 'Ministry'],
  [/declined assignment/, 'Declined'],
  [/report is open/, 'Reports'],
  [/^Notifications/, 'Notifications'],
  [/^Open settings/, 'Settings'],
])('navigates from %s to %s', async (button, heading) => {
  await renderScreen('Home');

  await pressButton(button);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

it('lowers the unread count after a notice is read', async () => {
  await renderScreen('Home');

  await pressButton(/Hall cleaning on Saturday/);
  await pressButton('Back');

  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

it('prompts the founder of an empty congregation to add people', async () => {
  await renderScreen('Home', undefined, {
    arrange(tables, id) {
      const { congregations, people, profiles } = tables;
      const founder = { people: { [id]: people[id] }, profiles: { [id]: profiles[id] } };
      Object.assign(tables, createEmptyTables(), { congregations }, founder);
    },
  });

  expect(screen.getByRole('button', { name: 'Add people' })).toBeOnTheScreen();
  expect(screen.getByText('19:00 · Nothing scheduled yet')).toBeOnTheScreen();
});

it('links to the code cards while only the admin has a code', async () => {
  await renderScreen('Home', undefined, {
    arrange: (tables, viewerId) =>
      Object.values(tables.profiles).forEach(profile => (profile.hasCode = profile.id === viewerId)),
  });

  await pressButton(/^Hand out personal codes/);

  expect(screen.getByRole('heading', { name: 'Code cards' })).toBeOnTheScreen();
});
