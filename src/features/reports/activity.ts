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
  /** Whether the person participated, for each of the six months in which they were a publisher. */
  participation: boolean[];
}

function getActivityStatus(participation: boolean[]): ActivityStatus {
  if (!participation.includes(true)) {
    return 'inactive';
  }
  return participation.includes(false) ? 'irregular' : 'active';
}

/** Each publisher's activity over the six months that end with `month`. Keeps the order of `people`. */
export function listActivities(tables: Tables, month: string, people?: Person[]): Activity[] {
  const months = listMonthsUntil(month, ACTIVITY_MONTH_COUNT).map(windowMonth => ({
    month: windowMonth,
    reports: getMonthReports(tables, windowMonth),
  }));
  return listReporters(tables, month, people).map(({ person }) => {
    const publisherSince = findRecord(tables.profiles, person.id)?.publisherSince ?? '';
    const participation = months
      .filter(entry => entry.month >= publisherSince)
      .map(({ reports }) => reports.get(person.id)?.participated === true);
    return { person, status: getActivityStatus(participation), participation };
  });
}

/** Irregular publishers are also among the active ones. */
export function filterByStatus(activities: Activity[], status: ActivityStatus): Activity[] {
  return activities.filter(
    activity => activity.status === status || (status === 'active' && activity.status === 'irregular'),
  );
}
