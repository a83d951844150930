import type { Option } from '../../components/OptionSheet';
import type { Locale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { addDays } from '../../lib/dates';

/** Lists the seven dates of a week, for a select field. */
export function listDayOptions(weekStart: string, { formatDate }: Locale): Option<string>[] {
  return Array.from({ length: 7 }, (_, offset) => addDays(weekStart, offset)).map(date => ({
    value: date,
    label: capitalizeText(formatDate(date, 'weekdayDayMonth')),
  }));
}

/** Returns "11–17 January". */
export function formatWeek(weekStart: string, { formatDateRange }: Locale): string {
  return formatDateRange(weekStart, addDays(weekStart, 6));
}
