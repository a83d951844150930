/** Prints the app's HTML with Chromium, and checks the PDFs. */
import { type Browser, expect, test as base } from '@playwright/test';

import type { MeetingKind } from '../src/api/types';
import { getPersonName } from '../src/features/people/selectors';
import type { PaperSize } from '../src/features/printing/paper';
import { buildScheduleDocument } from '../src/features/printing/scheduleDocument';
import { type DateRange, getMonthRange, getWeekRange } from '../src/features/printing/scheduleRange';
import { buildMeetingFromTemplate } from '../src/features/schedules/templates';
import { putRecords } from '../src/sync/tables';
import { ScheduleFixture } from '../src/testing/ScheduleFixture';
import { type RenderedPdf, renderPdf } from './support/pdf';

const JANUARY = getMonthRange('2027-01');
const WEEK = getWeekRange('2027-01-04');
const HALF_YEAR = { fromDate: '2027-01-04', toDate: '2027-07-04' };
const LONG_NAMES = [
  ['Maximiliane-Wilhelmine', 'Hohenzollern-Wettinger'],
  ['María de los Remedios', 'Fernández Villavicencio'],
] as const;

const test = base.extend<{ fixture: ScheduleFixture }>({
  // eslint-disable-next-line no-empty-pattern
  fixture: ({}, provide) => provide(new ScheduleFixture()),
});

function findDates(text: string): string[] {
  return text.match(/(?<=Thursday )\d+ \w+/g) ?? [];
}

