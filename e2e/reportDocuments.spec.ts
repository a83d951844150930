import { generateDemoCongregation } from '../src/features/demo/demoCongregation';
import { createDocumentContext } from '../src/features/printing/page';
import { buildAttendanceDocument } from '../src/features/reports/attendanceDocument';
import { buildRecordCardsDocument } from '../src/features/reports/recordCardsDocument';
import { getLocale } from '../src/i18n';
import { listServiceYearMonths } from '../src/lib/dates';
import { expect, NOW, test } from './support/fixtures';
import { readExportedPdf, renderPdf } from './support/pdf';
import { openReports } from './support/reports';

test('the totals PDF holds the figures and the missing people', async ({ seed, openPhone }) => {
  const phone = await openReports(await openPhone((await seed()).logins.elder));

  await phone.press('Print and export');
  await phone.press('Monthly totals');
  await phone.press('Share');

  const { text } = await readExportedPdf(phone);
  expect(text).toMatch(
    /Active publishers \d+ Average weekend attendance \d+ .* Publishers \d+ – \d+ .*still missing.* Ana Ribeiro/,
  );
});

test.describe('in August', () => {
  test.use({ now: '2027-08-31T21:30:00Z' });

  test('a record card exported on 31 August has the twelve months of that service year', async ({
    seed,
    openPhone,
  }) => {
    const { logins } = await seed();
    const phone = await openReports(await openPhone(logins.publisher));
    await phone.press('My card');

    await phone.press('Print or share the card');
    await phone.press('Print');

    const { text } = await readExportedPdf(phone);
    const expectedMonths = listServiceYearMonths(2027).map(month => getLocale('en').formatMonth(month));
    expect(text.replace(/Printed.*/, '').match(/[A-Z][a-z]+ 202\d/g)).toEqual(expectedMonths);
  });
});

test('record cards are printed two to a page, with names and comments as typed', async ({ browser }) => {
  const { tables, publisherId } = generateDemoCongregation({ now: Date.parse(NOW) });
  const comment = "<b>O'Neil & Co</b>";
  Object.values(tables.serviceReports).find(
    ({ personId, month }) => personId === publisherId && month === '2026-10',
  )!.comment = comment;
  Object.assign(tables.people[publisherId], { firstName: 'Łukasz', lastName: 'Żółć' });
  const people = [tables.people[publisherId], ...Object.values(tables.people).slice(0, 5)];

  const pdf = await renderPdf(
    browser,
    buildRecordCardsDocument(createDocumentContext(tables, '2027-01-11', 'a4'), people, 2027),
  );

  expect(pdf.pageTexts.map(text => text.match(/Total hours/g)?.length)).toEqual([2, 2, 2]);
  expect(pdf.text).toMatch(new RegExp(`Łukasz Żółć.*${comment}`));
});

test('the attendance PDF fits a service year on one page in German', async ({ browser }) => {
  const { tables } = generateDemoCongregation({ now: Date.parse(NOW) });
  Object.values(tables.congregations)[0].language = 'de';

  const pdf = await renderPdf(
    browser,
    buildAttendanceDocument(createDocumentContext(tables, '2027-01-11', 'letter'), 2026),
  );

  expect(pdf.pageTexts).toEqual([
    expect.stringMatching(/Unter der Woche.*September 2025 4 \d+ \d+.*Wochenende/),
  ]);
  expect(pdf.overflowingTexts).toEqual([]);
});
