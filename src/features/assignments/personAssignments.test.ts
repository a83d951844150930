import { createNextState } from '@reduxjs/toolkit';

import { getLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import type { Tables } from '../../sync/tables';
import { getTestCongregation } from '../../testing/renderScreen';
import { addDuty, addShift, getMeeting, resetSchedule, updatePart } from '../../testing/schedule';
import { describeAssignment } from './describeAssignment';
import { listPersonAssignments } from './personAssignments';

const { tables: demoTables, publisherId: personId, elderId } = getTestCongregation();

function listTexts(arrange: (tables: Tables) => unknown, range = {}): string[] {
  const tables = createNextState(demoTables, draft => {
    resetSchedule(draft);
    arrange(draft);
  });
  return listPersonAssignments(tables, personId, range).map(assignment => {
    const { title, timeText, details } = describeAssignment(assignment, getLocale('en'), tables);
    return joinDetails([assignment.date, timeText, title, details]);
  });
}

it('lists a part at its own start time', () => {
  expect(listTexts(tables => updatePart(tables, 'spiritual_gems', { assigneeId: personId }))).toEqual([
    '2027-01-14 · 19:16 · Spiritual Gems · 10 min',
  ]);
});

it('names the role, partner and room of an assistant in a classroom', () => {
  const texts = listTexts(tables => {
    getMeeting(tables, 'midweek').classroomCount = 1;
    updatePart(tables, 'following_up', { classrooms: [{ assigneeId: elderId, assistantId: personId }] });
  });

  expect(texts).toEqual(['2027-01-14 · 19:35 · Following Up · Assistant · with Daniel Okafor · Classroom 1']);
});

it('lists the chairman from the start of the meeting', () => {
  expect(listTexts(tables => updatePart(tables, 'opening_comments', { assigneeId: personId }))).toEqual([
    '2027-01-14 · 19:00 · Chairman · Midweek meeting',
  ]);
});

it('lists a duty once for each meeting, with a shift between them in order', () => {
  const texts = listTexts(tables => {
    addDuty(tables, { personId, meetingKinds: ['weekend', 'midweek'] });
    addShift(tables, personId);
  });

  expect(texts).toEqual([
    '2027-01-14 · 19:00 · Sound · Midweek meeting',
    '2027-01-16 · 10:00–12:00 · Public witnessing · Market Square',
    '2027-01-17 · 10:00 · Sound · Weekend meeting',
  ]);
});

it("lists the cleaning of the person's group", () => {
  const group = demoTables.groups[demoTables.people[personId].groupId!];

  const texts = listTexts(tables =>
    addDuty(tables, { type: 'cleaning', groupId: group.id, date: '2027-01-16', time: '09:00' }),
  );

  expect(texts).toEqual([`2027-01-16 · 09:00 · Cleaning · Group: ${group.name}`]);
});

it('omits the parts of a cancelled meeting', () => {
  const texts = listTexts(tables => {
    updatePart(tables, 'bible_reading', { assigneeId: personId });
    getMeeting(tables, 'midweek').type = 'cancelled';
  });

  expect(texts).toEqual([]);
});

it('omits what lies outside the range', () => {
  expect(listTexts(tables => addShift(tables, personId), { toDate: '2027-01-15' })).toEqual([]);
});
