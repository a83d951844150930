import { randomBytes, randomUUID } from 'node:crypto';

import { type BrowserContext, type BrowserContextOptions, test as base, expect } from '@playwright/test';

import { seedCongregation, type SeededLogin } from '../../dev/seed';
import { type DemoCongregation, generateDemoCongregation } from '../../src/features/demo/demoCongregation';
import { serializeValue } from '../../src/lib/storedValue';
import { Phone } from './Phone';
import { API_URL } from './ports';

/** A Monday, 10:00 in Berlin. */
export const NOW = '2027-01-11T09:00:00Z';

export interface SeededCongregation extends DemoCongregation {
  code: string;
  /** Daniel Okafor, Paul Meier and Ana Ribeiro. */
  logins: Record<'admin' | 'elder' | 'publisher', SeededLogin>;
}

interface Fixtures {
  textScale: number;
  /** The time at which phones and the server start. The default is `NOW`. */
  now: string;
  /** Stores a new copy of the demo congregation, after `arrange` has changed it. */
  seed: (arrange?: (congregation: DemoCongregation) => void) => Promise<SeededCongregation>;
  /** Opens a fresh installation, which is already signed in if `login` is given. */
  openPhone: (login?: SeededLogin, options?: BrowserContextOptions) => Promise<Phone>;
}

function buildStorage(login: SeededLogin | undefined, textScale: number): { name: string; value: string }[] {
  const session = login && {
    deviceId: randomUUID(),
    'keychain/session': { token: login.token, personId: login.personId },
  };
  return Object.entries({ preferences: { textScale }, ...session }).map(([name, value]) => ({
    name,
    value: serializeValue(value, []),
  }));
}

export const test = base.extend<Fixtures>({
  textScale: [1, { option: true }],
  now: [NOW, { option: true }],

  seed: async ({ now }, provide) => {
    await provide(async arrange => {
      const congregation = generateDemoCongregation({ now: Date.parse(now), congregationId: randomUUID() });
      arrange?.(congregation);
      const code = randomBytes(3).toString('hex').toUpperCase().replaceAll('1', 'K');
      const logins = await seedCongregation(API_URL, {
        tables: congregation.tables,
        congregationCode: code,
        now,
      });
      return {
        ...congregation,
        code,
        logins: Object.fromEntries(logins.map(login => [login.role, login])) as SeededCongregation['logins'],
      };
    });
  },

  openPhone: async ({ browser, baseURL, textScale, now }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (login, options) => {
      const origins = [{ origin: baseURL!, localStorage: buildStorage(login, textScale) }];
      const context = await browser.newContext({ storageState: { cookies: [], origins }, ...options });
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', error => pageErrors.push(error));
      await phone.setTime(now);
      await phone.page.goto('/');
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
