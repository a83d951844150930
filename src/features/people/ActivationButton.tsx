import type { ReactElement } from 'react';

import { buildRequest } from '../../api/request';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/confirm';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { selectIsAdmin, selectViewerId } from '../../store/selectors';
import { useAsyncAction } from '../../store/useAsyncAction';
import { canManageAccess, type Member } from './selectors';

/** Deactivates or reactivates `member`. It needs a connection, because access must end at once. */
export function ActivationButton({ member }: { member: Member }): ReactElement | null {
  const { t } = useLocale();
  const { engine } = useWorkspace();
  const confirm = useConfirm();
  const { isRunning, runAction } = useAsyncAction();
  const isAdmin = useAppSelector(selectIsAdmin);
  const isViewer = useAppSelector(selectViewerId) === member.id;
  const name = getFullName(member);

  async function sendChange(method: 'post' | 'delete', message: string): Promise<void> {
    const request = buildRequest(method, '/people/{person_id}/deactivation', {
      path: { person_id: member.id },
    });
    if (await runAction(() => engine.send(request))) {
      showToast(message);
    }
  }

  async function deactivateMember(): Promise<void> {
    const question = {
      title: t('people.deactivate.title', { name }),
      message: t('people.deactivate.message'),
      confirmLabel: t('people.deactivate.confirm'),
    };
    if (await confirm(question)) {
      await sendChange('post', t('people.deactivate.done', { name }));
    }
  }

  if (isViewer || !canManageAccess(isAdmin, member)) {
    return null;
  }
  return member.active ? (
    <Button
      variant="danger"
      icon="person-remove-outline"
      label={t('people.deactivate.action')}
      isLoading={isRunning}
      onPress={deactivateMember}
    />
  ) : (
    <Button
      variant="outline"
      label={t('people.reactivate.action')}
      isLoading={isRunning}
      onPress={() => sendChange('delete', t('people.reactivate.done', { name }))}
    />
  );
}
