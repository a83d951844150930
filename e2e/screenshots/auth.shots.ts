import { confirmCodesSaved, enterTotp, readSetupKey, submitCodes } from '../support/auth';
import { test } from '../support/screenshots';

test('sign-in', async ({ seed, openPhone, t, capture }) => {
  const { code, logins } = await seed();
  const phone = await openPhone();
  await capture(phone, 'welcome');

  await phone.press(t('auth.signIn.title'));
  await phone.fill(t('auth.signIn.congregationCode'), 'R7VK2M');
  await phone.fill(t('auth.signIn.personalCode'), '4TQ9H');
  await capture(phone, 'sign-in');

  await submitCodes(phone, code, 'ZZZZZZZZ', t);
  await phone.getText(t('auth.errors.invalid_codes')).waitFor();
  await capture(phone, 'sign-in-error');

  await submitCodes(phone, code, logins.admin.personalCode, t);
  await phone.fill(t('auth.secondStep.code'), '000000');
  await phone.getText(t('auth.errors.mfa_invalid', { count: 4 })).waitFor();
  await capture(phone, 'second-step-error');

  await phone.press(t('auth.secondStep.useRecoveryCode'));
  await capture(phone, 'second-step-recovery');
});

test('create congregation', async ({ openPhone, t, capture }) => {
  const phone = await openPhone();
  await phone.press(t('auth.create.title'));
  await phone.fill(t('auth.fields.name'), 'Riverside');
  await capture(phone, 'create-details');
  await phone.press(t('auth.fields.timeZone'));
  await capture(phone, 'create-time-zone');
  await phone.press(t('common.close'));

  await phone.press(t('common.continue'));
  await capture(phone, 'create-meetings');

  await phone.press(t('common.continue'));
  await phone.fill(t('people.firstName'), 'Daniel');
  await phone.fill(t('people.lastName'), 'Okafor');
  await phone.fill(t('auth.fields.email'), 'daniel');
  await phone.press(t('auth.create.title'));
  await capture(phone, 'create-creator-error');

  await phone.fill(t('auth.fields.email'), 'daniel@example.org');
  await phone.press(t('auth.create.title'));
  await phone.getText(t('auth.saveCodes.confirm')).waitFor();
  await capture(phone, 'create-codes');

  await confirmCodesSaved(phone, t);
  const secret = await readSetupKey(phone);
  await capture(phone, 'create-enrolment');

  await enterTotp(phone, secret, t);
  await phone.getText(t('auth.recovery.message')).waitFor();
  await capture(phone, 'create-recovery-codes');
});
