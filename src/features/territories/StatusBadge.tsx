import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { useLocale } from '../../i18n';
import { STATUS_COLORS } from './status';
import type { TerritoryStatus } from './types';

export function StatusBadge({ status }: { status: TerritoryStatus }): ReactElement {
  return <Badge label={useLocale().t(`territories.statuses.${status}`)} color={STATUS_COLORS[status]} />;
}
