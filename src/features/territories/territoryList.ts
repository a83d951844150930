import type { Locale } from '../../i18n';
import { sortBy } from '../../lib/collections';
import { filterByQuery } from '../../lib/search';
import type { Tables } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { getStatus } from './status';
import type { Territory, TerritoryStatus } from './types';

export interface TerritoryItem extends Territory {
  status: TerritoryStatus;
  assigneeName: string;
}

export type ListFilter = TerritoryStatus | 'all' | 'mine';
export type ListOrder = 'number' | 'longestUnworked';

export function sortByNumber(territories: Territory[], { compareText }: Locale): Territory[] {
  return [...territories].sort((first, second) => compareText(first.number, second.number));
}

export function buildListItems(
  territories: Tables['territories'],
  people: Tables['people'],
  today: string,
  locale: Locale,
): TerritoryItem[] {
  return sortByNumber(Object.values(territories), locale).map(territory => ({
    ...territory,
    status: getStatus(territory, today),
    assigneeName: getPersonName(people, territory.assigneeId, locale),
  }));
}

export function filterItems(items: TerritoryItem[], filter: ListFilter, viewerId: string): TerritoryItem[] {
  if (filter === 'all') {
    return items;
  }
  return items.filter(item => (filter === 'mine' ? item.assigneeId === viewerId : item.status === filter));
}

export function searchItems(items: TerritoryItem[], query: string): TerritoryItem[] {
  return filterByQuery(items, query, item => `${item.number} ${item.name} ${item.assigneeName}`);
}

/** `items` are in number order, which also breaks ties. One that was never worked is the longest unworked. */
export function orderItems(items: TerritoryItem[], order: ListOrder): TerritoryItem[] {
  return order === 'number' ? items : sortBy(items, item => item.lastWorkedAt ?? '');
}
