import { type ReactElement, useState } from 'react';

import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldFrame';
import { TextField } from '../../components/form/TextField';
import { Stack } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { usePlatform } from '../../platform/context';
import { type Api, createPasskeyProof } from './passkeys';
import { TotpForm } from './TotpForm';
import { useRequest } from './useRequest';

function RecoveryCodeForm({ sendCode }: { sendCode: (code: string) => Promise<void> }): ReactElement {
  const { t } = useLocale();
  const { isRunning, error, runRequest } = useRequest();
  const [code, setCode] = useState('');
  const isEmpty = code.trim() === '';
  const submitCode = (): unknown => isEmpty || runRequest(() => sendCode(code));
  return (
    <Stack gap="lg">
      <TextField
        label={t('auth.secondStep.recoveryCode')}
        hint={t('auth.secondStep.recoveryHint')}
        value={code}
        onChange={setCode}
        error={error}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
      <Button
        label={t('auth.secondStep.verify')}
        isDisabled={isEmpty}
        isLoading={isRunning}
        onPress={submitCode}
      />
    </Stack>
  );
}

interface SecondStepFormProps {
  api: Api;
  hasPasskey: boolean;
  onPassed: () => Promise<void> | void;
}

/** Passes the second step with an authenticator code, a passkey or a recovery code. */
export function SecondStepForm({ api, hasPasskey, onPassed }: SecondStepFormProps): ReactElement {
  const { t } = useLocale();
  const platform = usePlatform();
  const passkeyRequest = useRequest();
  const [isRecovering, setIsRecovering] = useState(false);
  const canUsePasskey = hasPasskey && platform.isPasskeySupported();

  async function sendProof(proof: Schemas['MfaInput'] | null): Promise<void> {
    if (proof) {
      await api.send(buildRequest('post', '/auth/mfa', { body: proof }));
      await onPassed();
    }
  }

  return (
    <Stack>
      {isRecovering ? (
        <RecoveryCodeForm sendCode={recoveryCode => sendProof({ recoveryCode })} />
      ) : (
        <TotpForm autoFocus={!canUsePasskey} sendCode={code => sendProof({ code })} />
      )}
      {canUsePasskey && (
        <Button
          variant="outline"
          icon="finger-print"
          label={t('auth.secondStep.usePasskey')}
          isLoading={passkeyRequest.isRunning}
          onPress={() => passkeyRequest.runRequest(() => createPasskeyProof(api, platform).then(sendProof))}
        />
      )}
      {passkeyRequest.error ? <FieldError message={passkeyRequest.error} /> : null}
      <Button
        variant="text"
        label={t(isRecovering ? 'auth.secondStep.useAuthenticator' : 'auth.secondStep.useRecoveryCode')}
        onPress={() => setIsRecovering(!isRecovering)}
      />
    </Stack>
  );
}
