import { ScheduleFixture } from '../../testing/ScheduleFixture';
import { findConflict } from './conflicts';

const SLOT = { date: '2027-01-14', startTime: '10:00', endTime: '12:00' };

let fixture: ScheduleFixture;
let personId: string;

beforeEach(() => {
  fixture = new ScheduleFixture();
  personId = fixture.addPerson('Ivo', 'Marić');
});

function addAbsence(absentId: string, startDate: string, endDate: string): void {
  fixture.tables.absences.absence = { id: 'absence', personId: absentId, startDate, endDate, note: '' };
}

it.each([
  ['18:00', '19:00', undefined],
  ['18:00', '19:01', 'overlap'],
  ['20:30', '21:30', 'overlap'],
  ['20:45', '21:30', undefined],
])(
  'compares a slot from %s to %s with a part at the 19:00 meeting: %s',
  (startTime, endTime, expectedType) => {
    fixture.getPart(fixture.getMeeting('2027-01-11', 'midweek'), 'spiritual_gems').assigneeId = personId;

    expect(findConflict(fixture.tables, personId, { ...SLOT, startTime, endTime })?.type).toBe(expectedType);
  },
);

it.each([
  ['2027-01-10', '2027-01-13', undefined],
  ['2027-01-10', '2027-01-14', 'absence'],
  ['2027-01-14', '2027-01-20', 'absence'],
  ['2027-01-15', '2027-01-20', undefined],
])('compares a slot on 14 January with an absence from %s to %s: %s', (startDate, endDate, expectedType) => {
  addAbsence(personId, startDate, endDate);

  expect(findConflict(fixture.tables, personId, SLOT)?.type).toBe(expectedType);
});

it('ignores the absence of another person', () => {
  addAbsence(fixture.addPerson('Eva', 'Lind'), SLOT.date, SLOT.date);

  expect(findConflict(fixture.tables, personId, SLOT)).toBeUndefined();
});
