import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLocale } from '../i18n';
import { SPACING, useTheme } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useLocale();
  return (
    <Stack align="center" justify="center" style={styles.container}>
      <ActivityIndicator size="large" color={useTheme().colors.accent} />
      <Text color="textMuted" align="center">
        {message ?? t('common.loading')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: SPACING.xxl } });
