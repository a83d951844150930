import { createNextState } from '@reduxjs/toolkit';

import { getLocale } from '../../i18n';
import { putRecords, type Tables } from '../../sync/tables';
import { lockMonth } from './monthMutations';
import { computeGoalProgress } from './pioneers';
import { buildReportPayload, fileLateReport } from './reportMutations';
import { buildEnrolment, buildReport, buildTables } from '../../testing/reports';
import { computeTotals, getTotals } from './totals';
import { formatTotalsText } from './totalsText';
import { computeTrend } from './trend';

const PEOPLE = [...'ABCDEFG'];
const CONTEXT = { viewerId: 'A', createdAt: '2027-05-03T10:00:00Z' };

function buildLockedMarch(): Tables {
  const tables = buildTables(PEOPLE, [
    ...PEOPLE.map(personId => buildReport(personId, '2027-02')),
    buildReport('A', '2027-03'),
    buildReport('A', '2027-04', { studies: 1 }),
    buildReport('B', '2027-04', { participated: false }),
    buildReport('D', '2027-04', { category: 'auxiliary', hours: 15, studies: 2 }),
    buildReport('E', '2027-04', { category: 'regular', hours: 40, creditHours: 20, studies: 3 }),
    buildReport('F', '2027-04', { category: 'special', hours: 100 }),
    buildReport('G', '2027-04'),
  ]);
  putRecords(tables.pioneerEnrolments, [
    buildEnrolment('E', '2027-04'),
    buildEnrolment('G', '2027-03', { category: 'auxiliary', endMonth: '2027-03' }),
  ]);
  lockMonth.apply(tables, { month: '2027-03', totals: computeTotals(tables, '2027-03') }, CONTEXT);
  return tables;
}

/** April 2027, with G's late report for March. */
function buildReferenceMonth(): Tables {
  const values = {
    personId: 'G',
    month: '2027-03',
    participated: true,
    studies: 0,
    hours: 30,
    creditHours: null,
    comment: '',
  };
  return createNextState(buildLockedMarch(), draft =>
    fileLateReport.apply(draft, buildReportPayload(values, 'late'), CONTEXT),
  );
}

it('gives the expected totals for the reference month', () => {
  expect(getTotals(buildReferenceMonth(), '2027-04')).toEqual({
    activePublishers: 7,
    averageWeekendAttendance: null,
    publisherReports: 2,
    publisherStudies: 1,
    auxiliaryReports: 2,
    auxiliaryHours: 45,
    auxiliaryStudies: 2,
    regularReports: 1,
    regularHours: 40,
    regularStudies: 3,
  });
});

it('counts 55 hours toward the goal of the regular pioneer of the reference month', () => {
  expect(computeGoalProgress(buildReferenceMonth(), 'E', '2027-04', '2027-05-03')?.hours).toBe(55);
});

it('leaves the totals of a month unchanged by its late report', () => {
  expect(computeTotals(buildReferenceMonth(), '2027-03')).toEqual(
    computeTotals(buildLockedMarch(), '2027-03'),
  );
});

it('keeps the totals of a locked month after its reports are erased', () => {
  const tables = { ...buildLockedMarch(), serviceReports: {} };

  expect(getTotals(tables, '2027-03')).toMatchObject({ activePublishers: 7, publisherReports: 1 });
});

it('writes the totals in the order in which they are passed on', () => {
  const text = formatTotalsText('2027-04', getTotals(buildReferenceMonth(), '2027-04'), getLocale('en'));

  expect(text.split('\n\n')).toEqual([
    'April 2027\nActive publishers: 7\nAverage weekend attendance: –',
    'Publishers\nReports: 2\nBible studies: 1',
    'Auxiliary pioneers\nReports: 2\nHours: 45\nBible studies: 2',
    'Regular pioneers\nReports: 1\nHours: 40\nBible studies: 3',
  ]);
});

it('gives the trend no value for months without data', () => {
  const values = computeTrend(buildReferenceMonth(), '2027-04', 'reports').map(({ value }) => value);

  expect(values).toEqual([...Array(9).fill(null), 7, 1, 5]);
});
