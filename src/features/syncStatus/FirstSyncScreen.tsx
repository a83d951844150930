import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { translateError } from '../../i18n/errors';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useSession } from '../auth/session';

/** Replaces the app until the first sync has completed. */
export function FirstSyncScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { engine } = useWorkspace();
  const { signOut } = useSession();
  const { isRunning, runAction } = useAsyncAction();
  const syncError = useAppSelector(state => state.sync.syncError);
  const hasEdits = useAppSelector(state => state.sync.mutations.length > 0);
  return (
    <Screen isRoot>
      <Stack fill justify="center">
        {syncError ? (
          <EmptyState
            icon="cloud-offline"
            title={t('sync.firstSyncFailed')}
            message={translateError(syncError, locale)}
          >
            <Button
              label={t('common.retry')}
              isLoading={isRunning}
              onPress={() => runAction(() => engine.synchronize())}
            />
            {!hasEdits && <Button variant="text" label={t('common.signOut')} onPress={signOut} />}
          </EmptyState>
        ) : (
          <LoadingState message={t('sync.firstSync')} />
        )}
      </Stack>
    </Screen>
  );
}
