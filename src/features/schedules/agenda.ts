import type { Meeting, Part } from '../../api/types';
import type { Translate } from '../../i18n';
import { addMinutes } from '../../lib/dates';
import type { Table } from '../../sync/tables';
import { PART_TYPES, type Section } from './partTypes';
import { listPositions } from './positions';

export const STANDARD_MEETING_MINUTES = 105;
const COUNSEL_MINUTES = 1;

export interface AgendaItem {
  part: Part;
  section: Section;
  startTime: string;
  /** Absent for songs and comments. */
  number?: number;
}

/** A meeting as screens and documents show it. */
export interface Agenda {
  meeting: Meeting;
  items: AgendaItem[];
  chairmanId: string | null;
  /** Holds the counselor of each auxiliary classroom. */
  counselorPart?: Part;
  outgoingTalks: Part[];
  totalMinutes: number;
  endTime: string;
}

export function isMeetingHeld(meeting: Meeting): boolean {
  return meeting.type === 'regular' || meeting.type === 'circuit_visit';
}

export function listMeetingParts(meeting: Meeting, parts: Table<Part>): Part[] {
  return meeting.partOrder.flatMap(partId => parts[partId] ?? []);
}

/** The middle song opens the section that follows it; other parts without a section continue the previous one. */
function getSection(part: Part, nextPart: Part | undefined, previousSection: Section): Section {
  const openedSection = part.type === 'song' && nextPart ? PART_TYPES[nextPart.type].section : undefined;
  return PART_TYPES[part.type].section ?? openedSection ?? previousSection;
}

export function buildAgenda(meeting: Meeting, partTable: Table<Part>): Agenda {
  const parts = listMeetingParts(meeting, partTable);
  const timedParts = parts.filter(({ type }) => type !== 'counselor' && type !== 'outgoing_talk');
  const items: AgendaItem[] = [];
  let totalMinutes = 0;
  let numberedCount = 0;

  timedParts.forEach((part, index) => {
    const { isNumbered, isStudentPart } = PART_TYPES[part.type];
    numberedCount += Number(isNumbered ?? false);
    items.push({
      part,
      section: getSection(part, timedParts[index + 1], items.at(-1)?.section ?? 'opening'),
      startTime: addMinutes(meeting.time, totalMinutes),
      number: isNumbered ? numberedCount : undefined,
    });
    totalMinutes += part.minutes + (isStudentPart ? COUNSEL_MINUTES : 0);
  });

  return {
    meeting,
    items,
    chairmanId: parts.find(({ type }) => PART_TYPES[type].assignee?.name === 'chairman')?.assigneeId ?? null,
    counselorPart: parts.find(({ type }) => type === 'counselor'),
    outgoingTalks: parts.filter(({ type }) => type === 'outgoing_talk'),
    totalMinutes,
    endTime: addMinutes(meeting.time, Math.max(totalMinutes, STANDARD_MEETING_MINUTES)),
  };
}

export function countOpenPositions({ meeting, items, counselorPart, outgoingTalks }: Agenda): number {
  const parts = [
    ...items.map(({ part }) => part),
    ...outgoingTalks,
    ...(counselorPart ? [counselorPart] : []),
  ];
  const positions = isMeetingHeld(meeting) ? parts.flatMap(part => listPositions(meeting, part)) : [];
  return positions.filter(({ personId }) => !personId).length;
}

/** Returns the typed title, or else the type's name, with the song's number where there is one. */
export function getPartTitle(part: Part, t: Translate): string {
  if (!part.title && part.songNumber !== null && PART_TYPES[part.type].hasSong) {
    return t(part.type === 'song' ? 'schedules.numberedSong' : 'schedules.numberedSongAndPrayer', {
      number: part.songNumber,
    });
  }
  return part.title || t(`schedules.partTypes.${part.type}`);
}

export function getRoomName(room: number, t: Translate): string {
  return room === 0 ? t('schedules.rooms.main') : t('schedules.rooms.classroom', { number: room });
}

export function getAgendaItemTitle({ part, number }: AgendaItem, t: Translate): string {
  return number ? `${number}. ${getPartTitle(part, t)}` : getPartTitle(part, t);
}
