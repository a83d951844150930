import { addMonths } from '../lib/dates';

/** The screens that show nothing from a deferred partition. Every other screen waits until they are loaded. */
export const LAUNCH_SCREEN_NAMES = ['Tabs', 'Home', 'Schedules'];

/** Home needs the previous month's reports. One more month covers every time zone. */
const RECENT_MONTH_COUNT = 2;

/** Whether the partition is read after the launch. These make up most of an elder's cache. */
export function isPartitionDeferred(key: string, now: number): boolean {
  const [name, month] = key.split(':');
  const firstRecentMonth = addMonths(new Date(now).toISOString().slice(0, 7), -RECENT_MONTH_COUNT);
  return name === 'territory-geometries' || (name === 'reports' && month < firstRecentMonth);
}
