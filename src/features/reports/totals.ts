import { sumBy } from '../../lib/collections';
import { findRecord, type Tables } from '../../sync/tables';
import { filterByStatus, listActivities } from './activity';
import { summarizeAttendance } from './attendance';
import { findLock } from './months';
import { listCountedReports } from './reportIndex';
import type { MonthTotals, ReportCategory, ServiceReport } from './types';

/** Special pioneers report elsewhere, so no total includes them. */
export const TOTAL_CATEGORIES = ['publisher', 'auxiliary', 'regular'] as const;
export const TOTAL_FIGURES = ['reports', 'hours', 'studies'] as const;

type TotalCategory = (typeof TOTAL_CATEGORIES)[number];
type TotalFigure = (typeof TOTAL_FIGURES)[number];

function sumCategory(countedReports: ServiceReport[], category: ReportCategory): Record<TotalFigure, number> {
  const reports = countedReports.filter(report => report.participated && report.category === category);
  return {
    reports: reports.length,
    hours: sumBy(reports, report => report.hours ?? 0),
    studies: sumBy(reports, report => report.studies),
  };
}

/** The totals of the records as they are now, whether or not `month` is locked. */
export function computeTotals(tables: Tables, month: string): MonthTotals {
  const reports = listCountedReports(tables, month);
  const [publisher, auxiliary, regular] = TOTAL_CATEGORIES.map(category => sumCategory(reports, category));
  return {
    activePublishers: filterByStatus(listActivities(tables, month), 'active').length,
    averageWeekendAttendance: summarizeAttendance(tables, [month], 'weekend').average,
    publisherReports: publisher.reports,
    publisherStudies: publisher.studies,
    auxiliaryReports: auxiliary.reports,
    auxiliaryHours: auxiliary.hours,
    auxiliaryStudies: auxiliary.studies,
    regularReports: regular.reports,
    regularHours: regular.hours,
    regularStudies: regular.studies,
  };
}

/** A locked month's totals are those stored with its lock, whatever has changed since. */
export function getTotals(tables: Tables, month: string): MonthTotals {
  return findRecord(tables.lockedTotals, findLock(tables, month)?.id) ?? computeTotals(tables, month);
}

/** Publishers report no hours, so that figure is null. */
export function getCategoryTotals(
  totals: MonthTotals,
  category: TotalCategory,
): Record<TotalFigure, number | null> {
  return {
    reports: totals[`${category}Reports`],
    hours: category === 'publisher' ? null : totals[`${category}Hours`],
    studies: totals[`${category}Studies`],
  };
}

export function sumFigure(totals: MonthTotals, figure: TotalFigure): number {
  return sumBy([...TOTAL_CATEGORIES], category => getCategoryTotals(totals, category)[figure] ?? 0);
}

/** The reports of earlier months that the totals of `month` include. */
export function listLateReports(tables: Tables, month: string): ServiceReport[] {
  return listCountedReports(tables, month).filter(report => report.month !== month);
}
