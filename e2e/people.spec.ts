import { submitCodes } from './support/auth';
import { expect, test } from './support/fixtures';
import { readExportedPdf } from './support/pdf';
import { chooseCsvFile, keepOnlyAdmin, openGroups, openPeople, openPerson } from './support/people';
import type { Phone } from './support/Phone';

const FIRST_NAMES = ['Jürgen', 'Inés', 'Tom', 'Zoë', 'Ben', 'Eva', 'João', 'Ada', 'Luis', 'Renée'];
const LAST_NAMES = 'Böhm Peña Roux Vogel Hart Lund Eze Holm Vega Müller Silva Kaya Ito Dubois Young'.split(
  ' ',
);

/** 150 people in 5 groups, as Excel saves them on Windows. */
function buildSpreadsheet(): Buffer {
  const rows = LAST_NAMES.flatMap((lastName, familyIndex) =>
    FIRST_NAMES.map(
      (firstName, index) =>
        `${lastName};${firstName};${index % 2 ? 'F' : 'M'};Group ${(familyIndex % 5) + 1}`,
    ),
  );
  return Buffer.from(
    ['Publishers 2027;;;', 'Last name;First name;Gender;Group', ...rows].join('\r\n'),
    'latin1',
  );
}

async function signIn(phone: Phone, congregationCode: string, personalCode: string): Promise<void> {
  await phone.press('Sign in');
  await submitCodes(phone, congregationCode, personalCode);
}

test('acceptance check 2: a new publisher signs in with a generated code', async ({ seed, openPhone }) => {
  const { logins, code } = await seed();
  const elder = await openPhone(logins.elder);
  await openPeople(elder);
  await elder.press('Add person');
  await elder.fill('First name', 'Łukasz');
  await elder.fill('Last name', 'Żółć');
  await elder.press('Save');
  await openPerson(elder, 'Łukasz Żółć');
  await elder.press('Generate code');
  const personalCode = await elder.getText(/^[0-9A-Z]{4} [0-9A-Z]{4}$/).innerText();

  const publisher = await openPhone();
  await signIn(publisher, code, personalCode);

  await expect(publisher.getControl('tab', 'Home')).toHaveAttribute('aria-selected', 'true');
  await expect(publisher.getText(/Łukasz/)).toBeVisible();
});

test('a spreadsheet of 150 rows becomes groups and printed codes that work', async ({ seed, openPhone }) => {
  const { logins, code } = await seed(keepOnlyAdmin);
  const admin = await openPhone(logins.admin);
  await openPeople(admin);
  await admin.press('Import people');
  await chooseCsvFile(admin, buildSpreadsheet());
  await admin.press('Continue');
  await admin.press('Import 150 people');
  await admin.press('Code cards');
  await admin.press('Generate 150 codes');
  await admin.press('Print cards');
  await admin.press(/^Print$/);

  const pdf = await readExportedPdf(admin);
  const cards = [...pdf.text.matchAll(/· (Group \d) .*? Personal code (\w{4} \w{4})/g)];
  expect(new Set(cards.map(card => card[1])).size).toBe(5);
  expect(new Set(cards.map(card => card[2])).size).toBe(150);
  expect(pdf.pageTexts).toHaveLength(19);

  const publisher = await openPhone();
  await signIn(publisher, code, cards[0][2]);
  await publisher.openTab('More');
  await publisher.press('My group');
  await expect(publisher.getText('30 people')).toBeVisible();
});

test('past reports are imported once the date order is chosen', async ({ seed, openPhone }) => {
  const admin = await openPhone((await seed(keepOnlyAdmin)).logins.admin);
  await openPeople(admin);
  await admin.press('More actions');
  await admin.press('Import past reports');
  await chooseCsvFile(admin, 'Name,Date,Participated\nDaniel Okafor,01/09/2026,yes\n');
  await admin.press('Date order');
  await admin.press('Day, month, year', 'radio');
  await admin.press('Continue');
  await expect(admin.getText(/September 2026/)).toBeVisible();

  await admin.press('Import 1 report');

  await expect(admin.getText('Import finished')).toBeVisible();
});

test('deactivation signs the person out', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const publisher = await openPhone(logins.publisher);
  await publisher.synchronize();
  const elder = await openPhone(logins.elder);
  await openPeople(elder);
  await openPerson(elder, 'Ana Ribeiro');

  await elder.press('Deactivate person');
  await elder.press('Deactivate now');
  await expect(elder.getControl('button', 'Reactivate')).toBeVisible();

  await publisher.page.reload();
  await expect(publisher.getText(/You were signed out/)).toBeVisible();
});

test('a group that is created and filled offline is printed by another elder', async ({
  seed,
  openPhone,
}) => {
  const { logins } = await seed();
  const elder = await openPhone(logins.elder);
  await elder.synchronize();
  await elder.setOffline(true);
  await openGroups(elder);
  await elder.press('Add group');
  await elder.fill('Name', '<b>Hill & Dale</b>');
  await elder.press('Save');
  await elder.press('<b>Hill');
  await elder.press('Add members');
  await elder.fill('Search', 'Ribeiro');
  await elder.press('Select all');
  await elder.press('Add 2 people');
  await elder.setOffline(false);
  await elder.synchronize();

  const admin = await openPhone(logins.admin);
  await openGroups(admin);
  await admin.press('Print the group list');
  await admin.press(/^Print$/);

  expect((await readExportedPdf(admin)).text).toContain('<b>Hill & Dale</b> (2) Ana Ribeiro Beatriz Ribeiro');
});
