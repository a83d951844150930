import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';

import { getFirstDay, getMonth } from '../lib/dates';
import { moment } from '../lib/moment';
import type { Language } from '../api/types';
import type en from './locales/en/common.json';

// Importing a locale also makes it moment's default.
moment.locale('en');

type DatePatterns = typeof en.datePatterns;
export type DateStyle = keyof DatePatterns;

export interface Formatter {
  formatDate: (date: string, style: DateStyle) => string;
  formatMonth: (month: string, style?: 'monthYear' | 'month' | 'monthShort') => string;
  /** "11–17 January", or "28 Dec – 3 Jan" across months. */
  formatDateRange: (fromDate: string, toDate: string) => string;
  /** `weekday` is an ISO weekday: 1 is Monday. */
  formatWeekday: (weekday: number) => string;
  /** The time on the phone's clock, with the date unless it is today. */
  formatTimestamp: (timestamp: number | string) => string;
  /** Orders names alphabetically, and "2" before "10". */
  compareText: (first: string, second: string) => number;
}

export function createFormatter(language: Language, patterns: DatePatterns): Formatter {
  // Lists and documents format the same few dates many times.
  const cache = new Map<string, string>();
  // Created on first use, since loading the collation data would delay the launch.
  let collator: Intl.Collator | undefined;

  function formatDate(date: string, style: DateStyle): string {
    const key = `${date} ${style}`;
    const text = cache.get(key) ?? moment.utc(Date.parse(date)).locale(language).format(patterns[style]);
    cache.set(key, text);
    return text;
  }

  return {
    formatDate,
    formatMonth: (month, style = 'monthYear') => formatDate(getFirstDay(month), style),
    formatDateRange(fromDate, toDate) {
      if (fromDate === toDate) {
        return formatDate(toDate, 'dayMonth');
      }
      return getMonth(fromDate) === getMonth(toDate)
        ? `${formatDate(fromDate, 'rangeStartDay')}–${formatDate(toDate, 'dayMonth')}`
        : `${formatDate(fromDate, 'dayMonthShort')} – ${formatDate(toDate, 'dayMonthShort')}`;
    },
    formatWeekday: weekday => moment.utc().locale(language).isoWeekday(weekday).format('dddd'),
    formatTimestamp(timestamp) {
      const instant = moment(timestamp).locale(language);
      return instant.format(instant.isSame(moment(), 'day') ? 'HH:mm' : `${patterns.dayMonthShort}, HH:mm`);
    },
    compareText(first, second) {
      collator ??= new Intl.Collator(language, { numeric: true });
      return collator.compare(first, second);
    },
  };
}

/** Spanish and French write days and months in lower case, except at the start of a heading. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
