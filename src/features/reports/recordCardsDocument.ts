import type { Person } from '../../api/types';
import type { Locale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { joinDetails } from '../../lib/text';
import type { PdfDocument } from '../../platform/documents';
import { findRecord } from '../../sync/tables';
import { buildPdfDocument, type DocumentContext } from '../printing/page';
import { type BlockGroup, paginateGroups } from '../printing/pagination';
import { buildTable, type Cell } from '../printing/table';
import { describeLateness, formatMonthTitle } from './describeReport';
import { getPioneerHours } from './pioneers';
import { type CardRow, listCardRows, sumCardHours } from './recordCard';

function buildCells({ month, report }: CardRow, locale: Locale): Cell[] {
  const { t } = locale;
  const title = formatMonthTitle(month, locale);
  if (!report) {
    return [title, ''];
  }
  const { hours, creditHours } = getPioneerHours(report);
  return [
    title,
    t(report.participated ? 'common.yes' : 'common.no'),
    report.studies || '',
    report.category === 'auxiliary' ? t('common.yes') : '',
    hours ?? '',
    joinDetails([
      creditHours && t('reports.creditCount', { count: creditHours }),
      describeLateness(report, locale),
      report.comment,
    ]),
  ];
}

function buildCard(context: DocumentContext, person: Person, serviceYear: number): BlockGroup {
  const { tables, locale } = context;
  const { t } = locale;
  const rows = listCardRows(tables, person.id, serviceYear);
  const latestCategory = rows.flatMap(({ report }) => report?.category ?? []).at(-1);
  const table = buildTable(context, {
    title: joinDetails([
      getFullName(person),
      (latestCategory === 'regular' || latestCategory === 'special') &&
        t(`reports.category.${latestCategory}`),
      findRecord(tables.groups, person.groupId)?.name,
    ]),
    columns: [
      { label: t('reports.columns.month'), weight: 19 },
      { label: t('reports.columns.participated'), weight: 15, className: 'center' },
      { label: t('reports.figures.studies'), weight: 14, className: 'center' },
      { label: t('reports.category.auxiliary'), weight: 14, className: 'center' },
      { label: t('reports.figures.hours'), weight: 10, className: 'center' },
      { label: t('reports.columns.remarks'), weight: 28 },
    ],
    rows: rows.map(row => buildCells(row, locale)),
    totalRow: [t('reports.card.totalHours'), '', '', '', sumCardHours(rows) || '', ''],
  });
  return { ...table, canSplit: false };
}

export function buildRecordCardsDocument(
  context: DocumentContext,
  people: Person[],
  serviceYear: number,
): PdfDocument {
  const { t } = context.locale;
  const isSingleCard = people.length === 1;
  const title = t(isSingleCard ? 'reports.card.title' : 'reports.export.cards');
  const heading = { title, period: t('reports.serviceYear', { year: serviceYear }) };
  return buildPdfDocument(context, {
    name: `${isSingleCard ? getFullName(people[0]) : title} ${serviceYear}`,
    sections: [
      paginateGroups(
        context,
        heading,
        people.map(person => buildCard(context, person, serviceYear)),
      ),
    ],
  });
}
