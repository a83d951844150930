import type { Duty, MeetingKind, Part, PartType, ShiftSlot } from '../api/types';
import { getCongregation } from '../store/selectors';
import { putRecords, type Tables } from '../sync/tables';
import { buildMeetingFromTemplate } from '../features/schedules/templates';

const WEEK_START = '2027-01-11';

/** Replaces the demo's schedules with one published week in which nobody is assigned. */
export function resetSchedule(tables: Tables): void {
  Object.assign(tables, { meetings: {}, parts: {}, duties: {}, shiftSlots: {}, shiftSignups: {} });
  Object.assign(tables, { declines: {}, reminders: {}, notifications: {} });
  for (const kind of ['midweek', 'weekend'] as const) {
    const { meeting, parts } = buildMeetingFromTemplate(getCongregation(tables), WEEK_START, kind);
    putRecords(tables.meetings, [{ ...meeting, status: 'published' }]);
    putRecords(tables.parts, parts);
  }
}

export function getMeeting(tables: Tables, kind: MeetingKind): Tables['meetings'][string] {
  return Object.values(tables.meetings).find(meeting => meeting.kind === kind)!;
}

export function updatePart(tables: Tables, type: PartType, changes: Partial<Part>): Part {
  return Object.assign(
    Object.values(tables.parts).find(part => part.type === type)!,
    changes,
  );
}

export function addDuty(tables: Tables, values: Partial<Duty>): void {
  const id = '00000000-0000-4000-8000-00000000d001';
  const defaults = { meetingKinds: [], date: null, time: null, personId: null, groupId: null };
  tables.duties[id] = { id, weekStart: WEEK_START, type: 'sound', ...defaults, ...values };
}

/** Signs `personId` up for public witnessing, by default on Saturday from 10:00 to 12:00. */
export function addShift(tables: Tables, personId: string, values: Partial<ShiftSlot> = {}): void {
  const slot: ShiftSlot = {
    id: '00000000-0000-4000-8000-00000000e001',
    date: '2027-01-16',
    kind: 'public_witnessing',
    location: 'Market Square',
    startTime: '10:00',
    endTime: '12:00',
    capacity: 2,
    conductorId: null,
    repeatRuleId: null,
    ...values,
  };
  const id = '00000000-0000-4000-8000-00000000e002';
  tables.shiftSlots[slot.id] = slot;
  tables.shiftSignups[id] = {
    id,
    slotId: slot.id,
    date: slot.date,
    personId,
    createdAt: '2027-01-10T09:00:00Z',
  };
}
