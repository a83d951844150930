import { putRecords, type Tables } from '../../sync/tables';
import { getTestCongregation } from '../../testing/renderScreen';
import { listAttendanceEntries, summarizeAttendance } from './attendance';
import { buildTables } from '../../testing/reports';

function buildWeekendCounts(totalsByDate: Record<string, number>): Tables {
  const tables = buildTables([]);
  putRecords(
    tables.attendanceCounts,
    Object.entries(totalsByDate).map(([date, total]) => ({
      id: date,
      date,
      kind: 'weekend',
      inPerson: total - 5,
      online: 5,
    })),
  );
  return tables;
}

function listWeekendDays(tables: Tables): number[] {
  return listAttendanceEntries(tables, '2027-01')
    .filter(({ kind }) => kind === 'weekend')
    .map(({ date }) => Number(date.slice(8)));
}

it('averages over the recorded meetings of the calendar month', () => {
  const tables = buildWeekendCounts({ '2026-12-27': 200, '2027-01-03': 80, '2027-01-17': 91 });

  expect(summarizeAttendance(tables, ['2027-01'], 'weekend')).toEqual({
    meetingCount: 2,
    total: 171,
    average: 86,
  });
});

it('lists the usual day, or the recorded one, for weeks without a schedule', () => {
  expect(listWeekendDays(buildWeekendCounts({ '2027-01-09': 80 }))).toEqual([3, 9, 17, 24, 31]);
});

it('omits a meeting that is not held', () => {
  const tables = buildTables([]);
  const [meeting] = Object.values(getTestCongregation().tables.meetings);
  putRecords(tables.meetings, [
    { ...meeting, kind: 'weekend', type: 'assembly', weekStart: '2027-01-11', date: '2027-01-17' },
  ]);

  expect(listWeekendDays(tables)).toEqual([3, 10, 24, 31]);
});