for (const [paperSize, expectedSize] of [
  ['a4', [595, 842]],
  ['letter', [612, 792]],
] as [PaperSize, number[]][]) {
  function print(
    browser: Browser,
    fixture: ScheduleFixture,
    range: DateRange,
    kinds: MeetingKind[] = ['midweek'],
  ): Promise<RenderedPdf> {
    return renderPdf(
      browser,
      buildScheduleDocument(fixture.getContext(paperSize), { ...range, kinds, includesDrafts: true }),
    );
  }

  test.describe(paperSize, () => {
    test('a month prints two midweek meetings a page, on the chosen paper', async ({ browser, fixture }) => {
      const pdf = await print(browser, fixture, JANUARY);

      expect(pdf.pageTexts.map(findDates)).toEqual([
        ['7 January', '14 January'],
        ['21 January', '28 January'],
      ]);
      expect(pdf.pageSize).toEqual(expectedSize);
    });

    test('two weeks of fifteen parts still share a page', async ({ browser, fixture }) => {
      for (const weekStart of ['2027-01-04', '2027-01-11']) {
        fixture.addPart(fixture.getMeeting(weekStart, 'midweek'), 'student_talk', 8);
        fixture.addPart(fixture.getMeeting(weekStart, 'midweek'), 'local_needs', 11);
      }

      const pdf = await print(browser, fixture, { ...WEEK, toDate: '2027-01-17' });

      expect(pdf.pageTexts).toHaveLength(1);
    });

    test('a cancelled meeting keeps a dated line, and the other meetings stay', async ({
      browser,
      fixture,
    }) => {
      Object.assign(fixture.getMeeting('2027-03-22', 'midweek'), {
        type: 'cancelled',
        noMeetingReason: 'Memorial',
      });

      const { text } = await print(browser, fixture, { fromDate: '2027-03-22', toDate: '2027-04-04' }, [
        'midweek',
        'weekend',
      ]);

      expect(text).toContain('Thursday 25 March No meeting · Memorial Thursday 1 April Chairman');
      expect(text).toMatch(/28 Mar Opening song and prayer Chairman .* 4 Apr Opening song/);
    });

    test('the weekends of January and February are nine meetings on one page', async ({
      browser,
      fixture,
    }) => {
      const { meeting, parts } = buildMeetingFromTemplate(
        fixture.getContext().congregation,
        '2026-12-28',
        'weekend',
      );
      putRecords(fixture.tables.meetings, [meeting]);
      putRecords(fixture.tables.parts, parts);
      ['2027-01-04', '2027-01-18', '2027-02-01'].forEach(week =>
        fixture.addPart(fixture.getMeeting(week, 'weekend'), 'outgoing_talk'),
      );

      const pdf = await print(browser, fixture, { ...JANUARY, toDate: '2027-02-28' }, ['weekend']);

      expect(pdf.pageTexts.map(text => text.match(/Watchtower Study/g)?.length)).toEqual([9]);
    });

    test('a visiting speaker and an outgoing talk are printed', async ({ browser, fixture }) => {
      const meeting = fixture.getMeeting('2027-01-04', 'weekend');
      Object.assign(fixture.getPart(meeting, 'public_talk'), {
        title: 'A Firm Hope',
        speakerExternal: 'Tom Weber',
        externalCongregation: 'Hillside',
      });
      const assigneeId = fixture.addPerson('Ivo', 'Marić');
      Object.assign(fixture.addPart(meeting, 'outgoing_talk'), {
        assigneeId,
        externalCongregation: 'Lakeside',
        outlineNumber: 12,
      });

      const { text } = await print(browser, fixture, JANUARY, ['weekend']);

      expect(text).toContain('A Firm Hope Speaker Tom Weber (Hillside)');
      expect(text).toContain('Outgoing talk · Lakeside · No. 12 Speaker Ivo Marić');
    });

    test('accents and markup print as typed', async ({ browser, fixture }) => {
      const part = fixture.getPart(fixture.getMeeting('2027-01-04', 'midweek'), 'following_up');
      Object.assign(part, { assigneeId: fixture.addPerson('Łukasz', 'Żółć'), title: "<b>O'Neil & Co</b>" });

      const { text } = await print(browser, fixture, WEEK);

      expect(text).toContain("5. <b>O'Neil & Co</b> (4 min) Student / Assistant Łukasz Żółć /");
    });

    test('two 45-character names in one row wrap without clipping', async ({ browser, fixture }) => {
      const [assigneeId, assistantId] = LONG_NAMES.map(([first, last]) => fixture.addPerson(first, last));
      Object.assign(fixture.getPart(fixture.getMeeting('2027-01-04', 'midweek'), 'following_up'), {
        assigneeId,
        assistantId,
      });

      const pdf = await print(browser, fixture, WEEK);

      expect(pdf.text.replace(/ /g, '')).toContain(
        LONG_NAMES.map(name => name.join(''))
          .join('/')
          .replace(/ /g, ''),
      );
      expect(pdf.overflowingTexts).toEqual([]);
    });

    test('each room has a column of names', async ({ browser }) => {
      const fixture = new ScheduleFixture({ classroomCount: 2 });
      const { assigneeId, classrooms } = fixture.getPart(
        fixture.getMeeting('2027-01-04', 'midweek'),
        'bible_reading',
      );
      const { tables, locale } = fixture.getContext();
      const names = [assigneeId, ...classrooms.map(room => room.assigneeId)].map(id =>
        getPersonName(tables.people, id, locale),
      );

      const { text } = await print(browser, fixture, WEEK);

      expect(text).toContain('Main hall Classroom 1 Classroom 2');
      expect(text).toContain(`3. Bible Reading (4 min) ${names.join(' ')}`);
    });

    test('a week that is longer than a page continues under its date', async ({ browser, fixture }) => {
      Array.from({ length: 47 }, () =>
        fixture.addPart(fixture.getMeeting('2027-01-04', 'midweek'), 'living_part', 10),
      );

      const pdf = await print(browser, fixture, WEEK);

      expect(pdf.pageTexts.map(findDates)).toEqual([['7 January'], ['7 January']]);
      expect(pdf.text).toContain('55. Congregation Bible Study');
    });

    for (const language of ['en', 'de', 'es', 'fr'] as const) {
      test(`every page of long texts in ${language} is one that the app numbered`, async ({ browser }) => {
        const fixture = new ScheduleFixture();
        Object.assign(fixture.getContext().congregation, {
          language,
          name: 'Sankt Wolfgang im Salzkammergut '.repeat(3),
        });
        Object.values(fixture.tables.people).forEach(
          (person, index) => (person.lastName += ' Wommack'.repeat(index % 5)),
        );
        Object.values(fixture.tables.parts).forEach(
          (part, index) => (part.title = 'Mehr Glauben Вера '.repeat(index % 11)),
        );
        Object.values(fixture.tables.meetings).forEach(
          (meeting, index) => (meeting.classroomCount = meeting.kind === 'midweek' ? index % 3 : 0),
        );

        const { pageTexts, overflowingTexts } = await print(browser, fixture, HALF_YEAR, [
          'midweek',
          'weekend',
        ]);

        expect(
          pageTexts.map(text =>
            text
              .match(/(\d+) \w+ (\d+)$/)
              ?.slice(1)
              .map(Number),
          ),
        ).toEqual(pageTexts.map((_text, index) => [index + 1, pageTexts.length]));
        expect(overflowingTexts).toEqual([]);
      });
    }
  });
}

test('a document loads only the local fonts', async ({ browser, fixture }) => {
  fixture.getMeeting('2027-01-04', 'midweek').bibleReading = '<img src="image.png">';

  const document = buildScheduleDocument(fixture.getContext(), {
    ...WEEK,
    kinds: ['midweek'],
    includesDrafts: false,
  });
  const { requestedUrls } = await renderPdf(browser, document);

  expect(requestedUrls.length).toBeGreaterThan(0);
  expect(requestedUrls.filter(url => !/^file:.*\/assets\/fonts\/[\w-]+\.ttf$/.test(url))).toEqual([]);
});
