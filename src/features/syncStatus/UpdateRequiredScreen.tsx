import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';

/** Replaces the app while the server refuses its version. */
export function UpdateRequiredScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen isRoot>
      <Stack fill justify="center">
        <EmptyState
          icon="cloud-download"
          title={t('sync.updateRequired')}
          message={t('sync.errors.update_required')}
        />
        <Text variant="secondary" color="textMuted" align="center">
          {t('sync.editsAreKept')}
        </Text>
      </Stack>
    </Screen>
  );
}
