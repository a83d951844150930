import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { shallowEqual } from 'react-redux';

import { useLocale } from '../../i18n';
import { usePlatform } from '../../platform/context';
import type { PushTap } from '../../platform/push';
import { useWorkspace } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { registerDevice } from './backgroundDelivery';
import { deliverFeed, REMINDER_ID_PREFIX } from './delivery';
import { selectFeed } from './selectors';
import { useOpenNotification } from './useOpenNotification';

/** Delivers after every sync, which also retries whatever the gateway refused. */
function useDelivery(): void {
  const platform = usePlatform();
  const { store } = useWorkspace();
  const locale = useLocale();
  const isRegistered = useRef(false);

  // A store subscription, unlike a selector hook, renders nothing when only the sync time changes.
  useEffect(() => {
    let deliveredInputs: unknown[] = [];

    async function deliverAndRegister(): Promise<void> {
      const state = store.getState();
      const feed = selectFeed(state);
      const fetchedAt = state.sync.syncedAt ?? 0;
      if (shallowEqual(deliveredInputs, [feed, fetchedAt])) {
        return;
      }
      deliveredInputs = [feed, fetchedAt];
      await deliverFeed(platform, { feed, fetchedAt, locale, tables: selectTables(state) });
      if (!isRegistered.current) {
        // Set first, so that overlapping runs cannot register two different tokens.
        isRegistered.current = true;
        await registerDevice(platform).catch(() => (isRegistered.current = false));
      }
    }

    const handleChange = (): void => void deliverAndRegister().catch(() => undefined);
    // The timer lets Home be drawn first.
    const launchTimer = setTimeout(handleChange);
    const unsubscribe = store.subscribe(handleChange);
    return () => {
      clearTimeout(launchTimer);
      unsubscribe();
    };
  }, [platform, store, locale]);
}

function useTapNavigation(): void {
  const { pushGateway } = usePlatform();
  const { store, engine } = useWorkspace();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();

  const openTappedMessage = useEffectEvent(async ({ personId, id }: PushTap) => {
    if (personId !== store.getState().viewerId) {
      return;
    }
    if (id.startsWith(REMINDER_ID_PREFIX)) {
      navigation.navigate('MyAssignments');
      return;
    }
    // Background fetch shows notifications that the cache does not hold yet.
    if (!(id in selectTables(store.getState()).notifications)) {
      await engine.synchronize();
    }
    const notification = findRecord(selectTables(store.getState()).notifications, id);
    if (notification) {
      openNotification(notification);
    } else {
      navigation.navigate('Notifications');
    }
  });

  useEffect(
    // A launching tap is reported at once, but the navigator is ready only after this effect.
    () => pushGateway.subscribeToTaps(tap => setTimeout(() => openTappedMessage(tap))),
    [pushGateway],
  );
}

/** Mounted once while a real person is signed in. */
export function NotificationDelivery(): null {
  useDelivery();
  useTapNavigation();
  return null;
}
