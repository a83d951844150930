import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { SessionProvider } from './features/auth/SessionProvider';
import { SessionSwitch } from './navigation/SessionSwitch';
import type { PlatformAdapters } from './platform/types';

export function App({ platform }: { platform: PlatformAdapters }): ReactElement {
  return (
    <AppProviders platform={platform}>
      <SessionProvider>
        <SessionSwitch />
      </SessionProvider>
    </AppProviders>
  );
}
