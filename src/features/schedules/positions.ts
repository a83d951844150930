import type { Meeting, Part } from '../../api/types';
import { PART_TYPES, type PartRole } from './partTypes';

/** Where in a part one person is assigned. Room 0 is the main hall; 1 and 2 are auxiliary classrooms. */
export interface PositionKey {
  room: number;
  field: 'assigneeId' | 'assistantId';
}

export interface Position extends PositionKey {
  role: PartRole;
  personId: string | null;
}

/** Identifies a position among those of all parts. */
export function getPositionId(partId: string, { room, field }: PositionKey): string {
  return `${partId}:${room}:${field}`;
}

function listRooms(meeting: Meeting, part: Part): number[] {
  const rooms = Array.from({ length: meeting.classroomCount + 1 }, (_, room) => room);
  if (part.type === 'counselor') {
    return rooms.slice(1);
  }
  return PART_TYPES[part.type].isStudentPart ? rooms : [0];
}

export function getPositionPersonId(part: Part, { room, field }: PositionKey): string | null {
  return (room === 0 ? part : part.classrooms[room - 1])?.[field] ?? null;
}

/** Changes `part` in place, so it must be a draft or a copy. */
export function setPositionPersonId(part: Part, { room, field }: PositionKey, personId: string | null): void {
  while (part.classrooms.length < room) {
    part.classrooms.push({ assigneeId: null, assistantId: null });
  }
  (room === 0 ? part : part.classrooms[room - 1])[field] = personId;
}

export function findOpenPosition(meeting: Meeting, part: Part): Position | undefined {
  return listPositions(meeting, part).find(position => !position.personId);
}

/** Lists the filled and open positions of a part. A part with a visiting speaker has no assignee. */
export function listPositions(meeting: Meeting, part: Part): Position[] {
  const { assignee, assistant } = PART_TYPES[part.type];
  const isStudyWithoutReader = part.type === 'watchtower_study' && meeting.type === 'circuit_visit';
  const roles = {
    assigneeId: part.speakerExternal ? undefined : assignee,
    assistantId: isStudyWithoutReader ? undefined : assistant,
  };
  return listRooms(meeting, part).flatMap(room =>
    (['assigneeId', 'assistantId'] as const).flatMap(field => {
      const role = roles[field];
      return role ? [{ room, field, role, personId: getPositionPersonId(part, { room, field }) }] : [];
    }),
  );
}
