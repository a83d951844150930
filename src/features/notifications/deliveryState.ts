import { type Migrations, readValue, writeValue } from '../../lib/storedValue';
import type { KeyValueStorage } from '../../platform/types';

const STATE_KEY = 'notificationDelivery';
const STATE_MIGRATIONS: Migrations = [];
/** Well above the 100 notifications that the server sends, so that none of their ids is evicted. */
const MAX_HANDLED_COUNT = 300;

/** What this phone has done for the signed-in person. The app and background fetch share it. */
export interface DeliveryState {
  personId: string;
  /** Notifications that were shown or deliberately skipped, oldest first. */
  handledIds: string[];
  /** When the newest delivered feed was fetched. */
  fetchedAt: number;
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs `operation` after all earlier ones, so that a slow gateway cannot show a notification twice. */
export function runExclusively(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

export function readDeliveryState(storage: KeyValueStorage): Promise<DeliveryState | undefined> {
  return readValue(storage, STATE_KEY, STATE_MIGRATIONS);
}

export function writeDeliveryState(storage: KeyValueStorage, state: DeliveryState): Promise<void> {
  const handledIds = state.handledIds.slice(-MAX_HANDLED_COUNT);
  return writeValue(storage, STATE_KEY, { ...state, handledIds }, STATE_MIGRATIONS);
}

export function deleteDeliveryState(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([STATE_KEY]);
}
