import { addWeeks, createCongregationTables } from '../planning/testing/workloads';
import { buildMissingDuties } from './templates';

it('repeats the duties of the latest earlier week, without their assignees', () => {
  const tables = createCongregationTables();
  const timing = { meetingKinds: [], date: '2027-01-05', time: '18:00' };
  tables.duties.a = {
    id: 'a',
    weekStart: '2027-01-04',
    type: 'cleaning',
    ...timing,
    personId: 'Ana',
    groupId: null,
  };

  expect(buildMissingDuties(tables, ['2027-01-18'])).toMatchObject([
    { date: '2027-01-19', time: '18:00', personId: null },
  ]);
});

it('builds nothing for a week that has duties', () => {
  const tables = createCongregationTables();
  addWeeks(tables, 1, { hasDuties: true });

  expect(buildMissingDuties(tables, ['2027-01-04'])).toEqual([]);
});
