import type { Meeting } from '../../api/types';
import { useLocale } from '../../i18n';
import { useWorkspace } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { countAssignments } from './plannerMonth';
import { selectConflicts } from './selectors';

/** Returns a function that lists what an elder should know before publishing `meetings`. */
export function usePublishWarnings(): (meetings: Meeting[]) => string[] {
  const { t } = useLocale();
  const { store } = useWorkspace();

  return meetings => {
    const state = store.getState();
    const { openCount, conflictCount } = countAssignments(
      meetings,
      selectTables(state),
      selectConflicts(state),
    );
    return [
      ...(openCount > 0 ? [t('planning.publish.openWarning', { count: openCount })] : []),
      ...(conflictCount > 0 ? [t('planning.publish.conflictWarning', { count: conflictCount })] : []),
    ];
  };
}
