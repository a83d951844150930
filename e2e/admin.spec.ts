import { confirmCodesSaved, enterTotp, readSetupKey, signInAs, submitCodes } from './support/auth';
import { expect, test } from './support/fixtures';
import { readNextExport } from './support/pdf';
import type { Phone } from './support/Phone';
import { addVirtualAuthenticator } from './support/virtualAuthenticator';

async function openAdministration(phone: Phone, row: string): Promise<void> {
  await phone.openTab('More');
  await phone.press('Administration');
  await phone.press(row);
}

async function pickPerson(phone: Phone, name: string): Promise<void> {
  await phone.fill('Search', name);
  await phone.press(name, 'radio');
}

test('an admin registers a passkey and signs in with it', async ({ seed, openPhone }) => {
  const congregation = await seed();
  const phone = await openPhone(congregation.logins.admin);
  await addVirtualAuthenticator(phone);
  await openAdministration(phone, 'Two-step verification');
  await phone.press('Add a passkey');
  await phone.press('Continue');
  await enterTotp(phone, congregation.logins.admin.totpSecret!);
  await expect(phone.getControl('button', 'Remove: My phone')).toBeVisible();
  await phone.page.reload();
  await phone.openTab('More');
  await phone.press('Settings');
  await phone.press('Sign out');
  await phone.press('Sign out');

  await signInAs(phone, congregation, 'admin');
  await phone.press('Use a passkey');

  await expect(phone.getText('Hello, Daniel')).toBeVisible();
});

test('an export succeeds after a wrong code, without a new sign-in', async ({ seed, openPhone }) => {
  const { admin } = (await seed()).logins;
  const phone = await openPhone(admin);
  await openAdministration(phone, 'Export all data');
  await phone.press('Create export');
  await phone.fill('6-digit code', '000000');
  await expect(phone.getText('4 attempts left')).toBeVisible();

  await enterTotp(phone, admin.totpSecret!);
  await phone.press('All data');

  const { tables } = JSON.parse((await readNextExport(phone)).content);
  expect(tables.people).toContainEqual(expect.objectContaining({ first_name: 'Ana', last_name: 'Ribeiro' }));
});

test('a promoted admin signs in with the new code and enrols', async ({ seed, openPhone }) => {
  const { code, logins } = await seed();
  const phone = await openPhone(logins.admin);
  await openAdministration(phone, 'Roles and rights');
  await phone.press('Paul Meier');
  await phone.press('Administrator', 'radio');
  await phone.press('Change role');
  await enterTotp(phone, logins.admin.totpSecret!);
  const newCode = await phone.getText(/^[0-9A-Z]{4} [0-9A-Z]{4}$/).innerText();

  const promoted = await openPhone();
  await promoted.press('Sign in');
  await submitCodes(promoted, code, newCode);
  await enterTotp(promoted, await readSetupKey(promoted));
  await confirmCodesSaved(promoted);

  await expect(promoted.getText('Hello, Paul')).toBeVisible();
});

test('an erased person is signed out and appears in the audit log without a name', async ({
  seed,
  openPhone,
}) => {
  const { logins } = await seed();
  const phone = await openPhone(logins.admin);
  await openAdministration(phone, 'Erase a person');
  await pickPerson(phone, 'Ana Ribeiro');
  await phone.press('Erase personal data');
  await phone.press('Erase for good');
  await enterTotp(phone, logins.admin.totpSecret!);
  await expect(phone.getText('The person’s data has been erased.')).toBeVisible();

  await openAdministration(phone, 'Audit log');

  await expect(phone.getText('Personal data erased')).toBeVisible();
  await expect(phone.getText('Former member')).toBeVisible();
  await expect((await openPhone(logins.publisher)).getText('You were signed out')).toBeVisible();
});

test('the codes of a deleted congregation no longer sign in', async ({ seed, openPhone }) => {
  const congregation = await seed();
  const phone = await openPhone(congregation.logins.admin);
  await openAdministration(phone, 'Delete congregation');
  await phone.fill('Congregation name', 'Riverside');
  await phone.press('Delete for good');
  await enterTotp(phone, congregation.logins.admin.totpSecret!);
  await expect(phone.getText('Riverside has been deleted.')).toBeVisible();
  await expect(phone.getControl('button', 'Try demo')).toBeVisible();

  await signInAs(phone, congregation, 'elder');

  await expect(phone.getText('These codes don’t match')).toBeVisible();
});

test('a demo visitor sees an audit log and the two-step settings', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.press('Try demo');
  await phone.openTab('More');
  await phone.press('Administration');

  await phone.press('Audit log');
  await expect(phone.getText('Month locked')).toBeVisible();
  await phone.press('Back');
  await phone.press('Two-step verification');
  await expect(phone.getText('9 unused codes left')).toBeVisible();
});
