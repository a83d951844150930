import type { PasskeyAdapters } from '../../platform/passkeys';

export function createFakePasskeyAdapters(): PasskeyAdapters {
  return {};
}
