import type { Duty } from '../../api/types';
import { addDays, countDaysBetween } from '../../lib/dates';
import { deriveId } from '../../lib/ids';
import { getCongregation } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { type DutyTiming, type DutyType, listWeekDuties } from './dutyTypes';

const DEFAULT_TYPES: DutyType[] = [
  'attendant',
  'attendant',
  'sound',
  'microphone',
  'microphone',
  'platform',
  'video',
  'cleaning',
];
const SATURDAY_OFFSET = 5;

/** Both meetings, or Saturday morning for cleaning. */
export function getDefaultTiming(type: DutyType, weekStart: string): DutyTiming {
  return type === 'cleaning'
    ? { meetingKinds: [], date: addDays(weekStart, SATURDAY_OFFSET), time: '09:00' }
    : { meetingKinds: ['midweek', 'weekend'], date: null, time: null };
}

/** Returns the types and timing of the latest earlier week that has duties, or else the defaults. */
function getLayout(tables: Tables, weekStart: string): (DutyTiming & { type: DutyType })[] {
  const previousWeekStart = Object.values(tables.duties).reduce(
    (latest, duty) => (duty.weekStart < weekStart && duty.weekStart > latest ? duty.weekStart : latest),
    '',
  );
  if (!previousWeekStart) {
    return DEFAULT_TYPES.map(type => ({ type, ...getDefaultTiming(type, weekStart) }));
  }
  return listWeekDuties(tables.duties, previousWeekStart).map(({ type, meetingKinds, date, time }) => ({
    type,
    meetingKinds,
    date: date && addDays(date, countDaysBetween(previousWeekStart, weekStart)),
    time,
  }));
}

/** Builds open duties, with the same ids on every phone, for those of `weekStarts` that have none. */
export function buildMissingDuties(tables: Tables, weekStarts: string[]): Duty[] {
  const startedWeeks = new Set(Object.values(tables.duties).map(duty => duty.weekStart));
  const congregationId = getCongregation(tables).id;
  return weekStarts
    .filter(weekStart => !startedWeeks.has(weekStart))
    .flatMap(weekStart =>
      getLayout(tables, weekStart).map((layout, index) => ({
        id: deriveId(congregationId, `duty:${weekStart}:${index}`),
        weekStart,
        ...layout,
        personId: null,
        groupId: null,
      })),
    );
}
