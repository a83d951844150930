/** Checks what the adapter passes to Notifee. Notifee itself is replaced by its published mock. */
import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { pushAdapters } from './push';
import { registerTapHandlers } from './pushTaps';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('./device', () => ({
  deviceAdapters: require('../../testing/fakes/device').createFakeDeviceAdapters(),
}));

const { pushGateway } = pushAdapters;
const payload = { id: 'message', title: 'Title', body: 'Body', channel: { id: 'notices', name: 'Notices' } };

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

it('escapes markup, which Android would render', async () => {
  await pushGateway.send('person', 'New notice', '<b>Tea & cake</b>', payload);

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ body: '&lt;b>Tea &amp; cake&lt;/b>' }),
  );
});

it('schedules an alarm that needs no exact-alarm permission', async () => {
  await pushGateway.schedule('person', 1_800_000_000_000, payload);

  expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1]).toMatchObject({
    timestamp: 1_800_000_000_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it("reads Android's DENIED as a denial only after a request", async () => {
  const settings = {
    ...(await notifee.getNotificationSettings()),
    authorizationStatus: AuthorizationStatus.DENIED,
  };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  expect(await pushGateway.getPermission()).toBe('undetermined');

  await pushGateway.requestPermission();

  expect(await pushGateway.getPermission()).toBe('denied');
});

it('reports a launching tap once, although Android delivers it twice', async () => {
  const notification = { id: 'message', data: { personId: 'person' } };
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification, pressAction: { id: 'default' } });
  registerTapHandlers();
  await jest
    .mocked(notifee.onBackgroundEvent)
    .mock.calls[0][0]({ type: EventType.PRESS, detail: { notification } });
  const listener = jest.fn();

  pushGateway.subscribeToTaps(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[{ id: 'message', personId: 'person' }]]);
});
