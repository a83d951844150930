import type { Right, Schemas } from '../../api/types';
import { deriveId } from '../../lib/ids';
import type { Assignment } from './personAssignments';

export type Decline = Schemas['DeclineRecord'];
export type TargetType = Schemas['TargetType'];

/** One occurrence of a part, duty or shift slot. */
export interface Target {
  targetType: TargetType;
  targetId: string;
  date: string;
}

/** The right that an elder needs to reassign each type of target. */
export const TARGET_RIGHTS: Record<TargetType, Right> = {
  part: 'schedules',
  duty: 'duties',
  shift: 'shifts',
};

/** The server's id for the decline and the reminder of one person's assignment. */
export function deriveAssignmentId(personId: string, { targetId, date }: Target): string {
  return deriveId(personId, `${targetId}:${date}`);
}

/** False for a shift and for a group's cleaning, which can take place without a replacement. */
export function hasSingleAssignee(assignment: Assignment): boolean {
  return (
    assignment.targetType === 'part' ||
    (assignment.targetType === 'duty' && assignment.duty.personId !== null)
  );
}
