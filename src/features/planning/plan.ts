import type { Duty, Meeting, MeetingKind } from '../../api/types';
import { addDays, getMonth } from '../../lib/dates';
import { getCongregation } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { createOccurrenceLister } from '../duties/dutyDates';
import { buildMissingDuties } from '../duties/templates';
import { applySettings } from '../schedules/meetingSettings';
import { buildMeetingFromTemplate, type MeetingWithParts } from '../schedules/templates';
import type { AutoAssignScope } from './autoAssign';

/** The records to create, and what to auto-assign once they exist. */
export interface Plan extends AutoAssignScope {
  newMeetings?: MeetingWithParts[];
  newDuties?: Duty[];
}

/** Returns the meetings of `weekStarts`: the stored ones, and the template where none exists. */
export function listRangeMeetings(
  tables: Tables,
  weekStarts: string[],
  kinds: readonly MeetingKind[],
): { meeting: Meeting; template?: MeetingWithParts }[] {
  const congregation = getCongregation(tables);
  const storedMeetings = Object.values(tables.meetings);
  return weekStarts.flatMap(weekStart =>
    kinds.map(kind => {
      const stored = storedMeetings.find(meeting => meeting.weekStart === weekStart && meeting.kind === kind);
      if (stored) {
        return { meeting: stored };
      }
      const template = buildMeetingFromTemplate(congregation, weekStart, kind);
      return { meeting: template.meeting, template };
    }),
  );
}

/** Plans the meetings that are on `today` or later. New midweek meetings get `classroomCount` classrooms. */
export function planMeetings(
  tables: Tables,
  weekStarts: string[],
  kinds: MeetingKind[],
  today: string,
  classroomCount = 0,
): Plan {
  const entries = listRangeMeetings(tables, weekStarts, kinds).filter(({ meeting }) => meeting.date >= today);
  return {
    newMeetings: entries
      .flatMap(({ template }) => template ?? [])
      .map(template =>
        template.meeting.kind === 'midweek' ? applySettings(template, { classroomCount }) : template,
      ),
    meetingIds: entries.map(({ meeting }) => meeting.id),
  };
}

/** Plans the duties that have a date on `today` or later and that `isIncluded` accepts. */
export function planDuties(
  tables: Tables,
  weekStarts: string[],
  today: string,
  isIncluded: (duty: Duty) => boolean = () => true,
): Plan {
  const newDuties = buildMissingDuties(tables, weekStarts);
  const listOccurrences = createOccurrenceLister(tables);
  const duties = [...Object.values(tables.duties), ...newDuties].filter(
    duty =>
      weekStarts.includes(duty.weekStart) &&
      isIncluded(duty) &&
      listOccurrences(duty).some(({ date }) => date >= today),
  );
  return { newDuties, dutyIds: duties.map(({ id }) => id) };
}

/** Returns the month that holds most days of the week. */
export function getWeekMonth(weekStart: string): string {
  return getMonth(addDays(weekStart, 3));
}
