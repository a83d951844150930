import { listPersonAssignments } from '../assignments/personAssignments';
import { listReportMonths } from '../reports/months';
import { listLateReports } from '../reports/totals';
import { type DemoCongregation, filterForPublisher, generateDemoCongregation } from './demoCongregation';

/** Each weekday, and the boundaries of a month, a year and a service year. */
const DATES = [
  '2027-01-01',
  '2027-02-28',
  '2027-03-01',
  '2027-07-31',
  '2027-08-31',
  '2027-09-01',
  '2027-09-30',
];

function generateOn(date: string): DemoCongregation {
  return generateDemoCongregation({ now: Date.parse(`${date}T09:00:00Z`) });
}

describe.each(DATES)('on %s', today => {
  const { tables, publisherId } = generateOn(today);

  it('has reports for 24 months', () => {
    const months = new Set(Object.values(tables.serviceReports).map(report => report.month));

    expect(months.size).toBe(24);
  });

  it('counts one late report in the previous month', () => {
    expect(listLateReports(tables, listReportMonths(today)[0])).toHaveLength(1);
  });

  it('locked no month in the future', () => {
    expect(Object.values(tables.monthLocks).filter(lock => lock.lockedAt > today)).toEqual([]);
  });

  it('has a declined assignment', () => {
    expect(Object.values(tables.declines)).toHaveLength(1);
  });

  it('gives the publisher an upcoming part and shift', () => {
    const assignments = listPersonAssignments(filterForPublisher(tables, publisherId), publisherId, {
      fromDate: today,
    });

    expect(assignments.map(({ targetType }) => targetType)).toEqual(
      expect.arrayContaining(['part', 'shift']),
    );
  });
});

it('generates equal data for equal options', () => {
  expect(generateOn('2027-01-11')).toEqual(generateOn('2027-01-11'));
});
