import { createContext } from 'react';

import { useRequiredContext } from '../lib/useRequiredContext';
import type { PlatformAdapters } from './types';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
