import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useLocale } from '../../i18n';
import { useProposalReview } from './useProposalReview';

interface AutoAssignButtonProps {
  meetingIds: string[];
  /** Omits the icon, so that a second button fits beside it on a narrow phone. */
  isCompact: boolean;
}

/** It owns the result sheet, so it must stay mounted when nothing is open any more. */
export function AutoAssignButton({ meetingIds, isCompact }: AutoAssignButtonProps): ReactElement {
  const { t } = useLocale();
  const { startPlan, isRunning, sheet } = useProposalReview();
  return (
    <>
      <Button
        variant="outline"
        icon={isCompact ? undefined : 'sparkles-outline'}
        isCompact={isCompact}
        label={t('planning.auto.title')}
        isLoading={isRunning}
        onPress={() => startPlan({ meetingIds })}
      />
      {sheet}
    </>
  );
}
