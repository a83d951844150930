import { test } from '../support/screenshots';

test('people', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('people.title'));
  await capture(phone, 'people-list');

  await phone.press(t('people.add'));
  await phone.press(t('common.save'));
  await capture(phone, 'people-form-error');

  await phone.press(t('people.group'));
  await capture(phone, 'people-form-group');
});
