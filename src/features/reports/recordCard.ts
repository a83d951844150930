import { sumBy } from '../../lib/collections';
import { listServiceYearMonths } from '../../lib/dates';
import type { Tables } from '../../sync/tables';
import { getPioneerHours } from './pioneers';
import { isReportExpected } from './reporters';
import { findReport } from './reportIndex';
import type { ServiceReport } from './types';

export interface CardRow {
  month: string;
  report: ServiceReport | undefined;
}

/** Twelve rows from September. A late report is in the row of its own month. */
export function listCardRows(tables: Tables, personId: string, serviceYear: number): CardRow[] {
  return listServiceYearMonths(serviceYear).map(month => ({
    month,
    report: findReport(tables, personId, month),
  }));
}

/** Without credit. */
export function sumCardHours(rows: CardRow[]): number {
  return sumBy(rows, ({ report }) => (report && getPioneerHours(report).hours) ?? 0);
}

/** True for a publisher of that service year, and for anyone else with a report in it. */
export function hasRecordCard(tables: Tables, personId: string, serviceYear: number): boolean {
  return listCardRows(tables, personId, serviceYear).some(
    ({ month, report }) => report || isReportExpected(tables, personId, month),
  );
}
