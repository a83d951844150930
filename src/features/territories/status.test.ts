import { buildTerritory } from '../../testing/territories';
import { getDefaultDueDate, getStatus } from './status';

it.each([
  [null, 'available'],
  ['2027-01-11', 'assigned'],
  ['2027-01-10', 'overdue'],
])('gives a territory that is due on %s the status %s', (dueAt, expectedStatus) => {
  expect(getStatus(buildTerritory({ dueAt }), '2027-01-11')).toBe(expectedStatus);
});

it.each([
  ['2027-01-11', '2027-05-11'],
  ['2026-10-31', '2027-02-28'],
  ['2027-10-31', '2028-02-29'],
])('makes a territory assigned on %s due on %s', (assignedAt, expectedDueAt) => {
  expect(getDefaultDueDate(assignedAt)).toBe(expectedDueAt);
});
