import { ENUM_VALUES } from '../../../src/api/metadata';
import type { Schemas } from '../../../src/api/types';
import { deriveAssignmentId } from '../../../src/features/assignments/declines';
import * as assignments from '../../../src/features/assignments/mutations';
import * as notices from '../../../src/features/notices/mutations';
import * as notifications from '../../../src/features/notifications/mutations';
import { addDays } from '../../../src/lib/dates';
import { generateId } from '../../../src/lib/ids';
import { defineSample, type SampleContext, TODAY } from './sample';

const BY_PUBLISHER = { author: 'publisher' } as const;

function buildNoticeInput({ random }: SampleContext): Schemas['NoticeInput'] {
  const expiresAt = random.pickItem([null, addDays(TODAY, 14)]);
  return { title: 'Hall cleaning', body: 'Bring gloves.', pinned: random.drawBoolean(), expiresAt };
}

function pickNotice({ tables, random }: SampleContext): { id: string; title: string } {
  const { id, title } = random.pickRecord(tables.notices);
  return { id, title };
}

export const MESSAGE_SAMPLES = [
  defineSample(notices.postNotice, context => ({ id: generateId(), values: buildNoticeInput(context) })),
  defineSample(notices.updateNotice, context => ({
    id: pickNotice(context).id,
    values: buildNoticeInput(context),
  })),
  defineSample(
    notices.markNoticeRead,
    ({ tables, random }) => {
      const readIds = Object.values(tables.noticeReads).map(({ noticeId }) => noticeId);
      const { id, title } = random.pickRecord(tables.notices, notice => !readIds.includes(notice.id));
      return { id, title };
    },
    BY_PUBLISHER,
  ),
  defineSample(notices.deleteNotice, pickNotice, { sideEffects: ['noticeReads'] }),
  defineSample(
    assignments.declineAssignment,
    ({ tables, random, publisherId }) => {
      const { targetType, targetId, date } = random.pickRecord(tables.reminders);
      const target = { targetType, targetId, date };
      return { ...target, id: deriveAssignmentId(publisherId, target), reason: 'I am ill.' };
    },
    BY_PUBLISHER,
  ),
  defineSample(assignments.acknowledgeDecline, ({ tables, random }) => ({
    id: random.pickRecord(tables.declines).id,
  })),
  defineSample(
    assignments.withdrawDecline,
    ({ tables, random, publisherId }) => ({
      id: random.pickRecord(tables.declines, ({ personId }) => personId === publisherId).id,
    }),
    BY_PUBLISHER,
  ),
  defineSample(
    notifications.markNotificationsRead,
    ({ tables }) => ({ ids: Object.keys(tables.notifications) }),
    BY_PUBLISHER,
  ),
  defineSample(
    notifications.saveNotificationSettings,
    ({ random }) => ({
      reminderHours: 1 + random.drawInteger(168),
      mutedCategories: random.shuffleItems(ENUM_VALUES.NotificationCategory).slice(0, 2),
    }),
    BY_PUBLISHER,
  ),
];
