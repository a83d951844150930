/** Passes the server's notifications and reminders to the `PushGateway`. */
import type { Locale } from '../../i18n';
import { sortBy } from '../../lib/collections';
import type { PushDetails } from '../../platform/push';
import type { PlatformAdapters } from '../../platform/types';
import type { Tables } from '../../sync/tables';
import { type DeliveryState, readDeliveryState, runExclusively, writeDeliveryState } from './deliveryState';
import { describeNotification, describeReminder, type Message } from './messages';
import type { NotificationFeed } from './types';

/** Some Android phones keep no more pending notifications than this. */
const MAX_SCHEDULED_COUNT = 25;

export const REMINDER_ID_PREFIX = 'reminder/';

interface Delivery {
  feed: NotificationFeed;
  /** When `feed` came from the server, by this phone's clock. */
  fetchedAt: number;
  locale: Locale;
  /** Adds names and titles to the texts. May be empty. */
  tables: Tables;
}

function getChannel({ category }: Message, { t }: Locale): PushDetails['channel'] {
  return { id: category, name: t(`notifications.categories.${category}.title`) };
}

/** A person's first feed on this phone counts as handled, so that signing in shows no old notifications. */
async function loadState(platform: PlatformAdapters, feed: NotificationFeed): Promise<DeliveryState> {
  const state = await readDeliveryState(platform.storage);
  if (state?.personId === feed.personId) {
    return state;
  }
  await platform.pushGateway.reset();
  return { personId: feed.personId, handledIds: feed.notifications.map(({ id }) => id), fetchedAt: 0 };
}

/** Returns the ids that it handled. A refused notification is not among them, so it is tried again. */
async function sendNotifications(
  { pushGateway }: PlatformAdapters,
  { feed, locale, tables }: Delivery,
  { handledIds, isPermitted }: { handledIds: string[]; isPermitted: boolean },
): Promise<string[]> {
  const newNotifications = feed.notifications.filter(({ id }) => !handledIds.includes(id));
  const results = await Promise.allSettled(
    sortBy(newNotifications, ({ createdAt }) => Date.parse(createdAt)).map(async notification => {
      const { id, readAt } = notification;
      const message = describeNotification(notification, locale, tables);
      if (isPermitted && !readAt && !feed.mutedCategories.includes(message.category)) {
        const channel = getChannel(message, locale);
        await pushGateway.send(feed.personId, message.title, message.body, { id, channel });
      }
      return id;
    }),
  );
  return results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
}

async function scheduleReminders(
  { pushGateway }: PlatformAdapters,
  { feed, locale }: Delivery,
): Promise<void> {
  const triggers = sortBy(feed.reminders, ({ fireAt }) => Date.parse(fireAt))
    .map(reminder => {
      const { id, subject, time } = reminder;
      const fireAt = Date.parse(reminder.fireAt);
      // The id covers the time and the text, so that a changed reminder replaces its trigger.
      const triggerId = REMINDER_ID_PREFIX + [id, fireAt, subject, time, locale.language].join('/');
      return { id: triggerId, fireAt, message: describeReminder(reminder, locale) };
    })
    .filter(({ message }) => !feed.mutedCategories.includes(message.category));
  const scheduledIds = await pushGateway.listScheduledIds();
  const now = Date.now();
  const nextTriggers = triggers.filter(({ fireAt }) => fireAt > now).slice(0, MAX_SCHEDULED_COUNT);
  // An inexact alarm can be late, so a trigger that is due stays scheduled.
  const validIds = [...triggers.filter(({ fireAt }) => fireAt <= now), ...nextTriggers].map(({ id }) => id);

  const obsoleteIds = scheduledIds.filter(id => !validIds.includes(id));
  if (obsoleteIds.length > 0) {
    await pushGateway.cancelScheduled(obsoleteIds);
  }
  for (const { id, fireAt, message } of nextTriggers.filter(trigger => !scheduledIds.includes(trigger.id))) {
    const { title, body } = message;
    await pushGateway.schedule(feed.personId, fireAt, {
      id,
      title,
      body,
      channel: getChannel(message, locale),
    });
  }
}

/** Idempotent. If it rejects, the next call completes what is missing. */
export function deliverFeed(platform: PlatformAdapters, delivery: Delivery): Promise<void> {
  return runExclusively(async () => {
    const state = await loadState(platform, delivery.feed);
    // The app's cache can be older than what background fetch has delivered.
    if (delivery.fetchedAt < state.fetchedAt && state.fetchedAt <= Date.now()) {
      return;
    }
    const isPermitted = (await platform.pushGateway.getPermission()) === 'granted';
    const sentIds = await sendNotifications(platform, delivery, {
      handledIds: state.handledIds,
      isPermitted,
    });
    await writeDeliveryState(platform.storage, {
      personId: state.personId,
      handledIds: [...state.handledIds, ...sentIds],
      fetchedAt: delivery.fetchedAt,
    });
    if (isPermitted) {
      await scheduleReminders(platform, delivery);
    }
  });
}
