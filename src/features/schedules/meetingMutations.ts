import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { joinDetails } from '../../lib/text';
import type { MutationDefinition } from '../../sync/mutation';
import { deleteRecords, findRecord, putRecords, updateRecord } from '../../sync/tables';
import { listMeetingDuties } from '../duties/dutyTypes';
import { describeMeeting, describeMeetingValues, describePartEdit } from './editDescriptions';
import { applyMeetingEdit, getPartInput, type MeetingEdit } from './edits';
import { getMeetingValues, type MeetingWithParts } from './templates';

function buildNewMeeting({ meeting, parts }: MeetingWithParts): Schemas['NewMeeting'] {
  const { weekStart, kind } = meeting;
  return { weekStart, kind, ...getMeetingValues(meeting), parts: parts.map(getPartInput) };
}

/** Creates drafts whose parts have no people. A meeting that already exists is left as it is. */
export const startMeetings: MutationDefinition<{ meetings: MeetingWithParts[] }> = {
  type: 'schedules/startMeetings',
  buildRequest: ({ meetings }) =>
    buildRequest('post', '/weeks', { body: { meetings: meetings.map(buildNewMeeting) } }),
  apply(tables, { meetings }) {
    for (const { meeting, parts } of meetings) {
      if (!(meeting.id in tables.meetings)) {
        // Later mutations change these records in place, which must not change the queued payload.
        putRecords(tables.meetings, [{ ...meeting }]);
        putRecords(
          tables.parts,
          parts.map(part => ({ ...part, classrooms: [] })),
        );
      }
    }
  },
  getRecordIds: ({ meetings }) => meetings.map(({ meeting }) => meeting.id),
  describe: ({ meetings }, locale) =>
    locale.t('schedules.edits.start', {
      count: meetings.length,
      meeting: describeMeeting(meetings[0]?.meeting, locale),
    }),
};

export const publishMeetings: MutationDefinition<{ meetingIds: string[] }> = {
  type: 'schedules/publishMeetings',
  buildRequest: body => buildRequest('post', '/weeks/publish', { body }),
  apply: (tables, { meetingIds }) =>
    meetingIds.forEach(id => updateRecord(tables.meetings, id, { status: 'published' })),
  getRecordIds: ({ meetingIds }) => meetingIds,
  // Publishing without a refused edit would release a schedule that the elder has not seen.
  listDependencyIds: ({ meetingIds }, tables) =>
    meetingIds.flatMap(id => {
      const meeting = findRecord(tables.meetings, id);
      return meeting
        ? [id, ...meeting.partOrder, ...listMeetingDuties(tables.duties, meeting).map(duty => duty.id)]
        : [];
    }),
  describe: ({ meetingIds }, locale, tables) =>
    locale.t('schedules.edits.publish', {
      count: meetingIds.length,
      meeting: describeMeeting(tables.meetings[meetingIds[0]], locale),
    }),
};

export const unpublishMeeting: MutationDefinition<{ id: string }> = {
  type: 'schedules/unpublishMeeting',
  buildRequest: ({ id }) =>
    buildRequest('post', '/weeks/meetings/{meeting_id}/unpublish', { path: { meeting_id: id } }),
  apply: (tables, { id }) => updateRecord(tables.meetings, id, { status: 'draft' }),
  getRecordIds: ({ id }) => [id],
  describe: ({ id }, locale, tables) =>
    locale.t('schedules.edits.unpublish', { meeting: describeMeeting(tables.meetings[id], locale) }),
};

export const editMeeting: MutationDefinition<{ id: string; edit: MeetingEdit }> = {
  type: 'schedules/editMeeting',
  buildRequest: ({ id, edit }) =>
    buildRequest('patch', '/weeks/meetings/{meeting_id}', { path: { meeting_id: id }, body: edit }),
  apply: (tables, { id, edit }) => applyMeetingEdit(tables, tables.meetings[id], edit),
  getRecordIds: ({ id, edit: { addedParts = [], editedParts = [], movedParts = [] } }) => [
    id,
    ...[...addedParts, ...editedParts, ...movedParts].map(part => part.id),
  ],
  describe: ({ id, edit }, locale, tables) =>
    joinDetails([
      locale.t('schedules.edits.editMeeting', { meeting: describeMeeting(tables.meetings[id], locale) }),
      describeMeetingValues(edit.changes, locale),
      ...(edit.editedParts ?? []).map(edited => describePartEdit(edited, locale, tables)),
      ...(edit.addedParts ?? []).map(added => describePartEdit({ ...added, changes: added }, locale, tables)),
    ]),
  describeCurrent: ({ id }, locale, tables) =>
    tables.meetings[id] && describeMeetingValues(tables.meetings[id], locale),
};

export const deleteMeeting: MutationDefinition<{ id: string }> = {
  type: 'schedules/deleteMeeting',
  buildRequest: ({ id }) =>
    buildRequest('delete', '/weeks/meetings/{meeting_id}', { path: { meeting_id: id } }),
  apply(tables, { id }) {
    delete tables.meetings[id];
    deleteRecords(tables.parts, part => part.meetingId === id);
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ id }, locale, tables) =>
    locale.t('schedules.edits.deleteMeeting', { meeting: describeMeeting(tables.meetings[id], locale) }),
};
