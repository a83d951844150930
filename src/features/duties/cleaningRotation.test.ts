import type { Tables } from '../../sync/tables';
import { buildProposal, listChanges } from '../planning/proposal';
import { addPeople, addPerson, addWeeks, createCongregationTables } from '../planning/testing/workloads';
import { listCleaningDuties } from './cleaningRotation';

function createTablesWithGroups(...names: string[]): Tables {
  const tables = createCongregationTables();
  for (const name of names) {
    tables.groups[name] = { id: name, name, overseerId: null, assistantId: null };
    addPerson(tables, `${name} member`, {});
    tables.people[`${name} member`].groupId = name;
  }
  return tables;
}

function listAssignees(tables: Tables, dutyIds: string[]): (string | null)[] {
  return listChanges(buildProposal(tables, { dutyIds })).duties.map(
    ({ groupId, personId }) => groupId ?? personId,
  );
}

it('rotates through the groups', () => {
  const tables = createTablesWithGroups('A', 'B', 'C');
  const { dutyIds } = addWeeks(tables, 6, { hasDuties: true });

  expect(listAssignees(tables, dutyIds)).toEqual(['A', 'B', 'C', 'A', 'B', 'C']);
});

it('continues after the group that cleaned last', () => {
  const tables = createTablesWithGroups('A', 'B');
  const { dutyIds } = addWeeks(tables, 3, { hasDuties: true });
  listCleaningDuties(tables)[0].groupId = 'A';

  expect(listAssignees(tables, dutyIds)).toEqual(['B', 'A']);
});

it('skips a group without an active member', () => {
  const tables = createTablesWithGroups('A', 'B');
  tables.people['A member'].active = false;

  expect(listAssignees(tables, addWeeks(tables, 2, { hasDuties: true }).dutyIds)).toEqual(['B', 'B']);
});

it('rotates through people where people have cleaned so far', () => {
  const tables = createTablesWithGroups('A');
  addPeople(tables, 'cleaner', 3, { eligibility: ['cleaning'] });
  const { dutyIds } = addWeeks(tables, 3, { hasDuties: true });
  listCleaningDuties(tables)[0].personId = 'cleaner0';

  expect(listAssignees(tables, dutyIds)).toEqual(['cleaner1', 'cleaner2']);
});
