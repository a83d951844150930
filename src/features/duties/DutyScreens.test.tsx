import { screen } from '@testing-library/react-native';

import type { Duty } from '../../api/types';
import type { Tables } from '../../sync/tables';
import { pressButton, pressControl, renderScreen } from '../../testing/renderScreen';
import { addAbsence, addPerson } from '../planning/testing/workloads';
import { isDutyOpen, listWeekDuties } from './dutyTypes';
import { getDefaultTiming } from './templates';

const UNPLANNED_WEEK = { tab: 'duties', weekStart: '2027-06-07' } as const;
const { weekStart } = UNPLANNED_WEEK;

/** Gives the unplanned week one open duty, whose id is "duty". */
function addOpenDuty(tables: Tables, type: Duty['type']): void {
  tables.duties.duty = {
    id: 'duty',
    weekStart,
    type,
    ...getDefaultTiming(type, weekStart),
    personId: null,
    groupId: null,
  };
}

/** Opens the picker for a sound duty, for which only Free and Away are eligible. */
async function openSoundPicker() {
  const rendered = await renderScreen('Schedules', UNPLANNED_WEEK, {
    arrange(tables) {
      Object.values(tables.profiles).forEach(profile => (profile.eligibility = []));
      ['Free', 'Away'].forEach(id => addPerson(tables, id, { eligibility: ['sound'] }));
      addAbsence(tables, 'Away', '2027-06-12', '2027-06-20');
      addOpenDuty(tables, 'sound');
    },
  });
  await pressButton(/^Sound: Assign someone/);
  return rendered;
}

it('shows a publisher their group’s cleaning, without controls', async () => {
  await renderScreen('Schedules', { tab: 'duties' }, { viewer: 'publisher' });

  expect(screen.getByText('Sat 16 Jan, 09:00 · Your group')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Add duty|Edit|Cleaning)/ })).toBeNull();
});

it('sets up a week with open duties', async () => {
  const { server } = await renderScreen('Schedules', UNPLANNED_WEEK);

  await pressButton('Set up this week');

  expect(listWeekDuties(server.tables.duties, weekStart).filter(isDutyOpen)).toHaveLength(8);
});

it('auto-assigns a week that had no duties', async () => {
  const { server } = await renderScreen('Schedules', UNPLANNED_WEEK);

  await pressButton('Auto-assign');
  await pressButton('Fill 1 week');

  expect(listWeekDuties(server.tables.duties, weekStart).filter(duty => !isDutyOpen(duty))).toHaveLength(8);
});

it('assigns the suggested person', async () => {
  const { server } = await openSoundPicker();

  await pressButton(/Suggested/);

  expect(server.tables.duties.duty.personId).toBe('Free');
});

it('assigns a person who is away only after a confirmation', async () => {
  const { server } = await openSoundPicker();

  await pressButton(/12–20 June/);
  expect(server.tables.duties.duty.personId).toBeNull();
  await pressButton('Assign anyway');

  expect(server.tables.duties.duty.personId).toBe('Away');
});

it('gives cleaning to a person in place of a group', async () => {
  const { server } = await renderScreen('Schedules', { tab: 'duties' });

  await pressButton(/^Cleaning: /);
  await pressControl('tab', 'Person');
  await pressButton(/Suggested/);

  expect(listWeekDuties(server.tables.duties, '2027-01-11').at(-1)).toMatchObject({
    personId: expect.any(String),
    groupId: null,
  });
});

it('adds a duty for one meeting', async () => {
  const { server } = await renderScreen('DutyForm', { weekStart });

  await pressControl('checkbox', 'Midweek');
  await pressButton('Save');

  expect(listWeekDuties(server.tables.duties, weekStart)).toMatchObject([
    { type: 'attendant', meetingKinds: ['weekend'] },
  ]);
});

it('requires a meeting', async () => {
  await renderScreen('DutyForm', { weekStart });

  await pressControl('checkbox', 'Midweek');
  await pressControl('checkbox', 'Weekend');
  await pressButton('Save');

  expect(screen.getByText('Choose at least one meeting.')).toBeOnTheScreen();
});

it('moves cleaning to another day', async () => {
  const { server } = await renderScreen(
    'DutyForm',
    { weekStart, dutyId: 'duty' },
    { arrange: tables => addOpenDuty(tables, 'cleaning') },
  );

  await pressButton(/^Day:/);
  await pressControl('radio', 'Friday 11 June');
  await pressButton('Save');

  expect(server.tables.duties.duty.date).toBe('2027-06-11');
});

it('deletes a duty after a confirmation', async () => {
  const { server } = await renderScreen(
    'DutyForm',
    { weekStart, dutyId: 'duty' },
    { arrange: tables => addOpenDuty(tables, 'sound') },
  );

  await pressButton('Delete duty');
  await pressButton('Delete');

  expect(server.tables.duties.duty).toBeUndefined();
});

it('asks nobody to be assigned in an assembly week', async () => {
  await renderScreen(
    'Schedules',
    { tab: 'duties' },
    {
      arrange: tables => Object.values(tables.meetings).forEach(meeting => (meeting.type = 'assembly')),
    },
  );

  expect(screen.getByText('There are no duties at a meeting that is not held.')).toBeOnTheScreen();
  expect(screen.queryByText('Microphones')).not.toBeOnTheScreen();
});

it('marks a duty that its person has declined', async () => {
  await renderScreen('Schedules', UNPLANNED_WEEK, {
    arrange(tables) {
      addOpenDuty(tables, 'sound');
      addPerson(tables, 'Ivo', { eligibility: ['sound'] });
      tables.duties.duty.personId = 'Ivo';
      const [decline] = Object.values(tables.declines);
      Object.assign(decline, { targetType: 'duty', targetId: 'duty', personId: 'Ivo' });
    },
  });

  expect(screen.getByText('Ivo can’t do it')).toBeOnTheScreen();
});
