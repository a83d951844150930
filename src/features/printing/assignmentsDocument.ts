import { capitalizeText } from '../../i18n/format';
import { groupBy } from '../../lib/collections';
import { getMonth } from '../../lib/dates';
import type { PdfDocument } from '../../platform/documents';
import type { Tables } from '../../sync/tables';
import { describeAssignment } from '../assignments/describeAssignment';
import { type Assignment, listPersonAssignments } from '../assignments/personAssignments';
import { getPersonName } from '../people/selectors';
import { html } from './html';
import { buildPdfDocument, type DocumentContext } from './page';
import { type Block, paginateGroups } from './pagination';
import { type Cell, createRowBuilder } from './table';

const FONT_SIZE = 18;
const LINE_HEIGHT = 22.5;

const STYLES = `
.large td { padding-top: 7.5pt; padding-bottom: 7.5pt; font-size: ${FONT_SIZE}pt; line-height: ${LINE_HEIGHT}pt }
h2 { padding: 15pt 0 0; font-size: 24pt; line-height: 30pt }`;

/** The list is handed to the person, so it leaves out meetings that are not published. */
export function listPrintableAssignments(tables: Tables, personId: string, today: string): Assignment[] {
  return listPersonAssignments(tables, personId, { fromDate: today }).filter(({ isDraft }) => !isDraft);
}

function buildCell(firstLine: string, secondLine: string): Cell {
  return { content: html`<b>${firstLine}</b><br />${secondLine}`, text: `${firstLine}\n${secondLine}` };
}

/** One person's upcoming assignments in large print. */
export function buildAssignmentsDocument(context: DocumentContext, personId: string): PdfDocument {
  const { tables, locale, today } = context;
  const name = getPersonName(tables.people, personId, locale);
  const buildRow = createRowBuilder(context, [{ weight: 3 }, { weight: 7 }]);

  function buildAssignmentRow(assignment: Assignment): Block {
    const { title, timeText, details } = describeAssignment(assignment, locale, tables);
    const date = capitalizeText(locale.formatDate(assignment.date, 'weekdayDayMonthShort'));
    return buildRow([buildCell(date, timeText), buildCell(title, details)], {
      className: 'large',
      fontSize: FONT_SIZE,
      lineHeight: LINE_HEIGHT,
      spacing: 15.75,
    });
  }

  const months = groupBy(listPrintableAssignments(tables, personId, today), ({ date }) => getMonth(date));
  const groups = [...months].map(([month, assignments]) => ({
    header: { content: html`<h2>${capitalizeText(locale.formatMonth(month))}</h2>`, height: 45 },
    blocks: assignments.map(buildAssignmentRow),
    canSplit: true,
  }));
  return buildPdfDocument(context, {
    name: `${today} ${name}`,
    sections: [paginateGroups(context, { title: locale.t('printing.assignments'), period: name }, groups)],
    styles: STYLES,
  });
}
