import type { ReactElement } from 'react';

import type { Part } from '../../api/types';
import { Row } from '../../components/Stack';
import { AssigneeWarning } from '../planning/AssigneeWarning';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { getPositionId, type Position } from './positions';

/** `positions` are those to check for warnings, which only editors see. */
export function PartBadges({ part, positions }: { part: Part; positions: Position[] }): ReactElement {
  return (
    <Row wrap gap="xs">
      {positions.map(position => (
        <AssigneeWarning
          key={`${position.room}.${position.field}`}
          assignmentKey={getPositionId(part.id, position)}
          targetId={part.id}
          personId={position.personId}
        />
      ))}
      <WaitingBadge recordId={part.id} />
    </Row>
  );
}
