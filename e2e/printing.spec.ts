import { getPersonName } from '../src/features/people/selectors';
import { buildAgenda, getAgendaItemTitle } from '../src/features/schedules/agenda';
import { listPositions } from '../src/features/schedules/positions';
import { getMeetingId } from '../src/features/schedules/templates';
import { getLocale } from '../src/i18n';
import { getCongregation } from '../src/store/selectors';
import type { Tables } from '../src/sync/tables';
import { expect, test } from './support/fixtures';
import { readExportedPdf, readNextExport } from './support/pdf';
import type { Phone } from './support/Phone';

async function openExportSheet(phone: Phone, action: 'Print' | 'Share'): Promise<void> {
  await phone.openTab('Schedules');
  await phone.press(action);
}

/** Lists the chairman, then each part's time, title and assignees. */
function listExpectedTexts(tables: Tables, weekStart: string): string[] {
  const locale = getLocale('en');
  const meeting = tables.meetings[getMeetingId(getCongregation(tables).id, weekStart, 'midweek')];
  const { items, chairmanId } = buildAgenda(meeting, tables.parts);
  return [
    getPersonName(tables.people, chairmanId, locale),
    ...items.flatMap(item => [
      `${item.startTime} ${getAgendaItemTitle(item, locale.t)}`,
      ...listPositions(meeting, item.part)
        .filter(({ role }) => role.name !== 'chairman')
        .map(({ personId }) => getPersonName(tables.people, personId, locale)),
    ]),
  ];
}

/** Returns those of `expectedTexts` that `text` holds, each after the one before. */
function findInOrder(text: string, expectedTexts: string[]): string[] {
  let offset = 0;
  return expectedTexts.filter(expectedText => {
    const index = text.indexOf(expectedText, offset);
    offset = Math.max(offset, index + expectedText.length);
    return index >= 0;
  });
}

test('acceptance check 6: a printed week lists every part in order with its assignees', async ({
  seed,
  openPhone,
}) => {
  const { tables, logins } = await seed();
  const phone = await openPhone(logins.elder);
  const expectedTexts = listExpectedTexts(tables, '2027-01-11');

  await openExportSheet(phone, 'Print');
  await phone.press('Print');

  const pdf = await readExportedPdf(phone);
  expect(expectedTexts.length).toBeGreaterThanOrEqual(28);
  expect(findInOrder(pdf.text, expectedTexts)).toEqual(expectedTexts);
  expect(pdf.pageTexts).toHaveLength(1);
});

test('a publisher shares a month while offline', async ({ seed, openPhone }) => {
  const phone = await openPhone((await seed()).logins.publisher);
  await openExportSheet(phone, 'Share');
  await phone.setOffline(true);

  await phone.press('This month', 'tab');
  await phone.press('Share');

  expect(await readNextExport(phone)).toMatchObject({
    action: 'share',
    fileName: 'Riverside midweek 2027-01.pdf',
  });
});

test('the paper size outlasts a restart', async ({ seed, openPhone }) => {
  const phone = await openPhone((await seed()).logins.publisher);
  await openExportSheet(phone, 'Print');
  await phone.press('Letter', 'radio');

  await phone.page.reload();
  await openExportSheet(phone, 'Print');
  await phone.press('Print');

  expect((await readExportedPdf(phone)).pageSize).toEqual([612, 792]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a phone in ${timezoneId} prints the meeting’s own date on the schedule and the slips`, async ({
    seed,
    openPhone,
  }) => {
    const phone = await openPhone((await seed()).logins.elder, { timezoneId });
    await phone.openTab('Schedules');
    await phone.press('Previous week');

    await phone.press('Print');
    await phone.press('Print');
    expect((await readExportedPdf(phone)).text).toContain('Thursday 7 January');

    await phone.press('Print');
    await phone.press('Slips', 'radio');
    await phone.press('Print');
    expect((await readExportedPdf(phone)).text).toContain('Thu 7 January 2027');
  });
}
