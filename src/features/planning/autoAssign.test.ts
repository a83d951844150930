import type { Eligibility } from '../../api/types';
import { groupBy } from '../../lib/collections';
import type { Tables } from '../../sync/tables';
import { autoAssign, type AutoAssignScope, type Decision } from './autoAssign';
import {
  computeSpread,
  countConsecutiveStudentParts,
  countNeverStudent,
  listFilled,
  listPairs,
} from './testing/fairness';
import { countUnfillable } from './testing/matching';
import { createRandomCongregation, listRecentHistory } from './testing/randomCongregation';
import {
  addAbsence,
  addPeople,
  addPerson,
  addWeeks,
  createCongregationTables,
  createReferenceCongregation,
  findPart,
  FIRST_WEEK_START,
  listPoolIds,
  POOLS,
} from './testing/workloads';

function decideFirst(tables: Tables, scope: AutoAssignScope, eligibility: Eligibility): Decision {
  return autoAssign(tables, scope).find(({ assignment }) => assignment.eligibility === eligibility)!;
}

// Part ids derive from the congregation's id, and break ties in the order of filling.
describe.each(['0', '1', '2', '3', '4'])('the reference workload in congregation %s', digit => {
  const tables = createReferenceCongregation(`1a3b5c7d-0000-4000-8000-00000000000${digit}`);
  const filled = listFilled(autoAssign(tables, addWeeks(tables, 26)));

  it('fills all 390 assignments', () => {
    expect(filled).toHaveLength(390);
  });

  it.each(Object.keys(POOLS))('uses every %s within one assignment of the others', pool => {
    expect(computeSpread(filled, listPoolIds(tables, pool))).toBeLessThanOrEqual(1);
  });

  it('repeats no pair', () => {
    expect(new Set(listPairs(filled)).size).toBe(78);
  });

  it('uses no student in consecutive weeks', () => {
    expect(countConsecutiveStudentParts(filled)).toBe(0);
  });

  it('makes every sister the student at least once', () => {
    expect(countNeverStudent(filled, listPoolIds(tables, 'sister'))).toBe(0);
  });

  it('gives every elder each of his part types', () => {
    const byPerson = groupBy(filled, ({ personId }) => personId);
    const typeCounts = listPoolIds(tables, 'elder').map(
      id => new Set(byPerson.get(id)!.map(({ eligibility }) => eligibility)).size,
    );

    expect(new Set(typeCounts)).toEqual(new Set([POOLS.elder.eligibility.length]));
  });
});

function createReadersOnly(): Tables {
  const tables = createCongregationTables();
  addPeople(tables, 'brother', 12, { eligibility: ['bible_reading'] });
  return tables;
}

it.each([
  ['read only', createReadersOnly],
  ['also give demonstrations', createReferenceCongregation],
])('gives one reading each in 12 weeks to 12 readers who %s', (_name, createTables) => {
  const tables = createTables();

  const readings = listFilled(autoAssign(tables, addWeeks(tables, 12))).filter(
    ({ eligibility }) => eligibility === 'bible_reading',
  );

  expect(readings.map(({ personId }) => personId).sort()).toEqual(listPoolIds(tables, 'brother').sort());
});

it.each([
  ['2027-01-05', '2027-01-08', null],
  ['2027-01-07', '2027-01-07', null],
  ['2027-01-04', '2027-01-04', 'reader'],
  ['2027-01-08', '2027-01-20', 'reader'],
])(
  'with an absence from %s to %s, gives the reading on 7 January to %s',
  (startDate, endDate, expectedId) => {
    const tables = createCongregationTables();
    addPerson(tables, 'reader', { eligibility: ['bible_reading'] });
    addAbsence(tables, 'reader', startDate, endDate);

    expect(decideFirst(tables, addWeeks(tables, 1), 'bible_reading').assignment.personId).toBe(expectedId);
  },
);

it('counts an assignment in a later week', () => {
  const tables = createCongregationTables();
  addPeople(tables, 'reader', 2, { eligibility: ['bible_reading'] });
  addWeeks(tables, 1, { firstWeekStart: '2027-01-25' });
  findPart(tables, 'bible_reading').assigneeId = 'reader0';

  expect(decideFirst(tables, addWeeks(tables, 1), 'bible_reading').assignment.personId).toBe('reader1');
});

it('counts a duty in another week', () => {
  const tables = createCongregationTables();
  addPeople(tables, 'reader', 2, { eligibility: ['bible_reading'] });
  const { dutyIds } = addWeeks(tables, 1, { firstWeekStart: '2026-12-28', kinds: [], hasDuties: true });
  tables.duties[dutyIds[0]].personId = 'reader0';

  expect(decideFirst(tables, addWeeks(tables, 1), 'bible_reading').assignment.personId).toBe('reader1');
});

