import { joinDetails } from '../../lib/text';
import { html } from './html';
import type { MeetingLines, PartLine, ScheduleLine } from './meetingLines';
import type { DocumentContext } from './page';
import type { Block, BlockGroup } from './pagination';
import { buildNamesCell, renderDraftTag } from './scheduleCells';
import { type Cell, type Column, createRowBuilder } from './table';

const COLUMNS: Column[] = [
  { weight: 62 },
  { weight: 195 },
  { weight: 100, className: 'role' },
  { weight: 157, className: 'names' },
];
const REGULAR_ROW = { className: 'overview', spacing: 1.5 };
const DENSE_ROW = { className: 'overview dense', spacing: 0 };
const START: Block = { content: html`<div class="overview-start"></div>`, height: 5.25 };
const END: Block = { content: html`<div class="overview-end"></div>`, height: 4.5 };

type OverviewLine = ScheduleLine & Partial<PartLine> & { songTitle?: string };

/** A song has no assignee, so it shares a line with the part that follows it. */
function mergeSongs(parts: PartLine[]): OverviewLine[] {
  const lines: OverviewLine[] = [];
  for (const line of parts) {
    const previous = lines.at(-1);
    if (previous?.part?.type === 'song') {
      lines[lines.length - 1] = { ...line, songTitle: joinDetails([previous.songTitle, previous.title]) };
    } else {
      lines.push(line);
    }
  }
  return lines;
}

function buildCells({ title, songTitle, roles, namesByRoom, part }: OverviewLine): Cell[] {
  const isTalk = part?.type === 'public_talk' || part?.type === 'circuit_talk';
  // Muted, so that the part's title does not read as the song's.
  const song = songTitle && html`<span class="muted">${songTitle} · </span>`;
  const titleCell = {
    content: html`${song}<span class="${isTalk ? 'strong' : !part && 'muted'}">${title}</span>`,
    text: joinDetails([songTitle, title]),
  };
  return namesByRoom.length > 0 ? [titleCell, roles, buildNamesCell(namesByRoom[0])] : [titleCell];
}

/** Builds a weekend meeting in about four lines, so that two months fit on a page. */
export function buildOverviewGroup(
  context: DocumentContext,
  lines: MeetingLines,
  isDense: boolean,
): BlockGroup {
  const { meeting, note, parts, outgoingTalks } = lines;
  const { formatDate } = context.locale;
  const buildRow = createRowBuilder(context, COLUMNS);
  const draftTag = renderDraftTag(meeting, context.locale);
  const dateCells: Cell[] = [
    { content: html`<span class="date">${formatDate(meeting.date, 'dayMonthShort')}</span>`, text: '' },
    {
      content: html`<span class="muted">${formatDate(meeting.date, 'weekdayShort')} ${meeting.time}</span>`,
      text: '',
    },
  ].slice(0, parts.length > 0 ? 2 : 1);
  const leftCells = draftTag ? [...dateCells, { content: draftTag, text: '' }] : dateCells;
  const rightCells: Cell[][] = [
    ...(note ? [[{ content: html`<b>${note}</b>`, text: note }]] : []),
    ...[...mergeSongs(parts), ...outgoingTalks].map(buildCells),
  ];
  const rows = Array.from({ length: Math.max(leftCells.length, rightCells.length) }, (_, index) =>
    buildRow([leftCells[index] ?? '', ...(rightCells[index] ?? [])], isDense ? DENSE_ROW : REGULAR_ROW),
  );
  return { header: START, blocks: [...rows, END] };
}
