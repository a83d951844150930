import { getLocale } from '../../i18n';
import { generateId } from '../../lib/ids';
import { createEmptyTables, type Tables } from '../../sync/tables';
import { buildTerritory } from '../../testing/territories';
import { listRecordEntries } from './assignmentRecord';
import { applyEvent, listEvents, type NewEvent } from './history';

const { id } = buildTerritory();

const buildAssignment = (personId: string, at: string): NewEvent => ({
  id: generateId(),
  action: 'assigned',
  personId,
  at,
});
const buildReturn = (personId: string, at: string): NewEvent => ({
  id: generateId(),
  action: 'returned',
  personId,
  at,
  isWorked: true,
});

function applyEvents(...events: NewEvent[]): Tables {
  const tables = { ...createEmptyTables(), territories: { [id]: buildTerritory() } };
  events.forEach(event => applyEvent(tables, id, event));
  return tables;
}

it('predicts the return that precedes a reassignment', () => {
  const tables = applyEvents(buildAssignment('ana', '2026-12-01'), buildAssignment('paul', '2027-01-11'));

  expect(listEvents(tables.territoryEvents, id).map(event => `${event.action} ${event.personId}`)).toEqual([
    'assigned ana',
    'returned ana',
    'assigned paul',
  ]);
});

it('applies an event only once', () => {
  const event = buildAssignment('ana', '2026-12-01');

  expect(applyEvents(event, event)).toEqual(applyEvents(event));
});

it('clears the assignment on return', () => {
  const tables = applyEvents(buildAssignment('ana', '2026-12-01'), buildReturn('ana', '2027-01-11'));

  expect(tables.territories[id]).toEqual(buildTerritory({ lastWorkedAt: '2027-01-11' }));
});

describe('the assignment record', () => {
  const tables = applyEvents(
    buildAssignment('ana', '2026-05-01'),
    buildReturn('ana', '2026-08-31'),
    buildAssignment('paul', '2026-08-31'),
    buildReturn('paul', '2026-09-01'),
    buildAssignment('ruth', '2026-12-01'),
  );

  it.each([
    [2026, ['ana', 'paul']],
    [2027, ['paul', 'ruth']],
  ])('lists the assignments that reach into service year %s', (year, expectedPersonIds) => {
    const [entry] = listRecordEntries(tables, year, getLocale('en'));

    expect(entry.periods.map(period => period.personId)).toEqual(expectedPersonIds);
  });

  it('gives the last completion before the service year', () => {
    expect(listRecordEntries(tables, 2027, getLocale('en'))[0].previouslyWorkedAt).toBe('2026-08-31');
  });
});
