/** The texts of notifications and reminders. Background fetch has no tables, so each works without them. */
import type { Duty, PartType, Schemas, ShiftSlot } from '../../api/types';
import type { Locale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { joinDetails } from '../../lib/text';
import { findRecord, type Tables } from '../../sync/tables';
import { describeTarget, getTitleRole } from '../assignments/describeAssignment';
import { getPersonName } from '../people/selectors';
import { PART_TYPES } from '../schedules/partTypes';
import { getParameters, type Notification, type NotificationCategory, type Reminder } from './types';

export interface Message {
  title: string;
  body: string;
  category: NotificationCategory;
}

const TARGET_CATEGORIES: Record<Schemas['TargetType'], NotificationCategory> = {
  part: 'parts',
  duty: 'duties',
  shift: 'shifts',
};

function describeContent(notification: Notification, locale: Locale, tables: Tables): Omit<Message, 'title'> {
  const { t, formatDate, formatMonth } = locale;
  const parameters = getParameters(notification);
  const { targetType, targetId, count } = parameters;
  const date = parameters.date && formatDate(parameters.date, 'weekdayDayMonth');
  const name = getPersonName(tables.people, parameters.personId, locale);

  switch (notification.type) {
    case 'assignment_added':
    case 'assignment_changed':
    case 'assignment_removed':
      return {
        category: TARGET_CATEGORIES[targetType],
        body: joinDetails([describeTarget(targetType, targetId, locale, tables), date]),
      };
    case 'assignment_declined':
      return {
        category: 'alerts',
        body: joinDetails([name, describeTarget(targetType, targetId, locale, tables), date]),
      };
    case 'assignments_published':
      return { category: 'parts', body: t('notifications.bodies.published', { count, date }) };
    case 'meeting_changed':
      return { category: 'parts', body: joinDetails([date, tables.meetings[parameters.meetingId]?.time]) };
    case 'meeting_cancelled':
      return {
        category: 'parts',
        body: joinDetails([date, tables.meetings[parameters.meetingId]?.noMeetingReason]),
      };
    case 'shift_changed':
    case 'shift_cancelled': {
      const slot = findRecord(tables.shiftSlots, parameters.slotId);
      return { category: 'shifts', body: joinDetails([date, slot?.startTime, slot?.location]) };
    }
    case 'report_reminder':
      return {
        category: 'reports',
        body: t('notifications.bodies.report', { month: formatMonth(parameters.month, 'month') }),
      };
    case 'notice_posted':
      return {
        category: 'notices',
        body: tables.notices[parameters.noticeId]?.title ?? t('notifications.bodies.openApp'),
      };
    case 'territory_assigned': {
      const territory = findRecord(tables.territories, parameters.territoryId);
      return {
        category: 'territories',
        body: joinDetails([territory?.number, territory?.name]) || t('notifications.bodies.openApp'),
      };
    }
    case 'person_deactivated':
      return { category: 'alerts', body: joinDetails([name, t('notifications.bodies.released', { count })]) };
    case 'mfa_locked':
      return { category: 'alerts', body: joinDetails([name, t('notifications.bodies.locked')]) };
  }
}

export function describeNotification(notification: Notification, locale: Locale, tables: Tables): Message {
  const { category, body } = describeContent(notification, locale, tables);
  return {
    category,
    title: locale.t(`notifications.titles.${notification.type}`),
    body: capitalizeText(body),
  };
}

export function describeReminderSubject({ targetType, subject }: Reminder, { t }: Locale): string {
  switch (targetType) {
    case 'part': {
      const role = getTitleRole(PART_TYPES[subject as PartType].assignee?.name);
      return t(role ? `schedules.roles.${role}` : `schedules.partTypes.${subject as PartType}`);
    }
    case 'duty':
      return t(`people.eligibility.${subject as Duty['type']}`);
    case 'shift':
      return t(`assignments.shiftKinds.${subject as ShiftSlot['kind']}`);
  }
}

export function describeReminder(reminder: Reminder, locale: Locale): Message {
  return {
    category: TARGET_CATEGORIES[reminder.targetType],
    title: locale.t('notifications.reminderTitle', { subject: describeReminderSubject(reminder, locale) }),
    body: capitalizeText(joinDetails([locale.formatDate(reminder.date, 'weekdayDayMonth'), reminder.time])),
  };
}
