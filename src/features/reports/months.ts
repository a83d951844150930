import { addMonths, getMonth, getServiceYear, listServiceYearMonths } from '../../lib/dates';
import type { Tables } from '../../sync/tables';
import type { MonthLock } from './types';

/** How far back months can be chosen. The server accepts dates within ten years. */
export const HISTORY_YEAR_COUNT = 9;

/** The previous and the current month, the only ones that a publisher can report on. */
export function listReportMonths(today: string): [string, string] {
  return [addMonths(getMonth(today), -1), getMonth(today)];
}

/** `monthCount` consecutive months, of which the last is `lastMonth`. */
export function listMonthsUntil(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) => addMonths(lastMonth, index + 1 - monthCount));
}

/** Older months are not synced; `useReportTables` fetches them. */
export function getFirstSyncedMonth(today: string): string {
  return listServiceYearMonths(getServiceYear(getMonth(today)) - 1)[0];
}

export function findLock(tables: Tables, month: string): MonthLock | undefined {
  return Object.values(tables.monthLocks).find(lock => lock.month === month);
}

export function isMonthOpen(tables: Tables, month: string, today: string): boolean {
  return listReportMonths(today).includes(month) && !findLock(tables, month);
}

/** The month of a newly added publisher's first report: the previous month, until it is locked. */
export function getFirstReportMonth(tables: Tables, today: string): string {
  const [previousMonth, currentMonth] = listReportMonths(today);
  return findLock(tables, previousMonth) ? currentMonth : previousMonth;
}

/** The month whose totals would include a report for `month` that is filed now. */
export function getCountedMonth(tables: Tables, month: string): string {
  return findLock(tables, month) ? getCountedMonth(tables, addMonths(month, 1)) : month;
}
