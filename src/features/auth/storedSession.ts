import { generateId } from '../../lib/ids';
import { type Migrations, parseValue, readValue, serializeValue, writeValue } from '../../lib/storedValue';
import type { DeviceAdapters } from '../../platform/types';

const DEVICE_ID_KEY = 'deviceId';
const SESSION_KEY = 'session';
const DEVICE_ID_MIGRATIONS: Migrations = [];
const SESSION_MIGRATIONS: Migrations = [];

/** A session that has passed every step of signing in. */
export interface StoredSession {
  token: string;
  personId: string;
}

/** Returns this installation's id, creating it on the first launch. */
export async function loadDeviceId(platform: DeviceAdapters): Promise<string> {
  const storedId = await readValue<string>(platform.storage, DEVICE_ID_KEY, DEVICE_ID_MIGRATIONS);
  if (storedId) {
    return storedId;
  }
  // The iOS keychain outlives an uninstall, but a new installation must start signed out.
  await deleteSession(platform);
  const deviceId = generateId();
  await writeValue(platform.storage, DEVICE_ID_KEY, deviceId, DEVICE_ID_MIGRATIONS);
  return deviceId;
}

export async function readSession({ secureStorage }: DeviceAdapters): Promise<StoredSession | undefined> {
  // A keychain entry that the system can no longer decrypt counts as signed out.
  return parseValue(await secureStorage.getItem(SESSION_KEY).catch(() => null), SESSION_MIGRATIONS);
}

export function writeSession({ secureStorage }: DeviceAdapters, session: StoredSession): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, serializeValue(session, SESSION_MIGRATIONS));
}

export function deleteSession({ secureStorage }: DeviceAdapters): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
