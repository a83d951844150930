import { isMeetingHeld } from '../schedules/agenda';
import { html } from './html';
import {
  getRoomName,
  getStartedSection,
  type MeetingLines,
  type PartLine,
  type ScheduleLine,
} from './meetingLines';
import type { DocumentContext } from './page';
import type { Block, BlockGroup } from './pagination';
import { buildNamesCell, DENSE_ROW, REGULAR_ROW, renderDraftTag } from './scheduleCells';
import { type Cell, type Column, createRowBuilder, joinBlocks, type MarkupCell } from './table';

const TIME_WEIGHT = 35;

/** By the number of auxiliary classrooms. Names take the role's place in the widest layout. */
const COLUMN_WEIGHTS = [
  { title: 218, role: 100, names: 161 },
  { title: 185, role: 0, names: 147 },
  { title: 164, role: 0, names: 105 },
];

function getLayout({ meeting }: MeetingLines): {
  titleWeight: number;
  roleColumns: Column[];
  nameColumns: Column[];
} {
  const { title, role, names } = COLUMN_WEIGHTS[meeting.classroomCount];
  return {
    titleWeight: title,
    roleColumns: role > 0 ? [{ weight: role, className: 'role' }] : [],
    nameColumns: Array(meeting.classroomCount + 1).fill({ weight: names, className: 'names' }),
  };
}

/** Builds the date, with the Bible reading and the chairman. It repeats if a meeting needs a second page. */
function buildHeading(context: DocumentContext, lines: MeetingLines): Block {
  const { meeting, dateText, note, chairmanName } = lines;
  const { role, names } = COLUMN_WEIGHTS[0];
  const buildRow = createRowBuilder(context, [
    { weight: TIME_WEIGHT + COLUMN_WEIGHTS[0].title + role / 3 },
    { weight: (role * 2) / 3, className: 'role' },
    { weight: names, className: 'names' },
  ]);
  const draftTag = renderDraftTag(meeting, context.locale);
  const dateCell = {
    content: html`<span class="date">${dateText}</span> <span class="muted">${note}</span> ${draftTag}`,
    // The date is half as large again as the rest of the line.
    text: `${dateText} ${dateText.slice(0, dateText.length / 2)} ${note} ${draftTag ? context.locale.t('schedules.draft') : ''}`,
  };
  const chairmanCells =
    chairmanName === undefined
      ? []
      : [context.locale.t('schedules.roles.chairman'), buildNamesCell([chairmanName])];
  const className = isMeetingHeld(meeting) ? 'meeting-heading' : 'meeting-heading not-held';
  return buildRow([dateCell, ...chairmanCells], {
    className,
    lineHeight: 16.5,
    spacing: isMeetingHeld(meeting) ? 12.75 : 16.5,
  });
}

/** Builds a meeting part by part, with start times, section bands and a column of names for each room. */
export function buildAgendaGroup(
  context: DocumentContext,
  lines: MeetingLines,
  isDense: boolean,
): BlockGroup {
  const { locale } = context;
  const { titleWeight, roleColumns, nameColumns } = getLayout(lines);
  const buildRow = createRowBuilder(context, [
    { weight: TIME_WEIGHT, className: 'muted' },
    { weight: titleWeight },
    ...roleColumns,
    ...nameColumns,
  ]);
  const buildBandRow = createRowBuilder(context, [
    { weight: TIME_WEIGHT + titleWeight },
    ...roleColumns,
    ...nameColumns,
  ]);

  function buildLine(line: ScheduleLine & Partial<PartLine>): Block {
    const { startTime = '', title, duration, roles, namesByRoom } = line;
    const suffix = duration ? `(${duration})` : '';
    const titleCell = {
      content: html`${title} <span class="muted">${suffix}</span>`,
      text: `${title} ${suffix}`,
    };
    const nameCells = namesByRoom.map(names => buildNamesCell(names));
    const assigneeCells = roleColumns.length > 0 ? [roles, ...nameCells] : appendRoles(nameCells, roles);
    return buildRow(
      [startTime, titleCell, ...(nameCells.length > 0 ? assigneeCells : [])],
      isDense ? DENSE_ROW : REGULAR_ROW,
    );
  }

  function buildBand(section: string, label: string): Block {
    const hasRooms = lines.parts.some(line => line.section === section && line.namesByRoom.length > 1);
    const roomNames = hasRooms ? nameColumns.map((_column, room) => getRoomName(room, locale)) : [];
    return buildBandRow([label.toUpperCase(), ...roomNames], {
      className: `band ${section}`,
      fontSize: 9.5,
      lineHeight: 12,
      spacing: 6,
    });
  }

  const partBlocks = lines.parts.map((line, index) => {
    const section = getStartedSection(lines.parts, index);
    return section
      ? joinBlocks([buildBand(section, locale.t(`schedules.sections.${section}`)), buildLine(line)])
      : buildLine(line);
  });
  return {
    header: buildHeading(context, lines),
    blocks: [...lines.counselors.map(buildLine), ...partBlocks, ...lines.outgoingTalks.map(buildLine)],
  };
}

/** Without a role column, the roles follow the names of a part that is held in the main hall only. */
function appendRoles(nameCells: MarkupCell[], roles: string): Cell[] {
  return nameCells.length === 1
    ? nameCells.map(({ content, text }) => ({
        content: html`${content}&nbsp;<span class="role">${roles}</span>`,
        text: `${text} ${roles}`,
      }))
    : nameCells;
}
