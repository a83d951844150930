import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { QrCode } from '../../components/QrCode';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useCopyText } from '../../components/useCopyText';
import { useLocale } from '../../i18n';
import { SPACING } from '../../theme';

/** Groups of four characters, and four groups a line. */
function formatSetupKey(secret: string): string {
  return secret.replace(/.{4}(?!$)/g, (group, offset: number) => group + (offset % 16 === 12 ? '\n' : ' '));
}

/** The three ways to give an authenticator app the secret: a QR code, a link and the key as text. */
export function AuthenticatorCard({ secret, uri }: Schemas['TotpEnrolment']): ReactElement {
  const { t } = useLocale();
  const copyText = useCopyText();

  return (
    <Card style={styles.card}>
      <QrCode value={uri} label={t('auth.enrolment.qr')} />
      <Button
        variant="text"
        isCompact
        icon="open-outline"
        label={t('auth.enrolment.openApp')}
        onPress={() => Linking.openURL(uri).catch(() => showErrorToast(t('auth.enrolment.noApp')))}
      />
      <Divider />
      <Row gap="none">
        <Stack fill gap="none">
          <Text variant="secondary" color="textMuted">
            {t('auth.enrolment.key')}
          </Text>
          <Text variant="bodyStrong" maxScale={1.5} selectable>
            {formatSetupKey(secret)}
          </Text>
        </Stack>
        <IconButton
          icon="copy-outline"
          label={t('auth.enrolment.copyKey')}
          onPress={() => copyText(secret)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
