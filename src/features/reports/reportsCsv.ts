import type { Person } from '../../api/types';
import type { Locale } from '../../i18n';
import { findRecord, type Tables } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { getPioneerHours } from './pioneers';
import type { ServiceReport } from './types';

type CsvValue = string | number | null | undefined;

/** Excel reads a file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** Text that a spreadsheet would alter by reading it as a number or a date. `YYYY-MM` is meant as a date. */
const CONVERTED_TEXT_PATTERN = /^(?!\d{4}-\d{2}$)(0\d+|\d{16,}|\d+[e./-]\d+)$/i;

/** An apostrophe keeps a spreadsheet from evaluating or converting text. */
function formatField(value: CsvValue): string {
  if (typeof value !== 'string') {
    return String(value ?? '');
  }
  const text = FORMULA_PATTERN.test(value) || CONVERTED_TEXT_PATTERN.test(value) ? `'${value}` : value;
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** The reports that are about one of `months`, or are counted in one. */
export function listExportedReports(tables: Tables, months: string[]): ServiceReport[] {
  return Object.values(tables.serviceReports).filter(
    report => months.includes(report.month) || months.includes(report.countedMonth),
  );
}

/** One row a report, by month and name. Spreadsheets in languages with a decimal comma expect semicolons. */
export function buildReportsCsv(tables: Tables, reports: ServiceReport[], locale: Locale): string {
  const { t, compareText } = locale;
  const delimiter = locale.language === 'en' ? ',' : ';';
  const getPerson = (report: ServiceReport): Person => tables.people[report.personId];
  const columns: [label: string, getValue: (report: ServiceReport) => CsvValue][] = [
    [t('reports.columns.lastName'), report => getPerson(report).lastName],
    [t('reports.columns.firstName'), report => getPerson(report).firstName],
    [t('reports.columns.group'), report => findRecord(tables.groups, getPerson(report).groupId)?.name],
    [t('reports.columns.month'), report => report.month],
    [t('reports.columns.category'), report => t(`reports.category.${report.category}`)],
    [t('reports.columns.participated'), report => t(report.participated ? 'common.yes' : 'common.no')],
    [t('reports.figures.studies'), report => report.studies],
    [t('reports.figures.hours'), report => getPioneerHours(report).hours],
    [t('reports.figures.creditHours'), report => getPioneerHours(report).creditHours],
    [t('reports.columns.comment'), report => report.comment],
    [t('reports.columns.countedMonth'), report => report.countedMonth],
    [t('reports.columns.enteredBy'), report => getPersonName(tables.people, report.enteredById, locale)],
  ];
  const sortedReports = [...reports].sort(
    (first, second) =>
      compareText(first.month, second.month) ||
      compareText(getPerson(first).lastName, getPerson(second).lastName) ||
      compareText(getPerson(first).firstName, getPerson(second).firstName),
  );
  const rows = [
    columns.map(([label]) => label),
    ...sortedReports.map(report => columns.map(([, getValue]) => getValue(report))),
  ];
  return BYTE_ORDER_MARK + rows.map(row => `${row.map(formatField).join(delimiter)}\r\n`).join('');
}
