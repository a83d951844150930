import { sortBy, sumBy } from '../../lib/collections';
import { getServiceYear, listServiceYearMonths } from '../../lib/dates';
import { findRecord, type Tables } from '../../sync/tables';
import { listReportMonths } from './months';
import { findReport } from './reportIndex';
import type { PioneerCategory, PioneerEnrolment, ReportCategory, ServiceReport } from './types';

/** Credit raises a month's hours toward the goal up to this limit. */
const CREDIT_LIMIT_HOURS = 55;

export const PIONEER_CATEGORIES: PioneerCategory[] = ['regular', 'auxiliary', 'special'];

export const DEFAULT_MONTHLY_GOALS: Record<PioneerCategory, number> = {
  auxiliary: 30,
  regular: 50,
  special: 100,
};

type MonthRange = Pick<PioneerEnrolment, 'startMonth' | 'endMonth'>;

export interface GoalProgress {
  /** That of the latest enrolment in the service year. */
  category: PioneerCategory;
  hours: number;
  /** The goal for the enrolled months of the service year. */
  goalHours: number;
  /** The hours above the goal of the months that are due so far; negative if below. */
  balanceHours: number;
}

export function includesMonth({ startMonth, endMonth }: MonthRange, month: string): boolean {
  return startMonth <= month && (endMonth === null || month <= endMonth);
}

export function doRangesOverlap(first: MonthRange, second: MonthRange): boolean {
  return includesMonth(first, second.startMonth) || includesMonth(second, first.startMonth);
}

/** Earliest first. */
export function listEnrolments(tables: Tables, personId: string): PioneerEnrolment[] {
  const enrolments = Object.values(tables.pioneerEnrolments).filter(
    enrolment => enrolment.personId === personId,
  );
  return sortBy(enrolments, enrolment => enrolment.startMonth);
}

/** Undefined for someone who is not a pioneer in `month`. */
export function getPioneerCategory(
  tables: Tables,
  personId: string,
  month: string,
): PioneerCategory | undefined {
  return listEnrolments(tables, personId).find(enrolment => includesMonth(enrolment, month))?.category;
}

export function getReportCategory(tables: Tables, personId: string, month: string): ReportCategory {
  return getPioneerCategory(tables, personId, month) ?? 'publisher';
}

/** A report keeps its hours if the enrolment is removed, but they no longer count. */
export function getPioneerHours(report: ServiceReport): Pick<ServiceReport, 'hours' | 'creditHours'> {
  return report.category === 'publisher' ? { hours: null, creditHours: null } : report;
}

export function computeHoursTowardGoal(report: ServiceReport): number {
  const { hours, creditHours } = getPioneerHours(report);
  return Math.max(hours ?? 0, Math.min((hours ?? 0) + (creditHours ?? 0), CREDIT_LIMIT_HOURS));
}

/** Undefined for someone who is not a pioneer in any month of the service year that holds `month`. */
export function computeGoalProgress(
  tables: Tables,
  personId: string,
  month: string,
  today: string,
): GoalProgress | undefined {
  const enrolments = listEnrolments(tables, personId);
  const [previousMonth] = listReportMonths(today);
  const publisherSince = findRecord(tables.profiles, personId)?.publisherSince ?? '';
  const entries = listServiceYearMonths(getServiceYear(month)).flatMap(yearMonth => {
    const enrolment = enrolments.find(candidate => includesMonth(candidate, yearMonth));
    const report = findReport(tables, personId, yearMonth);
    const isDue = report !== undefined || (publisherSince <= yearMonth && yearMonth < previousMonth);
    return enrolment ? [{ enrolment, isDue, hours: report ? computeHoursTowardGoal(report) : 0 }] : [];
  });
  const hours = sumBy(entries, entry => entry.hours);
  const lastEntry = entries.at(-1);
  return (
    lastEntry && {
      category: lastEntry.enrolment.category,
      hours,
      goalHours: sumBy(entries, entry => entry.enrolment.monthlyGoal),
      balanceHours: hours - sumBy(entries, entry => (entry.isDue ? entry.enrolment.monthlyGoal : 0)),
    }
  );
}
