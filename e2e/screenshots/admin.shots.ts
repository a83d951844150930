import { enterTotp } from '../support/auth';
import { test } from '../support/screenshots';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator';

test('settings', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.publisher);
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('settings.title'));
  await capture(phone, 'settings');

  await phone.press(t('common.signOut'));
  await capture(phone, 'settings-sign-out');

  await phone.press(t('common.cancel'));
  await phone.press(t('settings.about.title'));
  await capture(phone, 'settings-about');
});

test('administration', async ({ seed, openPhone, t, capture }) => {
  const { admin, elder } = (await seed()).logins;
  const phone = await openPhone(admin);
  await addVirtualAuthenticator(phone);
  await phone.openTab(t('common.tabs.More'));
  await capture(phone, 'more');
  await phone.press(t('admin.title'));
  await capture(phone, 'admin');

  await phone.press(t('admin.details.title'));
  await capture(phone, 'admin-details');
  await phone.press(t('common.back'));

  await phone.press(t('admin.access.title'));
  await capture(phone, 'admin-access-list');
  await phone.press(elder.name);
  await capture(phone, 'admin-person-access');
  await phone.press(t('admin.rights.duties'), 'switch');
  await phone.press(t('admin.erase.title'));
  await capture(phone, 'admin-erase');
  await phone.press(t('common.cancel'));
  await phone.press(t('common.back'));
  await phone.press(t('common.back'));

  await phone.press(t('admin.factor.title'));
  await phone.press(t('admin.passkeys.add'));
  await phone.press(t('common.continue'));
  await enterTotp(phone, admin.totpSecret!, t);
  await phone.getText(t('admin.passkeys.added')).waitFor();
  await phone.getText(t('admin.passkeys.added')).waitFor({ state: 'hidden' });
  await capture(phone, 'admin-second-factor');
  await phone.press(t('common.back'));

  await phone.press(t('admin.export.title'));
  await phone.press('CSV', 'radio');
  await phone.press(t('admin.export.start'));
  await capture(phone, 'admin-second-step-sheet');
  await phone.press(t('auth.secondStep.usePasskey'));
  await phone.getText(t('admin.export.ready')).waitFor();
  await capture(phone, 'admin-export');
  await phone.press(t('common.back'));

  await phone.press(t('admin.audit.title'));
  await phone.getText(t('admin.audit.actions.data_exported')).waitFor();
  await capture(phone, 'admin-audit-log');
  await phone.press(t('common.back'));

  await phone.press(t('admin.delete.title'));
  await capture(phone, 'admin-delete');
  await phone.press(t('common.back'));

  await phone.setOffline(true);
  await phone.press(t('admin.audit.title'));
  await phone.getText(t('auth.loadFailed')).waitFor();
  await capture(phone, 'admin-audit-log-offline');
});
