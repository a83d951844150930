import type { Schemas, ShiftSlot } from '../../api/types';
import { addDays, countDaysBetween } from '../../lib/dates';
import { deriveId } from '../../lib/ids';
import type { Tables } from '../../sync/tables';
import { listAffectedSlots } from './shiftRules';

export type SlotInput = Schemas['ShiftSlotInput'];
export type NewSlot = Schemas['NewShiftSlot'];

/** The server starts a series with this many slots, and then keeps it this many weeks ahead. */
const PLANNED_WEEK_COUNT = 13;

export function buildNewSlots({ id, repeatsWeekly, ...values }: NewSlot): ShiftSlot[] {
  if (!repeatsWeekly) {
    return [{ ...values, id, repeatRuleId: null }];
  }
  return Array.from({ length: PLANNED_WEEK_COUNT }, (_, index) => ({
    ...values,
    id: deriveId(id, String(index)),
    date: addDays(values.date, index * 7),
    repeatRuleId: id,
  }));
}

/** Returns the fields of `values` that differ from `slot`. The two times change together. */
function getChangedValues(slot: ShiftSlot, values: SlotInput): Partial<ShiftSlot> {
  const { location, startTime, endTime, capacity, conductorId } = values;
  return {
    ...(location !== slot.location && { location }),
    ...((startTime !== slot.startTime || endTime !== slot.endTime) && { startTime, endTime }),
    ...(capacity !== slot.capacity && { capacity }),
    ...(conductorId !== slot.conductorId && { conductorId }),
  };
}

/** Changes `tables` in place, so it must be a draft. */
export function applySlotInput(
  tables: Tables,
  slot: ShiftSlot,
  values: SlotInput,
  includesFollowing: boolean,
): void {
  const changes = getChangedValues(slot, values);
  const dayOffset = countDaysBetween(slot.date, values.date);
  for (const affectedSlot of listAffectedSlots(tables.shiftSlots, slot, includesFollowing)) {
    Object.assign(affectedSlot, changes, { date: addDays(affectedSlot.date, dayOffset) });
  }
  if (dayOffset !== 0) {
    for (const signup of Object.values(tables.shiftSignups)) {
      signup.date = tables.shiftSlots[signup.slotId]?.date ?? signup.date;
    }
  }
}
