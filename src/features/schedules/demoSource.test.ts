import { getTestCongregation } from '../../testing/renderScreen';
import { countOpenPositions, listMeetingParts } from './agenda';
import { listPositions } from './positions';
import { DRAFT_WEEK, getTestMeeting, toAgenda } from './testing/meetings';

const { tables, elderId, publisherId } = getTestCongregation();
const meetings = Object.values(tables.meetings).map(meeting => ({
  date: meeting.date,
  personIds: listMeetingParts(meeting, tables.parts)
    .flatMap(part => listPositions(meeting, part))
    .flatMap(({ personId }) => personId ?? []),
}));

it('gives nobody two parts at one meeting', () => {
  expect(meetings.filter(({ personIds }) => new Set(personIds).size < personIds.length)).toEqual([]);
});

it('gives both demo viewers a part this week', () => {
  const { personIds } = meetings.filter(({ date }) => date === '2027-01-14')[0];

  expect(personIds).toEqual(expect.arrayContaining([elderId, publisherId]));
});

it('leaves two assignments of the draft open', () => {
  expect(countOpenPositions(toAgenda(getTestMeeting(DRAFT_WEEK)))).toBe(2);
});
