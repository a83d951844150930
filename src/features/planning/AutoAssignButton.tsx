import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useLocale } from '../../i18n';
import { useProposalReview } from './useProposalReview';

/** It owns the result sheet, so it must stay mounted when nothing is open any more. */
export function AutoAssignButton({ meetingIds }: { meetingIds: string[] }): ReactElement {
  const { t } = useLocale();
  const { startPlan, isRunning, sheet } = useProposalReview();
  return (
    <>
      <Button
        variant="outline"
        icon="sparkles-outline"
        label={t('planning.auto.title')}
        isLoading={isRunning}
        onPress={() => startPlan({ meetingIds })}
      />
      {sheet}
    </>
  );
}
