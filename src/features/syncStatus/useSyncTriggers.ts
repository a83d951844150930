import { useEffect } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../../platform/context';
import { useWorkspace } from '../../store/hooks';
import { setTime } from '../../store/store';

const SYNC_INTERVAL_MS = 30_000;

/** Syncs and advances the store's clock at launch, on foreground, on a network change and periodically. */
export function useSyncTriggers(): void {
  const { engine, store } = useWorkspace();
  const platform = usePlatform();

  useEffect(() => {
    function refresh(): void {
      if (AppState.currentState !== 'background') {
        store.dispatch(setTime(Date.now()));
        void engine.synchronize();
      }
    }

    // The timer lets the cached data be drawn first.
    const launchTimer = setTimeout(refresh);
    const interval = setInterval(refresh, SYNC_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', refresh);
    const unsubscribeFromConnectivity = platform.subscribeToConnectivity(refresh);
    return () => {
      clearTimeout(launchTimer);
      clearInterval(interval);
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
    };
  }, [engine, store, platform]);
}
