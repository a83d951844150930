import type { PushAdapters } from '../../../src/platform/push';

export const pushStandIns: PushAdapters = {};
