import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { useLocale } from '../../i18n';
import { useDescribeError } from '../../store/hooks';
import type { ReportTables } from './useReportTables';

/** Replaces content whose months are still being fetched, or could not be. */
export function HistoryState({ source: { error, retry } }: { source: ReportTables }): ReactElement {
  const { t } = useLocale();
  const describeError = useDescribeError();
  if (!error) {
    return <LoadingState message={t('reports.history.loading')} />;
  }
  return (
    <EmptyState icon="cloud-offline" title={t('reports.history.failed')} message={describeError(error)}>
      <Button variant="outline" label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}
