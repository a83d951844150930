import { ScheduleFixture } from '../../testing/ScheduleFixture';
import { buildSingleSlipDocument } from './slipDocument';
import { listSlips } from './slips';

it('names the type of a part that has its own title', () => {
  const fixture = new ScheduleFixture();
  const meeting = fixture.getMeeting('2027-01-04', 'midweek');
  fixture.getPart(meeting, 'bible_reading').title = 'Isaiah 33:1–12';
  const [slip] = listSlips(fixture.tables.parts, [meeting]);

  expect(buildSingleSlipDocument(fixture.getContext(), slip).html).toContain(
    '3. Isaiah 33:1–12 · Bible Reading (4 min)',
  );
});
