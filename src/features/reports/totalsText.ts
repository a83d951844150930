import type { Locale } from '../../i18n';
import { formatMonthTitle } from './describeReport';
import { getCategoryTotals, TOTAL_CATEGORIES, TOTAL_FIGURES } from './totals';
import type { MonthTotals } from './types';

/** The totals that precede those of the categories. */
export const HEADLINE_TOTALS = ['activePublishers', 'averageWeekendAttendance'] as const;

export const NO_FIGURE = '–';

/** One figure a line, in the order in which the secretary passes them on. */
export function formatTotalsText(month: string, totals: MonthTotals, locale: Locale): string {
  const { t } = locale;
  const headlines = HEADLINE_TOTALS.map(
    name => `${t(`reports.totals.${name}`)}: ${totals[name] ?? NO_FIGURE}`,
  );
  const categoryLines = TOTAL_CATEGORIES.flatMap(category => {
    const figures = getCategoryTotals(totals, category);
    const lines = TOTAL_FIGURES.filter(figure => figures[figure] !== null).map(
      figure => `${t(`reports.figures.${figure}`)}: ${figures[figure]}`,
    );
    return ['', t(`reports.totals.${category}`), ...lines];
  });
  return [formatMonthTitle(month, locale), ...headlines, ...categoryLines].join('\n');
}
