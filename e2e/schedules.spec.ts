import type { BrowserContextOptions, Locator } from '@playwright/test';

import type { SeededLogin } from '../dev/seed';
import { buildMeetingFromTemplate } from '../src/features/schedules/templates';
import { getCongregation } from '../src/store/selectors';
import { putRecords } from '../src/sync/tables';
import { expect, test as base } from './support/fixtures';
import type { Phone } from './support/Phone';

// Weeks after the current one.
const DRAFT_WEEK = 4;
const UNPLANNED_WEEK = 5;

type OpenWeek = (login: SeededLogin, weekOffset: number, options?: BrowserContextOptions) => Promise<Phone>;

const test = base.extend<{ openWeek: OpenWeek }>({
  openWeek: ({ openPhone }, provide) =>
    provide(async (login, weekOffset, options) => {
      const phone = await openPhone(login, options);
      await phone.openTab('Schedules');
      for (let step = 0; step < Math.abs(weekOffset); step += 1) {
        await phone.press(weekOffset > 0 ? 'Next week' : 'Previous week');
      }
      return phone;
    }),
});

async function chooseAction(phone: Phone, label: string): Promise<void> {
  await phone.press('More actions');
  await phone.press(label);
}

async function assignSuggested(phone: Phone, title: string): Promise<void> {
  await phone.press(`Assign someone: ${title}`);
  await phone.press(/Suggested/);
}

async function addPart(phone: Phone, title: string): Promise<void> {
  await phone.press('Add part');
  await phone.fill('Title', title);
  await phone.press('Done');
}

/** Presses on the element with the mouse, moves by the offset, and releases. */
async function dragBy({ page }: Phone, target: Locator, offset: { x: number; y: number }): Promise<void> {
  await target.hover();
  const box = (await target.boundingBox())!;
  await page.mouse.down();
  // The handle starts its drag when the press is recognized, which takes a moment.
  await page.waitForTimeout(300);
  await page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, { steps: 20 });
  await page.mouse.up();
}

test('a publisher sees a week only once it is published', async ({ seed, openWeek }) => {
  const { logins } = await seed();
  const elder = await openWeek(logins.elder, UNPLANNED_WEEK);
  await elder.press('Start from the template');
  await elder.press('Assign someone: 5. Following Up');
  await elder.fill('Search', 'Ana Ribeiro');
  await elder.press('Ana Ribeiro');
  await elder.synchronize();
  const publisher = await openWeek(logins.publisher, UNPLANNED_WEEK);
  await expect(publisher.getText('Not published yet')).toBeVisible();

  await elder.press('Save and publish');
  await elder.press('Publish anyway');
  await elder.synchronize();
  await publisher.synchronize();

  await expect(publisher.getText('5. Following Up')).toBeVisible();
  await expect(publisher.getText(/^You$/)).toBeVisible();
});

test('a publisher reads the schedule after a restart without a connection', async ({ seed, openWeek }) => {
  const phone = await openWeek((await seed()).logins.publisher, 0);
  await phone.setOffline(true);

  await phone.page.reload();
  await phone.openTab('Schedules');

  await expect(phone.getText('1. Comfort That Lasts')).toBeVisible();
});

test('a longer talk moves a later part’s start in My Assignments', async ({ seed, openWeek, openPhone }) => {
  const { logins } = await seed();
  const publisher = await openPhone(logins.publisher);
  await publisher.press('See all');
  await expect(publisher.getText('19:31')).toBeVisible();
  const elder = await openWeek(logins.elder, 0);

  await elder.getText('2. Spiritual Gems').click();
  await elder.fill('Minutes', '17');
  await elder.press('Save and notify');
  await elder.synchronize();
  await publisher.synchronize();

  await expect(publisher.getText('19:38')).toBeVisible();
});

test('a swipe to the left opens the next week', async ({ seed, openWeek }) => {
  const phone = await openWeek((await seed()).logins.publisher, 0);

  await dragBy(phone, phone.getText('2. Spiritual Gems'), { x: -150, y: 0 });

  await expect(phone.getControl('heading', '18–24 January')).toBeVisible();
});

test('a dragged part has its new number on another phone', async ({ seed, openWeek }) => {
  const { logins } = await seed();
  const elder = await openWeek(logins.elder, DRAFT_WEEK);
  await chooseAction(elder, 'Reorder parts');

  await dragBy(elder, elder.page.getByTestId('drag-handle-making_disciples'), { x: 0, y: -120 });
  await expect(elder.getText('4. Making Disciples')).toBeVisible();
  await elder.synchronize();

  const admin = await openWeek(logins.admin, DRAFT_WEEK);
  await expect(admin.getText('4. Making Disciples')).toBeVisible();
});

