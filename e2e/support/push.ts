import { expect } from '@playwright/test';

import type { FakeMessage, FakePushState } from '../../dev/preview/standIns/push';
import type { Phone } from './Phone';

export function readPushState({ page }: Phone): Promise<FakePushState> {
  return page.evaluate(() => window.fakePush.readState());
}

export function updatePushState({ page }: Phone, changes: Partial<FakePushState>): Promise<void> {
  return page.evaluate(values => window.fakePush.updateState(values), changes);
}

export async function listSentTitles(phone: Phone): Promise<string[]> {
  return (await readPushState(phone)).sent.map(message => message.title);
}

/** The device token is registered after the first delivery, from which on notifications are shown. */
export async function waitForFirstDelivery(phone: Phone): Promise<void> {
  await expect.poll(async () => (await readPushState(phone)).token).not.toBeNull();
}

export function tapMessage(phone: Phone, { id, personId }: FakeMessage): Promise<void> {
  return updatePushState(phone, { pendingTap: { id, personId } });
}
