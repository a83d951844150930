import { listServiceYearMonths } from '../../lib/dates';
import type { PdfDocument } from '../../platform/documents';
import { buildPdfDocument, type DocumentContext } from '../printing/page';
import { paginateGroups } from '../printing/pagination';
import { buildTable, type Cell } from '../printing/table';
import { type AttendanceSummary, MEETING_KINDS, summarizeAttendance } from './attendance';
import { formatMonthTitle } from './describeReport';

function buildRow(label: string, { meetingCount, total, average }: AttendanceSummary): Cell[] {
  return average === null ? [label, ''] : [label, meetingCount, total, average];
}

export function buildAttendanceDocument(context: DocumentContext, serviceYear: number): PdfDocument {
  const { tables, locale } = context;
  const { t } = locale;
  const months = listServiceYearMonths(serviceYear);
  const heading = {
    title: t('reports.export.attendance'),
    period: t('reports.serviceYear', { year: serviceYear }),
  };
  const figureColumns = (['meetings', 'total', 'average'] as const).map(name => ({
    label: t(`reports.columns.${name}`),
    weight: 1,
    className: 'right',
  }));
  const groups = MEETING_KINDS.map(kind =>
    buildTable(context, {
      title: t(`reports.attendance.${kind}`),
      columns: [{ label: t('reports.columns.month'), weight: 2 }, ...figureColumns],
      rows: months.map(month =>
        buildRow(formatMonthTitle(month, locale), summarizeAttendance(tables, [month], kind)),
      ),
      totalRow: buildRow(heading.period, summarizeAttendance(tables, months, kind)),
    }),
  );
  return buildPdfDocument(context, {
    name: `${heading.title} ${serviceYear}`,
    sections: [paginateGroups(context, heading, groups)],
  });
}
