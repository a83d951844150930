import type { ReactElement } from 'react';

import type { Part } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { useAppSelector, useTable } from '../../store/hooks';
import { getPersonName } from '../people/selectors';
import { selectConflicts } from '../planning/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { getPositionId, type Position } from './positions';

/** Warns that the position's person has declined, is away, or has a second assignment at the meeting. */
function PositionWarning({ part, position }: { part: Part; position: Position }): ReactElement | null {
  const { personId } = position;
  const locale = useLocale();
  const { t } = locale;
  const name = getPersonName(useTable('people'), personId, locale);
  const conflictType = useAppSelector(
    state => selectConflicts(state).get(getPositionId(part.id, position))?.type,
  );
  const hasDeclined = Object.values(useTable('declines')).some(
    decline => decline.targetId === part.id && decline.personId === personId,
  );
  const warning = hasDeclined ? 'declined' : conflictType;
  return warning ? (
    <Badge
      icon="alert-circle"
      color={warning === 'busy' ? 'warning' : 'primaryText'}
      label={t(`schedules.warnings.${warning}`, { name })}
    />
  ) : null;
}

/** `positions` are those to check for warnings, which only editors see. */
export function PartBadges({ part, positions }: { part: Part; positions: Position[] }): ReactElement {
  return (
    <Row wrap gap="xs">
      {positions.map(position => (
        <PositionWarning key={getPositionId(part.id, position)} part={part} position={position} />
      ))}
      <WaitingBadge recordId={part.id} />
    </Row>
  );
}
