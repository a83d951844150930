import type { Person } from '../../api/types';
import { findRecord, type Tables } from '../../sync/tables';
import { listMonthsUntil } from './months';
import { listReporters } from './reporters';
import { getMonthReports } from './reportIndex';

export const ACTIVITY_MONTH_COUNT = 6;

export type ActivityStatus = 'active' | 'irregular' | 'inactive';

interface Activity {
  person: Person;
  status: ActivityStatus;
  participatedMonthCount: number;
  /** Of the six months, those in which the person was a publisher. */
  monthCount: number;
}

function getActivityStatus(participatedMonthCount: number, monthCount: number): ActivityStatus {
  if (participatedMonthCount === 0) {
    return 'inactive';
  }
  return participatedMonthCount < monthCount ? 'irregular' : 'active';
}

/** Each publisher's activity over the six months that end with `month`. Keeps the order of `people`. */
export function listActivities(tables: Tables, month: string, people?: Person[]): Activity[] {
  const months = listMonthsUntil(month, ACTIVITY_MONTH_COUNT).map(windowMonth => ({
    month: windowMonth,
    reports: getMonthReports(tables, windowMonth),
  }));
  return listReporters(tables, month, people).map(({ person }) => {
    const publisherSince = findRecord(tables.profiles, person.id)?.publisherSince ?? '';
    const publisherMonths = months.filter(entry => entry.month >= publisherSince);
    const monthCount = publisherMonths.length;
    const participatedMonthCount = publisherMonths.filter(
      ({ reports }) => reports.get(person.id)?.participated,
    ).length;
    return {
      person,
      status: getActivityStatus(participatedMonthCount, monthCount),
      participatedMonthCount,
      monthCount,
    };
  });
}

/** Irregular publishers are also among the active ones. */
export function filterByStatus(activities: Activity[], status: ActivityStatus): Activity[] {
  return activities.filter(
    activity => activity.status === status || (status === 'active' && activity.status === 'irregular'),
  );
}
