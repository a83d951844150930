import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../i18n';
import { addMonths, getMonth } from '../../lib/dates';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { ACTIVITY_MONTH_COUNT } from './activity';
import { CongregationReports } from './CongregationReports';
import { ExportMenu } from './ExportMenu';
import { LockSheet } from './LockSheet';
import { findLock, listReportMonths } from './months';
import { MyReports } from './MyReports';
import { Panel } from './Panel';
import { useReportTables } from './useReportTables';

const TABS = ['mine', 'congregation'] as const;

type ReportsParams = {
  tab?: (typeof TABS)[number];
  month?: string;
};

export function ReportsScreen({ route }: StaticScreenProps<ReportsParams | undefined>): ReactElement {
  const { t, formatMonth } = useLocale();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const hasRight = useHasRight('reports');
  const [openSheet, setOpenSheet] = useState<'lock' | 'export'>();
  const tab = hasRight ? (route.params?.tab ?? 'congregation') : 'mine';
  const month = route.params?.month ?? listReportMonths(today)[0];
  const source = useReportTables(addMonths(month, 1 - ACTIVITY_MONTH_COUNT));
  const hasFigures = tab === 'congregation' && source.isComplete;
  const canLock = hasFigures && !findLock(source.tables, month);

  function setParams(params: ReportsParams): void {
    navigation.dispatch(CommonActions.setParams(params));
  }

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <Screen
      isRoot
      title={t(hasRight ? 'common.tabs.Reports' : 'reports.mine.title')}
      actions={
        hasFigures && (
          <IconButton
            icon="share-outline"
            label={t('reports.export.title')}
            onPress={() => setOpenSheet('export')}
          />
        )
      }
      toolbar={
        hasRight && (
          <SegmentedControl
            options={TABS.map(value => ({ value, label: t(`reports.tabs.${value}`) }))}
            value={tab}
            onChange={value => setParams({ tab: value })}
          />
        )
      }
      footer={
        canLock && (
          <Button
            icon="lock-closed"
            variant={month < getMonth(today) ? 'primary' : 'outline'}
            label={t('reports.lock.action', { month: formatMonth(month, 'month') })}
            onPress={() => setOpenSheet('lock')}
          />
        )
      }
    >
      <Panel isShown={tab === 'mine'}>
        <MyReports
          requestedMonth={route.params?.month}
          onMonthChange={value => setParams({ month: value })}
        />
      </Panel>
      {tab === 'congregation' && (
        <CongregationReports
          source={source}
          month={month}
          onMonthChange={value => setParams({ month: value })}
        />
      )}
      {openSheet === 'lock' && canLock && <LockSheet source={source} month={month} onClose={closeSheet} />}
      {openSheet === 'export' && hasFigures && (
        <ExportMenu source={source} month={month} onClose={closeSheet} />
      )}
    </Screen>
  );
}
