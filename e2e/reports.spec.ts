import { deleteRecords } from '../src/sync/tables';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { openReports } from './support/reports';

async function sendReport(phone: Phone, monthName: string, hours: string): Promise<void> {
  await phone.fill('Hours', hours);
  await phone.press(`Send ${monthName} report`);
}

async function lockMonth(phone: Phone, monthName: string): Promise<void> {
  await phone.press(`Lock ${monthName}`);
  await phone.press('Lock month');
  await expect(phone.getText(/^Locked by/)).toBeVisible();
}

test('acceptance check 8: a report with 120 studies is rejected with a range message', async ({
  seed,
  openPhone,
}) => {
  const phone = await openReports(await openPhone((await seed()).logins.publisher));

  await phone.fill('Bible studies', '120');
  await phone.press('Send December report');

  await expect(phone.getText('Enter a number from 0 to 99.')).toBeVisible();
  await expect(phone.getControl('textbox', 'Bible studies')).toHaveValue('120');
});

test.describe('in April', () => {
  test.use({ now: '2027-04-03T09:00:00Z' });

  test('acceptance check 11: after an elder locks March, its report cannot be edited', async ({
    seed,
    openPhone,
  }) => {
    const { logins } = await seed();
    const publisher = await openReports(await openPhone(logins.publisher));
    await sendReport(publisher, 'March', '50');
    await expect(publisher.getText(/^Sent$/)).toBeVisible();
    await expect(publisher.getControl('button', 'Edit report')).toBeVisible();

    await lockMonth(await openReports(await openPhone(logins.elder)), 'March');
    await publisher.synchronize();

    await expect(publisher.getText(/^Locked$/)).toBeVisible();
    await expect(publisher.getControl('button', 'Edit report')).toBeHidden();
  });
});

test('a publisher reports in three taps from Home', async ({ seed, openPhone }) => {
  const { logins } = await seed(({ tables }) => (tables.pioneerEnrolments = {}));
  const phone = await openPhone(logins.publisher);

  await phone.press('Your December report is open');
  await phone.press('Yes', 'radio');
  await phone.press('Send December report');

  await expect(phone.getText(/^Sent$/)).toBeVisible();
});

test('a sent report’s status is in view on a small screen', async ({ seed, openPhone }) => {
  const viewport = { width: 320, height: 480 };
  const phone = await openReports(await openPhone((await seed()).logins.publisher, { viewport }));

  await phone.fill('Hours', '54');
  await phone.getControl('button', 'Send December report').scrollIntoViewIfNeeded();

  await phone.press('Send December report');

  await expect(phone.getText(/^Sent$/)).toBeInViewport();
});

test('a report queued offline stays on screen when it meets a lock', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const publisher = await openReports(await openPhone(logins.publisher));
  await publisher.setOffline(true);
  await sendReport(publisher, 'December', '54');
  await expect(publisher.getText('Waiting to send')).toBeVisible();

  await lockMonth(await openReports(await openPhone(logins.elder)), 'December');
  await publisher.setOffline(false);

  await expect(publisher.getText('This month is locked')).toBeVisible();
  await expect(publisher.getText('December 2026: Participated · 54 hours')).toBeVisible();
});

test('a lock is refused if a report arrived that the elder has not seen', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const elder = await openReports(await openPhone(logins.elder));
  await elder.press('Lock December');
  const publisher = await openReports(await openPhone(logins.publisher));
  await sendReport(publisher, 'December', '54');
  await expect(publisher.getText(/^Sent$/)).toBeVisible();

  await elder.press('Lock month');

  await expect(elder.getText('Check the new totals')).toBeVisible();
  await expect(elder.page.getByRole('dialog')).not.toContainText('Ana Ribeiro');
});

test('a late report is counted in the next open month', async ({ seed, openPhone }) => {
  const { logins } = await seed(({ tables, publisherId }) =>
    deleteRecords(
      tables.serviceReports,
      ({ personId, month }) => personId === publisherId && month === '2026-11',
    ),
  );
  const phone = await openReports(await openPhone(logins.elder));
  await phone.press('Pioneers');
  await phone.press('Ana Ribeiro');
  await phone.press('November');
  await phone.fill('Hours', '47');
  await phone.press('Save');
  await phone.synchronize();

  await phone.press('Back');
  await phone.press('Back');

  await expect(phone.getText(/^Includes 2 late reports: .*Ana Ribeiro \(November 2026\)/)).toBeVisible();
});

test('a record card fetches a service year that is not synced', async ({ seed, openPhone }) => {
  const { logins } = await seed(({ tables, publisherId }) => {
    Object.values(tables.serviceReports).find(
      ({ personId, month }) => personId === publisherId && month === '2025-02',
    )!.comment = 'An old report';
  });
  const phone = await openReports(await openPhone(logins.publisher));
  await phone.press('My card');

  await phone.press('Previous year');
  await phone.press('Previous year');

  await expect(phone.getText('An old report')).toBeVisible();
});
