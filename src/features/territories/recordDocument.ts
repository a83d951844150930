import type { PdfDocument } from '../../platform/documents';
import { getPersonName } from '../people/selectors';
import { buildPdfDocument, type DocumentContext } from '../printing/page';
import { paginateGroups } from '../printing/pagination';
import { buildTable, type Column, createRowBuilder, joinBlocks } from '../printing/table';
import { listRecordEntries, type RecordEntry } from './assignmentRecord';

/** More rows than this may not fit on one page, so they are not kept together. */
const MAX_JOINED_ROW_COUNT = 8;

function listRows({ tables, locale }: DocumentContext, entry: RecordEntry): string[][] {
  const formatDate = (date?: string): string => (date ? locale.formatDate(date, 'dayMonthYearShort') : '');
  const territoryCells = [entry.territory.number, entry.territory.name, formatDate(entry.previouslyWorkedAt)];
  const periodRows = entry.periods.map(period => [
    getPersonName(tables.people, period.personId, locale),
    formatDate(period.assignedAt),
    period.workedDates.map(formatDate).join(', '),
    formatDate(period.returnedAt),
  ]);
  return (periodRows.length > 0 ? periodRows : [['', '', '', '']]).map((periodCells, index) => [
    ...(index === 0 ? territoryCells : ['', '', '']),
    ...periodCells,
  ]);
}

/** Every territory with its assignments in `serviceYear`. */
export function buildRecordDocument(context: DocumentContext, serviceYear: number): PdfDocument {
  const { t } = context.locale;
  const columns: Column[] = [
    { label: t('territories.record.number'), weight: 7, className: 'strong' },
    { label: t('territories.record.territory'), weight: 18, className: 'strong' },
    { label: t('territories.record.previouslyWorked'), weight: 15, className: 'muted' },
    { label: t('territories.record.assignee'), weight: 20 },
    { label: t('territories.record.assigned'), weight: 15 },
    { label: t('territories.record.worked'), weight: 15 },
    { label: t('territories.record.returned'), weight: 15 },
  ];
  const buildRow = createRowBuilder(context, columns);
  const blocks = listRecordEntries(context.tables, serviceYear, context.locale).flatMap(entry => {
    const rows = listRows(context, entry).map(cells => buildRow(cells));
    return rows.length > MAX_JOINED_ROW_COUNT ? rows : [joinBlocks(rows)];
  });
  const heading = {
    title: t('territories.record.title'),
    period: t('territories.record.serviceYear', { year: serviceYear }),
  };
  return buildPdfDocument(context, {
    name: `${t('territories.fileName')} ${serviceYear}`,
    sections: [paginateGroups(context, heading, [{ ...buildTable(context, { columns, rows: [] }), blocks }])],
  });
}
