import type { Locator } from '@playwright/test';

import { getLocale, LANGUAGES } from '../src/i18n';
import { MIN_TOUCH_SIZE } from '../src/theme/tokens';
import { expect, test } from './support/fixtures';
import { openGroups } from './support/people';

const TAB_NAMES = ['Schedules', 'Ministry', 'Reports'] as const;
const NARROW_VIEWPORT = { width: 320, height: 640 };

function listTruncatedTexts(container: Locator): Promise<(string | null)[]> {
  return container
    .locator('[dir="auto"]')
    .evaluateAll(texts =>
      texts.filter(text => text.scrollWidth > text.clientWidth).map(text => text.textContent),
    );
}

for (const language of LANGUAGES) {
  test(`the tab bar and the segmented controls fit on one line at 320 pt in ${language}`, async ({
    seed,
    openPhone,
  }) => {
    const { t } = getLocale(language);
    const phone = await openPhone((await seed()).logins.admin, {
      viewport: NARROW_VIEWPORT,
      locale: language,
    });
    const tabLists = phone.page.getByRole('tablist');

    for (const name of TAB_NAMES) {
      await phone.openTab(t(`common.tabs.${name}`));
      await expect(phone.getControl('heading', t(`common.tabs.${name}`))).toBeVisible();

      expect(await listTruncatedTexts(tabLists)).toEqual([]);
      expect((await tabLists.first().boundingBox())?.height).toBe(MIN_TOUCH_SIZE);
    }
  });
}

test('a form scrolls to an invalid picker field', async ({ seed, openPhone }) => {
  const phone = await openPhone((await seed()).logins.admin, { viewport: { width: 320, height: 320 } });
  await openGroups(phone);
  await phone.press('North');
  await phone.press('Edit group');
  await phone.press('Overseer');
  await phone.fill('Search', 'Noah');
  await phone.press('Noah Kimani', 'radio');

  await phone.press('Save');

  await expect(phone.getText('Choose someone other than the overseer.')).toBeInViewport();
});

// The other tests run with reduced motion.
test('a sheet opens and closes with animations enabled', async ({ seed, openPhone }) => {
  const phone = await openPhone((await seed()).logins.admin, { reducedMotion: 'no-preference' });
  await phone.openTab('Schedules');
  await phone.press('Weekend', 'tab');
  await phone.press('Next week');

  await phone.press('Print');
  await expect(phone.page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
  await phone.press('Close');

  await expect(phone.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});
