import type { Duty, Meeting, MeetingKind } from '../../api/types';
import { sortBy } from '../../lib/collections';
import { getCongregation } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { isMeetingHeld } from '../schedules/agenda';
import { getDefaultStart } from '../schedules/templates';

export interface Occurrence {
  date: string;
  time: string;
  /** Absent for cleaning. */
  meetingKind?: MeetingKind;
  /** True if publishers see it. */
  isPublished: boolean;
}

export function getMeetingKey(weekStart: string, kind: MeetingKind): string {
  return `${weekStart}:${kind}`;
}

/**
 * Returns a function that lists when a duty is done, in date order. A meeting that nobody has
 * created yet counts at its usual time; one that is not held does not count.
 */
export function createOccurrenceLister(tables: Tables): (duty: Duty) => Occurrence[] {
  const congregation = getCongregation(tables);
  const meetings = new Map<string, Meeting>(
    Object.values(tables.meetings).map(meeting => [getMeetingKey(meeting.weekStart, meeting.kind), meeting]),
  );

  return ({ weekStart, meetingKinds, date, time }) => {
    if (date && time) {
      return [{ date, time, isPublished: true }];
    }
    const occurrences = meetingKinds.flatMap(meetingKind => {
      const meeting = meetings.get(getMeetingKey(weekStart, meetingKind));
      const start = meeting ?? getDefaultStart(congregation, weekStart, meetingKind);
      return meeting && !isMeetingHeld(meeting)
        ? []
        : [{ date: start.date, time: start.time, meetingKind, isPublished: meeting?.status === 'published' }];
    });
    return sortBy(occurrences, occurrence => occurrence.date);
  };
}
