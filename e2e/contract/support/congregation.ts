import type { DemoCongregation } from '../../../src/features/demo/demoCongregation';
import { deleteRecords } from '../../../src/sync/tables';
import { NOW, type SeededCongregation } from '../../support/fixtures';
import { Client } from './Client';

export type Clients = Record<keyof SeededCongregation['logins'], Client>;

/** Drops the records before November 2026, which make up most of a seed and of a full sync. */
export function dropHistory({ tables }: DemoCongregation): void {
  const firstMonth = '2026-11';
  deleteRecords(tables.serviceReports, report => report.month < firstMonth);
  deleteRecords(tables.attendanceCounts, count => count.date < firstMonth);
  deleteRecords(tables.meetings, meeting => meeting.weekStart < firstMonth);
  deleteRecords(tables.parts, part => part.weekStart < firstMonth);
  deleteRecords(tables.duties, duty => duty.weekStart < firstMonth);
}

export async function openClients({ logins }: SeededCongregation): Promise<Clients> {
  const [admin, elder, publisher] = await Promise.all(
    [logins.admin, logins.elder, logins.publisher].map(login => Client.open({ ...login, now: NOW })),
  );
  return { admin, elder, publisher };
}
