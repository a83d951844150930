import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { useLocale } from '../../i18n';
import { useAppSelector, useTable } from '../../store/hooks';
import { getPersonName } from '../people/selectors';
import { selectConflicts } from './selectors';

interface AssigneeWarningProps {
  /** The id of the position or duty. */
  assignmentKey: string;
  /** The id of the part or duty. */
  targetId: string;
  personId: string | null;
}

/** Warns that an assignee has declined, is away, or has a second assignment at the meeting. */
export function AssigneeWarning({
  assignmentKey,
  targetId,
  personId,
}: AssigneeWarningProps): ReactElement | null {
  const locale = useLocale();
  const name = getPersonName(useTable('people'), personId, locale);
  const conflictType = useAppSelector(state => selectConflicts(state).get(assignmentKey)?.type);
  const hasDeclined = Object.values(useTable('declines')).some(
    decline => decline.targetId === targetId && decline.personId === personId,
  );
  const warning = hasDeclined ? 'declined' : conflictType;
  return warning ? (
    <Badge
      icon="alert-circle"
      color={warning === 'busy' ? 'warning' : 'primaryText'}
      label={locale.t(`schedules.warnings.${warning}`, { name })}
    />
  ) : null;
}
