import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { useLocale } from '../../i18n';
import { useIsWaiting } from '../../store/hooks';

/** Marks a record whose edit waits for a connection. Renders nothing otherwise. */
export function WaitingBadge({ recordId }: { recordId: string | undefined }): ReactElement | null {
  const { t } = useLocale();
  return useIsWaiting(recordId) ? (
    <Badge icon="time-outline" color="warning" label={t('sync.waiting')} />
  ) : null;
}
