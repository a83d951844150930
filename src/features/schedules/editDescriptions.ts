/** Texts for the list of unsent and failed edits. */
import type { Meeting, Part } from '../../api/types';
import type { Locale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import type { Tables } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { getPartTitle } from './agenda';
import { listStoredPositions, type PartEdit } from './edits';

export function describeMeeting(meeting: Meeting | undefined, { t, formatDate }: Locale): string {
  return meeting
    ? `${t(`schedules.meetingNames.${meeting.kind}`)}, ${formatDate(meeting.date, 'dayMonthShort')}`
    : t('schedules.edits.deletedMeeting');
}

export function describeMeetingValues(values: Partial<Meeting>, { t, formatDate }: Locale): string {
  const { date, time, type, noMeetingReason, bibleReading } = values;
  return joinDetails([
    date && formatDate(date, 'weekdayDayMonthShort'),
    time,
    type && t(`schedules.meetingTypes.${type}`),
    noMeetingReason,
    bibleReading,
  ]);
}

export function describePart(part: Part | undefined, locale: Locale, tables: Tables): string {
  return part
    ? `${getPartTitle(part, locale.t)} (${describeMeeting(tables.meetings[part.meetingId], locale)})`
    : locale.t('schedules.edits.deletedPart');
}

export function describePartEdit({ changes, positions }: PartEdit, locale: Locale, tables: Tables): string {
  const { t } = locale;
  const { type, title, minutes, songNumber, outlineNumber, speakerExternal, externalCongregation } = changes;
  return joinDetails([
    type && t(`schedules.partTypes.${type}`),
    title,
    minutes !== undefined && t('common.minutes', { minutes }),
    songNumber ? t('schedules.numberedSong', { number: songNumber }) : '',
    outlineNumber ? t('schedules.numberedOutline', { number: outlineNumber }) : '',
    speakerExternal,
    externalCongregation,
    ...positions.map(
      ({ personId }) => getPersonName(tables.people, personId, locale) || t('schedules.unassigned'),
    ),
  ]);
}

export function describeCurrentPart(partId: string, locale: Locale, tables: Tables): string | undefined {
  const part = tables.parts[partId];
  const positions = part ? listStoredPositions(part).filter(position => position.personId) : [];
  return part && describePartEdit({ changes: part, positions }, locale, tables);
}
