import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { usePlatform } from '../../platform/context';
import type { PushPermission } from '../../platform/push';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';

/** Asks for permission to show notifications, or says that it was denied. Renders nothing once granted. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useLocale();
  const { pushGateway } = usePlatform();
  const { engine, isDemo } = useWorkspace();
  const { isRunning, runAction } = useAsyncAction();
  const [permission, setPermission] = useState<PushPermission>('granted');

  useFocusEffect(
    useCallback(() => {
      if (isDemo) {
        return undefined;
      }
      const readPermission = (): void =>
        void pushGateway.getPermission().then(setPermission, () => undefined);
      readPermission();
      // The user returns from the system's settings.
      const subscription = AppState.addEventListener('change', readPermission);
      return () => subscription.remove();
    }, [pushGateway, isDemo]),
  );

  async function requestPermission(): Promise<void> {
    setPermission(await pushGateway.requestPermission());
    // Reminders are scheduled after each sync.
    void engine.synchronize();
  }

  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off-outline"
        message={t('notifications.permission.denied')}
        action={{
          label: t('notifications.permission.openSettings'),
          onPress: () => runAction(pushGateway.openSystemSettings),
        }}
      />
    );
  }
  return permission === 'undetermined' ? (
    <Card>
      <Row align="flex-start">
        <Icon name="notifications-outline" size={24} />
        <Stack fill gap="none">
          <Text variant="bodyStrong">{t('notifications.permission.title')}</Text>
          <Text variant="secondary" color="textMuted">
            {t('notifications.permission.reason')}
          </Text>
        </Stack>
      </Row>
      <Button
        variant="outline"
        isCompact
        label={t('notifications.permission.request')}
        isLoading={isRunning}
        onPress={() => runAction(requestPermission)}
      />
    </Card>
  ) : null;
}
