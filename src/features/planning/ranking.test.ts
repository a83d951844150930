import type { PartType } from '../../api/types';
import type { Tables } from '../../sync/tables';
import { buildPart } from '../schedules/templates';
import { listPartAssignments } from './assignment';
import { type Candidate, rankCandidates } from './ranking';
import { Roster } from './Roster';
import {
  addAbsence,
  addPeople,
  addPerson,
  addWeeks,
  createCongregationTables,
  findPart,
} from './testing/workloads';

let tables: Tables;

beforeEach(() => {
  tables = createCongregationTables();
  addWeeks(tables, 1);
});

function rankPosition(type: PartType, positionIndex = 0): Candidate[] {
  const part = findPart(tables, type);
  return rankCandidates(
    new Roster(tables),
    listPartAssignments(tables.meetings[part.meetingId], part)[positionIndex],
  );
}

function rankIds(type: PartType, positionIndex = 0): string[] {
  return rankPosition(type, positionIndex).map(({ profile }) => profile.id);
}

function addReading(personId: string, weekStart: string): void {
  addWeeks(tables, 1, { firstWeekStart: weekStart });
  findPart(tables, 'bible_reading', weekStart).assigneeId = personId;
}

it('lists only active, eligible people', () => {
  addPeople(tables, 'reader', 2, { eligibility: ['bible_reading'] });
  addPerson(tables, 'speaker', { eligibility: ['public_talk'] });
  tables.people.reader0.active = false;

  expect(rankIds('bible_reading')).toEqual(['reader1']);
});

it('ranks by the distance to the closest earlier or later use', () => {
  addPeople(tables, 'reader', 4, { eligibility: ['bible_reading'] });
  addReading('reader0', '2026-12-28');
  addReading('reader1', '2027-01-18');
  addReading('reader2', '2026-11-02');

  expect(rankIds('bible_reading')).toEqual(['reader3', 'reader2', 'reader1', 'reader0']);
});

it('ranks those who are busy, then those who are away, last', () => {
  ['away', 'busy', 'free'].forEach(id => addPerson(tables, id, { eligibility: ['bible_reading'] }));
  addReading('free', '2026-12-28');
  addAbsence(tables, 'away', '2027-01-07', '2027-01-07');
  findPart(tables, 'spiritual_gems').assigneeId = 'busy';

  expect(rankIds('bible_reading')).toEqual(['free', 'busy', 'away']);
});

it('does not count a part of a cancelled meeting as a use', () => {
  addPerson(tables, 'reader', { eligibility: ['bible_reading'] });
  addReading('reader', '2026-12-28');
  tables.meetings[findPart(tables, 'bible_reading', '2026-12-28').meetingId].type = 'cancelled';

  expect(rankPosition('bible_reading')[0].lastUse).toBeUndefined();
});

it('treats a duty at the same meeting as busy', () => {
  addPerson(tables, 'reader', { eligibility: ['bible_reading'] });
  const { dutyIds } = addWeeks(tables, 1, { hasDuties: true });
  tables.duties[dutyIds[0]].personId = 'reader';

  expect(rankPosition('bible_reading')[0].conflict?.type).toBe('busy');
});

it('treats an outgoing talk as busy, even for a prayer', () => {
  addPerson(tables, 'speaker', { eligibility: ['prayer'] });
  const meeting = Object.values(tables.meetings)[0];
  tables.parts.outgoing = { ...buildPart(meeting, 'outgoing', 'outgoing_talk'), assigneeId: 'speaker' };
  meeting.partOrder.push('outgoing');

  expect(rankPosition('song_and_prayer')[0].conflict?.type).toBe('busy');
});

it.each<[PartType, string[]]>([
  ['starting_conversation', ['husband', 'sister']],
  ['following_up', ['sister']],
])('for a sister with %s, lists the assistants %j', (type, expectedIds) => {
  addPerson(tables, 'student', { gender: 'female', householdId: 'home', eligibility: ['assistant'] });
  addPerson(tables, 'husband', { householdId: 'home', eligibility: ['assistant'] });
  addPerson(tables, 'brother', { eligibility: ['assistant'] });
  addPerson(tables, 'sister', { gender: 'female', eligibility: ['assistant'] });
  findPart(tables, type).assigneeId = 'student';

  expect(rankIds(type, 1)).toEqual(expectedIds);
});
