import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { deriveId } from '../../lib/ids';
import type { MutationDefinition } from '../../sync/mutation';
import { deleteRecords, updateRecord } from '../../sync/tables';

interface NoticePayload {
  id: string;
  values: Schemas['NoticeInput'];
}

/** `title` describes the edit once the notice is gone. */
interface NoticeReference {
  id: string;
  title: string;
}

/** Includes the body, so that a refused edit loses no text. */
function describeNotice({ title, body }: Schemas['NoticeInput']): string {
  return `${title}\n${body}`.trim();
}

export const postNotice: MutationDefinition<NoticePayload> = {
  type: 'notices/post',
  buildRequest: ({ id, values }) => buildRequest('post', '/notices', { body: { id, ...values } }),
  apply(tables, { id, values }, { viewerId, createdAt }) {
    tables.notices[id] ??= { id, ...values, authorId: viewerId, createdAt };
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ values }, { t }) => t('notices.edits.save', { text: describeNotice(values) }),
};

export const updateNotice: MutationDefinition<NoticePayload> = {
  ...postNotice,
  type: 'notices/update',
  buildRequest: ({ id, values }) =>
    buildRequest('put', '/notices/{notice_id}', { path: { notice_id: id }, body: values }),
  apply: (tables, { id, values }) => updateRecord(tables.notices, id, values),
  describeCurrent: ({ id }, _locale, { notices }) => notices[id] && describeNotice(notices[id]),
};

export const deleteNotice: MutationDefinition<NoticeReference> = {
  type: 'notices/delete',
  buildRequest: ({ id }) => buildRequest('delete', '/notices/{notice_id}', { path: { notice_id: id } }),
  apply(tables, { id }) {
    delete tables.notices[id];
    deleteRecords(tables.notifications, ({ parameters }) => parameters.noticeId === id);
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ title }, { t }) => t('notices.edits.delete', { title }),
};

export const markNoticeRead: MutationDefinition<NoticeReference> = {
  type: 'notices/markRead',
  buildRequest: ({ id }) => buildRequest('put', '/notices/{notice_id}/read', { path: { notice_id: id } }),
  apply(tables, { id: noticeId }, { viewerId, createdAt }) {
    const id = deriveId(noticeId, viewerId);
    tables.noticeReads[id] ??= { id, noticeId, personId: viewerId, readAt: createdAt };
    for (const notification of Object.values(tables.notifications)) {
      if (notification.personId === viewerId && notification.parameters.noticeId === noticeId) {
        notification.readAt ??= createdAt;
      }
    }
  },
  getRecordIds: () => [],
  describe: ({ title }, { t }) => t('notices.edits.markRead', { title }),
};
