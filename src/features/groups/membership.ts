import type { Group, Person } from '../../api/types';
import { findRecord, type Tables } from '../../sync/tables';

/** Predicts a move. An overseer or assistant who leaves a group also leaves that office. */
export function moveToGroup(tables: Tables, personIds: string[], groupId: string | null): void {
  for (const personId of personIds) {
    const person = findRecord(tables.people, personId);
    if (!person || person.groupId === groupId) {
      continue;
    }
    const previousGroup = findRecord(tables.groups, person.groupId);
    const office = previousGroup && getOffice(previousGroup, personId);
    if (previousGroup && office) {
      previousGroup[`${office}Id`] = null;
    }
    person.groupId = groupId;
  }
}

export function getOffice(group: Group | undefined, personId: string): 'overseer' | 'assistant' | undefined {
  return (['overseer', 'assistant'] as const).find(office => group?.[`${office}Id`] === personId);
}

/** Lists the overseer, the assistant, then the others in the order of `people`. No `group` lists the ungrouped. */
export function listGroupMembers<Item extends Person>(people: Item[], group: Group | undefined): Item[] {
  const members = people.filter(person => person.groupId === (group?.id ?? null));
  return ['overseer', 'assistant', undefined].flatMap(office =>
    members.filter(member => getOffice(group, member.id) === office),
  );
}
