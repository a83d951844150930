import type { ReactElement } from 'react';

import { useLocale } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** What an `ErrorBoundary` shows instead of a screen, a sheet's content or the whole app. */
export function RenderFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="construct"
      title={t('common.renderFailure.title')}
      message={t('common.renderFailure.message')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
