import type { Schemas } from '../../api/types';

export type Notification = Schemas['NotificationRecord'];
export type NotificationCategory = Schemas['NotificationCategory'];
export type NotificationFeed = Schemas['NotificationFeed'];
export type NotificationSettings = Schemas['NotificationSettingsInput'];
export type Reminder = Schemas['ReminderRecord'];

/** Each type has some of these; `NotificationType` on the server lists which. */
interface NotificationParameters {
  targetType: Schemas['TargetType'];
  targetId: string;
  date: string;
  month: string;
  count: number;
  personId: string;
  meetingId: string;
  slotId: string;
  noticeId: string;
  territoryId: string;
}

export function getParameters(notification: Notification): NotificationParameters {
  return notification.parameters as unknown as NotificationParameters;
}
