import type { Tables } from '../../sync/tables';
import { addPerson, addWeeks, createCongregationTables } from '../planning/testing/workloads';
import { createDocumentContext } from '../printing/page';
import { buildRosterDocument, listRosterEntries } from './rosterDocument';

/** One published week, whose weekend meeting falls in the next month. */
function createTables(): Tables {
  const tables = createCongregationTables();
  addWeeks(tables, 1, { firstWeekStart: '2027-03-29', kinds: ['midweek', 'weekend'], hasDuties: true });
  Object.values(tables.meetings).forEach(meeting => (meeting.status = 'published'));
  Object.values(tables.meetings)[0].date = '2027-03-30';
  return tables;
}

function listDates(tables: Tables, month: string): string[] {
  return [...new Set(listRosterEntries(tables, month).map(({ date }) => date))];
}

it('puts each date of a week in its own month', () => {
  const tables = createTables();

  expect([listDates(tables, '2027-03'), listDates(tables, '2027-04')]).toEqual([
    ['2027-03-30'],
    ['2027-04-03', '2027-04-04'],
  ]);
});

it.each([{ status: 'draft' }, { type: 'cancelled' }])('leaves out a meeting with %j', changes => {
  const tables = createTables();
  Object.assign(Object.values(tables.meetings)[0], changes);

  expect(listDates(tables, '2027-03')).toEqual([]);
});

it('escapes names', () => {
  const tables = createTables();
  addPerson(tables, '<b>O & Co</b>', {});
  Object.values(tables.duties)[0].personId = '<b>O & Co</b>';

  const { html } = buildRosterDocument(createDocumentContext(tables, '2027-03-01', 'a4'), '2027-03');

  expect(html).toContain('&lt;b&gt;O &amp; Co&lt;/b&gt;');
});
