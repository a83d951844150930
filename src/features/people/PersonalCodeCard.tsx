import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card, RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { usePlatform } from '../../platform/context';
import { LIGHT_COLORS, RADIUS, SPACING } from '../../theme';
import { buildSignInLink, formatPersonalCode } from './signInLink';

const QR_SIZE = 156;

function CodeRow({ label, code, text }: { label: string; code: string; text: string }): ReactElement {
  const { t } = useLocale();
  const { copyText } = usePlatform();

  function copyCode(): void {
    copyText(code);
    showToast(t('common.copied'));
  }

  return (
    <Row style={styles.codeRow}>
      <Stack fill gap="none" accessible aria-label={`${label}: ${[...code].join(' ')}`}>
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
        <Text variant="button" maxScale={1.2} style={styles.code}>
          {text}
        </Text>
      </Stack>
      <IconButton icon="copy-outline" label={`${t('common.copy')}: ${label}`} onPress={copyCode} />
    </Row>
  );
}

/** Both codes that a person signs in with, as a QR code and as text. */
export function PersonalCodeCard(props: { congregationCode: string; personalCode: string }): ReactElement {
  const { congregationCode, personalCode } = props;
  const { t } = useLocale();
  return (
    <Stack>
      <Card>
        {/* Cameras need a dark code on a light ground, in either theme. */}
        <View accessible role="img" aria-label={t('people.code.qr')} style={styles.qr}>
          <QRCode value={buildSignInLink(congregationCode, personalCode)} size={QR_SIZE} />
        </View>
        <Text variant="secondary" color="textMuted" align="center">
          {t('people.code.scanHint')}
        </Text>
      </Card>
      <RowCard>
        <CodeRow label={t('people.code.congregation')} code={congregationCode} text={congregationCode} />
        <CodeRow
          label={t('people.code.personal')}
          code={personalCode}
          text={formatPersonalCode(personalCode)}
        />
      </RowCard>
    </Stack>
  );
}

const styles = StyleSheet.create({
  qr: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.surface,
  },
  codeRow: { paddingVertical: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  code: { fontSize: 24, lineHeight: 32, letterSpacing: 3 },
});
