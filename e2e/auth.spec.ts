import { confirmCodesSaved, enterTotp, readSetupKey, signInAs } from './support/auth';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a new congregation enrols its admin and opens on an empty Home', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.press('Create congregation');
  await phone.fill('Congregation name', 'Lakeside');
  await phone.press('Continue');
  await expect(phone.getControl('heading', 'Meeting times')).toBeVisible();
  await phone.press('Continue');
  await phone.fill('First name', 'Jonas');
  await phone.fill('Last name', 'Berg');
  await phone.fill('Email', 'jonas@example.org');
  await phone.press('Create congregation');
  await confirmCodesSaved(phone);

  await expect(phone.getControl('heading', 'Set up two-step verification')).toBeVisible();
  await enterTotp(phone, await readSetupKey(phone));
  await confirmCodesSaved(phone);

  await expect(phone.getControl('button', 'Add people')).toBeVisible();
  await expect(phone.getText('19:00 · Nothing scheduled yet')).toBeVisible();
});

test('acceptance check 3: five wrong 6-digit codes lock the admin for 15 minutes', async ({
  seed,
  openPhone,
}) => {
  const congregation = await seed();
  const secret = congregation.logins.admin.totpSecret!;
  const phone = await openPhone();
  await signInAs(phone, congregation, 'admin');

  for (const message of [
    '4 attempts left',
    '3 attempts left',
    '2 attempts left',
    '1 attempt left',
    '15 minutes',
  ]) {
    await phone.fill('6-digit code', '000000');
    await expect(phone.getText(message)).toBeVisible();
  }

  await phone.setTime('2027-01-11T09:14:00Z');
  await enterTotp(phone, secret, undefined, '2027-01-11T09:14:00Z');
  await expect(phone.getText('Try again in 1 minute')).toBeVisible();
  await phone.setTime('2027-01-11T09:15:00Z');
  await enterTotp(phone, secret, undefined, '2027-01-11T09:15:00Z');
  await expect(phone.getControl('tab', 'Home')).toBeVisible();
});

test('a sign-in link fills in both codes', async ({ seed, openPhone }) => {
  const { code, logins } = await seed();
  const phone = await openPhone();

  await phone.page.goto(`/sign-in/${code}/${logins.publisher.personalCode}`);
  await expect(phone.getControl('textbox', 'Personal code')).toHaveValue(logins.publisher.personalCode);
  await phone.press('Sign in');

  await expect(phone.getControl('tab', 'Home')).toBeVisible();
});

test('an expired session returns to Sign in, with the reason and the congregation code', async ({
  seed,
  openPhone,
}) => {
  const congregation = await seed();
  const phone = await openPhone();
  await signInAs(phone, congregation, 'publisher');
  await expect(phone.getControl('tab', 'Home')).toBeVisible();

  await phone.setTime('2027-04-12T09:00:00Z');
  await phone.page.reload();

  await expect(phone.getText('Your session has ended')).toBeVisible();
  await expect(phone.getControl('textbox', 'Congregation code')).toHaveValue(congregation.code);
});
