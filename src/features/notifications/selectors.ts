import { sortBy } from '../../lib/collections';
import { createAppSelector, selectNow, selectViewerId } from '../../store/selectors';
import type { RootState } from '../../store/store';
import type { NotificationFeed, NotificationSettings } from './types';

/** The server's defaults, for a person who has never changed their settings. */
export const DEFAULT_SETTINGS: NotificationSettings = { reminderHours: 24, mutedCategories: [] };

export const selectNotificationSettings = ({ sync, viewerId }: RootState): NotificationSettings =>
  sync.tables.notificationSettings[viewerId] ?? DEFAULT_SETTINGS;

// The demo's tables hold the records of both of its viewers, so these filter by `personId`.
const selectNotifications = createAppSelector(
  [state => state.sync.tables.notifications, selectViewerId],
  (notifications, viewerId) => Object.values(notifications).filter(({ personId }) => personId === viewerId),
);

const selectReminders = createAppSelector(
  [state => state.sync.tables.reminders, selectViewerId],
  (reminders, viewerId) => Object.values(reminders).filter(({ personId }) => personId === viewerId),
);

export const selectUnreadNotificationIds = createAppSelector([selectNotifications], notifications =>
  notifications.filter(({ readAt }) => !readAt).map(({ id }) => id),
);

export const selectUpcomingReminders = createAppSelector([selectReminders, selectNow], (reminders, now) =>
  sortBy(
    reminders.filter(({ fireAt }) => Date.parse(fireAt) > now),
    ({ fireAt }) => Date.parse(fireAt),
  ),
);

/** Notifications and the reminders that have fired, newest first. */
export const selectInbox = createAppSelector(
  [selectNotifications, selectReminders, selectNow],
  (notifications, reminders, now) =>
    sortBy(
      [...notifications, ...reminders.filter(({ fireAt }) => Date.parse(fireAt) <= now)],
      entry => -Date.parse('fireAt' in entry ? entry.fireAt : entry.createdAt),
    ),
);

export const selectFeed = createAppSelector(
  [selectViewerId, selectNotifications, selectReminders, selectNotificationSettings],
  (personId, notifications, reminders, { mutedCategories }): NotificationFeed => ({
    personId,
    notifications,
    reminders,
    mutedCategories,
  }),
);
