import { getTestCongregation } from '../../testing/renderScreen';
import { getSaturdayShift } from '../../testing/shifts';
import { getSignupStatus } from './shiftRules';

it.each([
  ['2027-01-16', '2027-01-16T06:59:00Z', 'signedUp'],
  ['2027-01-16', '2027-01-16T07:00:00Z', 'withdrawalClosed'],
  ['2027-01-16', '2027-01-16T09:00:00Z', 'started'],
  // Berlin changes to summer time on 28 March.
  ['2027-03-28', '2027-03-28T05:59:00Z', 'signedUp'],
  ['2027-03-28', '2027-03-28T06:00:00Z', 'withdrawalClosed'],
])('gives a signup for 10:00 on %s, at %s, the status %s', (date, now, expectedStatus) => {
  const { slot, signups } = getSaturdayShift('10:00');

  const status = getSignupStatus(
    { slot: { ...slot, date }, signups },
    getTestCongregation().elderId,
    Date.parse(now),
    'Europe/Berlin',
  );

  expect(status).toBe(expectedStatus);
});
