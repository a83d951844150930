import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import type { MutationDefinition } from '../../sync/mutation';
import { describeCurrentPart, describeMeeting, describePart, describePartEdit } from './editDescriptions';
import { type AddedPart, applyAddedPart, applyPartDeletion, applyPartEdit, type PartEdit } from './edits';

export const createPart: MutationDefinition<{ meetingId: string; part: AddedPart }> = {
  type: 'schedules/createPart',
  buildRequest: ({ meetingId, part }) => buildRequest('post', '/parts', { body: { meetingId, ...part } }),
  apply: (tables, { meetingId, part }) => applyAddedPart(tables, tables.meetings[meetingId], part),
  getRecordIds: ({ part }) => [part.id],
  describe: ({ meetingId, part }, locale, tables) =>
    locale.t('schedules.edits.createPart', {
      meeting: describeMeeting(tables.meetings[meetingId], locale),
      values: describePartEdit({ ...part, changes: part }, locale, tables),
    }),
};

export const editPart: MutationDefinition<{ id: string; edit: PartEdit }> = {
  type: 'schedules/editPart',
  buildRequest: ({ id, edit }) =>
    buildRequest('patch', '/parts/{part_id}', { path: { part_id: id }, body: edit }),
  apply: (tables, { id, edit }) => applyPartEdit(tables.parts[id], edit),
  getRecordIds: ({ id }) => [id],
  describe: ({ id, edit }, locale, tables) =>
    locale.t('schedules.edits.editPart', {
      part: describePart(tables.parts[id], locale, tables),
      values: describePartEdit(edit, locale, tables),
    }),
  describeCurrent: ({ id }, locale, tables) => describeCurrentPart(id, locale, tables),
};

export const deletePart: MutationDefinition<{ id: string; meetingId: string }> = {
  type: 'schedules/deletePart',
  buildRequest: ({ id }) => buildRequest('delete', '/parts/{part_id}', { path: { part_id: id } }),
  apply: (tables, { id, meetingId }) => applyPartDeletion(tables, tables.meetings[meetingId], id),
  getRecordIds: ({ meetingId }) => [meetingId],
  describe: ({ meetingId }, locale, tables) =>
    locale.t('schedules.edits.deletePart', { meeting: describeMeeting(tables.meetings[meetingId], locale) }),
  describeCurrent: ({ id }, locale, tables) => describeCurrentPart(id, locale, tables),
};

/** Fills or opens positions of one meeting, all or none: one tap, an auto-assignment, or its undo. */
export const assignPositions: MutationDefinition<{ assignments: Schemas['PositionAssignment'][] }> = {
  type: 'schedules/assignPositions',
  buildRequest: ({ assignments }) =>
    buildRequest('post', '/parts/assignments', {
      body: {
        assignments: assignments.map(({ partId, room, field, personId }) => ({
          partId,
          room,
          field,
          personId,
        })),
      },
    }),
  apply: (tables, { assignments }) =>
    assignments.forEach(assignment =>
      applyPartEdit(tables.parts[assignment.partId], { changes: {}, positions: [assignment] }),
    ),
  getRecordIds: ({ assignments }) => assignments.map(({ partId }) => partId),
  describe: ({ assignments }, locale, tables) =>
    locale.t('schedules.edits.assign', {
      count: assignments.length,
      meeting: describeMeeting(tables.meetings[tables.parts[assignments[0]?.partId]?.meetingId], locale),
      part: describePart(tables.parts[assignments[0]?.partId], locale, tables),
      values: describePartEdit({ changes: {}, positions: assignments.slice(0, 1) }, locale, tables),
    }),
  describeCurrent: ({ assignments }, locale, tables) =>
    assignments.length === 1 ? describeCurrentPart(assignments[0].partId, locale, tables) : undefined,
};
