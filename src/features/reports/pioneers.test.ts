import { putRecords } from '../../sync/tables';
import { computeGoalProgress, computeHoursTowardGoal } from './pioneers';
import { buildEnrolment, buildReport, buildTables } from '../../testing/reports';

function computeProgress(startMonth: string, hoursByMonth: Record<string, number>) {
  const reports = Object.entries(hoursByMonth).map(([month, hours]) =>
    buildReport('A', month, { category: 'regular', hours }),
  );
  const tables = buildTables(['A'], reports);
  putRecords(tables.pioneerEnrolments, [buildEnrolment('A', startMonth)]);
  return computeGoalProgress(tables, 'A', '2026-12', '2027-01-11');
}

it.each([
  [40, 10, 50],
  [40, 20, 55],
  [70, 20, 70],
])('counts %i hours with %i credit as %i', (hours, creditHours, expected) => {
  expect(
    computeHoursTowardGoal(buildReport('A', '2026-12', { category: 'regular', hours, creditHours })),
  ).toBe(expected);
});

it('ignores the hours left on a report whose enrolment was removed', () => {
  expect(computeHoursTowardGoal(buildReport('A', '2026-12', { hours: 40 }))).toBe(0);
});

it('prorates the goal from the first enrolled month', () => {
  expect([computeProgress('2020-09', {})?.goalHours, computeProgress('2027-03', {})?.goalHours]).toEqual([
    600, 300,
  ]);
});

it('does not count the open month against the goal until it is reported', () => {
  expect(computeProgress('2026-11', { '2026-11': 54 })?.balanceHours).toBe(4);
});

it('counts an earlier missing month against the goal', () => {
  expect(computeProgress('2026-11', { '2026-12': 54 })?.balanceHours).toBe(-46);
});

it('has no progress for someone enrolled only in another service year', () => {
  expect(computeProgress('2027-09', {})).toBeUndefined();
});

it('does not count the months before the first expected report against the goal', () => {
  const tables = buildTables(['A']);
  tables.profiles.A.publisherSince = '2026-12';
  putRecords(tables.pioneerEnrolments, [buildEnrolment('A', '2020-09')]);

  expect(computeGoalProgress(tables, 'A', '2026-12', '2027-01-11')?.balanceHours).toBe(0);
});
