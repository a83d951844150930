import { preventLineBreaks } from '../../lib/text';
import { isMeetingHeld, getRoomName } from '../schedules/agenda';
import { html } from './html';
import { getStartedSection, type MeetingLines, type PartLine, type ScheduleLine } from './meetingLines';
import type { DocumentContext } from './page';
import type { Block, BlockGroup } from './pagination';
import { buildNamesCell, DENSE_ROW, REGULAR_ROW, renderDraftTag } from './scheduleCells';
import { type Cell, type Column, createRowBuilder, joinBlocks } from './table';

const TIME_COLUMN: Column = { weight: 35, className: 'muted' };
const ROLE_COLUMN: Column = { weight: 100, className: 'role' };
const defineNamesColumn = (weight: number): Column => ({ weight, className: 'names' });

/** The title column and the assignee columns, by the number of auxiliary classrooms. */
const LAYOUTS: Column[][] = [
  [{ weight: 218 }, ROLE_COLUMN, defineNamesColumn(161)],
  [{ weight: 205 }, ...[137, 137].map(defineNamesColumn)],
  [{ weight: 185 }, ...[98, 98, 98].map(defineNamesColumn)],
];
const HEADING_COLUMNS: Column[] = [{ weight: 293 }, { ...ROLE_COLUMN, weight: 60 }, defineNamesColumn(161)];

/** Builds the date and the note. It repeats if a meeting needs a second page. */
function buildHeading(
  context: DocumentContext,
  { meeting, dateText, note }: MeetingLines,
  chairman?: ScheduleLine,
): Block {
  const draftTag = renderDraftTag(meeting, context.locale);
  const draftText = draftTag ? `[${context.locale.t('schedules.draft')}]` : '';
  const dateCell = {
    content: html`<span class="date">${dateText}</span> <span class="muted">${note}</span> ${draftTag}`,
    // The date's larger type is up to half as wide again as body text.
    text: `${dateText} ${dateText.slice(dateText.length / 2)}\t${note} ${draftText}`,
  };
  const chairmanCells = chairman ? [chairman.title, buildNamesCell(chairman.namesByRoom[0])] : [];
  const spacing = isMeetingHeld(meeting)
    ? { className: 'meeting-heading', spacing: 12.75 }
    : { className: 'meeting-heading not-held', spacing: 16.5 };
  return createRowBuilder(context, HEADING_COLUMNS)([dateCell, ...chairmanCells], {
    ...spacing,
    lineHeight: 16.5,
  });
}

/** Several rooms leave no width for a role column, so the roles of a main hall part follow its names. */
function buildAssigneeCells({ roles, namesByRoom }: ScheduleLine, hasClassrooms: boolean): Cell[] {
  const cells = namesByRoom.map(names => buildNamesCell(names));
  if (cells.length !== 1) {
    return cells;
  }
  const [{ content, text }] = cells;
  return hasClassrooms
    ? [{ content: html`${content}&nbsp;<span class="role">${roles}</span>`, text: `${text}\t${roles}` }]
    : [roles, ...cells];
}

function buildTitleCell({ title, duration }: ScheduleLine & Partial<PartLine>): Cell {
  const suffix = duration ? `(${preventLineBreaks(duration)})` : '';
  return { content: html`${title} <span class="muted">${suffix}</span>`, text: `${title} ${suffix}` };
}

/** Builds a meeting part by part, with start times, section bands and a column of names for each room. */
export function buildAgendaGroup(
  context: DocumentContext,
  lines: MeetingLines,
  isDense: boolean,
): BlockGroup {
  const { locale } = context;
  const { meeting, chairman, counselors, parts, outgoingTalks } = lines;
  const hasClassrooms = meeting.classroomCount > 0;
  const [titleColumn, ...assigneeColumns] = LAYOUTS[meeting.classroomCount];
  const buildRow = createRowBuilder(context, [TIME_COLUMN, titleColumn, ...assigneeColumns]);
  const buildBandRow = createRowBuilder(context, [
    { weight: TIME_COLUMN.weight + titleColumn.weight },
    ...assigneeColumns,
  ]);

  function buildLine(line: ScheduleLine & Partial<PartLine>): Block {
    const cells = [line.startTime ?? '', buildTitleCell(line), ...buildAssigneeCells(line, hasClassrooms)];
    return buildRow(cells, isDense ? DENSE_ROW : REGULAR_ROW);
  }

  function buildPartBlock(line: PartLine, index: number): Block {
    const section = getStartedSection(parts, index);
    if (!section) {
      return buildLine(line);
    }
    const namesRooms = parts.some(other => other.section === section && other.namesByRoom.length > 1);
    const roomNames = namesRooms ? assigneeColumns.map((_column, room) => getRoomName(room, locale.t)) : [];
    const band = buildBandRow([locale.t(`schedules.sections.${section}`).toUpperCase(), ...roomNames], {
      className: `band ${section}`,
      lineHeight: 12,
      spacing: 6,
    });
    return joinBlocks([band, buildLine(line)]);
  }

  const leadingLines = hasClassrooms && chairman ? [chairman, ...counselors] : counselors;
  return {
    header: buildHeading(context, lines, hasClassrooms ? undefined : chairman),
    blocks: [...leadingLines.map(buildLine), ...parts.map(buildPartBlock), ...outgoingTalks.map(buildLine)],
  };
}
