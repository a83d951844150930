import type { Locale } from '../../i18n';
import { getMonth } from '../../lib/dates';
import type { Territory } from './types';

/** Leaves out the year if it is the current one. */
export function formatNearDate(date: string, today: string, { formatDate }: Locale): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonthShort' : 'dayMonthYearShort');
}

export function describeLastWorked({ lastWorkedAt }: Territory, { t, formatMonth }: Locale): string {
  return lastWorkedAt
    ? t('territories.lastWorkedIn', { month: formatMonth(getMonth(lastWorkedAt)) })
    : t('territories.neverWorked');
}
