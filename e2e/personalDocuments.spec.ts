/** Prints slips and assignment lists with Chromium, and checks the PDFs. */
import { expect, test } from '@playwright/test';

import { buildAssignmentsDocument } from '../src/features/printing/assignmentsDocument';
import { getMonthRange } from '../src/features/printing/scheduleRange';
import { buildSingleSlipDocument, buildSlipsDocument } from '../src/features/printing/slipDocument';
import { listSlips } from '../src/features/printing/slips';
import { ScheduleFixture } from '../src/testing/ScheduleFixture';
import { renderPdf } from './support/pdf';

const JANUARY = getMonthRange('2027-01');

for (const paperSize of ['a4', 'letter'] as const) {
  test.describe(paperSize, () => {
    test('slips print four a page, also with long names and titles', async ({ browser }) => {
      const fixture = new ScheduleFixture({ classroomCount: 1 });
      const meeting = fixture.getMeeting('2027-01-04', 'midweek');
      Object.values(fixture.tables.people).forEach(
        person => (person.lastName = 'Fernández Villavicencio y Hohenzollern'),
      );
      Object.values(fixture.tables.parts).forEach(part => (part.title = 'House to house. '.repeat(12)));
      const slips = listSlips(fixture.tables.parts, [meeting]).slice(1);

      const pdf = await renderPdf(browser, buildSlipsDocument(fixture.getContext(paperSize), slips, JANUARY));

      expect(pdf.pageTexts.map(text => text.match(/Meeting assignment/g)?.length)).toEqual([4, 3]);
      expect(pdf.overflowingTexts).toEqual([]);
    });

    test('a single slip names the student, the assistant, the date, the part and the room', async ({
      browser,
    }) => {
      const fixture = new ScheduleFixture();
      const meeting = fixture.getMeeting('2027-01-04', 'midweek');
      const people = {
        assigneeId: fixture.addPerson('Zoë', 'Laurent'),
        assistantId: fixture.addPerson('Ruth', 'Berg'),
      };
      Object.assign(fixture.getPart(meeting, 'following_up'), people);
      const [, , slip] = listSlips(fixture.tables.parts, [meeting]);

      const pdf = await renderPdf(browser, buildSingleSlipDocument(fixture.getContext(paperSize), slip));

      expect(pdf.pageTexts).toEqual([
        expect.stringContaining(
          'Name Zoë Laurent Assistant Ruth Berg Date Thu 7 January 2027 · 19:35 Part 5. Following Up (4 min) Room Main hall',
        ),
      ]);
    });

    test('a long list of assignments keeps its order over numbered pages', async ({ browser }) => {
      const fixture = new ScheduleFixture();
      const personId = fixture.addPerson('Ivo', 'Marić');
      Object.values(fixture.tables.parts)
        .filter(part => part.type === 'spiritual_gems')
        .forEach(part => (part.assigneeId = personId));

      const pdf = await renderPdf(browser, buildAssignmentsDocument(fixture.getContext(paperSize), personId));

      const dates = pdf.text.match(/Thu \d+ \w+/g)!;
      expect([dates.length, dates[0], dates.at(-1)]).toEqual([25, 'Thu 14 Jan', 'Thu 1 Jul']);
      expect(pdf.pageTexts.at(-1)).toContain(`Page ${pdf.pageTexts.length} of ${pdf.pageTexts.length}`);
    });
  });
}
