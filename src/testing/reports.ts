import { createEmptyTables, putRecords, type Tables } from '../sync/tables';
import { generateDemoCongregation } from '../features/demo/demoCongregation';
import type { PioneerEnrolment, ServiceReport } from '../features/reports/types';

const { tables: demoTables, publisherId } = generateDemoCongregation({
  now: Date.parse('2027-01-11T09:00:00Z'),
});

export function buildReport(
  personId: string,
  month: string,
  values: Partial<ServiceReport> = {},
): ServiceReport {
  return {
    id: `${personId} ${month}`,
    personId,
    month,
    countedMonth: month,
    category: 'publisher',
    participated: true,
    studies: 0,
    hours: null,
    creditHours: null,
    comment: '',
    isLate: false,
    submittedAt: '2027-01-02T10:00:00Z',
    enteredById: personId,
    ...values,
  };
}

export function buildEnrolment(
  personId: string,
  startMonth: string,
  values: Partial<PioneerEnrolment> = {},
): PioneerEnrolment {
  return {
    id: `${personId} ${startMonth}`,
    personId,
    category: 'regular',
    startMonth,
    endMonth: null,
    monthlyGoal: 50,
    ...values,
  };
}

/** A congregation of long-standing publishers, whose ids are also their last names. */
export function buildTables(personIds: string[], reports: ServiceReport[] = []): Tables {
  const tables = { ...createEmptyTables(), congregations: demoTables.congregations };
  for (const id of personIds) {
    tables.people[id] = { ...demoTables.people[publisherId], id, lastName: id, groupId: null };
    tables.profiles[id] = { ...demoTables.profiles[publisherId], id, publisherSince: '2020-01' };
  }
  putRecords(tables.serviceReports, reports);
  return tables;
}
