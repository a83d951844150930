import { signInAs } from './support/auth';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { listSentTitles, readPushState, updatePushState, waitForFirstDelivery } from './support/push';

async function openNotices(phone: Phone): Promise<void> {
  await phone.press(/ · Notices$/);
}

async function postNotice(phone: Phone, title: string): Promise<void> {
  await openNotices(phone);
  await phone.press('New notice');
  await phone.fill('Title', title);
  await phone.press('Post');
  await expect(phone.getControl('button', title)).toBeVisible();
}

test('acceptance check 12: a notice added in the demo never reaches the real congregation', async ({
  seed,
  openPhone,
}) => {
  const congregation = await seed();
  const phone = await openPhone();
  const apiRequests: string[] = [];
  phone.page.on('request', request => request.url().includes('/api/') && apiRequests.push(request.url()));

  await phone.press('Try demo');
  await postNotice(phone, 'Garden day');
  await phone.press('Switch or exit');
  await phone.press('Exit demo');
  expect(apiRequests).toEqual([]);

  await signInAs(phone, congregation, 'publisher');
  await openNotices(phone);
  await expect(phone.getText('Parking at the Kingdom Hall')).toBeVisible();
  await expect(phone.getText('Garden day')).toBeHidden();
});

test.describe('a posted notice', () => {
  let publisher: Phone;
  let elder: Phone;

  test.beforeEach(async ({ seed, openPhone }) => {
    const { logins } = await seed();
    publisher = await openPhone(logins.publisher);
    elder = await openPhone(logins.elder);
    await waitForFirstDelivery(publisher);
  });

  async function deliverNotice(): Promise<void> {
    await postNotice(elder, 'Garden day');
    await elder.synchronize();
    await publisher.synchronize();
  }

  test('is shown once across syncs and restarts', async () => {
    await deliverNotice();
    await expect.poll(() => listSentTitles(publisher)).toEqual(['New notice']);

    await publisher.page.reload();
    await publisher.synchronize();
    await publisher.synchronize();

    expect(await listSentTitles(publisher)).toEqual(['New notice']);
  });

  test('opens from a tap on a cold start', async () => {
    await deliverNotice();
    await expect.poll(() => listSentTitles(publisher)).toHaveLength(1);

    await updatePushState(publisher, { launchingTap: (await readPushState(publisher)).sent[0] });
    await publisher.page.reload();

    await expect(publisher.getControl('heading', 'Garden day')).toBeVisible();
  });

  test('is shown once by a gateway that first refuses and is then slow', async () => {
    await updatePushState(publisher, { isRefusing: true });
    await deliverNotice();
    expect(await listSentTitles(publisher)).toEqual([]);

    await updatePushState(publisher, { isRefusing: false, delayMs: 1000 });
    await publisher.synchronize();
    await publisher.synchronize();

    await expect.poll(() => listSentTitles(publisher)).toEqual(['New notice']);
  });

  test('is in the in-app list although permission is denied', async () => {
    await updatePushState(publisher, { permission: 'denied' });
    await deliverNotice();

    await publisher.press('Notifications');

    await expect(publisher.getText('Notifications are off')).toBeVisible();
    await expect(publisher.getControl('button', /New notice Garden day/)).toBeVisible();
  });
});
