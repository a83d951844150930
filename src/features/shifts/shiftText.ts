import type { ShiftSlot } from '../../api/types';
import type { Locale } from '../../i18n';
import { joinDetails } from '../../lib/text';

export function formatSlotTimes({ startTime, endTime }: Pick<ShiftSlot, 'startTime' | 'endTime'>): string {
  return `${startTime}–${endTime}`;
}

/** Returns "Sat 16 Jan · 10:00–12:00 · Market Square". */
export function describeSlot(
  slot: Pick<ShiftSlot, 'date' | 'startTime' | 'endTime' | 'location'>,
  { formatDate }: Locale,
): string {
  return joinDetails([formatDate(slot.date, 'weekdayDayMonthShort'), formatSlotTimes(slot), slot.location]);
}
