import { useNavigation } from '@react-navigation/native';

import { getWeekStart } from '../../lib/dates';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useWorkspace } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import type { Target } from './declines';

/** Returns a function that shows a part, duty or shift in its schedule, or its date if it is gone. */
export function useOpenTarget(): (target: Target) => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { store } = useWorkspace();

  return ({ targetType, targetId, date }) => {
    const { parts, meetings, shiftSlots } = selectTables(store.getState());
    const weekStart = getWeekStart(date);
    switch (targetType) {
      case 'part':
        return openTab('Schedules', {
          tab: findRecord(meetings, parts[targetId]?.meetingId)?.kind,
          weekStart,
        });
      case 'duty':
        return openTab('Schedules', { tab: 'duties', weekStart });
      case 'shift':
        return targetId in shiftSlots
          ? navigation.navigate('Shift', { slotId: targetId })
          : openTab('Ministry', { tab: 'shifts', date });
    }
  };
}
