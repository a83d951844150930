import { type ReactNode, useState } from 'react';

import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import type { Plan } from './plan';
import { countOutcomes, type Proposal } from './proposal';
import { ProposalSheet } from './ProposalSheet';
import { useAutoAssign } from './useAutoAssign';

interface ProposalReview {
  /** Auto-assigns `plan` and opens `sheet` on the result. */
  startPlan: (plan: Plan) => Promise<void>;
  isRunning: boolean;
  sheet: ReactNode;
}

/** Auto-assign with its result sheet. Closing the sheet leaves Undo in a toast. */
export function useProposalReview(): ProposalReview {
  const { t } = useLocale();
  const { runPlan, undoProposal } = useAutoAssign();
  const [proposal, setProposal] = useState<Proposal>();
  const [isRunning, setIsRunning] = useState(false);

  async function startPlan(plan: Plan): Promise<void> {
    setIsRunning(true);
    setProposal(await runPlan(plan));
    setIsRunning(false);
  }

  function undoAndClose(shown: Proposal): void {
    setProposal(undefined);
    void undoProposal(shown);
  }

  function keepAndClose(shown: Proposal): void {
    const { filledCount } = countOutcomes(shown);
    setProposal(undefined);
    if (filledCount > 0) {
      showToast(t('planning.auto.filled', { count: filledCount }), {
        label: t('common.undo'),
        onPress: () => undoProposal(shown),
      });
    }
  }

  return {
    startPlan,
    isRunning,
    sheet: proposal && (
      <ProposalSheet
        proposal={proposal}
        onUndo={() => undoAndClose(proposal)}
        onClose={() => keepAndClose(proposal)}
      />
    ),
  };
}
