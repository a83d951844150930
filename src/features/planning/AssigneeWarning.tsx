import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { useLocale } from '../../i18n';
import { useAppSelector, useTable } from '../../store/hooks';
import { getPersonName } from '../people/selectors';
import { type Assignee, selectAssigneeWarning } from './selectors';

/** Warns that an assignee has declined, is away, or has a second assignment at the meeting. */
export function AssigneeWarning(assignee: Assignee): ReactElement | null {
  const locale = useLocale();
  const name = getPersonName(useTable('people'), assignee.personId, locale);
  const warning = useAppSelector(state => selectAssigneeWarning(state, assignee));
  return warning ? (
    <Badge
      icon="alert-circle"
      color={warning === 'busy' ? 'warning' : 'primaryText'}
      label={locale.t(`schedules.warnings.${warning}`, { name })}
    />
  ) : null;
}
