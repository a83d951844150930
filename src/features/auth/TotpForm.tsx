import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { Stack } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { TOTP_LENGTH } from './signInCodes';
import { useRequest } from './useRequest';

interface TotpFormProps {
  autoFocus?: boolean;
  /** A rejection is shown beside the input. */
  sendCode: (code: string) => Promise<void>;
}

/** Sends the code as soon as its last digit is typed. */
export function TotpForm({ autoFocus, sendCode }: TotpFormProps): ReactElement {
  const { t } = useLocale();
  const { isRunning, error, clearError, runRequest } = useRequest();
  const [code, setCode] = useState('');

  async function submitCode(submittedCode: string): Promise<void> {
    await runRequest(() => sendCode(submittedCode));
    // A code lasts 30 seconds, so a refused one is of no further use.
    setCode('');
  }

  function changeCode(typedCode: string): void {
    setCode(typedCode);
    clearError();
    if (typedCode.length === TOTP_LENGTH) {
      void submitCode(typedCode);
    }
  }

  return (
    <Stack gap="lg">
      <CodeInput
        isNumeric
        label={t('auth.secondStep.code')}
        length={TOTP_LENGTH}
        value={code}
        onChange={changeCode}
        error={error}
        autoComplete="one-time-code"
        autoFocus={autoFocus}
      />
      <Button
        label={t('auth.secondStep.verify')}
        isDisabled={code.length < TOTP_LENGTH}
        isLoading={isRunning}
        onPress={() => submitCode(code)}
      />
    </Stack>
  );
}
