import { buildProposal, listChanges, listUndoChanges } from './proposal';
import { addPeople, addWeeks, applyChanges, createCongregationTables, findPart } from './testing/workloads';

it('does not undo an assignment that someone has changed since', () => {
  const tables = createCongregationTables();
  addPeople(tables, 'reader', 2, { eligibility: ['bible_reading'] });
  const proposal = buildProposal(tables, addWeeks(tables, 1));
  applyChanges(tables, listChanges(proposal));

  findPart(tables, 'bible_reading').assigneeId = 'reader1';

  expect(listUndoChanges(proposal, tables).positions).toEqual([]);
});
