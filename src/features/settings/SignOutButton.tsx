import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/confirm';
import { useLocale } from '../../i18n';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { isUnsent } from '../../sync/MutationQueue';
import { useSession } from '../auth/session';

export function SignOutButton(): ReactElement {
  const { t } = useLocale();
  const { isDemo } = useWorkspace();
  const { signOut } = useSession();
  const confirm = useConfirm();
  const { isRunning, runAction } = useAsyncAction();
  const count = useAppSelector(
    ({ sync }) => sync.mutations.filter(mutation => isUnsent(mutation) || mutation.error).length,
  );

  async function confirmSignOut(): Promise<void> {
    const question = {
      title: t('settings.signOut.question'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message'),
      confirmLabel: t(count > 0 ? 'settings.signOut.discard' : 'common.signOut'),
    };
    if (isDemo || (await confirm(question))) {
      await runAction(signOut);
    }
  }

  return (
    <Button
      variant="danger"
      icon="log-out-outline"
      label={t(isDemo ? 'demo.exit' : 'common.signOut')}
      isLoading={isRunning}
      onPress={confirmSignOut}
    />
  );
}
