import { copyMeeting } from './copying';
import { applySettings } from './meetingSettings';
import { buildTemplate, CIRCUIT_VISIT_WEEK, CURRENT_WEEK, getPart, getTestMeeting } from './testing/meetings';

const weekend = getTestMeeting(CURRENT_WEEK, 'weekend');

it('gives both talks of a copied circuit visit to the same overseer', () => {
  const copy = copyMeeting(buildTemplate('weekend'), getTestMeeting(CIRCUIT_VISIT_WEEK, 'weekend'), false);

  const ownParts = copy.parts.filter(part => part.speakerExternal === 'Thomas Whitfield');
  expect(ownParts.map(part => part.type)).toEqual(['public_talk', 'circuit_talk']);
});

it('keeps the weekday and time of a circuit visit', () => {
  const tuesdayVisit = applySettings(getTestMeeting(CIRCUIT_VISIT_WEEK), {
    date: '2026-11-10',
    time: '19:30',
  });

  expect(copyMeeting(buildTemplate(), tuesdayVisit, false).meeting).toMatchObject({
    date: '2027-02-16',
    time: '19:30',
  });
});

it('does not copy the visiting speaker of a regular meeting', () => {
  const copy = copyMeeting(buildTemplate('weekend'), weekend, true);

  expect(getPart(copy, 'public_talk').speakerExternal).toBe('');
});

it('copies a talk’s outline number with its title', () => {
  const copy = copyMeeting(buildTemplate('weekend'), weekend, true);

  expect(getPart(copy, 'public_talk')).toMatchObject({ title: 'A Hope That Holds Firm', outlineNumber: 62 });
});
