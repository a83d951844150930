import { type ReactElement, useCallback, useState } from 'react';

import { buildRequest } from '../../api/request';
import { useLocale } from '../../i18n';
import { AuthenticatorCard } from './AuthenticatorCard';
import type { Api } from './passkeys';
import { PendingResponse } from './PendingResponse';
import { RecoveryCodesStep } from './RecoveryCodesStep';
import { StepScreen } from './StepScreen';
import { TotpForm } from './TotpForm';
import { useResponse } from './useResponse';

export const ENROLMENT_STEP_COUNT = 2;

interface EnrolmentFlowProps {
  api: Api;
  /** The number of steps that precede the enrolment in a longer flow. */
  precedingStepCount?: number;
  onDone: () => Promise<void> | void;
}

/** Connects an authenticator app, then shows the recovery codes. */
export function EnrolmentFlow({ api, precedingStepCount = 0, onDone }: EnrolmentFlowProps): ReactElement {
  const { t } = useLocale();
  const enrolment = useResponse(
    useCallback(() => api.send(buildRequest('post', '/auth/totp/enrolment', {})), [api]),
  );
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  const count = precedingStepCount + ENROLMENT_STEP_COUNT;

  async function confirmCode(code: string): Promise<void> {
    const response = await api.send(buildRequest('post', '/auth/totp/confirmation', { body: { code } }));
    setRecoveryCodes(response.recoveryCodes);
  }

  if (recoveryCodes) {
    return <RecoveryCodesStep step={{ index: count - 1, count }} codes={recoveryCodes} onContinue={onDone} />;
  }
  return (
    <StepScreen
      step={{ index: precedingStepCount, count }}
      title={t('auth.enrolment.title')}
      message={t('auth.enrolment.message')}
    >
      {enrolment.response ? (
        <>
          <AuthenticatorCard {...enrolment.response} />
          <TotpForm sendCode={confirmCode} />
        </>
      ) : (
        <PendingResponse {...enrolment} />
      )}
    </StepScreen>
  );
}
