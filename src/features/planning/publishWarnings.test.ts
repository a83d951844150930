import { getLocale } from '../../i18n';
import type { Tables } from '../../sync/tables';
import { listPublishWarnings } from './publishWarnings';
import type { Conflict } from './rules';
import { addWeeks, createCongregationTables } from './testing/workloads';

let tables: Tables;

// A week whose meetings have no parts, with seven open meeting duties and open cleaning.
beforeEach(() => {
  tables = createCongregationTables();
  addWeeks(tables, 1, { kinds: ['midweek', 'weekend'], hasDuties: true });
  tables.parts = {};
});

function listWarnings(conflicts = new Map<string, Conflict>()): string[] {
  return listPublishWarnings(Object.values(tables.meetings), tables, conflicts, getLocale('en').t);
}

it('counts each open meeting duty once, and no cleaning', () => {
  expect(listWarnings()).toEqual(['7 duties are still open.']);
});

it('ignores the duties of meetings that are not held', () => {
  Object.values(tables.meetings).forEach(meeting => (meeting.type = 'assembly'));

  expect(listWarnings()).toEqual([]);
});

it('counts a duty whose person is away', () => {
  const absence = { id: 'trip', personId: 'Ivo', startDate: '2027-01-04', endDate: '2027-01-10', note: '' };
  const [dutyId] = Object.keys(tables.duties);

  expect(listWarnings(new Map([[dutyId, { type: 'away', absence }]]))).toContain(
    '1 assignment is for someone who is away or booked twice.',
  );
});
