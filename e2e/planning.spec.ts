import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { openPlanner, openWeek } from './support/planning';

const MAX_TAP_COUNT = 10;

async function planAndPublish(phone: Phone): Promise<void> {
  await openPlanner(phone);
  await phone.press('Plan weeks');
  await phone.press('Create and auto-assign');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Publish 18 drafts' }).click();
  await phone.press('Publish and notify');
}

/** `elder` plans and publishes offline, while `admin` fills an assignment of the first meeting. */
async function planWithConflict(elder: Phone, admin: Phone): Promise<void> {
  await elder.synchronize();
  await elder.setOffline(true);
  await planAndPublish(elder);
  await openWeek(admin, 'Midweek', 4);
  await admin.press('Assign someone: 3. Bible Reading');
  await admin.press(/Last used/);
  await admin.synchronize();
  await elder.setOffline(false);
  await elder.synchronize();
  await admin.synchronize();
}

/** Checks that every meeting of February and March is published and full. */
async function expectTwoPublishedMonths(phone: Phone): Promise<void> {
  await openPlanner(phone);
  await phone.press('Previous month');
  for (const month of ['March 2027', 'February 2027']) {
    await expect(phone.getControl('heading', month)).toBeVisible();
    await expect(phone.getText('8 of 8 meetings published')).toBeVisible();
    await expect(phone.page.getByRole('button', { name: /All assigned/ })).toHaveCount(8);
    await phone.press('Previous month');
  }
}

test('an elder gets from Home to two published months in at most 10 taps', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const elder = await openPhone(logins.elder);
  let tapCount = 0;
  await elder.page.exposeFunction('countTap', () => (tapCount += 1));
  await elder.page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await planAndPublish(elder);
  await elder.synchronize();

  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expectTwoPublishedMonths(await openPhone(logins.admin));
});

test('two months planned offline reach the server', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const elder = await openPhone(logins.elder);
  await elder.synchronize();
  await elder.setOffline(true);

  await planAndPublish(elder);
  await elder.setOffline(false);
  await elder.synchronize();

  await expectTwoPublishedMonths(await openPhone(logins.admin));
});

test('a conflict in one meeting keeps the rest of an offline plan, as drafts', async ({
  seed,
  openPhone,
}) => {
  const { logins } = await seed();
  const [elder, admin] = [await openPhone(logins.elder), await openPhone(logins.admin)];

  await planWithConflict(elder, admin);

  await expect(elder.getText('2 edits were not saved')).toBeVisible();
  await openPlanner(admin);
  await admin.press('Next month');
  await expect(admin.page.getByRole('button', { name: /All assigned Draft/ })).toHaveCount(8);
});

test('an offline plan is published once its conflict is resolved', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const [elder, admin] = [await openPhone(logins.elder), await openPhone(logins.admin)];
  await planWithConflict(elder, admin);

  await elder.press('Review');
  await elder.press('Use mine');
  await elder.press('Try again');
  await elder.synchronize();
  await admin.synchronize();

  await expectTwoPublishedMonths(admin);
});

test('a visitor can plan two months in the demo', async ({ openPhone }) => {
  const visitor = await openPhone();
  await visitor.press('Try demo');

  await planAndPublish(visitor);

  await expect(visitor.getText('8 of 8 meetings published')).toBeVisible();
});

test('the picker shows an elder the away dates that a publisher entered', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const publisher = await openPhone(logins.publisher);
  await publisher.openTab('More');
  await publisher.press('Away dates');
  await publisher.press('Add away dates');
  await publisher.pickDateTime('First day away', '2027-01-15');
  await publisher.pickDateTime('Last day away', '2027-01-17');
  await publisher.press('Save');
  await publisher.synchronize();

  const elder = await openPhone(logins.elder);
  await openWeek(elder, 'Duties', 0);
  await elder.press('Cleaning:');
  await elder.press('Person', 'tab');
  await elder.fill('Search', 'Ana Ribeiro');

  await expect(elder.getControl('button', /Ana Ribeiro 15–17 January Away/)).toBeVisible();
});
