/** Generated congregations for the tests and the benchmark of auto-assign. */
import type { Eligibility, MeetingKind, Part, PartType, Profile } from '../../../api/types';
import { addDays } from '../../../lib/dates';
import { createEmptyTables, putRecords, type Tables, updateRecord } from '../../../sync/tables';
import { setPositionPersonId } from '../../schedules/positions';
import { planDuties, planMeetings } from '../plan';
import type { Changes } from '../proposal';

export const FIRST_WEEK_START = '2027-01-04';
const CONGREGATION_ID = '1a3b5c7d-0000-4000-8000-000000000000';

const DEMONSTRATIONS: Eligibility[] = [
  'starting_conversation',
  'following_up',
  'making_disciples',
  'assistant',
];
const APPOINTED: Eligibility[] = ['prayer', 'treasures_talk', 'spiritual_gems', 'living_part'];

export const POOLS = {
  elder: { gender: 'male', eligibility: [...APPOINTED, 'midweek_chairman', 'bible_study_conductor'] },
  servant: { gender: 'male', eligibility: [...APPOINTED, 'bible_study_reader'] },
  brother: { gender: 'male', eligibility: [...DEMONSTRATIONS, 'bible_reading'] },
  sister: { gender: 'female', eligibility: DEMONSTRATIONS },
} satisfies Record<string, Partial<Profile>>;

export function createCongregationTables(congregationId = CONGREGATION_ID): Tables {
  const tables = createEmptyTables();
  tables.congregations[congregationId] = {
    id: congregationId,
    name: 'Riverside',
    code: null,
    language: 'en',
    timeZone: 'Europe/Berlin',
    midweekDay: 4,
    midweekTime: '19:00',
    weekendDay: 7,
    weekendTime: '10:00',
  };
  return tables;
}

/** `id` is also the person's first name. */
export function addPerson(tables: Tables, id: string, values: Partial<Profile>): void {
  tables.people[id] = { id, firstName: id, lastName: '', groupId: null, active: true, isErased: false };
  tables.profiles[id] = {
    id,
    gender: 'male',
    role: 'publisher',
    rights: [],
    privileges: [],
    eligibility: [],
    householdId: null,
    publisherSince: null,
    phone: '',
    email: '',
    hasCode: false,
    hasSignedIn: false,
    ...values,
  };
}

/** Their ids are `prefix` and a number from 0. */
export function addPeople(tables: Tables, prefix: string, count: number, values: Partial<Profile>): void {
  for (let index = 0; index < count; index += 1) {
    addPerson(tables, `${prefix}${index}`, values);
  }
}

export function addAbsence(tables: Tables, personId: string, startDate: string, endDate: string): void {
  putRecords(tables.absences, [{ id: `${personId} ${startDate}`, personId, startDate, endDate, note: '' }]);
}

interface WeekOptions {
  firstWeekStart?: string;
  kinds?: MeetingKind[];
  hasDuties?: boolean;
}

/** Adds open meetings from the template, and returns them as a scope for auto-assign. */
export function addWeeks(
  tables: Tables,
  weekCount: number,
  options: WeekOptions = {},
): { meetingIds: string[]; dutyIds: string[] } {
  const { firstWeekStart = FIRST_WEEK_START, kinds = ['midweek'], hasDuties } = options;
  const weekStarts = Array.from({ length: weekCount }, (_, index) => addDays(firstWeekStart, index * 7));
  const plan = {
    ...planMeetings(tables, weekStarts, kinds, firstWeekStart),
    ...planDuties(tables, hasDuties ? weekStarts : [], firstWeekStart),
  };
  for (const { meeting, parts } of plan.newMeetings ?? []) {
    putRecords(tables.meetings, [meeting]);
    putRecords(tables.parts, parts);
  }
  putRecords(tables.duties, plan.newDuties ?? []);
  return { meetingIds: plan.meetingIds ?? [], dutyIds: plan.dutyIds ?? [] };
}

export function applyChanges(tables: Tables, { positions, duties }: Changes): void {
  positions.forEach(change => setPositionPersonId(tables.parts[change.partId], change, change.personId));
  duties.forEach(({ dutyId, ...assignee }) => updateRecord(tables.duties, dutyId, assignee));
}

/** 7 elders, 5 servants, 12 brothers and 36 sisters, without history or absences. */
export function createReferenceCongregation(congregationId?: string): Tables {
  const tables = createCongregationTables(congregationId);
  addPeople(tables, 'elder', 7, POOLS.elder);
  addPeople(tables, 'servant', 5, POOLS.servant);
  addPeople(tables, 'brother', 12, POOLS.brother);
  addPeople(tables, 'sister', 36, POOLS.sister);
  return tables;
}

/** Lists the active people whose id starts with `prefix`. */
export function listPoolIds(tables: Tables, prefix: string): string[] {
  return Object.keys(tables.people).filter(id => id.startsWith(prefix) && tables.people[id].active);
}

/** Returns the first part of `type`, in the week of `weekStart` if that is given. */
export function findPart(tables: Tables, type: PartType, weekStart?: string): Part {
  return Object.values(tables.parts).find(
    part => part.type === type && (!weekStart || part.weekStart === weekStart),
  )!;
}
