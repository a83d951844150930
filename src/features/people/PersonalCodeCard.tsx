import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { QrCode } from '../../components/QrCode';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCopyText } from '../../components/useCopyText';
import { useLocale } from '../../i18n';
import { SPACING } from '../../theme';
import { buildSignInLink, formatPersonalCode } from './signInLink';

function CodeRow({ label, code, text }: { label: string; code: string; text: string }): ReactElement {
  const { t } = useLocale();
  const copyText = useCopyText();
  return (
    <Row style={styles.codeRow}>
      <Stack fill gap="none" accessible aria-label={`${label}: ${[...code].join(' ')}`}>
        <Text variant="secondary" color="textMuted" maxScale={1.5}>
          {label}
        </Text>
        <Text variant="button" maxScale={1.4} style={styles.code}>
          {text}
        </Text>
      </Stack>
      <IconButton
        icon="copy-outline"
        label={`${t('common.copy')}: ${label}`}
        onPress={() => copyText(code)}
      />
    </Row>
  );
}

/** Both codes that a person signs in with, as text in the order of Sign in, and as a QR code. */
export function PersonalCodeCard(props: { congregationCode: string; personalCode: string }): ReactElement {
  const { congregationCode, personalCode } = props;
  const { t } = useLocale();
  return (
    <Stack>
      <RowCard>
        <CodeRow label={t('people.code.congregation')} code={congregationCode} text={congregationCode} />
        <CodeRow
          label={t('people.code.personal')}
          code={personalCode}
          text={formatPersonalCode(personalCode)}
        />
      </RowCard>
      <Card>
        <QrCode value={buildSignInLink(congregationCode, personalCode)} label={t('people.code.qr')} />
        <Text variant="secondary" color="textMuted" align="center">
          {t('people.code.scanHint')}
        </Text>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  codeRow: { paddingVertical: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  code: { fontSize: 24, lineHeight: 32, letterSpacing: 3 },
});
