import { weakMapMemoize } from '@reduxjs/toolkit';

import { groupBy } from '../../lib/collections';
import type { Table, Tables } from '../../sync/tables';
import type { ServiceReport } from './types';

interface ReportIndex {
  /** By the report's own month, then by person id. */
  byMonth: Map<string, Map<string, ServiceReport>>;
  byCountedMonth: Map<string, ServiceReport[]>;
}

const NO_REPORTS: ReadonlyMap<string, ServiceReport> = new Map();

/** Memoized on the identity of `table`, so a table must not be mutated after a lookup. */
const indexReports = weakMapMemoize((table: Table<ServiceReport>): ReportIndex => {
  const reports = Object.values(table);
  const byMonth: ReportIndex['byMonth'] = new Map();
  groupBy(reports, report => report.month).forEach((monthReports, month) =>
    byMonth.set(month, new Map(monthReports.map(report => [report.personId, report]))),
  );
  return { byMonth, byCountedMonth: groupBy(reports, report => report.countedMonth) };
});

/** The reports that are about `month`, by person id. */
export function getMonthReports(tables: Tables, month: string): ReadonlyMap<string, ServiceReport> {
  return indexReports(tables.serviceReports).byMonth.get(month) ?? NO_REPORTS;
}

export function findReport(tables: Tables, personId: string, month: string): ServiceReport | undefined {
  return getMonthReports(tables, month).get(personId);
}

/** The reports that the totals of `month` include, among them late reports of earlier months. */
export function listCountedReports(tables: Tables, month: string): ServiceReport[] {
  return indexReports(tables.serviceReports).byCountedMonth.get(month) ?? [];
}
