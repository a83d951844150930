import { screen } from '@testing-library/react-native';

import { ENUM_VALUES } from '../../api/metadata';
import { getLocale } from '../../i18n';
import type { PushPermission } from '../../platform/push';
import { createFakePushGateway } from '../../testing/fakes/push';
import { buildNotification, buildReminder } from '../../testing/notifications';
import {
  flushUpdates,
  getTestCongregation,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing/renderScreen';

async function renderWithPermission(permission: PushPermission) {
  const pushGateway = createFakePushGateway();
  pushGateway.getPermission.mockResolvedValue(permission);
  await renderScreen('Notifications', undefined, { platform: { pushGateway } });
  return pushGateway;
}

function renderWithReminder(fireAt: string) {
  return renderScreen('Notifications', undefined, {
    arrange: (tables, personId) => (tables.reminders = { reminder: buildReminder({ personId, fireAt }) }),
  });
}

it('opens the declined list from the notification of a decline', async () => {
  await renderScreen('Notifications');

  await pressButton(/Assignment declined/);

  expect(screen.getByRole('heading', { name: 'Declined' })).toBeOnTheScreen();
});

it('marks an opened notification as read', async () => {
  await renderScreen('Notifications');

  await pressButton(/Assignment declined/);
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Assignment declined/ })).not.toHaveTextContent(/New/);
});

it.each(ENUM_VALUES.NotificationType)(
  'navigates to an existing screen from a %s notification',
  async type => {
    await renderScreen('Notifications', undefined, {
      arrange(tables, personId) {
        const [noticeId, territoryId, slotId, meetingId] = [
          tables.notices,
          tables.territories,
          tables.shiftSlots,
          tables.meetings,
        ].map(table => Object.keys(table)[0]);
        const parameters = {
          ...buildNotification().parameters,
          personId,
          noticeId,
          territoryId,
          slotId,
          meetingId,
        };
        tables.notifications = { notification: buildNotification({ personId, type, parameters }) };
      },
    });

    await pressButton(new RegExp(getLocale('en').t(`notifications.titles.${type}`)));

    expect(screen.queryByRole('heading', { name: /^(Notifications|No longer here)$/ })).toBeNull();
  },
);

it('marks all as read', async () => {
  await renderScreen('Notifications');

  await pressButton('Mark all as read');

  expect(screen.queryByText('New')).toBeNull();
});

it('lists a reminder that has fired', async () => {
  await renderWithReminder('2027-01-11T08:00:00Z');

  expect(screen.getByText('Reminder: Bible Reading')).toBeOnTheScreen();
});

it('lists an upcoming reminder under Reminders', async () => {
  await renderWithReminder('2027-01-13T18:00:00Z');

  await pressControl('tab', 'Reminders');

  expect(screen.getByText('Bible Reading')).toBeOnTheScreen();
});

it('stops asking once permission is granted', async () => {
  await renderWithPermission('undetermined');

  await pressButton('Turn on notifications');

  expect(screen.queryByText('Never miss an assignment')).toBeNull();
});

it("links to the system's settings when permission is denied", async () => {
  const pushGateway = await renderWithPermission('denied');

  await pressButton('Turn on');

  expect(pushGateway.openSystemSettings).toHaveBeenCalled();
});

it('opens My Assignments when a reminder launches the app', async () => {
  const pushGateway = createFakePushGateway();
  pushGateway.subscribeToTaps.mockImplementation(listener => {
    listener({ personId: getTestCongregation().elderId, id: 'reminder/1' });
    return () => undefined;
  });

  await renderScreen('Home', undefined, { platform: { pushGateway } });
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Print' })).toBeOnTheScreen();
});
