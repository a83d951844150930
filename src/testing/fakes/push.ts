import type { PushAdapters } from '../../platform/push';

export function createFakePushAdapters(): PushAdapters {
  return {};
}
