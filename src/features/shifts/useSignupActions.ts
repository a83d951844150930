import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useAppSelector, useSubmitMutation, useWorkspace } from '../../store/hooks';
import { selectCongregation, selectNow, selectTables, selectViewerId } from '../../store/selectors';
import { getPersonName } from '../people/selectors';
import { addSignup, removeSignup } from './mutations';
import { getSignupStatus, type Shift, type SignupStatus } from './shiftRules';
import { useConfirmConflict } from './useConfirmConflict';

export function useSignupStatus(shift: Shift): SignupStatus {
  return useAppSelector(state =>
    getSignupStatus(shift, selectViewerId(state), selectNow(state), selectCongregation(state).timeZone),
  );
}

interface SignupActions {
  addPerson: (personId: string) => Promise<void>;
  /** Offers Undo. */
  removePerson: (personId: string) => Promise<void>;
}

export function useSignupActions({ slot }: Shift): SignupActions {
  const locale = useLocale();
  const { t } = locale;
  const { store } = useWorkspace();
  const submitMutation = useSubmitMutation();
  const confirmConflict = useConfirmConflict();

  return {
    async addPerson(personId) {
      if (await confirmConflict(personId, slot)) {
        await submitMutation(addSignup, { slotId: slot.id, personId });
      }
    },
    async removePerson(personId) {
      const payload = { slotId: slot.id, personId };
      const state = store.getState();
      const message =
        personId === selectViewerId(state)
          ? t('shifts.withdrawn')
          : t('shifts.removed', { name: getPersonName(selectTables(state).people, personId, locale) });
      if (await submitMutation(removeSignup, payload)) {
        showToast(message, { label: t('common.undo'), onPress: () => submitMutation(addSignup, payload) });
      }
    },
  };
}
