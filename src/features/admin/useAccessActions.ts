import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { type ApiRequest, buildRequest } from '../../api/request';
import type { Role, Schemas } from '../../api/types';
import { useConfirm } from '../../components/confirm';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useWorkspace } from '../../store/hooks';
import { useVerifiedAction } from './useVerifiedAction';

interface AccessActions {
  secondStepSheet: ReactElement | null;
  /** The code that the last action issued. It exists only in this state, never in the cache. */
  newCode: string | null;
  clearNewCode: () => void;
  changeRole: (role: Role) => Promise<void>;
  resetSecondStep: () => Promise<void>;
  erasePerson: () => Promise<void>;
}

/** Each action asks for confirmation first. */
export function useAccessActions(personId: string, name: string): AccessActions {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { engine } = useWorkspace();
  const confirm = useConfirm();
  const { secondStepSheet, runAction, runVerifiedAction } = useVerifiedAction();
  const [newCode, setNewCode] = useState<string | null>(null);
  const path = { person_id: personId };

  async function sendAccessChange(request: ApiRequest<Schemas['AccessChange']>): Promise<void> {
    setNewCode((await engine.send(request)).personalCode);
  }

  function confirmAction(action: 'reset' | 'erase'): Promise<boolean> {
    return confirm({
      title: t(`admin.${action}.question`, { name }),
      message: t(`admin.${action}.message`),
      confirmLabel: t(`admin.${action}.confirm`),
    });
  }

  async function changeRole(role: Role): Promise<void> {
    const question = {
      title: t('admin.access.changeQuestion', { name, role: t(`admin.roles.${role}.name`) }),
      message: t('admin.access.changeMessage'),
      confirmLabel: t('admin.access.changeConfirm'),
    };
    if (await confirm(question)) {
      const run = role === 'admin' ? runVerifiedAction : runAction;
      await run(() =>
        sendAccessChange(buildRequest('put', '/people/{person_id}/role', { path, body: { role } })),
      );
    }
  }

  async function resetSecondStep(): Promise<void> {
    if (await confirmAction('reset')) {
      runVerifiedAction(() =>
        sendAccessChange(buildRequest('post', '/people/{person_id}/second-step-reset', { path })),
      );
    }
  }

  async function erasePerson(): Promise<void> {
    if (await confirmAction('erase')) {
      runVerifiedAction(async () => {
        await engine.send(buildRequest('post', '/people/{person_id}/erasure', { path }));
        showToast(t('admin.erase.done'));
        // The screen below can be the erased person's own, which no longer exists.
        navigation.dispatch(StackActions.popToTop());
      });
    }
  }

  return {
    secondStepSheet,
    newCode,
    clearNewCode: () => setNewCode(null),
    changeRole,
    resetSecondStep,
    erasePerson,
  };
}
