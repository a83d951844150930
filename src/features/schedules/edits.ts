/** Builds the requests that edit parts, and predicts their results. */
import type { Meeting, Part, Schemas } from '../../api/types';
import type { Tables } from '../../sync/tables';
import { getPositionPersonId, listPositions, type PositionKey, setPositionPersonId } from './positions';

export type AddedPart = Schemas['AddedPart'];
export type PartEdit = Schemas['PartEdit'];
export type MeetingEdit = Schemas['MeetingEdit'];

const ALL_POSITION_KEYS: PositionKey[] = [0, 1, 2].flatMap(room => [
  { room, field: 'assigneeId' },
  { room, field: 'assistantId' },
]);

export function getPartInput(part: Part): Schemas['PartInput'] {
  const { id, type, title, minutes, songNumber, outlineNumber, speakerExternal, externalCongregation } = part;
  return { id, type, title, minutes, songNumber, outlineNumber, speakerExternal, externalCongregation };
}

/** Returns the fields of `values` that differ from `previous`. Sending only these lets edits merge. */
export function pickChanges<Values extends object>(
  previous: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const entries = Object.entries(values).filter(([name, value]) => previous[name as keyof Values] !== value);
  return Object.fromEntries(entries) as Partial<Values>;
}

/** Includes the rooms that the meeting no longer uses, and the positions that the type does not have. */
export function listStoredPositions(part: Part): Schemas['PositionInput'][] {
  return ALL_POSITION_KEYS.map(key => ({ ...key, personId: getPositionPersonId(part, key) }));
}

export function buildPartEdit(previous: Part, part: Part): PartEdit {
  return {
    changes: pickChanges(getPartInput(previous), getPartInput(part)),
    positions: listStoredPositions(part).filter(
      position => position.personId !== getPositionPersonId(previous, position),
    ),
  };
}

export function isEmptyEdit({ changes, positions }: PartEdit): boolean {
  return Object.keys(changes).length === 0 && positions.length === 0;
}

export function buildAddedPart(meeting: Meeting, part: Part, precedingPartIds: string[]): AddedPart {
  const positions = listPositions(meeting, part).flatMap(({ room, field, personId }) =>
    personId ? [{ room, field, personId }] : [],
  );
  return { ...getPartInput(part), positions, precedingPartIds };
}

/** Returns `partOrder` with `partId` after the last of `precedingPartIds` that it holds, or else first. */
export function insertPartId(partOrder: string[], partId: string, precedingPartIds: string[]): string[] {
  const order = partOrder.filter(otherId => otherId !== partId);
  const anchorId = precedingPartIds.filter(otherId => order.includes(otherId)).at(-1);
  order.splice(anchorId ? order.indexOf(anchorId) + 1 : 0, 0, partId);
  return order;
}

export function applyPartEdit(part: Part | undefined, { changes, positions }: PartEdit): void {
  if (part) {
    Object.assign(part, changes);
    positions.forEach(position => setPositionPersonId(part, position, position.personId));
  }
}

export function applyAddedPart(tables: Tables, meeting: Meeting | undefined, added: AddedPart): void {
  const { positions, precedingPartIds, ...values } = added;
  if (meeting && !(added.id in tables.parts)) {
    const people = { assigneeId: null, assistantId: null, classrooms: [] };
    const part = { ...values, ...people, meetingId: meeting.id, weekStart: meeting.weekStart };
    applyPartEdit(part, { changes: {}, positions });
    tables.parts[part.id] = part;
    meeting.partOrder = insertPartId(meeting.partOrder, part.id, precedingPartIds);
  }
}

export function applyPartDeletion(tables: Tables, meeting: Meeting | undefined, partId: string): void {
  delete tables.parts[partId];
  if (meeting) {
    meeting.partOrder = meeting.partOrder.filter(otherId => otherId !== partId);
  }
}

export function applyMeetingEdit(tables: Tables, meeting: Meeting | undefined, edit: MeetingEdit): void {
  if (!meeting) {
    return;
  }
  Object.assign(meeting, edit.changes);
  edit.deletedPartIds?.forEach(partId => applyPartDeletion(tables, meeting, partId));
  edit.editedParts?.forEach(edited => applyPartEdit(tables.parts[edited.id], edited));
  // Repeating a move after the additions would put the moved part before a part that was added ahead of it.
  const isRepeated = edit.addedParts?.some(({ id }) => id in tables.parts);
  for (const { id, precedingPartIds } of edit.movedParts ?? []) {
    if (id in tables.parts && !isRepeated) {
      meeting.partOrder = insertPartId(meeting.partOrder, id, precedingPartIds);
    }
  }
  edit.addedParts?.forEach(added => applyAddedPart(tables, meeting, added));
}
