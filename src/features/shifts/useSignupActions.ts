import { useConfirm } from '../../components/confirm';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useSubmitMutation, useWorkspace } from '../../store/hooks';
import { selectCongregation, selectNow, selectTables, selectViewerId } from '../../store/selectors';
import { describeAssignment } from '../assignments/describeAssignment';
import { getPersonName } from '../people/selectors';
import { addSignup, removeSignup } from './mutations';
import { findOverlap, getSignupStatus, type Shift, type SignupStatus, type SlotTimes } from './shiftRules';

export function useSignupStatus(shift: Shift): SignupStatus {
  return useAppSelector(state =>
    getSignupStatus(shift, selectViewerId(state), selectNow(state), selectCongregation(state).timeZone),
  );
}

/** Returns a function that resolves to true if the person is free, or if the user accepts the overlap. */
export function useConfirmOverlap(): (personId: string, slot: SlotTimes) => Promise<boolean> {
  const locale = useLocale();
  const { t } = locale;
  const { store } = useWorkspace();
  const confirm = useConfirm();
  return async (personId, slot) => {
    const tables = selectTables(store.getState());
    const overlap = findOverlap(tables, personId, slot);
    if (!overlap) {
      return true;
    }
    const { title, timeText, details } = describeAssignment(overlap, locale, tables);
    const isViewer = personId === selectViewerId(store.getState());
    return confirm({
      title: t('shifts.overlap.title'),
      message: t(isViewer ? 'shifts.overlap.viewer' : 'shifts.overlap.other', {
        name: getPersonName(tables.people, personId, locale),
        assignment: joinDetails([title, timeText, details]),
      }),
      confirmLabel: t('shifts.overlap.confirm'),
    });
  };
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
  const confirmOverlap = useConfirmOverlap();

  return {
    async addPerson(personId) {
      if (await confirmOverlap(personId, slot)) {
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
