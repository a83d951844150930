import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Sheet } from '../../components/Sheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { addMonths, getFirstDay, getLastDay, getMonth, listWeekStarts } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { DayMarker } from './DayMarker';
import { WeekdayHeader, WeekStrip } from './WeekStrip';

interface CalendarSheetProps {
  selectedDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

function LegendEntry({ shape, label }: { shape: 'dot' | 'bar'; label: string }): ReactElement {
  return (
    <Row gap="sm">
      <DayMarker shape={shape} />
      <Text variant="secondary" color="textMuted" maxScale={1.5}>
        {label}
      </Text>
    </Row>
  );
}

/** A month of days, for jumping to one. */
export function CalendarSheet({ selectedDate, onSelect, onClose }: CalendarSheetProps): ReactElement {
  const { t, formatMonth } = useLocale();
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(getMonth(selectedDate));
  const weekStarts = listWeekStarts(getFirstDay(month), getLastDay(month));

  function selectDate(date: string): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet
      title={t('shifts.calendar')}
      onClose={onClose}
      footer={<Button variant="outline" label={t('shifts.today')} onPress={() => selectDate(today)} />}
    >
      <PeriodSwitcher
        unit="month"
        title={formatMonth(month)}
        onStep={step => setMonth(addMonths(month, step))}
      />
      <Stack gap="xs" role="radiogroup">
        <WeekdayHeader weekStart={weekStarts[0]} />
        {weekStarts.map(weekStart => (
          <WeekStrip
            key={weekStart}
            weekStart={weekStart}
            month={month}
            selectedDate={selectedDate}
            onSelect={selectDate}
          />
        ))}
      </Stack>
      <Row wrap gap="lg" justify="center">
        <LegendEntry shape="dot" label={t('shifts.title')} />
        <LegendEntry shape="bar" label={t('shifts.ownShifts')} />
      </Row>
    </Sheet>
  );
}