it('moves an earlier choice to fill an assignment that only that person can take', () => {
  const tables = createCongregationTables();
  addPerson(tables, 'a', { eligibility: ['treasures_talk', 'spiritual_gems'] });
  addPerson(tables, 'b', { eligibility: ['treasures_talk'] });
  addPeople(tables, 'away', 2, { eligibility: ['spiritual_gems'] });
  ['away0', 'away1'].forEach(id => addAbsence(tables, id, '2027-01-01', '2027-01-31'));

  expect(listFilled(autoAssign(tables, addWeeks(tables, 1))).map(({ personId }) => personId)).toEqual([
    'b',
    'a',
  ]);
});

it('leaves a duty open rather than a part', () => {
  const tables = createCongregationTables();
  addPerson(tables, 'brother', { eligibility: ['bible_reading', 'sound'] });
  addPerson(tables, 'away', { eligibility: ['bible_reading'] });
  addAbsence(tables, 'away', '2027-01-01', '2027-01-31');

  const filled = listFilled(autoAssign(tables, addWeeks(tables, 1, { hasDuties: true })));

  expect(filled.map(({ eligibility }) => eligibility)).toEqual(['bible_reading']);
});

it.each([2, 3, 30])('leaves open only what no matching can fill, for 30 people from seed %i', seed => {
  const tables = createRandomCongregation(30, seed);
  const scope = addWeeks(tables, 26, { kinds: ['midweek', 'weekend'], hasDuties: true });

  const open = autoAssign(tables, scope).filter(({ openReason }) => openReason);

  expect(open).toHaveLength(countUnfillable(tables, FIRST_WEEK_START));
});

describe('three elders and three servants with uneven recent totals', () => {
  const tables = createRandomCongregation(30, 30);
  const scope = addWeeks(tables, 26, { kinds: ['midweek', 'weekend'], hasDuties: true });
  const parts = listFilled(autoAssign(tables, scope)).filter(({ source }) => source.kind === 'part');
  const elderIds = listPoolIds(tables, 'elder');

  it('evens out the elders’ totals', () => {
    expect(computeSpread([...listRecentHistory(tables), ...parts], elderIds)).toBeLessThanOrEqual(1);
  });

  it('rotates the chairman through all elders', () => {
    const chairmanships = parts.filter(({ eligibility }) => eligibility === 'midweek_chairman');

    expect(computeSpread(chairmanships, elderIds)).toBeLessThanOrEqual(2);
  });
});

it('chooses a student for whom an assistant is free', () => {
  const tables = createCongregationTables();
  addPerson(tables, 'brother', { eligibility: ['following_up'] });
  addPerson(tables, 'sister', { gender: 'female', eligibility: ['following_up'] });
  addPerson(tables, 'assistant', { gender: 'female', eligibility: ['assistant'] });

  expect(decideFirst(tables, addWeeks(tables, 1), 'following_up')).toMatchObject({
    assignment: { personId: 'sister' },
    suggestion: { reason: 'partnerAvailable' },
  });
});

it('combines a prayer with a part when nobody else can pray', () => {
  const tables = createCongregationTables();
  addPerson(tables, 'elder', { eligibility: ['prayer', 'spiritual_gems'] });

  expect(listFilled(autoAssign(tables, addWeeks(tables, 1)))).toHaveLength(3);
});

it('decides nothing for a cancelled meeting', () => {
  const tables = createReferenceCongregation();
  const scope = addWeeks(tables, 1);
  tables.meetings[scope.meetingIds[0]].type = 'cancelled';

  expect(autoAssign(tables, scope)).toEqual([]);
});

it.each<[Eligibility, string]>([
  ['bible_reading', 'nobodyEligible'],
  ['assistant', 'needsStudent'],
  ['spiritual_gems', 'allAway'],
  ['living_part', 'allBusy'],
])('says that %s stays open because of %s', (eligibility, expectedReason) => {
  const tables = createCongregationTables();
  addPerson(tables, 'away', { eligibility: ['spiritual_gems'] });
  addAbsence(tables, 'away', '2027-01-01', '2027-01-31');
  addPerson(tables, 'busy', { eligibility: ['living_part', 'treasures_talk'] });
  const scope = addWeeks(tables, 1);
  findPart(tables, 'treasures_talk').assigneeId = 'busy';

  expect(decideFirst(tables, scope, eligibility).openReason).toBe(expectedReason);
});
