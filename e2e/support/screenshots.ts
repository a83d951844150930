import type { Language } from '../../src/api/types';
import { getLocale, type Translate } from '../../src/i18n';
import { test as base } from './fixtures';
import type { Phone } from './Phone';

interface ScreenshotFixtures {
  /** Translates into the project's language, so that one script serves every project. */
  t: Translate;
  /** Saves `screenshots/<project>/<name>.png`. */
  capture: (phone: Phone, name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  t: async ({ locale }, provide) => provide(getLocale(locale?.slice(0, 2) as Language).t),
  // eslint-disable-next-line no-empty-pattern
  capture: async ({}, provide, { project }) => {
    await provide(async ({ page }, name) => {
      await page.waitForLoadState('networkidle');
      await page.evaluate(() => document.fonts.ready);
      // Lets layout measurements and the toast's entrance finish.
      await page.waitForTimeout(300);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    });
  },
});
