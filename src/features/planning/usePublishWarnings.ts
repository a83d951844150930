import type { Meeting } from '../../api/types';
import { useLocale } from '../../i18n';
import { useWorkspace } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { listPublishWarnings } from './publishWarnings';
import { selectConflicts } from './selectors';

/** Returns `listPublishWarnings` on the data at the time of the call. */
export function usePublishWarnings(): (meetings: Meeting[]) => string[] {
  const { t } = useLocale();
  const { store } = useWorkspace();

  return meetings => {
    const state = store.getState();
    return listPublishWarnings(meetings, selectTables(state), selectConflicts(state), t);
  };
}