test('two elders who start and edit one week offline lose nothing', async ({ seed, openWeek }) => {
  const { logins } = await seed();
  const phones = [await openWeek(logins.elder, UNPLANNED_WEEK), await openWeek(logins.admin, UNPLANNED_WEEK)];
  const [elder, admin] = phones;
  for (const [index, phone] of phones.entries()) {
    await phone.setOffline(true);
    await phone.press('Start from the template');
    await addPart(phone, `Added on phone ${index}`);
  }
  await assignSuggested(elder, '1. Talk');
  await admin.getText('1. Talk').click();
  await admin.fill('Title', 'Comfort');
  await admin.press('Done');

  for (const phone of [elder, admin, elder]) {
    await phone.setOffline(false);
    await phone.synchronize();
  }

  for (const text of ['Added on phone 0', 'Added on phone 1', '1. Comfort', 'Draft · 16 open']) {
    await expect(elder.getText(text)).toBeVisible();
  }
});

test('a pasted programme reaches another phone', async ({ seed, openWeek }) => {
  const { logins } = await seed();
  const elder = await openWeek(logins.elder, UNPLANNED_WEEK);
  await elder.press('Paste programme');
  await elder.fill(
    'Programme text',
    'Song 12\n1. Żółć & Co (10 min.)\n2. Bible Reading (4 min.)\n3. Talk (5 min.)',
  );
  await elder.press('Preview');
  await elder.press('Use this programme');
  await elder.synchronize();

  const admin = await openWeek(logins.admin, UNPLANNED_WEEK);

  for (const text of ['Song 12 and prayer', '1. Żółć & Co', '3. Student talk']) {
    await expect(admin.getText(text)).toBeVisible();
  }
});

test('a circuit visit restructures both meetings for publishers', async ({ seed, openWeek }) => {
  const { logins } = await seed();
  const elder = await openWeek(logins.elder, 1);
  await chooseAction(elder, 'Meeting settings');
  await elder.press('Type');
  await elder.press('Circuit overseer’s visit', 'radio');
  await elder.fill('Circuit overseer’s name', 'Thomas Whitfield');
  await elder.press('Save');
  await elder.synchronize();

  const publisher = await openWeek(logins.publisher, 1);

  await expect(publisher.getText('20:09')).toBeVisible();
  await publisher.press('Weekend', 'tab');
  await expect(publisher.getText('10:40 · 30 min')).toBeVisible();
});

test('a classroom’s counselor and student are stored', async ({ seed, openWeek }) => {
  const { logins } = await seed();
  const elder = await openWeek(logins.elder, 1);
  await chooseAction(elder, 'Meeting settings');
  await elder.press('Auxiliary classrooms');
  await elder.press('1 classroom', 'radio');
  await elder.press('Save');
  for (const title of ['Classroom counselor', '3. Bible Reading']) {
    await elder.press(`Classroom 1 · Assign someone: ${title}`);
    await elder.press(/Suggested/);
  }
  await elder.synchronize();

  const publisher = await openWeek(logins.publisher, 1);

  await expect(publisher.page.getByText(/^Classroom 1 · (?!Not assigned)/)).toHaveCount(2);
});

test('the talk history loads a year that the phone does not sync', async ({ seed, openWeek }) => {
  const { logins } = await seed(({ tables }) => {
    const { meeting, parts } = buildMeetingFromTemplate(getCongregation(tables), '2023-02-27', 'weekend');
    putRecords(tables.meetings, [meeting]);
    putRecords(
      tables.parts,
      parts.map(part => ({ ...part, title: 'An Old Talk' })),
    );
  });
  const elder = await openWeek(logins.elder, 0);
  await chooseAction(elder, 'Public talks');
  await elder.press('History', 'tab');
  await elder.fill('Number, title', 'an old talk');

  await elder.press('Load older talks');

  await expect(elder.getText('March 2023')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`the meeting of week 2027-01-04 is on 7 January in ${timezoneId}`, async ({ seed, openWeek }) => {
    const phone = await openWeek((await seed()).logins.elder, -1, { timezoneId });
    await expect(phone.getText('Thu 19:00–20:45')).toBeVisible();

    await phone.getText('3. Bible Reading').click();

    await expect(phone.getText('Thursday 7 January · Midweek')).toBeVisible();
  });
}
