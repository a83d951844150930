import { createNextState } from '@reduxjs/toolkit';

import { putRecords, type Tables } from '../../sync/tables';
import { getTestCongregation } from '../../testing/renderScreen';
import { addShift, resetSchedule } from '../../testing/schedule';
import { listDemoReminders, reconcileDemoReminders } from './demoReminders';

const { tables: demoTables, publisherId: personId } = getTestCongregation();
const MONDAY = Date.parse('2027-01-11T09:00:00Z');

/** Stores the reminder of a shift on Saturday at 09:00 UTC, applies `edit`, and reconciles at `now`. */
function listFireTimes(edit: (tables: Tables) => unknown, now = MONDAY): string[] {
  const tables = createNextState(demoTables, draft => {
    resetSchedule(draft);
    addShift(draft, personId);
    putRecords(draft.reminders, listDemoReminders(draft, personId, MONDAY));
    edit(draft);
  });
  return Object.values(reconcileDemoReminders(tables, [personId], now)).map(({ fireAt }) => fireAt);
}

function setLeadTime(tables: Tables, reminderHours: number): void {
  tables.notificationSettings[personId] = { id: personId, reminderHours, mutedCategories: [] };
}

it('moves a reminder to a new lead time', () => {
  expect(listFireTimes(tables => setLeadTime(tables, 2))).toEqual(['2027-01-16T07:00:00.000Z']);
});

it('skips a reminder that a new lead time puts in the past', () => {
  expect(listFireTimes(tables => setLeadTime(tables, 168))).toEqual([]);
});

it('keeps a reminder that has fired', () => {
  const fridayNoon = Date.parse('2027-01-15T12:00:00Z');

  expect(listFireTimes(tables => setLeadTime(tables, 48), fridayNoon)).toEqual(['2027-01-15T09:00:00.000Z']);
});

it('removes the reminder of a withdrawn signup', () => {
  expect(listFireTimes(tables => (tables.shiftSignups = {}))).toEqual([]);
});
