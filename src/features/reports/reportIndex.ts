import { weakMapMemoize } from '@reduxjs/toolkit';

import { groupBy } from '../../lib/collections';
import type { Table, Tables } from '../../sync/tables';
import type { ServiceReport } from './types';

/** Builds each lookup on first use, since the launch needs only the previous month. */
class ReportIndex {
  private readonly byMonth: Map<string, ServiceReport[]>;
  private readonly byMonthAndPerson = new Map<string, Map<string, ServiceReport>>();
  private byCountedMonth: Map<string, ServiceReport[]> | undefined;

  constructor(private readonly reports: ServiceReport[]) {
    this.byMonth = groupBy(reports, report => report.month);
  }

  getMonthReports(month: string): Map<string, ServiceReport> {
    let byPerson = this.byMonthAndPerson.get(month);
    if (!byPerson) {
      byPerson = new Map(this.byMonth.get(month)?.map(report => [report.personId, report]));
      this.byMonthAndPerson.set(month, byPerson);
    }
    return byPerson;
  }

  listCountedReports(month: string): ServiceReport[] {
    this.byCountedMonth ??= groupBy(this.reports, report => report.countedMonth);
    return this.byCountedMonth.get(month) ?? [];
  }
}

/** Memoized on the identity of `table`, so a table must not be mutated after a lookup. */
const getIndex = weakMapMemoize((table: Table<ServiceReport>) => new ReportIndex(Object.values(table)));

/** The reports that are about `month`, by person id. */
export function getMonthReports(tables: Tables, month: string): ReadonlyMap<string, ServiceReport> {
  return getIndex(tables.serviceReports).getMonthReports(month);
}

export function findReport(tables: Tables, personId: string, month: string): ServiceReport | undefined {
  return getMonthReports(tables, month).get(personId);
}

/** The reports that the totals of `month` include, among them late reports of earlier months. */
export function listCountedReports(tables: Tables, month: string): ServiceReport[] {
  return getIndex(tables.serviceReports).listCountedReports(month);
}
