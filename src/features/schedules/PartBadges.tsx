import type { ReactElement } from 'react';

import type { Part } from '../../api/types';
import { Row } from '../../components/Stack';
import { useAppSelector, useIsWaiting } from '../../store/hooks';
import { AssigneeWarning } from '../planning/AssigneeWarning';
import { selectAssigneeWarning } from '../planning/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { getPositionId, type Position } from './positions';

/** `positions` are those to check for warnings, which only editors see. Most parts have no badge. */
export function PartBadges({ part, positions }: { part: Part; positions: Position[] }): ReactElement | null {
  const assignees = positions.map(position => ({
    assignmentKey: getPositionId(part.id, position),
    targetId: part.id,
    personId: position.personId,
  }));
  const hasWarning = useAppSelector(state =>
    assignees.some(assignee => selectAssigneeWarning(state, assignee)),
  );
  const isWaiting = useIsWaiting(part.id);
  return hasWarning || isWaiting ? (
    <Row wrap gap="xs">
      {assignees.map(assignee => (
        <AssigneeWarning key={assignee.assignmentKey} {...assignee} />
      ))}
      <WaitingBadge recordId={part.id} />
    </Row>
  ) : null;
}
