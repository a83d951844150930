import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { isUnsent } from '../../sync/MutationQueue';
import { SPACING } from '../../theme';

/** Shows a banner for a failed sync and one for failed edits. Renders nothing without either. */
export function SyncBanner(): ReactElement | null {
  const { t, formatTimestamp } = useLocale();
  const navigation = useNavigation();
  const failedCount = useAppSelector(({ sync }) => sync.mutations.filter(mutation => mutation.error).length);
  const waitingCount = useAppSelector(({ sync }) =>
    sync.syncError ? sync.mutations.filter(isUnsent).length : 0,
  );
  const errorCode = useAppSelector(({ sync }) => sync.syncError?.code);
  const staleSince = useAppSelector(({ sync }) => sync.syncError && sync.syncedAt);
  // The list of unsent edits shows the edits themselves, and needs no link to itself.
  const hasLinks = useRoute().name !== 'UnsentEdits';
  const showsFailures = hasLinks && failedCount > 0;
  const openEdits = (): void => navigation.navigate('UnsentEdits');

  if (!showsFailures && !staleSince) {
    return null;
  }
  return (
    <View style={styles.frame}>
      {staleSince ? (
        <Banner
          icon="cloud-offline-outline"
          message={t(errorCode === 'network_error' ? 'sync.offline' : 'sync.serverUnavailable', {
            time: formatTimestamp(staleSince),
          })}
          action={
            hasLinks && waitingCount > 0
              ? { label: t('sync.waitingCount', { count: waitingCount }), onPress: openEdits }
              : undefined
          }
        />
      ) : null}
      {showsFailures && (
        <Banner
          icon="alert-circle"
          color="primaryText"
          message={t('sync.failedCount', { count: failedCount })}
          action={{ label: t('sync.review'), onPress: openEdits }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs, marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
