/**
 * Calendar arithmetic. Dates are `YYYY-MM-DD`, months `YYYY-MM` and times `HH:mm`, all in the
 * congregation's time zone. They compare as strings, and the phone's time zone never affects them.
 */
import { moment } from './moment';

const DAY_MS = 86_400_000;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns the ISO weekday: 1 is Monday, 7 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: string): string {
  return addDays(date, 1 - getWeekday(date));
}

/** Returns the Monday of every week that has a day from `fromDate` to `toDate`. */
export function listWeekStarts(fromDate: string, toDate: string): string[] {
  const weekStarts = [];
  for (let weekStart = getWeekStart(fromDate); weekStart <= toDate; weekStart = addDays(weekStart, 7)) {
    weekStarts.push(weekStart);
  }
  return weekStarts;
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const monthIndex = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${padTwoDigits((monthIndex % 12) + 1)}`;
}

export function getFirstDay(month: string): string {
  return `${month}-01`;
}

export function getLastDay(month: string): string {
  return addDays(getFirstDay(addMonths(month, 1)), -1);
}

/** A service year runs from September to August and is named for its end. */
export function getServiceYear(month: string): number {
  return Number(addMonths(month, 4).slice(0, 4));
}

export function listServiceYearMonths(serviceYear: number): string[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${serviceYear - 1}-09`, index));
}

export function addMinutes(time: string, minuteCount: number): string {
  const totalMinutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) + minuteCount;
  return `${padTwoDigits(Math.floor(totalMinutes / 60) % 24)}:${padTwoDigits(totalMinutes % 60)}`;
}

export function getLocalDate(timestamp: number, timeZone: string): string {
  return moment.tz(timestamp, timeZone).format('YYYY-MM-DD');
}

export function getTimestamp(date: string, time: string, timeZone: string): number {
  return moment.tz(`${date}T${time}`, timeZone).valueOf();
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
