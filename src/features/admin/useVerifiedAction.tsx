import { type ReactElement, useState } from 'react';

import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useWorkspace } from '../../store/hooks';
import { type AsyncAction, useAsyncAction } from '../../store/useAsyncAction';
import { PendingResponse } from '../auth/PendingResponse';
import { SecondStepForm } from '../auth/SecondStepForm';
import { useSecondFactorStatus } from './useSecondFactorStatus';

function SecondStepSheet({ onPassed, onClose }: { onPassed: () => void; onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const { engine } = useWorkspace();
  const status = useSecondFactorStatus();
  return (
    <Sheet title={t('admin.verifyTitle')} onClose={onClose}>
      {status.response ? (
        <>
          <Text color="textMuted">{t('auth.secondStep.message')}</Text>
          <SecondStepForm
            api={engine}
            hasPasskey={status.response.arePasskeysEnabled && status.response.passkeys.length > 0}
            onPassed={onPassed}
          />
        </>
      ) : (
        <PendingResponse {...status} />
      )}
    </Sheet>
  );
}

interface VerifiedAction extends AsyncAction {
  /** The caller renders it. It is null while closed. */
  secondStepSheet: ReactElement | null;
  /** Asks for the second step, then runs `action`. Closing the sheet cancels it. */
  runVerifiedAction: (action: () => Promise<unknown>) => void;
}

export function useVerifiedAction(): VerifiedAction {
  const { t } = useLocale();
  const { isDemo } = useWorkspace();
  const asyncAction = useAsyncAction();
  const [pending, setPending] = useState<{ action: () => Promise<unknown> }>();

  function runPendingAction(action: () => Promise<unknown>): void {
    setPending(undefined);
    void asyncAction.runAction(action);
  }

  return {
    ...asyncAction,
    secondStepSheet: pending ? (
      <SecondStepSheet
        onPassed={() => runPendingAction(pending.action)}
        onClose={() => setPending(undefined)}
      />
    ) : null,
    runVerifiedAction: action =>
      isDemo ? showErrorToast(t('demo.errors.demo_unavailable')) : setPending({ action }),
  };
}
