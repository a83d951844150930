import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { DARK_COLORS } from '../../theme/tokens';
import type { PushAdapters, PushGateway, PushPayload, PushPermission } from '../push';
import { deviceAdapters } from './device';
import { subscribeToTaps } from './pushTaps';

const DEVICE_TOKEN_KEY = 'deviceToken';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

const { storage, secureStorage } = deviceAdapters;

/** Also creates the payload's channel, or renames it after a change of language. */
async function prepareNotification(personId: string, payload: PushPayload): Promise<Notification> {
  const { id, channel } = payload;
  const channelId = await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
  const body = escapeOnAndroid(payload.body);
  return {
    id,
    title: escapeOnAndroid(payload.title),
    body,
    data: { personId },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: DARK_COLORS.primary,
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default', threadId: channel.id },
  };
}

/** Notifee renders titles and bodies as HTML on Android. */
function escapeOnAndroid(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function convertPermission({ authorizationStatus }: NotificationSettings): Promise<PushPermission> {
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first request too.
  const isUndetermined =
    Platform.OS === 'android'
      ? !(await storage.getMany([PERMISSION_REQUESTED_KEY]))[PERMISSION_REQUESTED_KEY]
      : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  return isUndetermined ? 'undetermined' : 'denied';
}

const pushGateway: PushGateway = {
  register: token => secureStorage.setItem(DEVICE_TOKEN_KEY, token),
  getToken: () => secureStorage.getItem(DEVICE_TOKEN_KEY),
  async send(personId, title, body, details) {
    await notifee.displayNotification(await prepareNotification(personId, { ...details, title, body }));
  },
  async schedule(personId, fireAt, payload) {
    await notifee.createTriggerNotification(await prepareNotification(personId, payload), {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // An inexact alarm needs no permission, and this type also fires in Doze.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelScheduled: ids => notifee.cancelTriggerNotifications(ids),
  async reset() {
    await Promise.all([secureStorage.removeItem(DEVICE_TOKEN_KEY), notifee.cancelAllNotifications()]);
  },
  getPermission: async () => convertPermission(await notifee.getNotificationSettings()),
  async requestPermission() {
    await storage.setMany({ [PERMISSION_REQUESTED_KEY]: 'true' });
    return convertPermission(await notifee.requestPermission());
  },
  openSystemSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  subscribeToTaps,
};

export const pushAdapters: PushAdapters = { pushGateway };
