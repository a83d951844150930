import type { Notification, Reminder } from '../features/notifications/types';

/** Holds the parameters of every type. */
export function buildNotification(values: Partial<Notification> = {}): Notification {
  return {
    id: 'notification',
    personId: 'person',
    type: 'notice_posted',
    parameters: { targetType: 'part', targetId: 'gone', date: '2027-01-14', month: '2026-12', count: 2 },
    createdAt: '2027-01-11T08:00:00Z',
    readAt: null,
    ...values,
  };
}

export function buildReminder(values: Partial<Reminder> = {}): Reminder {
  return {
    id: 'reminder',
    personId: 'person',
    targetType: 'part',
    targetId: 'part',
    subject: 'bible_reading',
    date: '2027-01-14',
    time: '19:00',
    fireAt: '2027-01-13T18:00:00Z',
    ...values,
  };
}
