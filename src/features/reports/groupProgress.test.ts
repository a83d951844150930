import { listGroupProgress, NO_GROUP } from './groupProgress';
import { listReporters } from './reporters';
import { buildTables } from '../../testing/reports';

it('lists the overseer’s group first and the people without a group last', () => {
  const tables = buildTables(['A', 'B', 'C']);
  tables.people.B.groupId = 'east';
  tables.people.C.groupId = 'west';
  const groups = [
    { id: 'east', name: 'East', overseerId: 'B', assistantId: null },
    { id: 'west', name: 'West', overseerId: 'C', assistantId: null },
  ];

  const progress = listGroupProgress(groups, listReporters(tables, '2026-12'), 'C');

  expect(progress.map(({ groupKey }) => groupKey)).toEqual(['west', 'east', NO_GROUP]);
});
