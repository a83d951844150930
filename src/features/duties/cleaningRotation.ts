import type { Duty, Group } from '../../api/types';
import type { Locale } from '../../i18n';
import { sortBy } from '../../lib/collections';
import { countDaysBetween } from '../../lib/dates';
import type { Tables } from '../../sync/tables';
import { isDutyOpen } from './dutyTypes';

interface GroupCandidate {
  group: Group;
  /** The group's closest other cleaning, earlier or later. */
  closestDate?: string;
}

export interface GroupDecision extends GroupCandidate {
  duty: Duty;
}

function getCleaningDate(duty: Duty): string {
  return duty.date ?? duty.weekStart;
}

export function listCleaningDuties(tables: Tables): Duty[] {
  return Object.values(tables.duties).filter(({ type }) => type === 'cleaning');
}

/** Lists the groups that have an active member, by name. */
export function listCleaningGroups(tables: Tables): Group[] {
  const groupIds = new Set(Object.values(tables.people).map(person => person.active && person.groupId));
  return sortBy(
    Object.values(tables.groups).filter(({ id }) => groupIds.has(id)),
    ({ name, id }) => `${name} ${id}`,
  );
}

/** Ranks `groups` for `duty`, longest wait first. */
export function rankGroups(groups: Group[], cleaningDuties: Duty[], duty: Duty): GroupCandidate[] {
  const countDaysApart = (date?: string): number =>
    date ? Math.abs(countDaysBetween(date, getCleaningDate(duty))) : Infinity;
  const candidates = groups.map(group => {
    const dates = cleaningDuties
      .filter(other => other.groupId === group.id && other.id !== duty.id)
      .map(getCleaningDate);
    return { group, closestDate: sortBy(dates.sort(), countDaysApart).at(0) };
  });
  return sortBy(candidates, ({ closestDate }) => -countDaysApart(closestDate));
}

/** Groups clean, unless there are none or the congregation mostly names people. */
export function isCleanedByGroups(tables: Tables): boolean {
  const filledDuties = listCleaningDuties(tables).filter(duty => !isDutyOpen(duty));
  const byGroupCount = filledDuties.filter(({ groupId }) => groupId).length;
  return listCleaningGroups(tables).length > 0 && byGroupCount * 2 >= filledDuties.length;
}

/** Gives each open cleaning among `dutyIds` to the group that has waited longest. */
export function rotateCleaning(tables: Tables, dutyIds: string[]): GroupDecision[] {
  if (!isCleanedByGroups(tables)) {
    return [];
  }
  const groups = listCleaningGroups(tables);
  const cleaningDuties = listCleaningDuties(tables);
  const openDuties = cleaningDuties.filter(duty => isDutyOpen(duty) && dutyIds.includes(duty.id));
  return sortBy(openDuties, duty => `${duty.date} ${duty.id}`).map(duty => {
    const [candidate] = rankGroups(groups, cleaningDuties, duty);
    cleaningDuties.push({ ...duty, groupId: candidate.group.id });
    return { duty, ...candidate };
  });
}

export function describeGroupWait(
  { closestDate }: GroupCandidate,
  duty: Duty,
  { t, formatDate }: Locale,
): string {
  if (!closestDate) {
    return t('duties.picker.neverCleaned');
  }
  const key =
    closestDate < getCleaningDate(duty) ? 'duties.picker.lastCleaned' : 'duties.picker.nextCleaning';
  return t(key, { date: formatDate(closestDate, 'dayMonthShort') });
}
