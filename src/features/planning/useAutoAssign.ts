import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { groupBy } from '../../lib/collections';
import { useSubmitMutation, useWorkspace } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { assignDuties, createDuties } from '../duties/mutations';
import { assignPositions, startMeetings } from '../schedules/mutations';
import type { Plan } from './plan';
import { buildProposal, type Changes, listChanges, listUndoChanges, type Proposal } from './proposal';

interface AutoAssignActions {
  /** Creates the plan's new records. Resolves to whether they were queued. */
  createRecords: (plan: Plan) => Promise<boolean>;
  /** Creates the plan's new records and fills its open assignments. Resolves to undefined if that failed. */
  runPlan: (plan: Plan) => Promise<Proposal | undefined>;
  undoProposal: (proposal: Proposal) => Promise<void>;
}

export function useAutoAssign(): AutoAssignActions {
  const { t } = useLocale();
  const { store } = useWorkspace();
  const submitMutation = useSubmitMutation();

  async function createRecords({ newMeetings = [], newDuties = [] }: Plan): Promise<boolean> {
    return (
      (newMeetings.length === 0 || (await submitMutation(startMeetings, { meetings: newMeetings }))) &&
      (newDuties.length === 0 || (await submitMutation(createDuties, { duties: newDuties })))
    );
  }

  /** The server refuses a mutation as a whole, so one for each meeting or week confines a conflict to it. */
  async function submitChanges({ positions, duties }: Changes): Promise<boolean> {
    const tables = selectTables(store.getState());
    const positionsByMeeting = groupBy(positions, ({ partId }) => tables.parts[partId].meetingId);
    const dutiesByWeek = groupBy(duties, ({ dutyId }) => tables.duties[dutyId].weekStart);
    return (
      (await submitMutation(
        assignPositions,
        ...Array.from(positionsByMeeting.values(), assignments => ({ assignments })),
      )) &&
      submitMutation(assignDuties, ...Array.from(dutiesByWeek.values(), assignments => ({ assignments })))
    );
  }

  return {
    createRecords,
    async runPlan(plan) {
      if (!(await createRecords(plan))) {
        return undefined;
      }
      const proposal = buildProposal(selectTables(store.getState()), plan);
      return (await submitChanges(listChanges(proposal))) ? proposal : undefined;
    },
    async undoProposal(proposal) {
      if (await submitChanges(listUndoChanges(proposal, selectTables(store.getState())))) {
        showToast(t('planning.auto.undone'));
      }
    },
  };
}
