import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { SessionProvider } from './features/auth/SessionProvider';
import { AppErrorBoundary } from './navigation/errorBoundaries';
import { SessionSwitch } from './navigation/SessionSwitch';
import type { PlatformAdapters } from './platform/types';

export function App({ platform }: { platform: PlatformAdapters }): ReactElement {
  return (
    // The session is outermost, so that it loads while the preferences do.
    <SessionProvider platform={platform}>
      <AppProviders platform={platform}>
        <AppErrorBoundary>
          <SessionSwitch />
        </AppErrorBoundary>
      </AppProviders>
    </SessionProvider>
  );
}
