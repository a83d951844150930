import { useConfirm } from '../../components/confirm';
import { useLocale } from '../../i18n';
import { useWorkspace } from '../../store/hooks';
import { selectTables, selectViewerId } from '../../store/selectors';
import { getPersonName } from '../people/selectors';
import { describeConflict, findConflict, type SlotTimes } from './conflicts';

/** Returns a function that resolves to true if `personId` is available during `slot`, or the user accepts the conflict. */
export function useConfirmConflict(): (personId: string, slot: SlotTimes) => Promise<boolean> {
  const locale = useLocale();
  const { t } = locale;
  const { store } = useWorkspace();
  const confirm = useConfirm();
  return async (personId, slot) => {
    const tables = selectTables(store.getState());
    const conflict = findConflict(tables, personId, slot);
    if (!conflict) {
      return true;
    }
    const subject = personId === selectViewerId(store.getState()) ? 'viewer' : 'other';
    return confirm({
      title: t(`shifts.conflicts.${conflict.type}.title`),
      message: t(`shifts.conflicts.${conflict.type}.${subject}`, {
        name: getPersonName(tables.people, personId, locale),
        details: describeConflict(conflict, locale, tables),
      }),
      confirmLabel: t('shifts.conflicts.confirm'),
    });
  };
}
