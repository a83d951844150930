import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { buildRequest } from '../../api/request';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { FieldError } from '../../components/form/FieldFrame';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { translateError } from '../../i18n/errors';
import { SPACING } from '../../theme';
import { usePreferences } from '../settings/preferences';
import { CenteredHeading } from './CenteredHeading';
import { useSession } from './session';
import { CONGREGATION_CODE_LENGTH, PERSONAL_CODE_LENGTH, type SignInCodes } from './signInCodes';
import { useRequest } from './useRequest';

function SignInForm({ linkedCodes }: { linkedCodes?: SignInCodes }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { createClient, signIn } = useSession();
  const { preferences, updatePreferences } = usePreferences();
  const { isRunning, error, clearError, runRequest } = useRequest();
  const [codes, setCodes] = useState(
    linkedCodes ?? { congregationCode: preferences.lastCongregationCode, personalCode: '' },
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const personalCodeInput = useRef<TextInput>(null);

  function checkLength(code: string, length: number): string | undefined {
    return code.length < length ? t('auth.codeLength', { length }) : undefined;
  }
  const congregationCodeError = checkLength(codes.congregationCode, CONGREGATION_CODE_LENGTH);
  const personalCodeError = checkLength(codes.personalCode, PERSONAL_CODE_LENGTH);

  function changeCodes(changes: Partial<SignInCodes>): void {
    // A password manager fills both inputs before the next render.
    setCodes(current => ({ ...current, ...changes }));
    clearError();
    if (changes.congregationCode?.length === CONGREGATION_CODE_LENGTH) {
      personalCodeInput.current?.focus();
    }
  }

  async function sendCodes(): Promise<void> {
    const api = await createClient();
    const session = await api.send(buildRequest('post', '/auth/sign-in', { body: codes }));
    updatePreferences({ lastCongregationCode: codes.congregationCode });
    if (session.mfaPassed) {
      await signIn({ token: session.token, personId: session.personId });
    } else {
      navigation.navigate(session.isTotpEnrolled ? 'SecondStep' : 'Enrolment', { session });
    }
  }

  function submitCodes(): void {
    setIsSubmitted(true);
    if (!congregationCodeError && !personalCodeError) {
      void runRequest(sendCodes);
    }
  }

  return (
    <Stack gap="lg">
      <CodeInput
        label={t('auth.signIn.congregationCode')}
        length={CONGREGATION_CODE_LENGTH}
        value={codes.congregationCode}
        onChange={congregationCode => changeCodes({ congregationCode })}
        error={isSubmitted ? congregationCodeError : undefined}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => personalCodeInput.current?.focus()}
      />
      <CodeInput
        ref={personalCodeInput}
        label={t('auth.signIn.personalCode')}
        length={PERSONAL_CODE_LENGTH}
        value={codes.personalCode}
        onChange={personalCode => changeCodes({ personalCode })}
        error={isSubmitted ? personalCodeError : undefined}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitCodes}
      />
      {error ? <FieldError message={error} /> : null}
      <Stack style={styles.submit}>
        <Button label={t('auth.signIn.title')} isLoading={isRunning} onPress={submitCodes} />
      </Stack>
    </Stack>
  );
}

export function SignInScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { state } = useSession();
  const { reason, linkedCodes } = state.status === 'signedOut' ? state : {};
  return (
    <Screen canRefresh={false}>
      <CenteredHeading
        picture={<Logo size={80} />}
        title={t('auth.signIn.title')}
        message={t(linkedCodes ? 'auth.signIn.linkedMessage' : 'auth.signIn.message')}
      />
      {reason ? (
        <Banner
          icon="information-circle"
          message={translateError({ status: 401, code: reason, details: {} }, locale)}
        />
      ) : null}
      <SignInForm key={linkedCodes?.personalCode} linkedCodes={linkedCodes} />
      {!linkedCodes && (
        <Row gap="sm" justify="center" style={styles.submit}>
          <Icon name="qr-code-outline" size={18} />
          <Text variant="secondary" color="textMuted" style={styles.hint}>
            {t('auth.signIn.qrHint')}
          </Text>
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: SPACING.sm }, hint: { flexShrink: 1 } });
