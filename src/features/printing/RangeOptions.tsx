import { type ReactElement, useState } from 'react';

import { DateTimeField } from '../../components/form/PickerFields';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../i18n';
import { addMonths, getLastDay } from '../../lib/dates';
import { type DateRange, getMonthRange, getWeekRange } from './scheduleRange';

const PERIODS = ['week', 'month', 'range'] as const;

interface RangeOptionsProps {
  /** The week and the month on screen. */
  weekStart: string;
  month: string;
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Chooses this week, this month or any range. It starts on this week. */
export function RangeOptions({ weekStart, month, value, onChange }: RangeOptionsProps): ReactElement {
  const { t } = useLocale();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('week');
  const { fromDate, toDate } = value;
  const initialRanges = {
    week: getWeekRange(weekStart),
    month: getMonthRange(month),
    // Overseers plan two months at once.
    range: { ...getMonthRange(month), toDate: getLastDay(addMonths(month, 1)) },
  };

  // Moving one end past the other takes the other along.
  function changeFromDate(date: string): void {
    onChange({ fromDate: date, toDate: date > toDate ? date : toDate });
  }

  function changeToDate(date: string): void {
    onChange({ fromDate: date < fromDate ? date : fromDate, toDate: date });
  }

  return (
    <>
      <SegmentedControl
        options={PERIODS.map(option => ({ value: option, label: t(`printing.periods.${option}`) }))}
        value={period}
        onChange={option => {
          setPeriod(option);
          onChange(initialRanges[option]);
        }}
      />
      {period === 'range' && (
        <>
          <DateTimeField
            mode="date"
            label={t('printing.fromDate')}
            value={fromDate}
            onChange={date => changeFromDate(date ?? fromDate)}
          />
          <DateTimeField
            mode="date"
            label={t('printing.toDate')}
            value={toDate}
            onChange={date => changeToDate(date ?? toDate)}
          />
        </>
      )}
    </>
  );
}
