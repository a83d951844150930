import type { Locale } from '../../i18n';
import { groupBy, sortBy } from '../../lib/collections';
import { getMonth, getServiceYear } from '../../lib/dates';
import type { Tables } from '../../sync/tables';
import { sortByNumber } from './territoryList';
import type { Territory, TerritoryEvent } from './types';

/** The time for which one person held a territory. */
interface AssignmentPeriod {
  personId: string;
  assignedAt: string;
  workedDates: string[];
  returnedAt?: string;
}

export interface RecordEntry {
  territory: Territory;
  /** When it was last worked before the service year. */
  previouslyWorkedAt: string | undefined;
  isWorked: boolean;
  /** Those that reach into the service year, oldest first. */
  periods: AssignmentPeriod[];
}

function listPeriods(events: TerritoryEvent[]): AssignmentPeriod[] {
  const periods: AssignmentPeriod[] = [];
  for (const { action, personId, at } of sortBy(events, event => event.sequence)) {
    const period = periods.at(-1);
    if (action === 'assigned') {
      periods.push({ personId, assignedAt: at, workedDates: [] });
    } else if (action === 'worked') {
      period?.workedDates.push(at);
    } else if (period) {
      period.returnedAt = at;
    }
  }
  return periods;
}

export function getServiceYearOfDate(date: string): number {
  return getServiceYear(getMonth(date));
}

export function listRecordEntries(tables: Tables, serviceYear: number, locale: Locale): RecordEntry[] {
  const eventsByTerritory = groupBy(Object.values(tables.territoryEvents), event => event.territoryId);
  return sortByNumber(Object.values(tables.territories), locale).map(territory => {
    const periods = listPeriods(eventsByTerritory.get(territory.id) ?? []);
    const workedDates = periods.flatMap(period => period.workedDates);
    return {
      territory,
      previouslyWorkedAt: workedDates.filter(date => getServiceYearOfDate(date) < serviceYear).at(-1),
      isWorked: workedDates.some(date => getServiceYearOfDate(date) === serviceYear),
      periods: periods.filter(
        ({ assignedAt, returnedAt }) =>
          getServiceYearOfDate(assignedAt) <= serviceYear &&
          (!returnedAt || getServiceYearOfDate(returnedAt) >= serviceYear),
      ),
    };
  });
}
