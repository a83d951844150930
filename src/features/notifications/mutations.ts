import { buildRequest } from '../../api/request';
import type { MutationDefinition } from '../../sync/mutation';
import type { NotificationSettings } from './types';

export const markNotificationsRead: MutationDefinition<{ ids: string[] }> = {
  type: 'notifications/markRead',
  buildRequest: body => buildRequest('post', '/notifications/reads', { body }),
  apply(tables, { ids }, { createdAt }) {
    for (const id of ids.filter(candidateId => tables.notifications[candidateId]?.readAt === null)) {
      tables.notifications[id].readAt = createdAt;
    }
  },
  getRecordIds: () => [],
  describe: (_payload, { t }) => t('notifications.edits.markRead'),
};

export const saveNotificationSettings: MutationDefinition<NotificationSettings> = {
  type: 'notifications/saveSettings',
  buildRequest: body => buildRequest('put', '/notifications/settings', { body }),
  apply(tables, settings, { viewerId }) {
    tables.notificationSettings[viewerId] = { id: viewerId, ...settings };
  },
  getRecordIds: () => [],
  describe: (_payload, { t }) => t('notifications.settings.title'),
};
