import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const screens = {
  Notifications: () => NotificationsScreen,
  NotificationSettings: () => NotificationSettingsScreen,
};
export const forms = {};
