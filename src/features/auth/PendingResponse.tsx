import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { useLocale } from '../../i18n';
import type { ResponseState } from './useResponse';

/** Stands in for content that is still loading or failed to load. */
export function PendingResponse({ error, reload }: Omit<ResponseState<unknown>, 'response'>): ReactElement {
  const { t } = useLocale();
  if (!error) {
    return <LoadingState />;
  }
  return (
    <EmptyState icon="cloud-offline" title={t('auth.loadFailed')} message={error}>
      <Button variant="outline" label={t('common.retry')} onPress={reload} />
    </EmptyState>
  );
}
