import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function addPerson(phone: Phone, firstName: string, lastName: string): Promise<void> {
  await phone.openTab('More');
  await phone.press('People');
  await phone.press('Add person');
  await phone.fill('First name', firstName);
  await phone.fill('Last name', lastName);
  await phone.press('Save');
}

/** Returns a text such as "80 of 83", for a month that the launch does not read. */
async function readSeptemberProgress(phone: Phone): Promise<string> {
  await phone.openTab('Reports');
  await phone.press('Month');
  await phone.press('September 2026', 'radio');
  await expect(phone.getControl('button', /: September 2026/)).toBeVisible();
  return phone.getText(/^[1-9]\d* of \d+/).innerText();
}

test('an offline edit survives a restart and reaches another phone', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const elder = await openPhone(logins.elder);
  await elder.synchronize();
  await elder.setOffline(true);
  await addPerson(elder, 'Łukasz', 'Aaberg');
  await expect(elder.getText('1 waiting')).toBeVisible();

  await elder.page.reload();
  await expect(elder.getText('1 waiting')).toBeVisible();
  await elder.setOffline(false);
  await elder.synchronize();

  const admin = await openPhone(logins.admin);
  await admin.openTab('More');
  await admin.press('People');
  await expect(admin.getText('Łukasz Aaberg')).toBeVisible();
});

test('old reports are shown after an offline restart', async ({ seed, openPhone }) => {
  const admin = await openPhone((await seed()).logins.admin);
  await admin.synchronize();
  const syncedProgress = await readSeptemberProgress(admin);
  await admin.setOffline(true);

  await admin.page.reload();

  expect(await readSeptemberProgress(admin)).toBe(syncedProgress);
});
