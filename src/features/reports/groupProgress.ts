import type { Group, Person } from '../../api/types';
import { groupBy } from '../../lib/collections';
import type { Reporter } from './reporters';

/** A group's id, or one of these two, selects the people of a list. */
export const ALL_GROUPS = 'all';
export const NO_GROUP = 'none';

export interface GroupProgress {
  groupKey: string;
  /** Undefined for the people without a group. */
  group: Group | undefined;
  reporters: Reporter[];
}

export function filterByGroup(people: Person[], groupKey: string): Person[] {
  return groupKey === ALL_GROUPS
    ? people
    : people.filter(person => (person.groupId ?? NO_GROUP) === groupKey);
}

/** The groups that the viewer leads, then the other `groups`, then the people without one. Omits empty ones. */
export function listGroupProgress(groups: Group[], reporters: Reporter[], viewerId: string): GroupProgress[] {
  const reportersByGroup = groupBy(reporters, ({ person }) => person.groupId ?? NO_GROUP);
  const isLedByViewer = (group: Group): boolean => [group.overseerId, group.assistantId].includes(viewerId);
  return [...groups.filter(isLedByViewer), ...groups.filter(group => !isLedByViewer(group)), undefined]
    .map(group => {
      const groupKey = group?.id ?? NO_GROUP;
      return { groupKey, group, reporters: reportersByGroup.get(groupKey) ?? [] };
    })
    .filter(progress => progress.reporters.length > 0);
}
