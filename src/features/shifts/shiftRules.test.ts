import { getTestCongregation } from '../../testing/renderScreen';
import { ScheduleFixture } from '../../testing/ScheduleFixture';
import { getSaturdayShift } from '../../testing/shifts';
import { findOverlap, getSignupStatus } from './shiftRules';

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

it.each([
  ['18:00', '19:00', false],
  ['18:00', '19:01', true],
  ['20:30', '21:30', true],
  ['20:45', '21:30', false],
])(
  'treats a slot from %s to %s as overlapping a part at the 19:00 meeting: %s',
  (startTime, endTime, isOverlapping) => {
    const fixture = new ScheduleFixture();
    const personId = fixture.addPerson('Ivo', 'Marić');
    fixture.getPart(fixture.getMeeting('2027-01-11', 'midweek'), 'spiritual_gems').assigneeId = personId;

    const overlap = findOverlap(fixture.tables, personId, { date: '2027-01-14', startTime, endTime });

    expect(overlap !== undefined).toBe(isOverlapping);
  },
);
