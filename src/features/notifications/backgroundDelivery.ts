import { type ApiClient, createHttpClient } from '../../api/client';
import { getErrorInfo } from '../../api/errors';
import { buildRequest } from '../../api/request';
import { getLocale } from '../../i18n';
import { generateId } from '../../lib/ids';
import type { PlatformAdapters } from '../../platform/types';
import { createEmptyTables } from '../../sync/tables';
import { loadDeviceId, readSession } from '../auth/storedSession';
import { readPreferences, resolveLanguage } from '../settings/preferences';
import { clearNotifications } from './clearNotifications';
import { deliverFeed } from './delivery';
import { readDeliveryState } from './deliveryState';

async function createClient(platform: PlatformAdapters, token: string): Promise<ApiClient> {
  return createHttpClient({ apiUrl: platform.apiUrl, deviceId: await loadDeviceId(platform), token });
}

/** Binds this phone's device token to the current session. Idempotent. */
export async function registerDevice(platform: PlatformAdapters): Promise<void> {
  const session = await readSession(platform);
  if (!session) {
    return;
  }
  // Two version 4 UUIDs hold 244 random bits.
  const token = (await platform.pushGateway.getToken()) ?? generateId() + generateId();
  const api = await createClient(platform, session.token);
  await api.send(buildRequest('put', '/notifications/device-token', { body: { token } }));
  await platform.pushGateway.register(token);
}

/** The task of background fetch. It never rejects; the next run retries after a failure. */
export async function deliverInBackground(platform: PlatformAdapters): Promise<void> {
  try {
    const token = await platform.pushGateway.getToken();
    // The iOS keychain outlives an uninstall; the delivery state does not.
    if (!token || !(await readDeliveryState(platform.storage))) {
      return;
    }
    const api = await createClient(platform, token);
    const feed = await api.send(buildRequest('get', '/notifications/feed', {}));
    const locale = getLocale(resolveLanguage(platform, await readPreferences(platform)));
    // Signing out during the request removes the token.
    if ((await platform.pushGateway.getToken()) === token) {
      await deliverFeed(platform, { feed, fetchedAt: Date.now(), locale, tables: createEmptyTables() });
    }
  } catch (error) {
    if (getErrorInfo(error).status === 401) {
      await clearNotifications(platform).catch(() => undefined);
    }
  }
}
