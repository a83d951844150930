import type { PasskeyAdapters } from '../passkeys';

export const passkeyAdapters: PasskeyAdapters = {};
