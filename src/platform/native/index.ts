import type { PlatformAdapters } from '../types';
import { deviceAdapters } from './device';
import { documentAdapters } from './documents';
import { mapAdapters } from './maps';
import { passkeyAdapters } from './passkeys';
import { pushAdapters } from './push';

export const nativePlatform: PlatformAdapters = {
  ...deviceAdapters,
  ...documentAdapters,
  ...mapAdapters,
  ...passkeyAdapters,
  ...pushAdapters,
};
