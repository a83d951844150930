import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { addMonths, getFirstDay, getLastDay, getMonth, listWeekStarts } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { WeekStrip } from './WeekStrip';

interface CalendarSheetProps {
  selectedDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** A month of days, for jumping to one. */
export function CalendarSheet({ selectedDate, onSelect, onClose }: CalendarSheetProps): ReactElement {
  const { t, formatMonth } = useLocale();
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(getMonth(selectedDate));

  function selectDate(date: string): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet
      title={t('shifts.calendar')}
      subtitle={t('shifts.calendarLegend')}
      onClose={onClose}
      footer={<Button variant="outline" label={t('shifts.today')} onPress={() => selectDate(today)} />}
    >
      <PeriodSwitcher
        unit="month"
        title={formatMonth(month)}
        onStep={step => setMonth(addMonths(month, step))}
      />
      <Stack gap="xs" role="radiogroup">
        {listWeekStarts(getFirstDay(month), getLastDay(month)).map((weekStart, index) => (
          <WeekStrip
            key={weekStart}
            weekStart={weekStart}
            month={month}
            hasWeekdayNames={index === 0}
            selectedDate={selectedDate}
            onSelect={selectDate}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
