import { addMonths, getLastDay, getLocalDate, getServiceYear, getTimestamp, getWeekStart } from './dates';

it('starts the week of 1 January 2027 on 28 December 2026', () => {
  expect(getWeekStart('2027-01-01')).toBe('2026-12-28');
});

it('subtracts months across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('ends a leap February on the 29th', () => {
  expect(getLastDay('2028-02')).toBe('2028-02-29');
});

it('starts the next service year in September', () => {
  expect([getServiceYear('2026-08'), getServiceYear('2026-09')]).toEqual([2026, 2027]);
});

it('takes the date of a timestamp in the given time zone', () => {
  expect(getLocalDate(Date.parse('2027-01-31T23:30Z'), 'Europe/Berlin')).toBe('2027-02-01');
});

it('applies summer time to a local time after the clock change', () => {
  expect(getTimestamp('2027-03-28', '10:00', 'Europe/Berlin')).toBe(Date.parse('2027-03-28T08:00Z'));
});
