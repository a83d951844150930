import { createNextState } from '@reduxjs/toolkit';

import type { Tables } from '../../sync/tables';
import { getTestCongregation } from '../../testing/renderScreen';
import { applyMeetingEdit, type MeetingEdit } from './edits';
import { diffMeetings } from './meetingDiff';
import { applySettings } from './meetingSettings';
import { CURRENT_WEEK, getTestMeeting, readMeeting } from './testing/meetings';

const current = getTestMeeting(CURRENT_WEEK);
const visit = applySettings(current, { type: 'circuit_visit', date: '2027-01-12' });

function applyEdits(...edits: MeetingEdit[]) {
  const tables = createNextState(getTestCongregation().tables, (draft: Tables) =>
    edits.forEach(edit => applyMeetingEdit(draft, draft.meetings[current.meeting.id], edit)),
  );
  return readMeeting(tables, CURRENT_WEEK);
}

it('produces the target when applied', () => {
  expect(applyEdits(diffMeetings(current, visit))).toEqual(visit);
});

it('gives the same result when applied twice', () => {
  expect(applyEdits(diffMeetings(current, visit), diffMeetings(current, visit))).toEqual(visit);
});

it('restores a deleted part with its people when reversed', () => {
  expect(applyEdits(diffMeetings(current, visit), diffMeetings(visit, current))).toEqual(current);
});

it('reorders the parts', () => {
  const parts = [...current.parts].reverse();

  expect(applyEdits(diffMeetings(current, { ...current, parts })).parts).toEqual(parts);
});

it('names only the fields that differ', () => {
  expect(diffMeetings(current, applySettings(current, { time: '18:30' }))).toEqual({
    changes: { time: '18:30' },
    deletedPartIds: [],
    editedParts: [],
    movedParts: [],
    addedParts: [],
  });
});
