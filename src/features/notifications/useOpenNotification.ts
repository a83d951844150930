import { useNavigation } from '@react-navigation/native';

import { getWeekStart } from '../../lib/dates';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useSubmitMutation, useWorkspace } from '../../store/hooks';
import { selectHasRight, selectTables } from '../../store/selectors';
import { useOpenTarget } from '../assignments/useOpenTarget';
import { markNotificationsRead } from './mutations';
import { getParameters, type Notification } from './types';

/** Returns a function that marks a notification as read and opens the screen that it is about. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openTarget = useOpenTarget();
  const submitMutation = useSubmitMutation();
  const { store } = useWorkspace();

  function openScreen(notification: Notification): void {
    const parameters = getParameters(notification);
    const { date, month } = parameters;
    switch (notification.type) {
      case 'assignment_added':
      case 'assignment_changed':
      case 'assignments_published':
        return navigation.navigate('MyAssignments');
      case 'assignment_removed':
        return openTarget(parameters);
      case 'assignment_declined':
        return navigation.navigate('Declines');
      case 'meeting_changed':
      case 'meeting_cancelled': {
        const meeting = selectTables(store.getState()).meetings[parameters.meetingId];
        return openTab('Schedules', { tab: meeting?.kind, weekStart: getWeekStart(date) });
      }
      case 'shift_changed':
      case 'shift_cancelled':
        return openTarget({ targetType: 'shift', targetId: parameters.slotId, date });
      case 'report_reminder':
        return openTab('Reports', { tab: 'mine', month });
      case 'notice_posted':
        return navigation.navigate('Notice', { noticeId: parameters.noticeId });
      case 'territory_assigned':
        return navigation.navigate('Territory', { territoryId: parameters.territoryId });
      case 'person_deactivated':
        return selectHasRight(store.getState(), 'schedules')
          ? navigation.navigate('Planner')
          : openTab('Schedules');
      case 'mfa_locked':
        return navigation.navigate('PersonAccess', { personId: parameters.personId });
    }
  }

  return notification => {
    if (!notification.readAt) {
      void submitMutation(markNotificationsRead, { ids: [notification.id] });
    }
    openScreen(notification);
  };
}
