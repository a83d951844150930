import { countOpenPositions } from './agenda';
import { applySettings } from './meetingSettings';
import { buildTemplate, getPart, toAgenda } from './testing/meetings';

it('gives the midweek template its reference start times', () => {
  const startTimes = toAgenda(buildTemplate()).items.map(item => item.startTime);

  expect(startTimes.join(' ')).toBe(
    '19:00 19:05 19:06 19:16 19:26 19:31 19:35 19:40 19:46 19:51 20:06 20:36 20:39',
  );
});

it('numbers the parts but not the songs and comments', () => {
  const numbers = toAgenda(buildTemplate()).items.map(item => item.number ?? '-');

  expect(numbers.join('')).toBe('--123456-78--');
});

it('ends at the standard time while the parts fit', () => {
  expect(toAgenda(buildTemplate())).toMatchObject({ totalMinutes: 104, endTime: '20:45' });
});

it('ends later when the parts run over', () => {
  const template = buildTemplate();
  getPart(template, 'living_part').minutes = 20;

  expect(toAgenda(template).endTime).toBe('20:49');
});

it('dates the Thursday meeting of week 2027-01-04 on 7 January', () => {
  expect(buildTemplate('midweek', '2027-01-04').meeting.date).toBe('2027-01-07');
});

it.each([
  [{}, 15],
  [{ classroomCount: 1 }, 23],
  [{ type: 'cancelled' as const }, 0],
])('counts the open positions of a template with %j', (changes, expectedCount) => {
  expect(countOpenPositions(toAgenda(applySettings(buildTemplate(), changes)))).toBe(expectedCount);
});
