import type { PlatformAdapters } from '../../platform/types';
import { createFakeDeviceAdapters } from './device';
import { createFakeDocumentAdapters } from './documents';
import { createFakeMapAdapters } from './maps';
import { createFakePasskeyAdapters } from './passkeys';
import { createFakePushAdapters } from './push';

export function createFakePlatform(overrides: Partial<PlatformAdapters> = {}): PlatformAdapters {
  return {
    ...createFakeDeviceAdapters(),
    ...createFakeDocumentAdapters(),
    ...createFakeMapAdapters(),
    ...createFakePasskeyAdapters(),
    ...createFakePushAdapters(),
    ...overrides,
  };
}
