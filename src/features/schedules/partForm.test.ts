import { getTestCongregation } from '../../testing/renderScreen';
import { changePartType, listPrecedingPartIds, normalizePart } from './partForm';
import { buildTemplate, CURRENT_WEEK, getPart, getTestMeeting } from './testing/meetings';

const { profiles } = getTestCongregation().tables;
const current = getTestMeeting(CURRENT_WEEK);
const demonstration = getPart(current, 'starting_conversation');

it('keeps people who may also have the new type', () => {
  const { assigneeId, assistantId } = demonstration;

  expect(changePartType(current.meeting, demonstration, 'following_up', profiles)).toMatchObject({
    assigneeId,
    assistantId,
  });
});

it('removes people who may not have the new type', () => {
  const part = changePartType(current.meeting, demonstration, 'living_part', profiles);

  expect(part).toMatchObject({ assigneeId: null, assistantId: null });
});

it('removes a household member of the other gender where the new type does not allow one', () => {
  const assistantId = demonstration.assistantId!;
  const { householdId } = profiles[demonstration.assigneeId!];
  const household = {
    ...profiles,
    [assistantId]: { ...profiles[assistantId], gender: 'male' as const, householdId },
  };

  expect(changePartType(current.meeting, demonstration, 'following_up', household).assistantId).toBeNull();
});

it('replaces the local speaker by a visitor', () => {
  const talk = {
    ...getPart(buildTemplate('weekend'), 'public_talk'),
    assigneeId: 'local',
    speakerExternal: ' Henri ',
  };

  expect(normalizePart(talk)).toMatchObject({ assigneeId: null, speakerExternal: 'Henri' });
});

it.each([
  ['student_talk', 'making_disciples'],
  ['local_needs', 'living_part'],
  ['song', 'concluding_comments'],
] as const)('adds a new %s after the %s', (type, expectedType) => {
  const template = buildTemplate();

  expect(listPrecedingPartIds(template.parts, type).at(-1)).toBe(getPart(template, expectedType).id);
});
