import type { Tables } from '../../sync/tables';
import { findLock, listMonthsUntil } from './months';
import { listCountedReports } from './reportIndex';
import { getTotals, sumFigure, TOTAL_FIGURES } from './totals';

export const TREND_MONTH_COUNT = 12;
export const TREND_METRICS = [...TOTAL_FIGURES, 'attendance'] as const;

export type TrendMetric = (typeof TREND_METRICS)[number];

function computeMetric(tables: Tables, month: string, metric: TrendMetric): number | null {
  const totals = getTotals(tables, month);
  if (metric === 'attendance') {
    return totals.averageWeekendAttendance;
  }
  return findLock(tables, month) || listCountedReports(tables, month).length > 0
    ? sumFigure(totals, metric)
    : null;
}

/** A month without data has the value null. */
export function computeTrend(
  tables: Tables,
  lastMonth: string,
  metric: TrendMetric,
): { month: string; value: number | null }[] {
  return listMonthsUntil(lastMonth, TREND_MONTH_COUNT).map(month => ({
    month,
    value: computeMetric(tables, month, metric),
  }));
}
