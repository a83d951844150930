import { getFullName } from '../src/lib/names';
import { expect, test } from './support/fixtures';
import { readExportedPdf } from './support/pdf';
import { openWeek } from './support/planning';

const DRAFT_WEEK_OFFSET = 4;

test('a publisher sees cleaning at once, and no duty of a draft', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const elder = await openPhone(logins.elder);
  await openWeek(elder, 'Duties', DRAFT_WEEK_OFFSET);
  await elder.press('Auto-assign');
  await elder.press('Fill 1 week');
  await expect(elder.getText('8 of 8 open assignments filled')).toBeVisible();
  await elder.synchronize();

  const publisher = await openPhone(logins.publisher);
  await openWeek(publisher, 'Duties', DRAFT_WEEK_OFFSET);

  await expect(publisher.getText('Sat 13 Feb, 09:00')).toBeVisible();
  await expect(publisher.getControl('heading', 'Sound')).toBeHidden();
});

test('the monthly roster holds every name of the month on one page', async ({ seed, openPhone }) => {
  const { logins, tables } = await seed();
  const phone = await openPhone(logins.elder);
  await openWeek(phone, 'Duties', 0);
  await phone.press('Print');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Print' }).click();

  const pdf = await readExportedPdf(phone);

  const januaryDuties = Object.values(tables.duties).filter(({ weekStart }) =>
    weekStart.startsWith('2027-01'),
  );
  const names = januaryDuties.map(({ personId, groupId }) =>
    personId ? getFullName(tables.people[personId]) : tables.groups[groupId!].name,
  );
  expect(names.filter(name => !pdf.text.includes(name))).toEqual([]);
  expect(pdf).toMatchObject({ pageTexts: [expect.stringContaining('January 2027')], overflowingTexts: [] });
});
