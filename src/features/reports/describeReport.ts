import type { Locale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { joinDetails } from '../../lib/text';
import type { Tables } from '../../sync/tables';
import type { ColorName } from '../../theme';
import { getPersonName } from '../people/selectors';
import { getPioneerHours } from './pioneers';
import type { ReportState } from './reporters';
import type { ReportCategory, ReportInput, ServiceReport } from './types';

export const STATE_COLORS: Record<ReportState, ColorName> = {
  participated: 'success',
  notParticipated: 'textMuted',
  missing: 'warning',
};

/** The month's name for the start of a line. */
export function formatMonthTitle(month: string, locale: Locale, style?: 'month'): string {
  return capitalizeText(locale.formatMonth(month, style));
}

/** "2 Bible studies · 40 hours", or "" for a report without figures. */
function describeFigures(
  { studies, hours, creditHours }: Pick<ReportInput, 'studies' | 'hours' | 'creditHours'>,
  { t }: Locale,
): string {
  return joinDetails([
    studies && t('reports.studyCount', { count: studies }),
    hours && t('reports.hourCount', { count: hours }),
    creditHours && t('reports.creditCount', { count: creditHours }),
  ]);
}

export function describeInput(values: ReportInput, locale: Locale): string {
  const state = locale.t(
    values.participated ? 'reports.state.participated' : 'reports.state.notParticipated',
  );
  return joinDetails([state, describeFigures(values, locale), values.comment]);
}

export function describeLateness(report: ServiceReport, { t, formatMonth }: Locale): string {
  return report.countedMonth === report.month
    ? ''
    : t('reports.late.countedIn', { month: formatMonth(report.countedMonth) });
}

/** Names who entered the report, unless that is the person whom it is about. */
export function describeOrigin(report: ServiceReport, people: Tables['people'], locale: Locale): string {
  return report.enteredById && report.enteredById !== report.personId
    ? locale.t('reports.enteredBy', { name: getPersonName(people, report.enteredById, locale) })
    : '';
}

/** The figures on one line and the circumstances on the next. Leaves out a category equal to `impliedCategory`. */
export function describeReport(
  report: ServiceReport,
  people: Tables['people'],
  locale: Locale,
  impliedCategory: ReportCategory,
): string {
  const { hours, creditHours } = getPioneerHours(report);
  const circumstances = joinDetails([
    report.category !== impliedCategory && locale.t(`reports.category.${report.category}`),
    describeLateness(report, locale),
    describeOrigin(report, people, locale),
  ]);
  return [describeFigures({ studies: report.studies, hours, creditHours }, locale), circumstances]
    .filter(Boolean)
    .join('\n');
}
