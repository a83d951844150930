import { ScheduleFixture } from '../../testing/ScheduleFixture';
import { buildScheduleText } from './scheduleText';

it('writes each part with its time and names under its section', () => {
  const fixture = new ScheduleFixture();
  const meeting = fixture.getMeeting('2027-01-04', 'midweek');
  const names = { assigneeId: fixture.addPerson('Zoë', 'Laurent'), assistantId: null };
  Object.assign(fixture.getPart(meeting, 'starting_conversation'), names);

  expect(buildScheduleText(fixture.getContext(), [meeting])).toContain(
    '\n\nAPPLY YOURSELF TO THE FIELD MINISTRY\n19:31 4. Starting a Conversation (3 min) – Zoë Laurent / ____\n',
  );
});

it('gives each classroom a line', () => {
  const fixture = new ScheduleFixture({ classroomCount: 1 });
  const meeting = fixture.getMeeting('2027-01-04', 'midweek');
  fixture.getPart(meeting, 'bible_reading').classrooms[0].assigneeId = fixture.addPerson('Ivo', 'Marić');

  expect(buildScheduleText(fixture.getContext(), [meeting])).toContain('\n    Classroom 1 – Ivo Marić\n');
});

it('names the weekend chairman as such', () => {
  const fixture = new ScheduleFixture();
  const meeting = fixture.getMeeting('2027-01-04', 'weekend');
  fixture.getPart(meeting, 'weekend_opening').assigneeId = fixture.addPerson('Ivo', 'Marić');

  expect(buildScheduleText(fixture.getContext(), [meeting])).toContain('– Chairman: Ivo Marić\n');
});

it('puts a titled study under its section', () => {
  const fixture = new ScheduleFixture();
  const meeting = fixture.getMeeting('2027-01-04', 'weekend');
  fixture.getPart(meeting, 'watchtower_study').title = 'Patience';

  expect(buildScheduleText(fixture.getContext(), [meeting])).toContain(
    '\n\nWATCHTOWER STUDY\n10:35 Song\n10:40 Patience',
  );
});

it('writes only the date and the reason of a meeting that is not held', () => {
  const fixture = new ScheduleFixture();
  const meeting = { ...fixture.getMeeting('2027-01-04', 'weekend'), type: 'assembly' as const };

  expect(buildScheduleText(fixture.getContext(), [meeting])).toBe(
    'Weekend meeting · Sunday 10 January\nNo meeting · Assembly',
  );
});
