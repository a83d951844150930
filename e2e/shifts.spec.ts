import { MIN_TOUCH_SIZE, SPACING } from '../src/theme/tokens';
import { expect, test } from './support/fixtures';
import { readExportedPdf } from './support/pdf';
import type { Phone } from './support/Phone';

// The demo's Friday slot has a capacity of 2 and no signups.
const LIBRARY = '14:00–16:00, University Library';

async function openFriday(phone: Phone): Promise<Phone> {
  await phone.openTab('Ministry');
  await phone.press('Friday 15 January', 'radio');
  return phone;
}

async function addPeople(elderPhone: Phone, names: string[]): Promise<void> {
  await elderPhone.press('14:00–16:00');
  for (const name of names) {
    await elderPhone.press('Add someone');
    await elderPhone.fill('Search', name);
    await elderPhone.press(name, 'radio');
  }
  await elderPhone.synchronize();
}

test('acceptance check 7: a shift of capacity 2 with 2 signups is "Full" for a third publisher', async ({
  seed,
  openPhone,
}) => {
  const { logins } = await seed();
  await addPeople(await openFriday(await openPhone(logins.elder)), ['Grace Liu', 'Ruth Berg']);

  const phone = await openFriday(await openPhone(logins.publisher));

  const button = phone.getControl('button', `Full: ${LIBRARY}`);
  await expect(button).toBeDisabled();
  await expect(button).toHaveText('Full');
});

test('a signup reaches Home and the elder’s phone', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const phone = await openFriday(await openPhone(logins.publisher));

  await phone.press(`Sign up: ${LIBRARY}`);
  await phone.synchronize();

  await phone.openTab('Home');
  await expect(phone.getText('14:00–16:00 · University Library')).toBeVisible();
  const elderPhone = await openFriday(await openPhone(logins.elder));
  await expect(elderPhone.getText('Ana Ribeiro · 1 spot left')).toBeVisible();
});

test('an offline signup waits, and says so if the slot fills meanwhile', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const phone = await openFriday(await openPhone(logins.publisher));
  await phone.setOffline(true);
  await phone.press(`Sign up: ${LIBRARY}`);
  await expect(phone.getText(/^Waiting$/)).toBeVisible();

  await addPeople(await openFriday(await openPhone(logins.elder)), ['Grace Liu', 'Ruth Berg']);
  await phone.setOffline(false);

  await expect(phone.getText('the shift filled up in the meantime')).toBeVisible();
  await expect(phone.getControl('button', `Full: ${LIBRARY}`)).toBeDisabled();
});

test('a weekly shift that is made offline can be joined before the server has it', async ({
  seed,
  openPhone,
}) => {
  const { logins } = await seed();
  const elderPhone = await openFriday(await openPhone(logins.elder));
  await elderPhone.setOffline(true);
  await elderPhone.press('Add shift');
  await elderPhone.fill('Location', 'Town Hall');
  await elderPhone.press('Repeat every week', 'switch');
  await elderPhone.press('Save');
  await elderPhone.press('Next week');
  await elderPhone.press('Sign up: 10:00–12:00, Town Hall');
  await elderPhone.setOffline(false);
  await elderPhone.synchronize();

  const phone = await openFriday(await openPhone(logins.publisher));
  await phone.press('Next week');

  await expect(phone.getText('Paul Meier · 2 spots left')).toBeVisible();
});

for (const paper of ['A4', 'Letter']) {
  test(`a month of shifts prints on ${paper}`, async ({ seed, openPhone }) => {
    const phone = await openFriday(await openPhone((await seed()).logins.publisher));

    await phone.press('Print a month');
    await phone.press(paper, 'radio');
    await phone.press('Print');

    const pdf = await readExportedPdf(phone);
    expect(pdf.fileName).toBe('Riverside shifts 2027-01.pdf');
    expect(pdf.text).toContain('Sat 16 Jan 07:30–09:30 Central Station Ana Ribeiro,');
    expect(pdf.pageTexts.at(-1)).toContain(`Page ${pdf.pageTexts.length} of ${pdf.pageTexts.length}`);
  });
}

test('the days of the week are full-size targets inside a 320 pt screen', async ({ seed, openPhone }) => {
  const phone = await openPhone((await seed()).logins.publisher, { viewport: { width: 320, height: 640 } });
  await openFriday(phone);

  const monday = phone.getControl('radio', 'Monday 11 January');

  expect((await monday.boundingBox())?.width).toBe(MIN_TOUCH_SIZE);
  expect((await monday.locator('> div').boundingBox())?.x).toBe(SPACING.md);
});
