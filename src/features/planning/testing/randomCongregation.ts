import type { Eligibility, Profile } from '../../../api/types';
import { addDays } from '../../../lib/dates';
import type { Tables } from '../../../sync/tables';
import type { Assignment } from '../assignment';
import { WORKLOAD_MARGIN_WEEKS } from '../ranking';
import { Roster } from '../Roster';
import {
  addAbsence,
  addPerson,
  addWeeks,
  applyChanges,
  createCongregationTables,
  FIRST_WEEK_START,
  POOLS,
} from './workloads';

const HISTORY_WEEK_COUNT = 26;

const EXTRA_ELIGIBILITY: Record<keyof typeof POOLS, Eligibility[]> = {
  elder: ['counselor', 'weekend_chairman', 'public_talk', 'watchtower_conductor', 'attendant'],
  servant: ['weekend_chairman', 'watchtower_reader', 'attendant', 'sound', 'video'],
  brother: ['attendant', 'microphone', 'platform', 'sound', 'video', 'cleaning'],
  sister: ['cleaning'],
};

/** In every ten people: one elder, one servant, three brothers and five sisters. */
const POOL_CYCLE = [
  'elder',
  'sister',
  'servant',
  'sister',
  'brother',
  'sister',
  'brother',
  'sister',
  'brother',
  'sister',
] as const;

/** Returns a function that draws an integer from 0 to `limit - 1`, by the Park-Miller generator. */
export function createRandom(seed: number): (limit: number) => number {
  let state = seed * 7919 + 1;
  return limit => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

/** Fills about `percentage` of the open parts with random eligible people, by no other rule. */
export function fillAtRandom(
  tables: Tables,
  percentage: number,
  drawInteger: (limit: number) => number,
): void {
  const roster = new Roster(tables);
  const positions = roster.assignments.flatMap(({ source, personId, eligibility }) => {
    const pool = roster.listEligible(eligibility);
    if (source.kind !== 'part' || personId || pool.length === 0 || drawInteger(100) >= percentage) {
      return [];
    }
    return { ...source.position, partId: source.part.id, personId: pool[drawInteger(pool.length)].id };
  });
  applyChanges(tables, { positions, duties: [] });
}

/** Has uneven eligibility, households, deactivated people, absences and half a year of random history. */
export function createRandomCongregation(personCount: number, seed: number): Tables {
  const drawInteger = createRandom(seed);
  const tables = createCongregationTables();
  for (let index = 0; index < personCount; index += 1) {
    const poolName = POOL_CYCLE[index % POOL_CYCLE.length];
    const pool: Pick<Profile, 'gender' | 'eligibility'> = POOLS[poolName];
    const id = `${poolName}${index}`;
    addPerson(tables, id, {
      gender: pool.gender,
      eligibility: [...pool.eligibility, ...EXTRA_ELIGIBILITY[poolName]].filter(() => drawInteger(10) > 0),
      householdId: drawInteger(4) > 0 ? `household${Math.floor(index / 3)}` : null,
    });
    tables.people[id].active = drawInteger(25) > 0;
    for (let remainingCount = drawInteger(3); remainingCount > 0; remainingCount -= 1) {
      const startDate = addDays(FIRST_WEEK_START, drawInteger(180) - 7);
      addAbsence(tables, id, startDate, addDays(startDate, drawInteger(21)));
    }
  }
  addWeeks(tables, HISTORY_WEEK_COUNT, {
    firstWeekStart: addDays(FIRST_WEEK_START, -7 * HISTORY_WEEK_COUNT),
    kinds: ['midweek', 'weekend'],
  });
  fillAtRandom(tables, 100, drawInteger);
  return tables;
}

/** Lists the filled assignments that count towards the workload of a plan from `FIRST_WEEK_START`. */
export function listRecentHistory(tables: Tables): Assignment[] {
  const firstDate = addDays(FIRST_WEEK_START, -7 * WORKLOAD_MARGIN_WEEKS);
  return new Roster(tables).assignments.filter(({ personId, dates }) => personId && dates[0] >= firstDate);
}
