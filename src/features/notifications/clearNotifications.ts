import type { PlatformAdapters } from '../../platform/types';

export async function clearNotifications(_platform: PlatformAdapters): Promise<void> {}
