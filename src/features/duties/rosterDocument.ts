import type { Duty } from '../../api/types';
import { capitalizeText } from '../../i18n/format';
import { groupBy, sortBy } from '../../lib/collections';
import { getMonth } from '../../lib/dates';
import type { PdfDocument } from '../../platform/documents';
import type { Tables } from '../../sync/tables';
import { html } from '../printing/html';
import { BLANK, buildPdfDocument, type DocumentContext } from '../printing/page';
import { paginateGroups } from '../printing/pagination';
import { buildTable, type Cell } from '../printing/table';
import { createOccurrenceLister, type Occurrence } from './dutyDates';
import { DUTY_TYPES, getDutyAssigneeName } from './dutyTypes';

interface RosterEntry extends Occurrence {
  duty: Duty;
}

/** Lists each duty once for every date in `month` on which publishers see it. */
export function listRosterEntries(tables: Tables, month: string): RosterEntry[] {
  const listOccurrences = createOccurrenceLister(tables);
  const entries = Object.values(tables.duties).flatMap(duty =>
    listOccurrences(duty)
      .filter(({ date, isPublished }) => isPublished && getMonth(date) === month)
      .map(occurrence => ({ ...occurrence, duty })),
  );
  return sortBy(entries, ({ date, time, duty }) => `${date} ${time} ${duty.id}`);
}

/** One name a line, with a blank line to write on for an open duty. */
function buildNamesCell({ tables, locale }: DocumentContext, entries: RosterEntry[]): Cell {
  const names = entries.map(({ duty }) => getDutyAssigneeName(duty, tables, locale));
  return { content: html`${names.map(name => html`<div>${name || BLANK}</div>`)}`, text: names.join('\n') };
}

function groupByStart(entries: RosterEntry[]): RosterEntry[][] {
  return [...groupBy(entries, ({ date, time }) => `${date} ${time}`).values()];
}

export function buildRosterDocument(context: DocumentContext, month: string): PdfDocument {
  const { t, formatDate, formatMonth } = context.locale;
  const entries = listRosterEntries(context.tables, month);
  const meetingEntries = entries.filter(({ meetingKind }) => meetingKind);
  const types = DUTY_TYPES.filter(type => meetingEntries.some(({ duty }) => duty.type === type));
  const dateColumn = { label: t('duties.day'), weight: 4, className: 'strong' };
  const formatDay = ({ date }: RosterEntry): string =>
    capitalizeText(formatDate(date, 'weekdayDayMonthShort'));

  const meetingTable = buildTable(context, {
    title: t('duties.roster.meetings'),
    columns: [
      dateColumn,
      ...types.map(type => ({ label: t(`duties.headings.${type}`), weight: 26 / types.length })),
    ],
    rows: groupByStart(meetingEntries).map(row => [
      formatDay(row[0]),
      ...types.map(type =>
        buildNamesCell(
          context,
          row.filter(({ duty }) => duty.type === type),
        ),
      ),
    ]),
  });
  const cleaningTable = buildTable(context, {
    title: t('duties.headings.cleaning'),
    columns: [
      dateColumn,
      { label: t('duties.time'), weight: 3 },
      { label: t('duties.roster.assignee'), weight: 23 },
    ],
    rows: groupByStart(entries.filter(({ meetingKind }) => !meetingKind)).map(row => [
      formatDay(row[0]),
      row[0].time,
      buildNamesCell(context, row),
    ]),
  });

  const heading = { title: t('duties.roster.title'), period: capitalizeText(formatMonth(month)) };
  const filledTables = [meetingTable, cleaningTable].filter(({ blocks }) => blocks.length > 0);
  return buildPdfDocument(context, {
    name: `${t('duties.title')} ${month}`,
    sections: [paginateGroups(context, heading, filledTables)],
  });
}
