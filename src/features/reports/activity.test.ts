import { listActivities } from './activity';
import { listMonthsUntil } from './months';
import { buildReport, buildTables } from '../../testing/reports';

const SIX_MONTHS = listMonthsUntil('2026-12', 6);

function getStatus(participatedMonths: string[], publisherSince = '2020-01'): string {
  const tables = buildTables(
    ['A'],
    participatedMonths.map(month => buildReport('A', month)),
  );
  tables.profiles.A.publisherSince = publisherSince;
  return listActivities(tables, '2026-12')[0].status;
}

it.each([
  ['active', 'in all six months', SIX_MONTHS],
  ['irregular', 'in five of them', SIX_MONTHS.slice(1)],
  ['irregular', 'only in the first of them', ['2026-07']],
  ['inactive', 'only before and after them', ['2026-06', '2027-01']],
])('is %s with participation %s', (expected, _description, months) => {
  expect(getStatus(months)).toBe(expected);
});

it('ignores the months before someone became a publisher', () => {
  expect(getStatus(['2026-11', '2026-12'], '2026-11')).toBe('active');
});

it('does not count a report without participation', () => {
  const tables = buildTables(['A'], [buildReport('A', '2026-12', { participated: false })]);

  expect(listActivities(tables, '2026-12')[0].status).toBe('inactive');
});

it('omits a deactivated person from the months after their last report', () => {
  const tables = buildTables(['A'], [buildReport('A', '2026-11')]);
  tables.people.A.active = false;

  expect(['2026-11', '2026-12'].map(month => listActivities(tables, month).length)).toEqual([1, 0]);
});
