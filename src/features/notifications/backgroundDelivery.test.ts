import { createHttpClient } from '../../api/client';
import { AppError } from '../../api/errors';
import type { PlatformAdapters } from '../../platform/types';
import { createFakePlatform } from '../../testing/fakes';
import { buildNotification } from '../../testing/notifications';
import { loadDeviceId, writeSession } from '../auth/storedSession';
import { deliverInBackground, registerDevice } from './backgroundDelivery';
import { writeDeliveryState } from './deliveryState';

jest.mock('../../api/client');

const sendRequest = jest.fn();
let platform: PlatformAdapters;

beforeEach(async () => {
  sendRequest.mockReset();
  jest.mocked(createHttpClient).mockReturnValue({ send: sendRequest, sendMutation: jest.fn() });
  platform = createFakePlatform();
  await loadDeviceId(platform);
  await writeSession(platform, { token: 'session token', personId: 'person' });
  await writeDeliveryState(platform.storage, { personId: 'person', handledIds: [], fetchedAt: 0 });
  await registerDevice(platform);
});

it('registers the same device token again', async () => {
  await registerDevice(platform);

  const token = await platform.pushGateway.getToken();
  expect(sendRequest.mock.calls.map(([request]) => request.body)).toEqual([{ token }, { token }]);
});

it('shows what it fetches with the device token', async () => {
  const feed = {
    personId: 'person',
    notifications: [buildNotification()],
    reminders: [],
    mutedCategories: [],
  };
  sendRequest.mockResolvedValue(feed);

  await deliverInBackground(platform);

  const token = await platform.pushGateway.getToken();
  expect(createHttpClient).toHaveBeenLastCalledWith(expect.objectContaining({ token }));
  expect(platform.pushGateway.send).toHaveBeenCalledTimes(1);
});

it('resets the gateway when the device token is revoked', async () => {
  sendRequest.mockRejectedValue(new AppError('session_revoked', 'Revoked', { status: 401 }));

  await deliverInBackground(platform);

  expect(platform.pushGateway.reset).toHaveBeenCalled();
});

it('does not reset the gateway after a network error', async () => {
  sendRequest.mockRejectedValue(new AppError('network_error', 'Offline'));

  await deliverInBackground(platform);

  expect(platform.pushGateway.reset).not.toHaveBeenCalled();
});
