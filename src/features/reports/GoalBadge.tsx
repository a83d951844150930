import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { useLocale } from '../../i18n';
import type { GoalProgress } from './pioneers';

export function GoalBadge({ progress: { balanceHours } }: { progress: GoalProgress }): ReactElement {
  const { t } = useLocale();
  if (balanceHours < 0) {
    return <Badge color="warning" label={t('reports.goal.behind', { hours: -balanceHours })} />;
  }
  return (
    <Badge
      color="success"
      label={t(balanceHours > 0 ? 'reports.goal.ahead' : 'reports.goal.onTrack', { hours: balanceHours })}
    />
  );
}
