import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/Headings';
import { IconButton } from '../../components/IconButton';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { addDays, getMonth, getWeekStart } from '../../lib/dates';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { CalendarSheet } from './CalendarSheet';
import { selectShiftsByDate } from './selectors';
import { ShiftRow } from './ShiftRow';
import { SHIFT_KINDS } from './shiftRules';
import { ShiftsExportSheet } from './ShiftsExportSheet';
import { WeekStrip } from './WeekStrip';

interface ShiftsTabProps {
  /** The Ministry screen's tabs. */
  toolbar: ReactNode;
  /** The selected day. The default is the next one that has shifts. */
  date?: string;
  onChangeDate: (date: string) => void;
}

export function ShiftsTab({ toolbar, date: selectedDate, onChangeDate }: ShiftsTabProps): ReactElement {
  const { t, formatDate, formatDateRange } = useLocale();
  const navigation = useNavigation();
  const canManage = useHasRight('shifts');
  const today = useAppSelector(selectToday);
  const shiftsByDate = useAppSelector(selectShiftsByDate);
  const findShiftDate = (fromDate: string): string | undefined =>
    [...shiftsByDate.keys()].find(day => day >= fromDate);
  const date = selectedDate ?? findShiftDate(today) ?? today;
  const [openSheet, setOpenSheet] = useState<'calendar' | 'export'>();

  const weekStart = getWeekStart(date);
  const shifts = shiftsByDate.get(date) ?? [];
  const nextDate = findShiftDate(date);
  const closeSheet = (): void => setOpenSheet(undefined);
  const openForm = (): void => navigation.navigate('ShiftForm', { date: date < today ? today : date });

  return (
    <Screen
      isRoot
      title={t('common.tabs.Ministry')}
      toolbar={toolbar}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label={t('shifts.calendar')}
            onPress={() => setOpenSheet('calendar')}
          />
          <IconButton
            icon="print-outline"
            label={t('shifts.printMonth')}
            onPress={() => setOpenSheet('export')}
          />
        </>
      }
      addButton={canManage ? { label: t('shifts.add'), onPress: openForm } : undefined}
    >
      <Stack gap="xs" role="radiogroup">
        <PeriodSwitcher
          unit="week"
          title={formatDateRange(weekStart, addDays(weekStart, 6))}
          onStep={step => onChangeDate(addDays(date, step * 7))}
        />
        <WeekStrip weekStart={weekStart} selectedDate={date} onSelect={onChangeDate} />
      </Stack>
      {SHIFT_KINDS.map(kind => {
        const rows = shifts
          .filter(({ slot }) => slot.kind === kind)
          .map(shift => <ShiftRow key={shift.slot.id} shift={shift} />);
        return (
          rows.length > 0 && (
            <Fragment key={kind}>
              <SectionTitle title={t(`shifts.sections.${kind}`)} />
              <RowCard>{rows}</RowCard>
            </Fragment>
          )
        );
      })}
      {shifts.length === 0 && (
        <EmptyState
          icon="walk"
          title={t('shifts.emptyDay')}
          message={nextDate ? undefined : t(canManage ? 'shifts.emptyElder' : 'shifts.emptyPublisher')}
        >
          {nextDate ? (
            <Button
              variant="outline"
              label={t('shifts.goToNext', { date: formatDate(nextDate, 'weekdayDayMonthShort') })}
              onPress={() => onChangeDate(nextDate)}
            />
          ) : (
            canManage && <Button label={t('shifts.add')} onPress={openForm} />
          )}
        </EmptyState>
      )}
      {openSheet === 'calendar' && (
        <CalendarSheet selectedDate={date} onSelect={onChangeDate} onClose={closeSheet} />
      )}
      {openSheet === 'export' && <ShiftsExportSheet initialMonth={getMonth(date)} onClose={closeSheet} />}
    </Screen>
  );
}
