import type { Schemas } from '../../api/types';
import type { Tables } from '../../sync/tables';
import { type GroupDecision, rotateCleaning } from '../duties/cleaningRotation';
import { getPositionPersonId } from '../schedules/positions';
import { autoAssign, type AutoAssignScope, type Decision } from './autoAssign';

/** Everything that one run of auto-assign decided. */
export interface Proposal {
  decisions: Decision[];
  groupDecisions: GroupDecision[];
}

/** The payloads of `assignPositions` and `assignDuties`. */
export interface Changes {
  positions: Schemas['PositionAssignment'][];
  duties: Schemas['DutyAssignment'][];
}

export function buildProposal(tables: Tables, { meetingIds, dutyIds = [] }: AutoAssignScope): Proposal {
  const groupDecisions = rotateCleaning(tables, dutyIds);
  const personDutyIds = dutyIds.filter(id => !groupDecisions.some(({ duty }) => duty.id === id));
  return { decisions: autoAssign(tables, { meetingIds, dutyIds: personDutyIds }), groupDecisions };
}

export function listChanges({ decisions, groupDecisions }: Proposal): Changes {
  const changes: Changes = {
    positions: [],
    duties: groupDecisions.map(({ duty, group }) => ({ dutyId: duty.id, personId: null, groupId: group.id })),
  };
  for (const { assignment } of decisions.filter(({ suggestion }) => suggestion)) {
    const { source, personId } = assignment;
    if (source.kind === 'part') {
      const { room, field } = source.position;
      changes.positions.push({ partId: source.part.id, room, field, personId });
    } else {
      changes.duties.push({ dutyId: source.duty.id, personId, groupId: null });
    }
  }
  return changes;
}

/** Returns the changes that reopen what `proposal` filled, except where someone has changed it since. */
export function listUndoChanges(proposal: Proposal, tables: Tables): Changes {
  const { positions, duties } = listChanges(proposal);
  return {
    positions: positions
      .filter(change => {
        const part = tables.parts[change.partId];
        return part && getPositionPersonId(part, change) === change.personId;
      })
      .map(change => ({ ...change, personId: null })),
    duties: duties
      .filter(({ dutyId, personId, groupId }) => {
        const duty = tables.duties[dutyId];
        return duty && duty.personId === personId && duty.groupId === groupId;
      })
      .map(({ dutyId }) => ({ dutyId, personId: null, groupId: null })),
  };
}

export function countOutcomes({ decisions, groupDecisions }: Proposal): {
  filledCount: number;
  openCount: number;
} {
  const openCount = decisions.filter(({ openReason }) => openReason).length;
  return { filledCount: decisions.length - openCount + groupDecisions.length, openCount };
}
