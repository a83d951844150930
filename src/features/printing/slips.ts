import type { Meeting } from '../../api/types';
import type { Tables } from '../../sync/tables';
import { type AgendaItem, buildAgenda, isMeetingHeld } from '../schedules/agenda';
import { PART_TYPES } from '../schedules/partTypes';
import { getPositionPersonId, listPositions } from '../schedules/positions';

/** One student's part in one room. */
export interface Slip {
  meeting: Meeting;
  item: AgendaItem;
  room: number;
  studentId: string;
  assistantId: string | null;
}

/** Lists a slip for each student part that has a student, in the order of `meetings` and of their parts. */
export function listSlips(parts: Tables['parts'], meetings: Meeting[]): Slip[] {
  return meetings.filter(isMeetingHeld).flatMap(meeting =>
    buildAgenda(meeting, parts)
      .items.filter(({ part }) => PART_TYPES[part.type].isStudentPart)
      .flatMap(item =>
        listPositions(meeting, item.part).flatMap(({ room, field, personId }) => {
          const assistantId = getPositionPersonId(item.part, { room, field: 'assistantId' });
          return field === 'assigneeId' && personId
            ? [{ meeting, item, room, studentId: personId, assistantId }]
            : [];
        }),
      ),
  );
}
