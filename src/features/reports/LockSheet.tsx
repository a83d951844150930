import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { getMonth } from '../../lib/dates';
import { getFullName } from '../../lib/names';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { useAsyncAction } from '../../store/useAsyncAction';
import { selectSortedPeople } from '../people/selectors';
import { lockMonth } from './mutations';
import { listMissingPeople, listReporters } from './reporters';
import { computeTotals } from './totals';
import type { ReportTables } from './useReportTables';

interface LockSheetProps {
  source: ReportTables;
  month: string;
  onClose: () => void;
}

export function LockSheet({ source: { tables, version }, month, onClose }: LockSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { engine } = useWorkspace();
  const { isRunning, runAction } = useAsyncAction();
  const people = useAppSelector(state => selectSortedPeople(state, locale));
  const isCurrentMonth = month === getMonth(useAppSelector(selectToday));
  // The totals must be those of `version`, without predicted edits.
  const hasPendingEdits = useAppSelector(state => state.sync.mutations.some(mutation => !mutation.error));
  const missingPeople = listMissingPeople(listReporters(tables, month, people));
  const totals = computeTotals(tables, month);
  const monthName = locale.formatMonth(month, 'month');

  async function submitLock(): Promise<void> {
    if (await runAction(() => engine.submitOnline(lockMonth, { month, totals }, version))) {
      onClose();
      showToast(t('reports.lock.done', { month: monthName }));
    }
  }

  return (
    <Sheet
      title={t('reports.lock.question', { month: monthName })}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="lock-closed"
            label={t('reports.lock.confirm')}
            isDisabled={hasPendingEdits}
            isLoading={isRunning}
            onPress={submitLock}
          />
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {hasPendingEdits && <Banner icon="cloud-upload-outline" message={t('reports.lock.pendingEdits')} />}
      {missingPeople.length > 0 ? (
        <Card>
          <Text variant="bodyStrong" color="warning">
            {t('reports.lock.stillMissing', { count: missingPeople.length })}
          </Text>
          <Text>{missingPeople.map(getFullName).join(', ')}</Text>
        </Card>
      ) : (
        <Banner icon="checkmark-circle" color="success" message={t('reports.allReceived')} />
      )}
      {isCurrentMonth && <Banner icon="warning" message={t('reports.lock.notOver')} />}
      {totals.averageWeekendAttendance === null && (
        <Banner icon="warning" message={t('reports.lock.noAttendance')} />
      )}
      <Text color="textMuted">{t('reports.lock.explanation')}</Text>
    </Sheet>
  );
}
