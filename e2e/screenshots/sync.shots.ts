import type { Phone } from '../support/Phone';
import { test } from '../support/screenshots';

/** Answers the requests that match `pattern` with an API error. */
async function refuseRequests(
  { page }: Phone,
  pattern: string,
  status: number,
  code: string,
  details = {},
): Promise<void> {
  await page.route(pattern, route => route.fulfill({ status, json: { code, message: code, details } }));
}

test('unsent edits', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed();
  const phone = await openPhone(logins.admin);
  await refuseRequests(phone, '**/api/notices/*', 409, 'conflict', {
    changedByPersonId: logins.elder.personId,
  });
  await phone.press('Hall cleaning on Saturday');
  await phone.press(t('notices.edit'));
  await phone.fill(t('notices.form.body'), 'We start at 15:00.');
  await phone.press(t('common.save'));
  await phone.getControl('button', t('sync.review')).waitFor();
  await phone.setOffline(true);
  await phone.openTab(t('common.tabs.Ministry'));
  await phone.press(t('shifts.signUp'));
  await capture(phone, 'sync-banners');

  await phone.press(t('sync.review'));
  await capture(phone, 'sync-unsent-edits');
});

test('a failed first sync and an outdated version', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.publisher);
  await phone.synchronize();
  await phone.setOffline(true);
  // Once a sync has failed, no earlier one can store the manifest again.
  await phone.getText(t('sync.offline', { time: '' })).waitFor();
  await phone.page.evaluate(() => localStorage.removeItem('cache/manifest'));
  await phone.page.reload();
  await phone.getText(t('sync.firstSyncFailed')).waitFor();
  await capture(phone, 'sync-first-failed');

  await refuseRequests(phone, '**/api/**', 426, 'update_required');
  await phone.page.reload();
  await phone.getText(t('sync.updateRequired')).waitFor();
  await capture(phone, 'sync-update-required');
});

test('the demo banner', async ({ openPhone, t, capture }) => {
  const phone = await openPhone();
  await phone.press(t('demo.open'));
  await phone.press(t('demo.options'));
  await capture(phone, 'demo-menu');

  await phone.press(t('demo.switchTo.publisher'));
  await phone.getText(t('demo.banner.publisher')).waitFor();
  await capture(phone, 'demo-publisher');
});
