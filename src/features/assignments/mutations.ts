import { buildRequest } from '../../api/request';
import { joinDetails } from '../../lib/text';
import type { MutationDefinition } from '../../sync/mutation';
import { updateRecord } from '../../sync/tables';
import type { Target } from './declines';
import { describeTarget } from './describeAssignment';

export const declineAssignment: MutationDefinition<Target & { id: string; reason: string }> = {
  type: 'assignments/decline',
  buildRequest: ({ targetId, date, reason }) =>
    buildRequest('post', '/declines', { body: { targetId, date, reason } }),
  apply(tables, payload, { viewerId, createdAt }) {
    tables.declines[payload.id] = { ...payload, personId: viewerId, isAcknowledged: false, createdAt };
    delete tables.reminders[payload.id];
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ targetType, targetId, date, reason }, locale, tables) =>
    joinDetails([
      locale.t('assignments.decline.action'),
      describeTarget(targetType, targetId, locale, tables),
      locale.formatDate(date, 'dayMonth'),
      reason,
    ]),
};

export const withdrawDecline: MutationDefinition<{ id: string }> = {
  type: 'assignments/withdrawDecline',
  buildRequest: ({ id }) => buildRequest('delete', '/declines/{decline_id}', { path: { decline_id: id } }),
  apply(tables, { id }) {
    delete tables.declines[id];
  },
  getRecordIds: ({ id }) => [id],
  describe: (_payload, { t }) => t('assignments.decline.withdraw'),
};

export const acknowledgeDecline: MutationDefinition<{ id: string }> = {
  type: 'assignments/acknowledgeDecline',
  buildRequest: ({ id }) =>
    buildRequest('post', '/declines/{decline_id}/acknowledgement', { path: { decline_id: id } }),
  apply: (tables, { id }) => updateRecord(tables.declines, id, { isAcknowledged: true }),
  getRecordIds: ({ id }) => [id],
  describe: (_payload, { t }) => t('assignments.declines.acknowledge'),
};
