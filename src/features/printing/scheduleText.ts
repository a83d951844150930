import type { Meeting } from '../../api/types';
import type { Locale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { getRoomName } from '../schedules/agenda';
import {
  describeMeeting,
  getStartedSection,
  type PartLine,
  type ScheduleContext,
  type ScheduleLine,
} from './meetingLines';

const OPEN_POSITION = '____';

function formatLine(line: ScheduleLine & Partial<PartLine>, locale: Locale): string {
  const [mainHallNames, ...classroomNames] = line.namesByRoom.map(names =>
    names.map(name => name || OPEN_POSITION).join(' / '),
  );
  const title = [line.startTime, line.title, line.duration && `(${line.duration})`].filter(Boolean).join(' ');
  // Only here does the title not imply the role.
  const role = line.part?.type === 'weekend_opening' ? `${line.roles}: ` : '';
  return [
    mainHallNames ? `${title} – ${role}${mainHallNames}` : title,
    ...classroomNames.map((names, index) => `    ${getRoomName(index + 1, locale.t)} – ${names}`),
  ].join('\n');
}

function formatMeeting(context: ScheduleContext, meeting: Meeting): string {
  const { locale } = context;
  const { t } = locale;
  const { dateText, note, chairman, counselors, parts, outgoingTalks } = describeMeeting(context, meeting);
  return [
    joinDetails([
      t(`schedules.meetingNames.${meeting.kind}`),
      dateText,
      meeting.status === 'draft' && t('schedules.draft'),
    ]),
    note,
    chairman && formatLine(chairman, locale),
    ...counselors.map(line => formatLine(line, locale)),
    ...parts.flatMap((line, index) => {
      const section = getStartedSection(parts, index);
      return [section && `\n${t(`schedules.sections.${section}`).toUpperCase()}`, formatLine(line, locale)];
    }),
    ...outgoingTalks.map(line => formatLine(line, locale)),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Writes `meetings` as plain text for a messenger. */
export function buildScheduleText(context: ScheduleContext, meetings: Meeting[]): string {
  return meetings.map(meeting => formatMeeting(context, meeting)).join('\n\n');
}
