import type { Schemas } from '../../../src/api/types';
import * as shifts from '../../../src/features/shifts/mutations';
import * as territories from '../../../src/features/territories/mutations';
import { addDays } from '../../../src/lib/dates';
import { generateId } from '../../../src/lib/ids';
import { defineSample, pickOtherProfile, type SampleContext, TODAY } from './sample';

function pickSlot({ tables, random }: SampleContext): Schemas['ShiftSlotRecord'] {
  const signups = Object.values(tables.shiftSignups);
  return random.pickRecord(
    tables.shiftSlots,
    ({ id, date, capacity }) =>
      date > TODAY && signups.filter(({ slotId }) => slotId === id).length < capacity,
  );
}

function buildSlotInput(date: string): Schemas['ShiftSlotInput'] {
  return { date, location: 'Harbour', startTime: '06:00', endTime: '07:00', capacity: 40, conductorId: null };
}

/** Returns a triangle that is far from the demo's territories. */
function buildTerritoryInput({ random }: SampleContext): Schemas['TerritoryInput'] {
  const number = random.drawInteger(10_000);
  const west = number / 100;
  const ring = [
    [west, 1],
    [west + 0.005, 1],
    [west, 1.005],
    [west, 1],
  ];
  return { number: `N${number}`, name: 'Outskirts', polygon: { type: 'Polygon', coordinates: [ring] } };
}

function pickHeldTerritory({ tables, random, publisherId }: SampleContext, isHeldByPublisher: boolean) {
  const { id, number, assigneeId } = random.pickRecord(
    tables.territories,
    territory => territory.assigneeId && (territory.assigneeId === publisherId) === isHeldByPublisher,
  );
  return { id, number, event: { id: generateId(), personId: assigneeId!, at: TODAY } };
}

export const MINISTRY_SAMPLES = [
  ...[false, true].flatMap(isSeries => [
    defineSample(
      shifts.createShift,
      ({ random }) => ({
        ...buildSlotInput(addDays(TODAY, 1 + random.drawInteger(30))),
        id: generateId(),
        kind: 'public_witnessing' as const,
        repeatsWeekly: isSeries,
      }),
      { sideEffects: ['shiftRepeatRules'] },
    ),
    defineSample(
      shifts.updateShift,
      context => {
        const { id, date } = pickSlot(context);
        const values = buildSlotInput(isSeries ? date : addDays(date, 21));
        return { slotId: id, includesFollowing: isSeries, values };
      },
      { sideEffects: ['shiftRepeatRules'] },
    ),
    defineSample(
      shifts.cancelShift,
      context => ({ slotId: pickSlot(context).id, includesFollowing: isSeries, description: '' }),
      { sideEffects: ['shiftRepeatRules'] },
    ),
  ]),
  defineSample(shifts.addSignup, context => ({
    slotId: pickSlot(context).id,
    personId: pickOtherProfile(context).id,
  })),
  defineSample(
    shifts.addSignup,
    context => ({ slotId: pickSlot(context).id, personId: context.publisherId }),
    {
      author: 'publisher',
    },
  ),
  defineSample(shifts.removeSignup, ({ tables, random, publisherId }) => {
    const { slotId, personId } = random.pickRecord(
      tables.shiftSignups,
      signup => signup.personId !== publisherId,
    );
    return { slotId, personId };
  }),
  defineSample(territories.createTerritory, context => ({
    id: generateId(),
    values: buildTerritoryInput(context),
  })),
  defineSample(territories.recordTerritoryEvent, ({ tables, random, publisherId }) => {
    const { id, number } = random.pickRecord(
      tables.territories,
      ({ assigneeId }) => assigneeId !== publisherId,
    );
    return {
      id,
      number,
      event: { id: generateId(), action: 'assigned' as const, personId: publisherId, at: TODAY },
    };
  }),
  defineSample(territories.updateTerritory, context => ({
    id: pickHeldTerritory(context, true).id,
    values: buildTerritoryInput(context),
  })),
  defineSample(territories.changeTerritoryDueDate, context => {
    const { id, number } = pickHeldTerritory(context, true);
    return { id, number, dueAt: addDays(TODAY, 1 + context.random.drawInteger(200)) };
  }),
  defineSample(
    territories.recordTerritoryEvent,
    context => {
      const { event, ...reference } = pickHeldTerritory(context, true);
      return { ...reference, event: { ...event, action: 'worked' as const } };
    },
    { author: 'publisher' },
  ),
  defineSample(territories.recordTerritoryEvent, context => {
    const { event, ...reference } = pickHeldTerritory(context, false);
    return { ...reference, event: { ...event, action: 'returned' as const, isWorked: true } };
  }),
  defineSample(territories.recordTerritoryEvent, context => {
    const { event, ...reference } = pickHeldTerritory(context, true);
    const personId = pickOtherProfile(context).id;
    return { ...reference, event: { ...event, action: 'assigned' as const, personId } };
  }),
  defineSample(territories.deleteTerritory, context => {
    const { id, number } = pickHeldTerritory(context, true);
    return { id, number };
  }),
];
