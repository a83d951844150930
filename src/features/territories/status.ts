import { addMonths, getLastDay, getMonth } from '../../lib/dates';
import type { Territory, TerritoryStatus } from './types';

const DEFAULT_DURATION_MONTHS = 4;

export const STATUSES: TerritoryStatus[] = ['overdue', 'available', 'assigned'];

export const STATUS_COLORS = { available: 'success', assigned: 'accent', overdue: 'primaryText' } as const;

/** Each repeats how the map draws its status. */
export const STATUS_ICONS = { available: 'square-outline', assigned: 'square', overdue: 'warning' } as const;

export function getStatus({ dueAt }: Territory, today: string): TerritoryStatus {
  if (dueAt === null) {
    return 'available';
  }
  return today > dueAt ? 'overdue' : 'assigned';
}

/** The same day of the month, or the month's last day if it is shorter. */
export function getDefaultDueDate(assignedAt: string): string {
  const month = addMonths(getMonth(assignedAt), DEFAULT_DURATION_MONTHS);
  const sameDay = month + assignedAt.slice(7);
  const lastDay = getLastDay(month);
  return sameDay < lastDay ? sameDay : lastDay;
}
