import { getLocale } from '../../i18n';
import type { PlatformAdapters } from '../../platform/types';
import { createEmptyTables } from '../../sync/tables';
import { createFakePlatform } from '../../testing/fakes';
import { createFakePushGateway } from '../../testing/fakes/push';
import { buildNotification, buildReminder } from '../../testing/notifications';
import { clearNotifications } from './clearNotifications';
import { deliverFeed } from './delivery';
import type { NotificationFeed } from './types';

const notifications = [buildNotification()];
const reminders = [buildReminder()];

let gateway: ReturnType<typeof createFakePushGateway>;
let platform: PlatformAdapters;

function deliver(values: Partial<NotificationFeed>, fetchedAt = Date.now()): Promise<void> {
  const feed = { personId: 'person', notifications: [], reminders: [], mutedCategories: [], ...values };
  return deliverFeed(platform, { feed, fetchedAt, locale: getLocale('en'), tables: createEmptyTables() });
}

beforeEach(async () => {
  gateway = createFakePushGateway();
  platform = createFakePlatform({ pushGateway: gateway });
  await deliver({});
});

describe('notifications', () => {
  it('shows each once across repeated deliveries', async () => {
    await deliver({ notifications });
    await deliver({ notifications });

    expect(gateway.send.mock.calls).toEqual([
      [
        'person',
        'New notice',
        'Tap to see it.',
        { id: 'notification', channel: { id: 'notices', name: 'Notices' } },
      ],
    ]);
  });

  it("shows none from a person's first feed", async () => {
    await deliver({ personId: 'another person', notifications });

    expect(gateway.send).not.toHaveBeenCalled();
  });

  it('skips one that was read on another phone', async () => {
    await deliver({ notifications: [buildNotification({ readAt: '2027-01-11T08:30:00Z' })] });

    expect(gateway.send).not.toHaveBeenCalled();
  });

  it('skips one in a muted category, even after it is unmuted', async () => {
    await deliver({ notifications, mutedCategories: ['notices'] });
    await deliver({ notifications });

    expect(gateway.send).not.toHaveBeenCalled();
  });

  it('retries only the one that the gateway refused', async () => {
    const pair = [buildNotification({ id: 'refused' }), buildNotification({ id: 'accepted' })];
    gateway.send.mockRejectedValueOnce(new Error('Refused'));

    await deliver({ notifications: pair });
    await deliver({ notifications: pair });

    expect(gateway.send.mock.calls.map(call => call[3].id)).toEqual(['refused', 'accepted', 'refused']);
  });

  it('shows one once when deliveries overlap on a slow gateway', async () => {
    gateway.send.mockImplementation(() => new Promise(resolve => setTimeout(resolve, 5000)));

    await Promise.all([
      deliver({ notifications }),
      deliver({ notifications }),
      jest.advanceTimersByTimeAsync(10_000),
    ]);

    expect(gateway.send).toHaveBeenCalledTimes(1);
  });
});

describe('reminders', () => {
  it("schedules each once, at the server's time", async () => {
    await deliver({ reminders });
    await deliver({ reminders });

    expect(gateway.schedule.mock.calls.map(call => call[1])).toEqual([Date.parse('2027-01-13T18:00:00Z')]);
  });

  it('replaces one whose time changed', async () => {
    await deliver({ reminders });

    await deliver({ reminders: [buildReminder({ fireAt: '2027-01-14T16:00:00Z' })] });

    expect(await gateway.listScheduledIds()).toEqual([gateway.schedule.mock.calls[1][2].id]);
  });

  it.each<Partial<NotificationFeed>>([{ reminders: [] }, { reminders, mutedCategories: ['parts'] }])(
    'cancels one that is withdrawn or muted (%#)',
    async feed => {
      await deliver({ reminders });

      await deliver(feed);

      expect(await gateway.listScheduledIds()).toEqual([]);
    },
  );

  it('skips one whose time has passed', async () => {
    await deliver({ reminders: [buildReminder({ fireAt: '2027-01-11T08:59:00Z' })] });

    expect(gateway.schedule).not.toHaveBeenCalled();
  });

  it('keeps one that is due but has not fired yet', async () => {
    await deliver({ reminders });
    jest.setSystemTime(Date.parse('2027-01-13T18:01:00Z'));

    await deliver({ reminders });

    expect(await gateway.listScheduledIds()).toHaveLength(1);
  });

  it('schedules at most 25', async () => {
    await deliver({
      reminders: Array.from({ length: 30 }, (_, index) => buildReminder({ id: String(index) })),
    });

    expect(await gateway.listScheduledIds()).toHaveLength(25);
  });

  it('retries one that the gateway refused', async () => {
    gateway.schedule.mockRejectedValueOnce(new Error('Refused'));
    await expect(deliver({ reminders })).rejects.toThrow('Refused');

    await deliver({ reminders });

    expect(await gateway.listScheduledIds()).toHaveLength(1);
  });

  it('keeps those from background fetch when the cache is older', async () => {
    await deliver({ reminders });

    await deliver({ reminders: [] }, Date.now() - 60_000);

    expect(await gateway.listScheduledIds()).toHaveLength(1);
  });

  it('cancels all on sign-out', async () => {
    await deliver({ reminders });

    await clearNotifications(platform);

    expect(await gateway.listScheduledIds()).toEqual([]);
  });
});

it('sends and schedules nothing without permission', async () => {
  gateway.getPermission.mockResolvedValue('denied');

  await deliver({ notifications, reminders });

  expect([...gateway.send.mock.calls, ...gateway.schedule.mock.calls]).toEqual([]);
});
