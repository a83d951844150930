import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { PushTap } from '../push';

let activeListener: ((tap: PushTap) => void) | undefined;
/** A tap that arrived before the signed-in screens mounted. */
let pendingTap: PushTap | undefined;
let lastTappedId: string | undefined;

function reportTap({ id, data }: Notification = {}): void {
  // On Android, a tap that launches the app is both a background event and the initial notification.
  if (!id || id === lastTappedId) {
    return;
  }
  lastTappedId = id;
  const tap = { id, personId: String(data?.personId) };
  if (activeListener) {
    activeListener(tap);
  } else {
    pendingTap = tap;
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

/** Must run at the entry point, before any component mounts. */
export function registerTapHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export function subscribeToTaps(listener: (tap: PushTap) => void): () => void {
  activeListener = listener;
  if (pendingTap) {
    listener(pendingTap);
    pendingTap = undefined;
  }
  // iOS reports the launching tap as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => reportTap(initial?.notification));
  }
  return () => {
    activeListener = undefined;
  };
}
