import type { ShiftSlot } from '../api/types';
import { getTestCongregation } from './renderScreen';
import { listShifts } from '../features/shifts/selectors';
import type { Shift } from '../features/shifts/shiftRules';
import type { Tables } from '../sync/tables';

export const SATURDAY = '2027-01-16';

/** Returns the demo's shift on Saturday. Ana fills the one at 07:30, Daniel has 10:00, and 12:00 is empty. */
export function getSaturdayShift(startTime: ShiftSlot['startTime']): Shift {
  const { shiftSlots, shiftSignups } = getTestCongregation().tables;
  return listShifts(shiftSlots, shiftSignups).filter(
    ({ slot }) => slot.date === SATURDAY && slot.startTime === startTime,
  )[0];
}

export function addWeekendAbsence(tables: Tables, personId: string): void {
  tables.absences.weekend = { id: 'weekend', personId, startDate: SATURDAY, endDate: '2027-01-17', note: '' };
}
