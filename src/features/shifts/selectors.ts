import type { ErrorInfo } from '../../api/errors';
import { groupBy, sortBy } from '../../lib/collections';
import { createAppSelector } from '../../store/selectors';
import type { RootState } from '../../store/store';
import type { Tables } from '../../sync/tables';
import { addSignup, removeSignup, type SignupPayload } from './mutations';
import type { Shift } from './shiftRules';

/** Lists every shift in order of time. */
export function listShifts(slots: Tables['shiftSlots'], signups: Tables['shiftSignups']): Shift[] {
  const signupsBySlotId = groupBy(
    sortBy(Object.values(signups), signup => Date.parse(signup.createdAt)),
    signup => signup.slotId,
  );
  return sortBy(Object.values(slots), slot => `${slot.date} ${slot.startTime} ${slot.location}`).map(
    slot => ({
      slot,
      signups: signupsBySlotId.get(slot.id) ?? [],
    }),
  );
}

export const selectShifts = createAppSelector(
  [state => state.sync.tables.shiftSlots, state => state.sync.tables.shiftSignups],
  listShifts,
);

export const selectShiftsByDate = createAppSelector([selectShifts], shifts =>
  groupBy(shifts, ({ slot }) => slot.date),
);

export function selectShift(state: RootState, slotId: string | undefined): Shift | undefined {
  return selectShifts(state).find(({ slot }) => slot.id === slotId);
}

/** Returns why the server refused the latest signup or withdrawal for the slot, while that edit is listed as failed. */
export function selectSignupError(state: RootState, slotId: string): ErrorInfo | undefined {
  return state.sync.mutations
    .filter(
      ({ type, payload }) =>
        (type === addSignup.type || type === removeSignup.type) &&
        (payload as SignupPayload).slotId === slotId,
    )
    .at(-1)?.error;
}
