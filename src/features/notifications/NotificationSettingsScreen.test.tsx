import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderScreen } from '../../testing/renderScreen';

it('saves the lead time', async () => {
  const { server, viewerId } = await renderScreen('NotificationSettings');

  await pressButton(/^Remind me/);
  await pressControl('radio', '2 hours before');

  expect(server.tables.notificationSettings[viewerId].reminderHours).toBe(2);
});

it('moves the demo’s reminders to a new lead time', async () => {
  const { server, viewerId } = await renderScreen('NotificationSettings');

  await pressButton(/^Remind me/);
  await pressControl('radio', '2 hours before');

  expect(Object.values(server.tables.reminders)).toContainEqual(
    expect.objectContaining({ personId: viewerId, date: '2027-01-16', fireAt: '2027-01-16T07:00:00.000Z' }),
  );
});

it('mutes a category', async () => {
  const { server, viewerId } = await renderScreen('NotificationSettings');

  await pressControl('switch', /^Notices/);

  expect(server.tables.notificationSettings[viewerId].mutedCategories).toEqual(['notices']);
});

it("hides the elders' alerts from a publisher", async () => {
  await renderScreen('NotificationSettings', undefined, { viewer: 'publisher' });

  expect(screen.queryByText('Alerts for elders')).toBeNull();
});
