import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';

import type { PlatformAdapters } from '../../platform/types';
import { SessionContext, type SessionState } from './session';
import { createSessionController } from './sessionController';

export function SessionProvider({
  platform,
  children,
}: {
  platform: PlatformAdapters;
  children: ReactNode;
}): ReactElement {
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const [controller] = useState(() => createSessionController(platform, setState));

  useEffect(() => {
    const restored = controller.restoreSession().catch(() => setState({ status: 'signedOut' }));
    const openLink = (url: string | null): Promise<void> => restored.then(() => controller.openLink(url));
    Linking.getInitialURL().then(openLink, () => undefined);
    const subscription = Linking.addEventListener('url', ({ url }) => void openLink(url));
    return () => subscription.remove();
  }, [controller]);

  const session = useMemo(() => ({ ...controller, state }), [controller, state]);
  return <SessionContext value={session}>{children}</SessionContext>;
}
