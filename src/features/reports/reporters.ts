import type { Person } from '../../api/types';
import { findRecord, type Tables } from '../../sync/tables';
import { findLock, isMonthOpen, listReportMonths } from './months';
import { findReport, getMonthReports } from './reportIndex';
import type { ServiceReport } from './types';

export type ReportState = 'missing' | 'notParticipated' | 'participated';

/** A person of whom a month has, or expects, a report. */
export interface Reporter {
  person: Person;
  report: ServiceReport | undefined;
}

export function getReportState(report: ServiceReport | undefined): ReportState {
  if (!report) {
    return 'missing';
  }
  return report.participated ? 'participated' : 'notParticipated';
}

export function isReportExpected(tables: Tables, personId: string, month: string): boolean {
  const publisherSince = findRecord(tables.profiles, personId)?.publisherSince;
  return Boolean(findRecord(tables.people, personId)?.active && publisherSince && publisherSince <= month);
}

/** Keeps the order of `people`. */
export function listReporters(
  tables: Tables,
  month: string,
  people: Person[] = Object.values(tables.people),
): Reporter[] {
  const reports = getMonthReports(tables, month);
  return people
    .map(person => ({ person, report: reports.get(person.id) }))
    .filter(({ person, report }) => report || isReportExpected(tables, person.id, month));
}

export function listMissingPeople(reporters: Reporter[]): Person[] {
  return reporters.filter(({ report }) => !report).map(({ person }) => person);
}

/** The previous month until the person has sent it or it is locked, then the current one. */
export function getFormMonth(tables: Tables, personId: string, today: string): string {
  const [previousMonth, currentMonth] = listReportMonths(today);
  const isDue = isReportExpected(tables, personId, previousMonth) && !findLock(tables, previousMonth);
  return isDue && !findReport(tables, personId, previousMonth) ? previousMonth : currentMonth;
}

/** How an elder can enter or correct a report; undefined if it is read-only. */
export function getEntryMode(
  tables: Tables,
  personId: string,
  month: string,
  today: string,
): 'open' | 'late' | undefined {
  const report = findReport(tables, personId, month);
  const isCountedInLockedMonth = report && findLock(tables, report.countedMonth);
  if (
    isCountedInLockedMonth ||
    month > listReportMonths(today)[1] ||
    !isReportExpected(tables, personId, month)
  ) {
    return undefined;
  }
  if (isMonthOpen(tables, month, today)) {
    return 'open';
  }
  return !report || report.isLate ? 'late' : undefined;
}

/** The next missing person after `personId` in `reporters`, continuing from the start. */
export function findNextMissingPerson(reporters: Reporter[], personId: string): Person | undefined {
  const index = reporters.findIndex(({ person }) => person.id === personId);
  return listMissingPeople([...reporters.slice(index + 1), ...reporters.slice(0, Math.max(index, 0))]).at(0);
}
