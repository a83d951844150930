import type { ReactElement } from 'react';

import { SelectField } from '../../components/form/PickerFields';
import { useLocale } from '../../i18n';
import { addDays, countDaysBetween, getWeekStart, listWeekStarts } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { formatWeek } from '../schedules/weekTexts';

const MAX_WEEK_COUNT = 26;

interface WeekSpan {
  firstWeekStart: string;
  weekCount: number;
}

export function listSpanWeeks({ firstWeekStart, weekCount }: WeekSpan): string[] {
  return listWeekStarts(firstWeekStart, addDays(firstWeekStart, weekCount * 7 - 1));
}

/** Chooses up to half a year of weeks, from this week on. */
export function WeekRangeFields({
  span,
  onChange,
}: {
  span: WeekSpan;
  onChange: (span: WeekSpan) => void;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const thisWeekStart = getWeekStart(useAppSelector(selectToday));
  const firstWeekStarts = listSpanWeeks({
    firstWeekStart: thisWeekStart,
    weekCount: countDaysBetween(thisWeekStart, span.firstWeekStart) / 7 + MAX_WEEK_COUNT,
  });
  return (
    <>
      <SelectField
        label={t('planning.range.firstWeek')}
        value={span.firstWeekStart}
        options={firstWeekStarts.map(weekStart => ({
          value: weekStart,
          label: formatWeek(weekStart, locale),
        }))}
        onChange={firstWeekStart => onChange({ ...span, firstWeekStart })}
      />
      <SelectField
        label={t('planning.range.lastWeek')}
        hint={t('planning.range.weekCount', { count: span.weekCount })}
        value={span.weekCount}
        options={listSpanWeeks({ ...span, weekCount: MAX_WEEK_COUNT }).map((weekStart, index) => ({
          value: index + 1,
          label: formatWeek(weekStart, locale),
          description: t('planning.range.weekCount', { count: index + 1 }),
        }))}
        onChange={weekCount => onChange({ ...span, weekCount })}
      />
    </>
  );
}
