import type { ShiftSignup, ShiftSlot } from '../../api/types';
import { getTimestamp } from '../../lib/dates';
import type { Tables } from '../../sync/tables';

/** In the order in which a day lists them. */
export const SHIFT_KINDS = ['field_service_meeting', 'public_witnessing'] as const;

const WITHDRAWAL_LEAD_TIME_MS = 2 * 3_600_000;

/** A slot with its signups, oldest first. */
export interface Shift {
  slot: ShiftSlot;
  signups: ShiftSignup[];
}

/** What a person can do with a shift. The server decides by its own clock; this only predicts it. */
export type SignupStatus = 'open' | 'full' | 'started' | 'conducting' | 'signedUp' | 'withdrawalClosed';

export function countFreeSpots({ slot, signups }: Shift): number {
  return Math.max(slot.capacity - signups.length, 0);
}

export function isSignedUp({ signups }: Shift, personId: string): boolean {
  return signups.some(signup => signup.personId === personId);
}

export function isParticipant(shift: Shift, personId: string): boolean {
  return shift.slot.conductorId === personId || isSignedUp(shift, personId);
}

export function getSignupStatus(shift: Shift, personId: string, now: number, timeZone: string): SignupStatus {
  const { date, startTime, conductorId } = shift.slot;
  const timeUntilStart = getTimestamp(date, startTime, timeZone) - now;
  if (timeUntilStart <= 0) {
    return 'started';
  }
  if (isSignedUp(shift, personId)) {
    return timeUntilStart > WITHDRAWAL_LEAD_TIME_MS ? 'signedUp' : 'withdrawalClosed';
  }
  if (conductorId === personId) {
    return 'conducting';
  }
  return countFreeSpots(shift) > 0 ? 'open' : 'full';
}

/** Returns `slot`, and with `includesFollowing` also the later slots of its series. */
export function listAffectedSlots(
  slots: Tables['shiftSlots'],
  slot: ShiftSlot,
  includesFollowing: boolean,
): ShiftSlot[] {
  return includesFollowing && slot.repeatRuleId
    ? Object.values(slots).filter(
        other => other.repeatRuleId === slot.repeatRuleId && other.date >= slot.date,
      )
    : [slot];
}
