import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card, RowCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { addMonths, getMonth, getServiceYear, listServiceYearMonths } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import {
  type AttendanceEntry,
  getAttendanceTotal,
  listAttendanceEntries,
  MEETING_KINDS,
  summarizeAttendance,
} from './attendance';
import { AttendanceExportSheet } from './AttendanceExportSheet';
import { HistoryState } from './HistoryState';
import { findLock, HISTORY_YEAR_COUNT } from './months';
import { NO_FIGURE } from './totalsText';
import { useReportTables } from './useReportTables';

export function AttendanceScreen({ route }: StaticScreenProps<{ month: string }>): ReactElement {
  const { t, formatMonth } = useLocale();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(route.params.month);
  const [isExporting, setIsExporting] = useState(false);
  const serviceYear = getServiceYear(month);
  const yearMonths = listServiceYearMonths(serviceYear);
  const source = useReportTables(yearMonths[0]);
  const { tables } = source;
  const isLocked = findLock(tables, month) !== undefined;

  function renderEntry({ date, kind, count }: AttendanceEntry): ReactElement {
    const isHeld = date <= today;
    return (
      <ListRow
        key={`${date} ${kind}`}
        leading={<DateTile date={date} />}
        title={t(`reports.attendance.${kind}`)}
        titleColor={isHeld ? 'text' : 'textMuted'}
        subtitle={count && t('reports.attendance.split', { inPerson: count.inPerson, online: count.online })}
        trailing={
          count ? (
            <Stack gap="none" align="flex-end">
              <Text variant="figureSmall">{getAttendanceTotal(count)}</Text>
              <WaitingBadge recordId={count.id} />
            </Stack>
          ) : (
            isHeld && <Badge color="warning" label={t('reports.state.missing')} />
          )
        }
        onPress={
          isHeld && !isLocked ? () => navigation.navigate('AttendanceForm', { date, kind }) : undefined
        }
      />
    );
  }

  return (
    <Screen
      title={t('reports.attendance.title')}
      actions={
        <IconButton
          icon="print-outline"
          label={t('reports.export.attendance')}
          onPress={() => setIsExporting(true)}
        />
      }
      toolbar={
        <PeriodSwitcher
          unit="month"
          title={formatMonth(month)}
          isFirst={month <= addMonths(getMonth(today), -12 * HISTORY_YEAR_COUNT)}
          isLast={month >= getMonth(today)}
          onStep={step => setMonth(addMonths(month, step))}
        />
      }
    >
      {source.isComplete ? (
        <>
          <Card>
            <Row align="flex-start">
              {MEETING_KINDS.map(kind => (
                <Stack key={kind} fill gap="none" accessible>
                  <Text variant="secondary" color="textMuted" maxScale={1.4}>
                    {t(`reports.attendance.${kind}Average`)}
                  </Text>
                  <Text variant="figure">
                    {summarizeAttendance(tables, [month], kind).average ?? NO_FIGURE}
                  </Text>
                  <Text variant="secondary" color="textMuted" maxScale={1.4}>
                    {t('reports.attendance.yearAverage', {
                      average: summarizeAttendance(tables, yearMonths, kind).average ?? NO_FIGURE,
                    })}
                  </Text>
                </Stack>
              ))}
            </Row>
          </Card>
          {isLocked && (
            <Banner icon="lock-closed" color="textMuted" message={t('reports.errors.month_locked')} />
          )}
          <RowCard>{listAttendanceEntries(tables, month).map(renderEntry)}</RowCard>
        </>
      ) : (
        <HistoryState source={source} />
      )}
      {isExporting && (
        <AttendanceExportSheet serviceYear={serviceYear} onClose={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}
