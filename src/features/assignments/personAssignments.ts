import type { Duty, Meeting, Part, ShiftSlot } from '../../api/types';
import { groupBy, sortBy } from '../../lib/collections';
import { addMinutes } from '../../lib/dates';
import { findRecord, type Tables } from '../../sync/tables';
import { buildAgenda, isMeetingHeld, listMeetingParts } from '../schedules/agenda';
import { getPositionId, listPositions, type Position } from '../schedules/positions';

/** Cleaning stores no end time, so this is its assumed duration. */
const CLEANING_MINUTES = 60;

interface AssignmentBase {
  /** Unique among one person's assignments, unlike `targetId`: a duty can cover both meetings. */
  key: string;
  /** The id of the part, duty or shift slot. */
  targetId: string;
  date: string;
  time: string;
  endTime: string;
  /** True at an unpublished meeting, which only elders sync. */
  isDraft: boolean;
}

export type Assignment = AssignmentBase &
  (
    | { targetType: 'part'; meeting: Meeting; part: Part; position: Position }
    /** Cleaning has no `meeting`. */
    | { targetType: 'duty'; meeting?: Meeting; duty: Duty }
    | { targetType: 'shift'; meeting?: undefined; slot: ShiftSlot; isConductor: boolean }
  );

export type AssignmentTables = Pick<
  Tables,
  'people' | 'groups' | 'meetings' | 'parts' | 'duties' | 'shiftSlots' | 'shiftSignups'
>;

interface DateRange {
  fromDate?: string;
  toDate?: string;
}

function isInRange(date: string, { fromDate = date, toDate = date }: DateRange): boolean {
  return date >= fromDate && date <= toDate;
}

function listPartAssignments(tables: AssignmentTables, personId: string, meeting: Meeting): Assignment[] {
  return listMeetingParts(meeting, tables.parts).flatMap(part =>
    listPositions(meeting, part)
      .filter(position => position.personId === personId)
      .map((position): Assignment => {
        const agenda = buildAgenda(meeting, tables.parts);
        const item = agenda.items.find(candidate => candidate.part.id === part.id);
        // A chairman, a counselor and an outgoing speaker are occupied for the whole meeting.
        const startTime = position.role.name === 'chairman' ? undefined : item?.startTime;
        return {
          key: getPositionId(part.id, position),
          targetType: 'part',
          targetId: part.id,
          date: meeting.date,
          time: startTime ?? meeting.time,
          endTime: startTime ? addMinutes(startTime, part.minutes) : agenda.endTime,
          isDraft: meeting.status === 'draft',
          meeting,
          part,
          position,
        };
      }),
  );
}

function listDutyAssignments(tables: AssignmentTables, personId: string, meetings: Meeting[]): Assignment[] {
  const groupId = findRecord(tables.people, personId)?.groupId;
  const meetingsByWeek = groupBy(meetings, meeting => meeting.weekStart);
  return Object.values(tables.duties)
    .filter(duty => duty.personId === personId || (duty.groupId !== null && duty.groupId === groupId))
    .flatMap((duty): Assignment[] => {
      const target = { targetType: 'duty', targetId: duty.id, duty } as const;
      if (duty.date && duty.time) {
        const endTime = addMinutes(duty.time, CLEANING_MINUTES);
        return [{ ...target, key: duty.id, date: duty.date, time: duty.time, endTime, isDraft: false }];
      }
      return (meetingsByWeek.get(duty.weekStart) ?? [])
        .filter(meeting => duty.meetingKinds.includes(meeting.kind))
        .map(meeting => ({
          ...target,
          key: `${duty.id}:${meeting.kind}`,
          date: meeting.date,
          time: meeting.time,
          endTime: buildAgenda(meeting, tables.parts).endTime,
          isDraft: meeting.status === 'draft',
          meeting,
        }));
    });
}

function listShiftAssignments(tables: AssignmentTables, personId: string): Assignment[] {
  const joinedSlotIds = new Set(
    Object.values(tables.shiftSignups)
      .filter(signup => signup.personId === personId)
      .map(signup => signup.slotId),
  );
  return Object.values(tables.shiftSlots)
    .filter(slot => slot.conductorId === personId || joinedSlotIds.has(slot.id))
    .map(slot => ({
      key: slot.id,
      targetType: 'shift',
      targetId: slot.id,
      date: slot.date,
      time: slot.startTime,
      endTime: slot.endTime,
      isDraft: false,
      slot,
      isConductor: slot.conductorId === personId,
    }));
}

/** Lists a person's parts, duties, group cleaning and shifts in order of time. `range` is inclusive. */
export function listPersonAssignments(
  tables: AssignmentTables,
  personId: string,
  range: DateRange = {},
): Assignment[] {
  const meetings = Object.values(tables.meetings).filter(
    meeting => isMeetingHeld(meeting) && isInRange(meeting.date, range),
  );
  const assignments = [
    ...meetings.flatMap(meeting => listPartAssignments(tables, personId, meeting)),
    ...listDutyAssignments(tables, personId, meetings),
    ...listShiftAssignments(tables, personId),
  ];
  return sortBy(
    assignments.filter(({ date }) => isInRange(date, range)),
    ({ date, time }) => `${date} ${time}`,
  );
}
