import { resetSchedule, updatePart } from '../src/testing/schedule';
import type { DemoCongregation } from '../src/features/demo/demoCongregation';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { listSentTitles, readPushState, tapMessage, waitForFirstDelivery } from './support/push';

function assignPart({ tables, publisherId }: DemoCongregation): void {
  resetSchedule(tables);
  updatePart(tables, 'following_up', { assigneeId: publisherId });
}

async function draftWeek(elder: Phone, studentName: string): Promise<void> {
  await elder.openTab('Schedules');
  await elder.press('Start from the template');
  await elder.press(/Following Up/);
  await elder.press('Choose a student');
  await elder.fill('Search', studentName);
  await elder.press(new RegExp(studentName));
  await elder.press('Done');
  await elder.synchronize();
}

test('acceptance check 4: a draft stays hidden until publishing notifies its assignee', async ({
  seed,
  openPhone,
}) => {
  const { logins } = await seed(({ tables }) => {
    resetSchedule(tables);
    Object.assign(tables, { meetings: {}, parts: {} });
  });
  const elder = await openPhone(logins.elder);
  const publisher = await openPhone(logins.publisher);
  await waitForFirstDelivery(publisher);
  await draftWeek(elder, 'Ana Ribeiro');

  await publisher.synchronize();
  await publisher.openTab('Schedules');
  await expect(publisher.getText('Not published yet')).toBeVisible();
  expect(await readPushState(publisher)).toMatchObject({ sent: [], scheduled: [] });

  await elder.press('Save and publish');
  await elder.press('Publish anyway');
  await elder.synchronize();
  await publisher.synchronize();
  await expect(publisher.getText('5. Following Up')).toBeVisible();
  await expect.poll(() => listSentTitles(publisher)).toEqual(['New schedule published']);
});

test('acceptance check 5: a reminder arrives 24 hours before the part', async ({ seed, openPhone }) => {
  const phone = await openPhone((await seed(assignPart)).logins.publisher, {
    timezoneId: 'Pacific/Auckland',
  });
  await waitForFirstDelivery(phone);
  await phone.setOffline(true);

  await phone.setTime('2027-01-13T18:58:00+01:00');
  await phone.page.clock.runFor(1000);
  expect(await listSentTitles(phone)).toEqual([]);

  await phone.setTime('2027-01-13T19:00:00+01:00');
  await expect
    .poll(async () => (await readPushState(phone)).sent)
    .toMatchObject([{ title: 'Reminder: Following Up', body: 'Thursday 14 January · 19:00' }]);
});

test('acceptance check 10: My Assignments shows cached items offline', async ({ seed, openPhone }) => {
  const phone = await openPhone((await seed(assignPart)).logins.publisher);
  await waitForFirstDelivery(phone);

  await phone.setOffline(true);
  await phone.setTime('2027-01-11T15:00:00Z');
  await phone.page.reload();
  await phone.press('See all · My assignments');

  await expect(phone.getControl('button', 'Can’t do it · Following Up')).toBeVisible();
  await expect(phone.getText('Offline · Last updated 10:00')).toBeVisible();
});

test('a new lead time moves the scheduled reminder', async ({ seed, openPhone }) => {
  const phone = await openPhone((await seed(assignPart)).logins.publisher);
  await phone.press('Notifications');
  await phone.press('Notification settings');

  await phone.press('Remind me');
  await phone.press('2 hours before', 'radio');

  await expect
    .poll(async () => (await readPushState(phone)).scheduled.map(message => message.fireAt))
    .toEqual([Date.parse('2027-01-14T17:00:00+01:00')]);
});

test('a declined part alerts an elder, who picks a replacement', async ({ seed, openPhone }) => {
  const { logins } = await seed(assignPart);
  const elder = await openPhone(logins.elder);
  const publisher = await openPhone(logins.publisher);
  await waitForFirstDelivery(elder);
  await publisher.press('See all · My assignments');
  await publisher.press('Can’t do it');
  await publisher.fill('Reason', 'I am ill');
  await publisher.press('Tell the elders');
  await publisher.synchronize();

  await elder.synchronize();
  await expect.poll(() => listSentTitles(elder)).toEqual(['Assignment declined']);
  await tapMessage(elder, (await readPushState(elder)).sent[0]);
  await expect(elder.getText('I am ill')).toBeVisible();
  await elder.press('Choose a replacement');
  await elder.fill('Search', 'Grace Liu');
  await elder.press(/Grace Liu/);
  await elder.synchronize();

  await publisher.synchronize();
  await expect(publisher.getText('Nothing coming up')).toBeVisible();
});

test("an elder resolves the demo congregation's own decline", async ({ seed, openPhone }) => {
  const elder = await openPhone((await seed()).logins.elder);
  await elder.press('1 declined assignment');

  await elder.press('Choose a replacement');
  await elder.press(/Suggested/);
  await elder.synchronize();

  await expect(elder.getText('Everything is covered')).toBeVisible();
});
