import { getFullName, sortByName } from '../../lib/names';
import { joinDetails } from '../../lib/text';
import type { PdfDocument } from '../../platform/documents';
import { findRecord } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { buildPdfDocument, type DocumentContext } from '../printing/page';
import { type BlockGroup, paginateGroups } from '../printing/pagination';
import { buildTable } from '../printing/table';
import { formatMonthTitle } from './describeReport';
import { findLock } from './months';
import { listMissingPeople, listReporters } from './reporters';
import {
  getCategoryTotals,
  getTotals,
  listLateReports,
  sumFigure,
  TOTAL_CATEGORIES,
  TOTAL_FIGURES,
} from './totals';
import { HEADLINE_TOTALS, NO_FIGURE } from './totalsText';

function buildNameList(context: DocumentContext, title: string, rows: string[][]): BlockGroup[] {
  return rows.length > 0
    ? [buildTable(context, { title, columns: [{ weight: 1 }, { weight: 1, className: 'muted' }], rows })]
    : [];
}

export function buildTotalsDocument(context: DocumentContext, month: string): PdfDocument {
  const { tables, locale } = context;
  const { t } = locale;
  const totals = getTotals(tables, month);
  const missingPeople = sortByName(listMissingPeople(listReporters(tables, month)), locale.compareText);
  const heading = {
    title: t('reports.export.totals'),
    period: joinDetails([
      formatMonthTitle(month, locale),
      !findLock(tables, month) && t('reports.export.provisional'),
    ]),
  };
  const groups = [
    buildTable(context, {
      columns: [{ weight: 5 }, { weight: 1, className: 'strong right' }],
      rows: HEADLINE_TOTALS.map(name => [t(`reports.totals.${name}`), totals[name] ?? NO_FIGURE]),
    }),
    buildTable(context, {
      title: t('reports.figures.reports'),
      columns: [
        { weight: 3 },
        ...TOTAL_FIGURES.map(figure => ({
          label: t(`reports.figures.${figure}`),
          weight: 1,
          className: 'right',
        })),
      ],
      rows: TOTAL_CATEGORIES.map(category => [
        t(`reports.totals.${category}`),
        ...TOTAL_FIGURES.map(figure => getCategoryTotals(totals, category)[figure] ?? NO_FIGURE),
      ]),
      totalRow: [t('reports.columns.total'), ...TOTAL_FIGURES.map(figure => sumFigure(totals, figure))],
    }),
    ...buildNameList(
      context,
      t('reports.late.title'),
      listLateReports(tables, month).map(report => [
        getPersonName(tables.people, report.personId, locale),
        formatMonthTitle(report.month, locale),
      ]),
    ),
    ...buildNameList(
      context,
      t('reports.lock.stillMissing', { count: missingPeople.length }),
      missingPeople.map(person => [
        getFullName(person),
        findRecord(tables.groups, person.groupId)?.name ?? '',
      ]),
    ),
  ];
  return buildPdfDocument(context, {
    name: `${heading.title} ${month}`,
    sections: [paginateGroups(context, heading, groups)],
  });
}
