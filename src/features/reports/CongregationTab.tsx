import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { addMonths } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { ACTIVITY_MONTH_COUNT } from './activity';
import { CongregationReports } from './CongregationReports';
import { ExportMenu } from './ExportMenu';
import { LockSheet } from './LockSheet';
import { findLock, listReportMonths } from './months';
import type { ReportsTabProps } from './types';
import { useReportTables } from './useReportTables';

export function CongregationTab({
  requestedMonth,
  onMonthChange,
  ...screenProps
}: ReportsTabProps): ReactElement {
  const { t, formatMonth } = useLocale();
  const [previousMonth, currentMonth] = listReportMonths(useAppSelector(selectToday));
  const [openSheet, setOpenSheet] = useState<'lock' | 'export'>();
  const month = requestedMonth ?? previousMonth;
  const source = useReportTables(addMonths(month, 1 - ACTIVITY_MONTH_COUNT));
  const canLock = source.isComplete && !findLock(source.tables, month);
  const sheetProps = { source, month, onClose: () => setOpenSheet(undefined) };

  return (
    <Screen
      isRoot
      {...screenProps}
      actions={
        <IconButton
          icon="share-outline"
          label={t('reports.export.title')}
          onPress={() => setOpenSheet('export')}
        />
      }
      footer={
        canLock && (
          <Button
            icon="lock-closed"
            variant={month < currentMonth ? 'primary' : 'outline'}
            label={t('reports.lock.action', { month: formatMonth(month, 'month') })}
            onPress={() => setOpenSheet('lock')}
          />
        )
      }
    >
      <CongregationReports source={source} month={month} onMonthChange={onMonthChange} />
      {openSheet === 'lock' && <LockSheet {...sheetProps} />}
      {openSheet === 'export' && <ExportMenu {...sheetProps} />}
    </Screen>
  );
}
