import type { ReactElement, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useReducedMotion } from './components/motion';
import { ToastHost } from './components/toast';
import { PreferencesProvider } from './features/settings/PreferencesProvider';
import { PlatformContext } from './platform/context';
import type { PlatformAdapters } from './platform/types';

/** What every screen needs, whether or not anyone is signed in. */
export function AppProviders({
  platform,
  children,
}: {
  platform: PlatformAdapters;
  children: ReactNode;
}): ReactElement {
  // The setting arrives asynchronously. Asking for it here saves the navigators a second render.
  useReducedMotion();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PlatformContext value={platform}>
        <PreferencesProvider>
          {children}
          <ToastHost />
        </PreferencesProvider>
      </PlatformContext>
    </SafeAreaProvider>
  );
}
