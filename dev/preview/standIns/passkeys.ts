import type { PasskeyAdapters } from '../../../src/platform/passkeys';

export const passkeyStandIns: PasskeyAdapters = {};
