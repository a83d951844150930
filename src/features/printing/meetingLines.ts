import type { Meeting, Part } from '../../api/types';
import type { Locale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { groupBy } from '../../lib/collections';
import { joinDetails } from '../../lib/text';
import { getPersonName } from '../people/selectors';
import {
  type AgendaItem,
  buildAgenda,
  getAgendaItemTitle,
  getRoomName,
  isMeetingHeld,
} from '../schedules/agenda';
import { PART_TYPES, type Section } from '../schedules/partTypes';
import { listPositions } from '../schedules/positions';
import type { DocumentContext } from './page';

export type ScheduleContext = Pick<DocumentContext, 'tables' | 'locale'>;

/** One line of a printed or shared schedule. */
export interface ScheduleLine {
  title: string;
  /** "Student / Assistant". Empty where the title implies the role. */
  roles: string;
  /** The names of each room, main hall first. An open position is "". */
  namesByRoom: string[][];
}

export interface PartLine extends ScheduleLine {
  part: Part;
  section: Section;
  startTime: string;
  /** "10 min". Empty for a song. */
  duration: string;
}

/** A meeting in the congregation's language, for the PDF and for the plain text. */
export interface MeetingLines {
  meeting: Meeting;
  dateText: string;
  /** The Bible reading and the special type; for a meeting that is not held, the reason. */
  note: string;
  /** Absent at the weekend, where the opening line names the chairman. */
  chairman?: ScheduleLine;
  counselors: ScheduleLine[];
  parts: PartLine[];
  outgoingTalks: ScheduleLine[];
}

function describeNames(
  { tables, locale }: ScheduleContext,
  meeting: Meeting,
  part: Part,
): Omit<ScheduleLine, 'title'> {
  const positions = listPositions(meeting, part);
  const namesByRoom = [...groupBy(positions, position => position.room).values()].map(roomPositions =>
    roomPositions.map(position => getPersonName(tables.people, position.personId, locale)),
  );
  const roleNames = new Set(positions.map(position => position.role.name));
  if (part.speakerExternal) {
    const visitor = part.externalCongregation
      ? `${part.speakerExternal} (${part.externalCongregation})`
      : part.speakerExternal;
    namesByRoom[0] = [visitor, ...(namesByRoom[0] ?? [])];
  }
  if (meeting.kind === 'midweek') {
    roleNames.delete('speaker');
  }
  const shownRoles =
    part.speakerExternal && meeting.kind === 'weekend'
      ? (['speaker', ...roleNames] as const)
      : [...roleNames];
  return { roles: shownRoles.map(name => locale.t(`schedules.roles.${name}`)).join(' / '), namesByRoom };
}

function appendOutlineNumber(title: string, { outlineNumber }: Part, { t }: Locale): string {
  return joinDetails([
    title,
    outlineNumber !== null && t('schedules.numberedOutline', { number: outlineNumber }),
  ]);
}

function describePart(context: ScheduleContext, meeting: Meeting, item: AgendaItem): PartLine {
  const { locale } = context;
  const { part, section, startTime } = item;
  // The overseer's talk has no section heading that would name it.
  const typeName = part.type === 'circuit_talk' && part.title && locale.t('schedules.partTypes.circuit_talk');
  return {
    part,
    section,
    startTime,
    title: appendOutlineNumber(joinDetails([typeName, getAgendaItemTitle(item, locale.t)]), part, locale),
    duration: PART_TYPES[part.type].hasSong ? '' : locale.t('common.minutes', { minutes: part.minutes }),
    // The meeting's heading names the chairman, who gives the opening comments.
    ...(part.type === 'opening_comments'
      ? { roles: '', namesByRoom: [] }
      : describeNames(context, meeting, part)),
  };
}

function describeOutgoingTalk(context: ScheduleContext, meeting: Meeting, part: Part): ScheduleLine {
  const title = appendOutlineNumber(
    joinDetails([part.externalCongregation, part.title]),
    part,
    context.locale,
  );
  const typeName = context.locale.t('schedules.partTypes.outgoing_talk');
  return { ...describeNames(context, meeting, part), title: joinDetails([typeName, title]) };
}

function describeNote(meeting: Meeting, { t }: Locale): string {
  const typeName = meeting.type !== 'regular' && t(`schedules.meetingTypes.${meeting.type}`);
  return isMeetingHeld(meeting)
    ? joinDetails([meeting.bibleReading, typeName])
    : joinDetails([
        t('printing.noMeeting'),
        meeting.type !== 'cancelled' && typeName,
        meeting.noMeetingReason,
      ]);
}

export function describeMeeting(context: ScheduleContext, meeting: Meeting): MeetingLines {
  const { tables, locale } = context;
  const { items, chairmanId, counselorPart, outgoingTalks } = buildAgenda(meeting, tables.parts);
  const isHeld = isMeetingHeld(meeting);
  const counselorPositions = isHeld && counselorPart ? listPositions(meeting, counselorPart) : [];
  const hasChairman = isHeld && items.some(({ part }) => part.type === 'opening_comments');
  return {
    meeting,
    dateText: capitalizeText(locale.formatDate(meeting.date, 'weekdayDayMonth')),
    note: describeNote(meeting, locale),
    chairman: hasChairman
      ? {
          title: locale.t('schedules.roles.chairman'),
          roles: '',
          namesByRoom: [[getPersonName(tables.people, chairmanId, locale)]],
        }
      : undefined,
    counselors: counselorPositions.map(({ room, personId }) => ({
      title: joinDetails([locale.t('schedules.roles.counselor'), getRoomName(room, locale.t)]),
      roles: '',
      namesByRoom: [[getPersonName(tables.people, personId, locale)]],
    })),
    parts: isHeld ? items.map(item => describePart(context, meeting, item)) : [],
    outgoingTalks: isHeld ? outgoingTalks.map(part => describeOutgoingTalk(context, meeting, part)) : [],
  };
}

/** Returns the section that the line at `index` starts, if it starts one that has a heading. */
export function getStartedSection(parts: PartLine[], index: number): Section | undefined {
  const { section } = parts[index];
  return section !== 'opening' && section !== parts[index - 1]?.section ? section : undefined;
}
