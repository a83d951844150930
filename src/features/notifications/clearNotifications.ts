import type { PlatformAdapters } from '../../platform/types';
import { deleteDeliveryState, runExclusively } from './deliveryState';

/** Removes the device token and every shown and scheduled notification from this phone. */
export function clearNotifications({ pushGateway, storage }: PlatformAdapters): Promise<void> {
  return runExclusively(async () => {
    await Promise.all([pushGateway.reset(), deleteDeliveryState(storage)]);
  });
}
