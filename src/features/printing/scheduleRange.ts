import type { Meeting, MeetingKind } from '../../api/types';
import type { Locale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { sortBy } from '../../lib/collections';
import { addDays, countDaysBetween, getFirstDay, getLastDay, getMonth } from '../../lib/dates';
import type { Table } from '../../sync/tables';

/** Both dates are included. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export interface ScheduleSelection extends DateRange {
  kinds: MeetingKind[];
  includesDrafts: boolean;
}

export function getWeekRange(weekStart: string): DateRange {
  return { fromDate: weekStart, toDate: addDays(weekStart, 6) };
}

export function getMonthRange(month: string): DateRange {
  return { fromDate: getFirstDay(month), toDate: getLastDay(month) };
}

export function isAtMostOneWeek({ fromDate, toDate }: DateRange): boolean {
  return countDaysBetween(fromDate, toDate) < 7;
}

function isWholeMonths({ fromDate, toDate }: DateRange): boolean {
  return fromDate === getFirstDay(getMonth(fromDate)) && toDate === getLastDay(getMonth(toDate));
}

/** Returns "January 2027", "January – February 2027" or "11–17 January 2027". */
export function formatRange(range: DateRange, { formatDate, formatDateRange }: Locale): string {
  const { fromDate, toDate } = range;
  const isOneMonth = getMonth(fromDate) === getMonth(toDate);
  const isOneYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  if (isWholeMonths(range)) {
    const start = isOneMonth ? '' : `${formatDate(fromDate, isOneYear ? 'month' : 'monthYear')} – `;
    return capitalizeText(start + formatDate(toDate, 'monthYear'));
  }
  return isOneYear
    ? `${formatDateRange(fromDate, toDate)} ${toDate.slice(0, 4)}`
    : `${formatDate(fromDate, 'dayMonthYearShort')} – ${formatDate(toDate, 'dayMonthYearShort')}`;
}

/** Returns "2027-01" for a month, "2027-01-11" for a week, and both ends for a longer range. */
export function formatRangeForFileName(range: DateRange): string {
  if (isAtMostOneWeek(range)) {
    return range.fromDate;
  }
  const ends = [range.fromDate, range.toDate].map(date => (isWholeMonths(range) ? getMonth(date) : date));
  return [...new Set(ends)].join('_');
}

export function listSelectedMeetings(meetings: Table<Meeting>, selection: ScheduleSelection): Meeting[] {
  const { fromDate, toDate, kinds, includesDrafts } = selection;
  return sortBy(
    Object.values(meetings).filter(
      ({ date, kind, status }) =>
        date >= fromDate && date <= toDate && kinds.includes(kind) && (includesDrafts || status !== 'draft'),
    ),
    ({ date, time }) => `${date} ${time}`,
  );
}
