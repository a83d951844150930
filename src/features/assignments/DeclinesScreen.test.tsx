import { screen } from '@testing-library/react-native';

import type { Tables } from '../../sync/tables';
import { getTestCongregation, pressButton, renderScreen, typeInto } from '../../testing/renderScreen';
import { addDuty, addShift, resetSchedule, updatePart } from '../../testing/schedule';
import type { Target } from './declines';

const { publisherId: personId } = getTestCongregation();

function addDecline(tables: Tables, target: Target): void {
  const createdAt = '2027-01-11T08:00:00Z';
  tables.declines.decline = {
    id: 'decline',
    ...target,
    personId,
    reason: 'Ill',
    isAcknowledged: false,
    createdAt,
  };
}

function declinePart(tables: Tables): void {
  resetSchedule(tables);
  const part = updatePart(tables, 'following_up', { assigneeId: personId });
  addDecline(tables, { targetType: 'part', targetId: part.id, date: '2027-01-14' });
}

async function pickReplacement(name: string): Promise<void> {
  await pressButton(/^Choose a replacement · Ana Ribeiro/);
  await typeInto(/^Search/, name);
  await pressButton(new RegExp(name));
}

it('shows the reason of a decline', async () => {
  await renderScreen('Declines', undefined, { arrange: declinePart });

  expect(screen.getByText('Ill')).toBeOnTheScreen();
});

it('resolves a declined part by picking a replacement', async () => {
  await renderScreen('Declines', undefined, { arrange: declinePart });

  await pickReplacement('Grace Liu');

  expect(screen.getByText('Everything is covered')).toBeOnTheScreen();
});

it('resolves a declined duty by picking a replacement', async () => {
  await renderScreen('Declines', undefined, {
    arrange(tables) {
      resetSchedule(tables);
      addDuty(tables, { type: 'attendant', personId, meetingKinds: ['midweek'] });
      addDecline(tables, { targetType: 'duty', targetId: Object.keys(tables.duties)[0], date: '2027-01-14' });
    },
  });

  await pickReplacement('Paul Meier');

  expect(screen.getByText('Everything is covered')).toBeOnTheScreen();
});

it('acknowledges a declined shift', async () => {
  const { server } = await renderScreen('Declines', undefined, {
    arrange(tables) {
      resetSchedule(tables);
      addShift(tables, personId);
      addDecline(tables, {
        targetType: 'shift',
        targetId: Object.keys(tables.shiftSlots)[0],
        date: '2027-01-16',
      });
    },
  });

  await pressButton(/^Resolve · Ana Ribeiro/);
  await pressButton('No replacement needed');

  expect(server.tables.declines.decline.isAcknowledged).toBe(true);
});

it('hides a declined part from an elder without the schedules right', async () => {
  await renderScreen('Declines', undefined, {
    arrange(tables, viewerId) {
      declinePart(tables);
      Object.assign(tables.profiles[viewerId], { role: 'elder', rights: ['duties'] });
    },
  });

  expect(screen.getByText('Everything is covered')).toBeOnTheScreen();
});

it('is not available to a publisher', async () => {
  await renderScreen('Declines', undefined, { viewer: 'publisher' });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});
