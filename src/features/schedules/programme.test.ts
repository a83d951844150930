import { getLocale } from '../../i18n';
import { applySettings } from './meetingSettings';
import { applyProgramme, findProgrammeError } from './programme';
import { parseProgramme } from './programmeParser';
import { buildTemplate, CURRENT_WEEK, getPart, getTestMeeting, listTypes } from './testing/meetings';

const { t } = getLocale('en');
const current = getTestMeeting(CURRENT_WEEK);

it('keeps the people of a part whose type recurs', () => {
  const result = applyProgramme(current, parseProgramme('4. Following Up (6 min.)'));

  expect(getPart(result, 'following_up')).toEqual({ ...getPart(current, 'following_up'), minutes: 6 });
});

it('replaces only the sections that the text covers', () => {
  const result = applyProgramme(
    buildTemplate(),
    parseProgramme('4. Following Up (4 min.)\n5. Following Up (3 min.)'),
  );

  expect(listTypes(result).slice(4, 9)).toEqual([
    'bible_reading',
    'following_up',
    'following_up',
    'song',
    'living_part',
  ]);
});

it('numbers the three songs', () => {
  const { parts } = applyProgramme(buildTemplate(), parseProgramme('Song 1\nSong 2\nSong 3'));

  expect(parts.flatMap(part => part.songNumber ?? [])).toEqual([1, 2, 3]);
});

it('leaves the study out of a circuit visit', () => {
  const visit = applySettings(buildTemplate(), { type: 'circuit_visit' });

  const result = applyProgramme(
    visit,
    parseProgramme('7. Local Needs (15 min.)\n8. Congregation Bible Study (30 min.)'),
  );

  expect(listTypes(result).slice(-4)).toEqual([
    'local_needs',
    'concluding_comments',
    'circuit_talk',
    'song_and_prayer',
  ]);
});

it.each([
  ['1. Comfort (500 min.)', 'Check the marked fields.'],
  ['1. Comfort (1 min.)\n'.repeat(60), 'A meeting can have up to 60 parts.'],
])('reports a programme that the server would refuse (%#)', (text, expectedMessage) => {
  expect(findProgrammeError(current, parseProgramme(text), t)).toBe(expectedMessage);
});
