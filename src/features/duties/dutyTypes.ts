import { ENUM_VALUES } from '../../api/metadata';
import type { Duty, Meeting } from '../../api/types';
import type { Locale, Translate } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { sortBy } from '../../lib/collections';
import { findRecord, type Tables } from '../../sync/tables';
import { getPersonName } from '../people/selectors';

export type DutyType = Duty['type'];

export type DutyTiming = Pick<Duty, 'meetingKinds' | 'date' | 'time'>;

export const DUTY_TYPES: readonly DutyType[] = ENUM_VALUES.DutyType;

export function getDutyName(type: DutyType, t: Translate): string {
  return t(`people.eligibility.${type}`);
}

export function isDutyOpen({ personId, groupId }: Pick<Duty, 'personId' | 'groupId'>): boolean {
  return personId === null && groupId === null;
}

/** Returns the person's or the group's name, or "" while the duty is open. */
export function getDutyAssigneeName(
  duty: Pick<Duty, 'personId' | 'groupId'>,
  tables: Tables,
  locale: Locale,
): string {
  const group = findRecord(tables.groups, duty.groupId);
  return group
    ? locale.t('duties.groupName', { name: group.name })
    : getPersonName(tables.people, duty.personId, locale);
}

/** In the order of `DUTY_TYPES`, which assigning someone does not change. */
export function listWeekDuties(duties: Tables['duties'], weekStart: string): Duty[] {
  return sortBy(
    Object.values(duties).filter(duty => duty.weekStart === weekStart),
    duty => `${DUTY_TYPES.indexOf(duty.type)} ${duty.date} ${duty.meetingKinds.join()} ${duty.id}`,
  );
}

export function listMeetingDuties(duties: Tables['duties'], { weekStart, kind }: Meeting): Duty[] {
  return Object.values(duties).filter(
    duty => duty.weekStart === weekStart && duty.meetingKinds.includes(kind),
  );
}

/** Returns "Midweek, Weekend", or "Saturday 16 January, 09:00" for cleaning. */
export function describeTiming({ meetingKinds, date, time }: DutyTiming, { t, formatDate }: Locale): string {
  return date
    ? `${capitalizeText(formatDate(date, 'weekdayDayMonth'))}, ${time}`
    : meetingKinds.map(kind => t(`schedules.kinds.${kind}`)).join(', ');
}
