import type { PushAdapters, PushGateway } from '../../platform/push';

export function createFakePushGateway(): jest.Mocked<PushGateway> {
  const scheduledIds = new Set<string>();
  let storedToken: string | null = null;
  return {
    register: jest.fn(async token => void (storedToken = token)),
    getToken: jest.fn(async () => storedToken),
    send: jest.fn().mockResolvedValue(undefined),
    schedule: jest.fn(async (_personId, _fireAt, { id }) => void scheduledIds.add(id)),
    listScheduledIds: jest.fn(async () => [...scheduledIds]),
    cancelScheduled: jest.fn(async ids => ids.forEach(id => scheduledIds.delete(id))),
    reset: jest.fn(async () => {
      storedToken = null;
      scheduledIds.clear();
    }),
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    subscribeToTaps: jest.fn().mockReturnValue(() => undefined),
  };
}

export function createFakePushAdapters(): PushAdapters {
  return { pushGateway: createFakePushGateway() };
}
