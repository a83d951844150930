import { applySettings, getHeldType } from './meetingSettings';
import {
  buildTemplate,
  CURRENT_WEEK,
  getPart,
  getTestMeeting,
  listTypes,
  toAgenda,
} from './testing/meetings';

const CIRCUIT_VISIT = { type: 'circuit_visit', overseerName: 'Thomas Whitfield' } as const;

it('puts the overseer’s talk after the concluding comments, in place of the study', () => {
  const { items } = toAgenda(applySettings(buildTemplate(), CIRCUIT_VISIT));

  expect(items.slice(-3).map(({ startTime, part }) => `${startTime} ${part.type}`)).toEqual([
    '20:06 concluding_comments',
    '20:09 circuit_talk',
    '20:39 song_and_prayer',
  ]);
});

it('closes the classrooms for a circuit visit', () => {
  const withClassroom = applySettings(buildTemplate(), { classroomCount: 1 });

  expect(applySettings(withClassroom, CIRCUIT_VISIT).meeting.classroomCount).toBe(0);
});

it('shortens the weekend study and drops its reader for a circuit visit', () => {
  const visit = applySettings(getTestMeeting(CURRENT_WEEK, 'weekend'), CIRCUIT_VISIT);

  expect(getPart(visit, 'watchtower_study')).toMatchObject({ minutes: 30, assistantId: null });
});

it('gives both weekend talks to the overseer', () => {
  const { parts } = applySettings(buildTemplate('weekend'), CIRCUIT_VISIT);

  const ownParts = parts.filter(part => part.speakerExternal === CIRCUIT_VISIT.overseerName);
  expect(ownParts.map(part => part.type)).toEqual(['public_talk', 'circuit_talk']);
});

it.each(['midweek', 'weekend'] as const)('restores the %s programme when the visit is taken back', kind => {
  const template = buildTemplate(kind);

  const restored = applySettings(applySettings(template, CIRCUIT_VISIT), { type: 'regular' });

  expect([listTypes(restored), toAgenda(restored).totalMinutes]).toEqual([
    listTypes(template),
    toAgenda(template).totalMinutes,
  ]);
});

it('keeps the parts of a cancelled meeting', () => {
  const current = getTestMeeting(CURRENT_WEEK);

  expect(applySettings(current, { type: 'cancelled' }).parts).toEqual(current.parts);
});

it('knows that a cancelled meeting was a circuit visit', () => {
  const cancelled = applySettings(applySettings(buildTemplate(), CIRCUIT_VISIT), { type: 'cancelled' });

  expect(getHeldType(cancelled.parts)).toBe('circuit_visit');
});

it('adds one counselor part for any number of classrooms', () => {
  const result = applySettings(applySettings(buildTemplate(), { classroomCount: 1 }), { classroomCount: 2 });

  expect(listTypes(result).filter(type => type === 'counselor')).toHaveLength(1);
});
