import type { Part, Schemas } from '../../api/types';
import {
  buildAddedPart,
  buildPartEdit,
  isEmptyEdit,
  type MeetingEdit,
  pickChanges,
  insertPartId,
} from './edits';
import { getMeetingValues, type MeetingWithParts } from './templates';

function listMoves(currentIds: string[], targetIds: string[]): Schemas['MovedPart'][] {
  let order = currentIds;
  return targetIds.flatMap((id, index) => {
    if (order[index] === id) {
      return [];
    }
    const precedingPartIds = targetIds.slice(0, index);
    order = insertPartId(order, id, precedingPartIds);
    return [{ id, precedingPartIds }];
  });
}

function listIds(parts: Part[]): string[] {
  return parts.map(part => part.id);
}

/** Returns the edit that turns `current` into `target`. Swapping the arguments gives its undo. */
export function diffMeetings(current: MeetingWithParts, target: MeetingWithParts): MeetingEdit {
  const currentIds = listIds(current.parts);
  const targetIds = listIds(target.parts);
  return {
    changes: pickChanges(getMeetingValues(current.meeting), getMeetingValues(target.meeting)),
    deletedPartIds: currentIds.filter(id => !targetIds.includes(id)),
    editedParts: target.parts
      .flatMap(part => {
        const previous = current.parts.find(({ id }) => id === part.id);
        return previous ? [{ id: part.id, ...buildPartEdit(previous, part) }] : [];
      })
      .filter(edit => !isEmptyEdit(edit)),
    movedParts: listMoves(
      currentIds.filter(id => targetIds.includes(id)),
      targetIds.filter(id => currentIds.includes(id)),
    ),
    addedParts: target.parts.flatMap((part, index) =>
      currentIds.includes(part.id) ? [] : [buildAddedPart(target.meeting, part, targetIds.slice(0, index))],
    ),
  };
}
