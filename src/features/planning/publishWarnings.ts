import type { Meeting } from '../../api/types';
import type { Translate } from '../../i18n';
import type { Tables } from '../../sync/tables';
import { isDutyOpen, listMeetingDuties } from '../duties/dutyTypes';
import { isMeetingHeld } from '../schedules/agenda';
import { countAssignments } from './plannerMonth';
import type { Conflict } from './rules';

/** Lists what an elder should know before publishing `meetings`, which also releases their duties. */
export function listPublishWarnings(
  meetings: Meeting[],
  tables: Tables,
  conflicts: Map<string, Conflict>,
  t: Translate,
): string[] {
  const parts = countAssignments(meetings, tables, conflicts);
  // A duty at both meetings of a week counts once.
  const duties = [
    ...new Set(meetings.filter(isMeetingHeld).flatMap(meeting => listMeetingDuties(tables.duties, meeting))),
  ];
  const warnings = [
    ['openWarning', parts.openCount],
    ['openDutyWarning', duties.filter(isDutyOpen).length],
    ['conflictWarning', parts.conflictCount + duties.filter(({ id }) => conflicts.has(id)).length],
  ] as const;
  return warnings
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`planning.publish.${key}`, { count }));
}

/** Returns the text of a confirmation: `warnings` as a list, then `message`. */
export function prependWarnings(warnings: string[], message: string): string {
  const list = warnings.map(warning => `• ${warning}`).join('\n');
  return list ? `${list}\n\n${message}` : message;
}
